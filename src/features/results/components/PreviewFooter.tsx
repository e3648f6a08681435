import { CheckIcon } from "phosphor-react-native/src/icons/Check";
import { Button } from "@/components/Button";
import { Footer } from "@/components/Footer";
import { MAX_CONTROL_FONT_SCALE, Text } from "@/components/Text";

interface PreviewFooterProps {
  hasReservations: boolean;
  onSelect(): void;
}

export function PreviewFooter({
  hasReservations,
  onSelect,
}: PreviewFooterProps) {
  return (
    <Footer>
      <Text
        variant="caption"
        tone="secondary"
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        className="text-center"
      >
        {hasReservations
          ? "Preview only. Switching releases your stock."
          : "Preview only. You saved another option’s remnants."}
      </Text>
      <Button label="Use this option" icon={CheckIcon} onPress={onSelect} />
    </Footer>
  );
}
