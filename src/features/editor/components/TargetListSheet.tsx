import { Badge } from "@/components/Badge";
import { ListSheet } from "@/components/ListSheet";
import { Row } from "@/components/Row";
import { StockGlyph } from "@/components/StockGlyph";
import { getRequired } from "@/core/collections";
import { findFreePlacement, type Piece } from "@/core/editor/pieceEdits";
import { formatPartName } from "@/core/model/displayNames";
import { formatSize } from "@/core/units/formatLength";
import { formatCount } from "@/core/units/formatNumber";
import { useUnit } from "@/lib/settingsStore";
import { useEditorSession, useEditorState } from "../hooks/useEditor";

interface TargetListSheetProps {
  piece: Piece;
  sheetIndexes: number[];
  onSelect(sheetIndex: number): void;
  onClose(): void;
}

export function TargetListSheet({
  piece,
  sheetIndexes,
  onSelect,
  onClose,
}: TargetListSheetProps) {
  const { option, materialsById } = useEditorSession();
  const unit = useUnit();
  const sheets = useEditorState((state) => state.sheets);
  const material = getRequired(materialsById, piece.part.materialId);

  function renderSheet(sheetIndex: number) {
    const sheet = sheets[sheetIndex];
    const hasRoom = findFreePlacement(sheet, piece, option.kerfMm) !== null;
    const label = `Sheet ${sheetIndex + 1}`;
    const roomLabel = hasRoom ? "Has room" : "No room";
    return (
      <Row
        label={label}
        aria-label={`${label}, ${roomLabel}`}
        description={`${formatSize(sheet, unit)} · ${formatCount(sheet.placements.length, "part")}`}
        leading={
          <StockGlyph
            stock={{ ...sheet, grainAlongWidth: true }}
            material={material}
          />
        }
        trailing={
          <Badge label={roomLabel} tone={hasRoom ? "success" : "primary"} />
        }
        onPress={() => onSelect(sheetIndex)}
      />
    );
  }

  return (
    <ListSheet
      title="Move to sheet"
      subtitle={formatPartName(piece.part)}
      onClose={onClose}
      items={sheetIndexes}
      getKey={String}
      renderItem={renderSheet}
    />
  );
}
