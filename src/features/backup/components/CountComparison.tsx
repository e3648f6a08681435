import { View } from "react-native";
import { Card } from "@/components/Card";
import { Text } from "@/components/Text";
import type { RecordCounts } from "@/core/backup/countRecords";
import { formatNumber } from "@/core/units/formatNumber";

const ROWS: [label: string, key: keyof RecordCounts][] = [
  ["Projects", "projectCount"],
  ["Inventory items", "stockItemCount"],
  ["Materials", "materialCount"],
  ["Edge bands", "edgeBandTypeCount"],
];

const CELL_PROPS = {
  className: "w-1/4 text-right",
  maxFontSizeMultiplier: 1.3,
};

export function CountComparison({
  currentCounts,
  backupCounts,
}: {
  currentCounts: RecordCounts;
  backupCounts: RecordCounts;
}) {
  return (
    <Card className="mt-2">
      <View aria-hidden className="flex-row justify-end px-4 py-2">
        <Text variant="caption" tone="secondary" {...CELL_PROPS}>
          Now
        </Text>
        <Text variant="caption" weight="semibold" {...CELL_PROPS}>
          Backup
        </Text>
      </View>
      <View role="list">
        {ROWS.map(([label, key]) => (
          <View
            key={key}
            accessible
            role="listitem"
            aria-label={`${label}, ${currentCounts[key]} now, ${backupCounts[key]} in the backup`}
            className="flex-row items-center border-gray-4 border-t px-4 py-2.5"
          >
            <Text weight="medium" className="flex-1">
              {label}
            </Text>
            <Text tone="secondary" {...CELL_PROPS}>
              {formatNumber(currentCounts[key])}
            </Text>
            <Text weight="semibold" {...CELL_PROPS}>
              {formatNumber(backupCounts[key])}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}
