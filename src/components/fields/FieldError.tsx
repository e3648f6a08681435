import { Text } from "@/components/Text";
import { convertRangeInMessage } from "@/core/units/formatLength";
import { useUnit } from "@/lib/settingsStore";

export function FieldError({ message }: { message: string | undefined }) {
  const unit = useUnit();
  if (!message) return null;
  return (
    <Text
      role="alert"
      aria-live="polite"
      variant="caption"
      weight="medium"
      tone="error"
      className="px-1 pt-1"
    >
      {convertRangeInMessage(message, unit)}
    </Text>
  );
}
