import { Badge } from "@/components/Badge";
import { ListSheet } from "@/components/ListSheet";
import { PartGlyph } from "@/components/PartGlyph";
import { Row } from "@/components/Row";
import { getRequired } from "@/core/collections";
import { formatShapeSize } from "@/core/drawing/labelForms";
import { formatCatalogName, formatPartName } from "@/core/model/displayNames";
import type { Placement } from "@/core/model/layout";
import { computeCutSize } from "@/core/model/resolvedPart";
import { formatSize } from "@/core/units/formatLength";
import { useUnit } from "@/lib/settingsStore";
import { useEditorSession, useVisibleSheet } from "../hooks/useEditor";
import { ISSUE_LABELS } from "../issueText";
import { formatPosition } from "../positionText";

export function PieceListSheet({ onClose }: { onClose(): void }) {
  const { store, partsById, materialsById, getValidation } = useEditorSession();
  const unit = useUnit();
  const sheet = useVisibleSheet();
  const material = getRequired(materialsById, sheet.materialId);

  function renderPiece(placement: Placement) {
    const part = getRequired(partsById, placement.partId);
    const issue = getValidation(sheet).issues.find(({ placements }) =>
      placements.includes(placement),
    );
    const issueLabel = issue && ISSUE_LABELS[issue.kind];
    const name = formatPartName(part);
    const position = formatPosition(placement, unit);
    const size = formatShapeSize(
      part.shape,
      computeCutSize(part, placement.scale),
      unit,
    );
    return (
      <Row
        label={name}
        aria-label={[name, position, issueLabel].filter(Boolean).join(", ")}
        description={`${placement.scale === 1 ? size : `Resized to ${size}`} · ${position}`}
        leading={<PartGlyph part={part} />}
        trailing={issueLabel ? <Badge tone="error" label={issueLabel} /> : null}
        onPress={() => {
          onClose();
          store.setState({ selection: placement });
        }}
      />
    );
  }

  return (
    <ListSheet
      title="Select a part"
      subtitle={`${formatCatalogName(material, unit)}\n${formatSize(sheet, unit)} ${unit}`}
      onClose={onClose}
      items={sheet.placements}
      getKey={(_placement, index) => String(index)}
      renderItem={renderPiece}
    />
  );
}
