import { memo, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { LabelLayer } from "@/components/sheet-map/LabelLayer";
import {
  Highlight,
  MarkLayer,
  PieceLayer,
  StockLayer,
} from "@/components/sheet-map/MapLayers";
import type { Box, Extent, Outline } from "@/core/drawing/figures";
import { type Label, SCREEN_LABEL_METRICS } from "@/core/drawing/labelFit";
import { formatPathData } from "@/core/drawing/pathData";
import { type MapView, projectRect } from "@/core/drawing/projection";
import { type DrawnPiece, drawPieces } from "@/core/drawing/sheetDrawing";
import { listPieceLabels, listRemnantLabels } from "@/core/drawing/sheetLabels";
import type { CutStep } from "@/core/layout/cutSteps";
import { listNodes } from "@/core/layout/cutTree";
import { getFenceEdge } from "@/core/layout/sheetGuide";
import type { LayoutSheet } from "@/core/model/layout";
import { formatCount } from "@/core/units/formatNumber";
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

/** Outlines the pieces that no guillotine cut separates. */
function ClusterLayer({ sheet, view }: { sheet: LayoutSheet; view: MapView }) {
  const outlines = listNodes(sheet.cutTree)
    .filter(({ kind }) => kind === "cluster")
    .map((node): Outline => ({ kind: "rect", box: projectRect(node, view) }));
  return <Highlight outlines={outlines} color={useTheme().colors.warning} />;
}

/** Dims all but the workpiece, and traces the completed cuts. */
function WorkpieceLayer({
  workpieceBox,
  steps,
  stepNumber,
  view,
}: {
  workpieceBox: Box;
  steps: CutStep[];
  stepNumber: number;
  view: MapView;
}) {
  const { colors } = useTheme();
  const { width, height } = view;
  const outline: Outline = { kind: "rect", box: workpieceBox };
  const frame: Outline = { kind: "rect", box: { x: 0, y: 0, width, height } };
  return (
    <>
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
    </>
  );
}

function describeMap(sheet: LayoutSheet, step: CutStep | null): string {
  return step
    ? `Cutting map with a ${step.cut.direction} cut, measured from the ${getFenceEdge(step)} edge`
    : `Cutting map with ${formatCount(sheet.placements.length, "part")}`;
}

interface GuideMapProps extends Extent {
  guide: StackGuide;
  /** 0 on a sheet's overview. */
  stepNumber: number;
}

export const GuideMap = memo(function GuideMap({
  guide,
  stepNumber,
  ...viewport
}: GuideMapProps) {
  const { colors } = useTheme();
  const unit = useUnit();
  const { sheet, steps } = guide;
  const { view, pieces, pieceLabels, remnantLabels } = useSheetDrawing(
    guide,
    viewport,
  );
  const step = stepNumber === 0 ? null : steps[stepNumber - 1];
  const drawing = step && drawStep(step, view, unit);
  const filterLabels = (labels: Label[]) =>
    drawing ? listVisibleLabels(labels, drawing) : labels;

  return (
    <View
      accessible
      role="img"
      aria-label={describeMap(sheet, step)}
      style={viewport}
    >
      <BaseMap sheet={sheet} pieces={pieces} view={view} />
      <Svg aria-hidden {...viewport} style={StyleSheet.absoluteFill}>
        {drawing ? (
          <WorkpieceLayer
            workpieceBox={drawing.workpieceBox}
            steps={steps}
            stepNumber={stepNumber}
            view={view}
          />
        ) : (
          <>
            <MarkLayer pieces={pieces} view={view} />
            <ClusterLayer sheet={sheet} view={view} />
          </>
        )}
        <LabelLayer
          labels={filterLabels(pieceLabels)}
          color={colors.partText}
        />
        <LabelLayer
          labels={filterLabels(remnantLabels)}
          color={colors.success}
        />
        {drawing && <CutMarker {...drawing} />}
      </Svg>
    </View>
  );
});
