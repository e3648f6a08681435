import { memo, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { LabelLayer } from "@/components/sheet-map/LabelLayer";
import {
  Highlight,
  PieceLayer,
  StockLayer,
} from "@/components/sheet-map/MapLayers";
import type { Extent, Outline } from "@/core/drawing/figures";
import { SCREEN_LABEL_METRICS } from "@/core/drawing/labelFit";
import { formatPathData } from "@/core/drawing/pathData";
import type { MapView } from "@/core/drawing/projection";
import { type DrawnPiece, drawPieces } from "@/core/drawing/sheetDrawing";
import { listPieceLabels, listRemnantLabels } from "@/core/drawing/sheetLabels";
import { getFenceEdge } from "@/core/layout/sheetGuide";
import type { LayoutSheet } from "@/core/model/layout";
import { useUnit } from "@/lib/settingsStore";
import { useTheme } from "@/lib/theme";
import type { StackGuide } from "../cuttingGuide";
import { createGuideView, drawStep, listVisibleLabels } from "../stepDrawing";
import { CompletedLayer } from "./CompletedLayer";
import { CutMarker } from "./CutMarker";

const DIMMING_OPACITY = 0.68;
/** On a sheet with more cuts, the completed ones would merge into a solid area. */
const MAX_TRACED_STEP_COUNT = 400;

function useSheetDrawing(guide: StackGuide, { width, height }: Extent) {
  const unit = useUnit();
  return useMemo(() => {
    const { sheet, remnants, partsById } = guide;
    const view = createGuideView(sheet, { width, height });
    const pieces = drawPieces(sheet.placements, partsById, view);
    const metrics = SCREEN_LABEL_METRICS;
    return {
      view,
      pieces,
      pieceLabels: listPieceLabels(pieces, view, unit, metrics),
      remnantLabels: listRemnantLabels(remnants, view, unit, metrics),
    };
  }, [guide, width, height, unit]);
}

/** An Svg of its own, so that a step does not redraw the pieces. */
const BaseMap = memo(function BaseMap({
  sheet,
  pieces,
  view,
}: {
  sheet: LayoutSheet;
  pieces: DrawnPiece[];
  view: MapView;
}) {
  return (
    <Svg aria-hidden width={view.width} height={view.height}>
      <StockLayer sheet={sheet} view={view} />
      <PieceLayer pieces={pieces} />
    </Svg>
  );
});

interface StepMapProps extends Extent {
  guide: StackGuide;
  stepNumber: number;
}

/** The sheet with all but the step's workpiece dimmed. */
export const StepMap = memo(function StepMap({
  guide,
  stepNumber,
  ...viewport
}: StepMapProps) {
  const { colors } = useTheme();
  const { sheet, steps } = guide;
  const { view, pieces, pieceLabels, remnantLabels } = useSheetDrawing(
    guide,
    viewport,
  );
  const step = steps[stepNumber - 1];
  const drawing = drawStep(step, view, useUnit());
  const outline: Outline = { kind: "rect", box: drawing.workpieceBox };
  const frame: Outline = { kind: "rect", box: { x: 0, y: 0, ...viewport } };

  return (
    <View
      accessible
      role="img"
      aria-label={`Cutting map with a ${step.cut.direction} cut, measured from the ${getFenceEdge(step)} edge`}
      style={viewport}
    >
      <BaseMap sheet={sheet} pieces={pieces} view={view} />
      <Svg aria-hidden {...viewport} style={StyleSheet.absoluteFill}>
        <Path
          d={formatPathData([frame, outline])}
          fill={colors.card}
          fillOpacity={DIMMING_OPACITY}
          fillRule="evenodd"
        />
        {steps.length <= MAX_TRACED_STEP_COUNT && (
          <CompletedLayer steps={steps.slice(0, stepNumber - 1)} view={view} />
        )}
        <Highlight outlines={[outline]} color={colors.selection} />
        <LabelLayer
          labels={listVisibleLabels(pieceLabels, drawing)}
          color={colors.partText}
        />
        <LabelLayer
          labels={listVisibleLabels(remnantLabels, drawing)}
          color={colors.success}
        />
        <CutMarker {...drawing} />
      </Svg>
    </View>
  );
});
