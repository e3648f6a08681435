import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import { Button } from "@/components/Button";
import { Footer } from "@/components/Footer";
import { Notice } from "@/components/Notice";
import { MAX_CONTROL_FONT_SCALE, Text } from "@/components/Text";
import {
  canAddPartSet,
  type PartSet,
} from "@/core/part-list/set/createPartSet";
import type { ThirdNumberMeaning } from "@/core/part-list/set/setOptions";
import { formatCount } from "@/core/units/formatNumber";
import { formatPieceCount } from "@/features/parts/formatPieceCount";
import { ThirdNumberQuestion } from "./ThirdNumberQuestion";

/** Says what adding does besides adding the parts. */
function describeSideEffects({ errors, newEntries }: PartSet): string {
  const { materials, edgeBandTypes } = newEntries;
  const invalidLines =
    errors.length === 1
      ? `Line ${errors[0].lineNumber}`
      : formatCount(errors.length, "line");
  const createdEntries = [
    materials.length > 0 && formatCount(materials.length, "material"),
    edgeBandTypes.length > 0 && formatCount(edgeBandTypes.length, "band"),
  ].filter(Boolean);
  return [
    errors.length > 0 && `${invalidLines} will not be added`,
    createdEntries.length > 0 && `Creates ${createdEntries.join(" and ")}`,
  ]
    .filter(Boolean)
    .join(" · ");
}

interface AddSetFooterProps {
  partSet: PartSet;
  isAdding: boolean;
  onAnswer(meaning: ThirdNumberMeaning): void;
  onAdd(): void;
}

export function AddSetFooter({
  partSet,
  isAdding,
  onAnswer,
  onAdd,
}: AddSetFooterProps) {
  const { parts, limitMessage, doubtfulQuantities, needsAnswer } = partSet;
  if (needsAnswer) {
    return (
      <Footer>
        <ThirdNumberQuestion numbers={doubtfulQuantities} onAnswer={onAnswer} />
      </Footer>
    );
  }
  const sideEffects = describeSideEffects(partSet);
  return (
    <Footer>
      {limitMessage !== null && (
        <Notice
          tone="error"
          title={limitMessage}
          message="Split the list between projects."
        />
      )}
      {limitMessage === null && sideEffects !== "" && (
        <Text
          tone="secondary"
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          className="text-center"
        >
          {sideEffects}
        </Text>
      )}
      <Button
        label={
          parts.length === 0 ? "Add parts" : `Add ${formatPieceCount(parts)}`
        }
        icon={PlusIcon}
        disabled={!canAddPartSet(partSet)}
        isLoading={isAdding}
        onPress={onAdd}
      />
    </Footer>
  );
}
