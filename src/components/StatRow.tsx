import clsx from "clsx";
import { View } from "react-native";
import { Text } from "./Text";

/** Labelled figures side by side, at the foot of a card. */
export function StatRow({
  stats,
}: {
  stats: [label: string, value: string][];
}) {
  return (
    <View role="list" className="grow flex-row flex-wrap gap-y-2 py-2.5">
      {stats.map(([label, value], index) => (
        <View
          key={label}
          accessible
          role="listitem"
          aria-label={`${label}, ${value}`}
          className={clsx(
            "grow pr-1.5",
            index === 0 ? "pl-4" : "border-gray-4 border-l pl-3",
          )}
        >
          <Text variant="caption" tone="secondary">
            {label}
          </Text>
          <Text variant="title">{value}</Text>
        </View>
      ))}
    </View>
  );
}
