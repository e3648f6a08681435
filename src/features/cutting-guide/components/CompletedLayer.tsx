import { G, Path } from "react-native-svg";
import { getCenter, type Outline, type Point } from "@/core/drawing/figures";
import { formatPathData } from "@/core/drawing/pathData";
import { type MapView, projectRect } from "@/core/drawing/projection";
import { type CutStep, listStepOutputs } from "@/core/layout/cutSteps";
import { useTheme } from "@/lib/theme";
import { drawCutLine } from "../stepDrawing";

const BADGE_RADIUS = 7;
const MIN_BADGED_PIECE_SIDE = 2 * BADGE_RADIUS + 2;

function listBadgeCenters(steps: CutStep[], view: MapView): Point[] {
  return steps
    .flatMap(listStepOutputs)
    .filter(({ kind }) => kind === "piece")
    .map((piece) => projectRect(piece, view))
    .filter((box) => Math.min(box.width, box.height) >= MIN_BADGED_PIECE_SIDE)
    .map(getCenter);
}

/** The cuts of the completed `steps`, with a check mark on each piece that they freed. */
export function CompletedLayer({
  steps,
  view,
}: {
  steps: CutStep[];
  view: MapView;
}) {
  const { colors } = useTheme();
  const centers = listBadgeCenters(steps, view);
  const badges = centers.map(
    (center): Outline => ({ kind: "circle", center, radius: BADGE_RADIUS }),
  );
  return (
    <G fill="none" strokeWidth={1.5} strokeLinejoin="round">
      <Path
        d={formatPathData(steps.map((step) => drawCutLine(step, view)))}
        stroke={colors.gray[8]}
      />
      <Path d={formatPathData(badges)} fill={colors.success} />
      <Path
        d={centers.map(({ x, y }) => `M${x - 3} ${y}l2 2.4l4 -4.6`).join("")}
        stroke={colors.card}
        strokeLinecap="round"
      />
    </G>
  );
}
