import { View } from "react-native";
import { Text } from "@/components/Text";
import { formatShapeSize } from "@/core/drawing/labelForms";
import { listBandedEdges, type PartInput } from "@/core/model/part";
import { computeCutSize, type PartBands } from "@/core/model/resolvedPart";
import { useUnit } from "@/lib/settingsStore";

interface CutSizeRowProps {
  part: PartInput;
  bands: PartBands;
  deductBandThickness: boolean;
}

function describeDeduction(part: PartInput, deductBandThickness: boolean) {
  if (listBandedEdges(part).length === 0) return "No bands to deduct";
  return deductBandThickness ? "After band deduction" : "Band deduction is off";
}

export function CutSizeRow({
  part,
  bands,
  deductBandThickness,
}: CutSizeRowProps) {
  const unit = useUnit();
  const cutSize = computeCutSize({ ...part, bands, deductBandThickness });
  const isValid = cutSize.widthMm > 0 && cutSize.heightMm > 0;

  return (
    <View
      accessible
      className="flex-row flex-wrap items-center justify-between gap-x-3 px-4 py-2"
    >
      <View>
        <Text variant="label">Cut size</Text>
        <Text variant="caption" tone="secondary">
          {describeDeduction(part, deductBandThickness)}
        </Text>
      </View>
      {isValid ? (
        <View className="shrink flex-row items-end gap-1">
          <Text variant="figure" className="shrink">
            {formatShapeSize(part.shape, cutSize, unit)}
          </Text>
          <Text variant="caption" tone="secondary" className="pb-0.5">
            {unit}
          </Text>
        </View>
      ) : (
        <Text variant="figure" weight="regular" tone="muted">
          —
        </Text>
      )}
    </View>
  );
}
