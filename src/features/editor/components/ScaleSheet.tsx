import { MinusIcon } from "phosphor-react-native/src/icons/Minus";
import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import { useState } from "react";
import { View } from "react-native";
import { BottomSheet } from "@/components/BottomSheet";
import { Button } from "@/components/Button";
import { RowGroup } from "@/components/Card";
import { NumberField } from "@/components/fields/NumberField";
import { IconButton } from "@/components/IconButton";
import { Row } from "@/components/Row";
import { formatShapeSize } from "@/core/drawing/labelForms";
import { type Piece, scalePiece } from "@/core/editor/pieceEdits";
import { createScaleSchema } from "@/core/editor/scaleSchema";
import { formatPartName } from "@/core/model/displayNames";
import type { Size } from "@/core/model/layout";
import { computeCutSize, computeFinishedSize } from "@/core/model/resolvedPart";
import { useUnit } from "@/lib/settingsStore";
import { applyEdit } from "../editorActions";
import { useEditorSession } from "../hooks/useEditor";

function formatPercentValue(percent: number): string {
  return String(Math.round(percent * 100) / 100);
}

export function ScaleSheet({
  piece,
  onClose,
}: {
  piece: Piece;
  onClose(): void;
}) {
  const { part, placement } = piece;
  const session = useEditorSession();
  const unit = useUnit();
  const [percent, setPercent] = useState<number | null>(100 * placement.scale);
  const { data: scale, error } = createScaleSchema(
    part,
    session.details.catalog,
  ).safeParse(percent);
  const describeSize = (size: Size) =>
    `${formatShapeSize(part.shape, size, unit)} ${unit}`;

  function stepPercent(direction: 1 | -1) {
    setPercent(Math.round(100 * (scale ?? placement.scale)) + direction);
  }

  function applyScale(nextScale: number | undefined) {
    if (nextScale === undefined) return;
    onClose();
    applyEdit(session, (sheets) => scalePiece(sheets, piece, nextScale));
  }

  return (
    <BottomSheet
      title={`Scale ${formatPartName(part)}`}
      subtitle="Resizes only the selected part"
      hasUnsavedChanges={scale !== placement.scale}
      onClose={onClose}
      footer={
        <View className="flex-row flex-wrap gap-2">
          <Button
            label="Reset"
            variant="secondary"
            className="grow"
            disabled={scale === 1 && placement.scale === 1}
            onPress={() => applyScale(1)}
          />
          <Button
            label="Apply size"
            className="grow-[2]"
            disabled={scale === undefined}
            onPress={() => applyScale(scale)}
          />
        </View>
      }
    >
      <View className="flex-row gap-2">
        <View className="flex-1">
          <NumberField
            label="Scale"
            suffix="%"
            value={percent}
            onChange={setPercent}
            formatValue={formatPercentValue}
            error={error?.issues[0].message}
          />
        </View>
        <View className="flex-row gap-2 pt-2">
          <IconButton
            icon={MinusIcon}
            label="Decrease scale"
            onPress={() => stepPercent(-1)}
          />
          <IconButton
            icon={PlusIcon}
            label="Increase scale"
            onPress={() => stepPercent(1)}
          />
        </View>
      </View>
      <RowGroup>
        <Row label="Original size" value={describeSize(part)} />
        <Row
          label="Finished size"
          value={scale ? describeSize(computeFinishedSize(part, scale)) : "–"}
        />
        <Row
          label="Cut size"
          value={scale ? describeSize(computeCutSize(part, scale)) : "–"}
        />
      </RowGroup>
    </BottomSheet>
  );
}
