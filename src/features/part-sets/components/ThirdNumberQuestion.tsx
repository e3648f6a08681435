import { View } from "react-native";
import { Button } from "@/components/Button";
import { Notice } from "@/components/Notice";
import type { ThirdNumberMeaning } from "@/core/part-list/set/setOptions";
import { formatCount } from "@/core/units/formatNumber";

interface QuestionProps {
  /** The third number of each line in doubt. */
  numbers: number[];
}

function formatNumbers(numbers: number[]): string {
  return new Set(numbers).size === 1 ? String(numbers[0]) : "the third number";
}

/** Asks whether the 18 of "600×400×18" counts pieces of an 18 mm material. */
export function ThirdNumberQuestion({
  numbers,
  onAnswer,
}: QuestionProps & { onAnswer(meaning: ThirdNumberMeaning): void }) {
  return (
    <>
      <Notice
        tone="warning"
        title={`Is ${formatNumbers(numbers)} the thickness or the quantity?`}
        message={`It equals the material’s thickness on ${formatCount(numbers.length, "line")}.`}
      />
      <View className="flex-row flex-wrap gap-2">
        <Button
          label="Thickness"
          variant="secondary"
          className="grow"
          onPress={() => onAnswer("thickness")}
        />
        <Button
          label="Quantity"
          variant="secondary"
          className="grow"
          onPress={() => onAnswer("quantity")}
        />
      </View>
    </>
  );
}

export function ThirdNumberAnswer({
  numbers,
  meaning,
  onReset,
}: QuestionProps & { meaning: ThirdNumberMeaning; onReset(): void }) {
  return (
    <Notice
      title={`Reading ${formatNumbers(numbers)} as the ${meaning}`}
      message={`On ${formatCount(numbers.length, "line")}. Tap to change.`}
      onPress={onReset}
    />
  );
}
