import { useMemo } from "react";
import { View } from "react-native";
import { ListSheet } from "@/components/ListSheet";
import { PartGlyph } from "@/components/PartGlyph";
import { Row } from "@/components/Row";
import { Text } from "@/components/Text";
import {
  formatRemnantNumbers,
  formatShapeSize,
} from "@/core/drawing/labelForms";
import { listPieceGroups, type PieceGroup } from "@/core/drawing/pieceGroups";
import {
  formatStackName,
  type SheetStack,
  type StackRemnant,
} from "@/core/drawing/sheetStacks";
import { formatPartName } from "@/core/model/displayNames";
import type { Placement } from "@/core/model/layout";
import { computeCutSize, type PartsById } from "@/core/model/resolvedPart";
import { formatSize } from "@/core/units/formatLength";
import { formatCount, formatNumber } from "@/core/units/formatNumber";
import { useUnit } from "@/lib/settingsStore";

function PieceGroupRow({
  group: { part, scale, placements },
  onPress,
}: {
  group: PieceGroup;
  onPress(): void;
}) {
  const cutSize = formatShapeSize(
    part.shape,
    computeCutSize(part, scale),
    useUnit(),
  );
  return (
    <Row
      label={formatPartName(part)}
      description={scale === 1 ? cutSize : `${cutSize} · Resized`}
      value={`×${formatNumber(placements.length)}`}
      leading={<PartGlyph part={part} />}
      onPress={onPress}
    />
  );
}

function RemnantRow({ remnant }: { remnant: StackRemnant }) {
  return (
    <Row
      label="Remnant"
      description={formatSize(remnant, useUnit())}
      leading={
        <View className="min-h-10 min-w-11 items-center justify-center rounded border border-success border-dashed bg-remnant px-1">
          <Text variant="caption" weight="bold" tone="success">
            {formatRemnantNumbers(remnant.numbers)}
          </Text>
        </View>
      }
    />
  );
}

interface SheetPartsSheetProps {
  stack: SheetStack;
  partsById: PartsById;
  onSelect(placements: Placement[]): void;
  onClose(): void;
}

/** The contents of a map as a list, for small pieces and for screen readers. */
export function SheetPartsSheet({
  stack,
  partsById,
  onSelect,
  onClose,
}: SheetPartsSheetProps) {
  const { sheet, remnants, sheetCount } = stack;
  const rows = useMemo(
    () => [...listPieceGroups(sheet.placements, partsById), ...remnants],
    [sheet, remnants, partsById],
  );
  return (
    <ListSheet
      title={formatStackName(stack)}
      subtitle={`${formatCount(sheet.placements.length, "part")}${sheetCount > 1 ? " on each" : ""} · Cut sizes`}
      onClose={onClose}
      items={rows}
      getKey={(row) => ("part" in row ? row.id : `R${row.numbers[0]}`)}
      renderItem={(row) =>
        "part" in row ? (
          <PieceGroupRow group={row} onPress={() => onSelect(row.placements)} />
        ) : (
          <RemnantRow remnant={row} />
        )
      }
    />
  );
}
