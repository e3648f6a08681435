import { FlashList } from "@shopify/flash-list";
import { useMemo } from "react";
import { View } from "react-native";
import { BottomSheet } from "@/components/BottomSheet";
import { RowGroupItem } from "@/components/Card";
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
    <BottomSheet
      isFullHeight
      title={formatStackName(stack)}
      subtitle={`${formatCount(sheet.placements.length, "part")}${sheetCount > 1 ? " on each" : ""} · Cut sizes`}
      onClose={onClose}
    >
      <FlashList
        data={rows}
        keyExtractor={(row) => ("part" in row ? row.id : `R${row.numbers[0]}`)}
        contentContainerStyle={{ paddingHorizontal: 16, paddingVertical: 4 }}
        renderItem={({ item, index }) => (
          <RowGroupItem
            isFirst={index === 0}
            isLast={index === rows.length - 1}
          >
            {"part" in item ? (
              <PieceGroupRow
                group={item}
                onPress={() => onSelect(item.placements)}
              />
            ) : (
              <RemnantRow remnant={item} />
            )}
          </RowGroupItem>
        )}
      />
    </BottomSheet>
  );
}
