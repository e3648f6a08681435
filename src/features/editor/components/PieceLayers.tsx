import { Path } from "react-native-svg";
import { LabelLayer } from "@/components/sheet-map/LabelLayer";
import { MarkLayer, PieceLayer } from "@/components/sheet-map/MapLayers";
import { listHatchLines } from "@/core/drawing/figures";
import { SCREEN_LABEL_METRICS } from "@/core/drawing/labelFit";
import { formatPathData } from "@/core/drawing/pathData";
import { clipToViewport, type MapView } from "@/core/drawing/projection";
import { drawPieces, MAP_STYLE } from "@/core/drawing/sheetDrawing";
import { listPieceLabels } from "@/core/drawing/sheetLabels";
import type { Placement } from "@/core/model/layout";
import { useUnit } from "@/lib/settingsStore";
import { useTheme } from "@/lib/theme";
import { useEditorSession } from "../hooks/useEditor";

export function PieceLayers({
  placements,
  view,
}: {
  placements: Placement[];
  view: MapView;
}) {
  const { colors } = useTheme();
  const pieces = drawPieces(placements, useEditorSession().partsById, view);
  const labels = listPieceLabels(pieces, view, useUnit(), SCREEN_LABEL_METRICS);
  // A triangle or a circle occupies its whole bounding rectangle.
  const hatchLines = pieces
    .filter(({ outline }) => outline.kind !== "rect")
    .flatMap(({ box }) =>
      listHatchLines(clipToViewport(box, view), MAP_STYLE.hatchPitch),
    );
  return (
    <>
      <Path d={formatPathData(hatchLines)} stroke={colors.gray[7]} />
      <PieceLayer pieces={pieces} />
      <MarkLayer pieces={pieces} view={view} />
      <LabelLayer labels={labels} color={colors.partText} />
    </>
  );
}
