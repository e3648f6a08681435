import { View } from "react-native";

export function ProgressBar({
  label,
  percent,
}: {
  label: string;
  percent: number;
}) {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-3 overflow-hidden rounded-full bg-gray-4"
    >
      <View
        className="h-full rounded-full bg-accent-9"
        style={{ width: `${percent}%` }}
      />
    </View>
  );
}
