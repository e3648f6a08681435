import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import { Button } from "@/components/Button";
import { Footer } from "@/components/Footer";
import { Text } from "@/components/Text";
import { sumBy } from "@/core/collections";
import type { ParsedPartList } from "@/core/part-list/parsePartList";
import { formatCount } from "@/core/units/formatNumber";

interface AddSetFooterProps {
  parsedList: ParsedPartList;
  isAdding: boolean;
  onAdd(): void;
}

export function AddSetFooter({
  parsedList: { parts, errors },
  isAdding,
  onAdd,
}: AddSetFooterProps) {
  const pieceCount = sumBy(parts, (part) => part.quantity);
  const invalidLinesText =
    errors.length === 1
      ? `Line ${errors[0].lineNumber}`
      : formatCount(errors.length, "line");
  return (
    <Footer>
      {errors.length > 0 && (
        <Text
          tone="secondary"
          className="text-center"
        >{`${invalidLinesText} will not be added`}</Text>
      )}
      <Button
        label={
          pieceCount === 0
            ? "Add parts"
            : `Add ${formatCount(pieceCount, "part")}`
        }
        icon={PlusIcon}
        disabled={pieceCount === 0}
        isLoading={isAdding}
        onPress={onAdd}
      />
    </Footer>
  );
}
