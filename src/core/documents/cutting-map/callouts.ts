import { sumBy } from "@/core/collections";
import {
  type Box,
  centerBox,
  getCenter,
  insetBox,
  uniteBoxes,
} from "@/core/drawing/figures";
import { fitForm } from "@/core/drawing/labelFit";
import { listPieceBlocks, type PieceBlock } from "@/core/drawing/pieceBlocks";
import { drawBalloon, measureBalloon } from "../page/balloon";
import {
  drawBox,
  drawFigures,
  drawText,
  type Graphic,
  INK_COLOR,
  type PathStyle,
} from "../page/graphics";
import { getTextBox } from "../page/textLayout";
import { joinDetails } from "./balloonForms";
import { formatRepeated } from "./dimensions";
import { createLeaderPlacer, type Leader } from "./leaderPlacement";
import { type LabelTarget, orientExtent } from "./mapLabels";

const FONT_SIZE = 6.5;
/** More leaders than this cannot be followed by eye. */
const MAX_LEADER_COUNT = 120;
/** A balloon may lie on a piece this long, which stays visible around it. */
const MIN_COVERABLE_LENGTH = 60;
/** Also covers the balloon around a label's number. */
const TEXT_CLEARANCE = 2.5;
const BLOCK_LINE: PathStyle = { lineWidth: 1.1 };
export const REMAINDER_LINE: PathStyle = { lineWidth: 1.1, dashes: [2, 2] };

interface Callout extends PieceBlock {
  /** Fullest first; the last one is the number alone. */
  texts: string[];
}

interface CalloutSpace {
  area: Box;
  /** The labels and dimensions that are already on the page. */
  annotations: Graphic[];
  pieceBoxes: Box[];
  /** The widest gap between two pieces of one block. */
  maxGap: number;
}

function listCallouts(
  { forms, boxes }: LabelTarget,
  maxGap: number,
): Callout[] {
  const texts = forms.map((form) =>
    joinDetails(form)
      .map(({ text }) => text)
      .join(" · "),
  );
  return listPieceBlocks(boxes, maxGap).map((block) => ({
    ...block,
    texts: texts.map((text) => formatRepeated(text, block.pieceCount)),
  }));
}

function listTextBoxes(graphics: Graphic[]): Box[] {
  return graphics
    .filter((graphic) => graphic.kind === "text")
    .map((text) => insetBox(getTextBox(text), -TEXT_CLEARANCE));
}

function fitInsideBlock({ box, texts }: Callout) {
  const forms = texts.map((text) => ({
    text,
    ...measureBalloon(text, FONT_SIZE),
  }));
  const fit = fitForm(forms, { kind: "rect", box });
  return (
    fit && {
      text: fit.form.text,
      box: centerBox(fit.center, orientExtent(fit.form, fit.isVertical)),
    }
  );
}

function drawCalloutText({ text, box }: { text: string; box: Box }): Graphic[] {
  const { x, y } = getCenter(box);
  const isVertical = box.height > box.width;
  return [
    drawBalloon(box),
    drawText(text, x, y, {
      fontSize: FONT_SIZE,
      anchor: "middle",
      isBold: true,
      isVertical,
    }),
  ];
}

function drawLeader({ anchor, balloonBox }: Leader): Graphic {
  return drawFigures(
    [
      { kind: "circle", center: anchor, radius: 0.9 },
      { kind: "line", from: anchor, to: getCenter(balloonBox) },
    ],
    { fill: INK_COLOR, lineWidth: 0.5 },
  );
}

/**
 * Numbers the shapes that are too small for a label. Adjacent equal pieces
 * share one balloon, on their block or at the end of a leader. The
 * `remainderCount` pieces for which no room is left share one dashed outline.
 */
export function drawCallouts(
  targets: LabelTarget[],
  { area, annotations, pieceBoxes, maxGap }: CalloutSpace,
) {
  if (targets.length === 0) return { graphics: [], remainderCount: 0 };
  const callouts = targets
    .flatMap((target) => listCallouts(target, maxGap))
    .sort(
      (first, second) =>
        second.pieceCount - first.pieceCount ||
        first.box.x - second.box.x ||
        first.box.y - second.box.y,
    );
  const innerBalloons = callouts.map(fitInsideBlock);
  const balloons = innerBalloons.filter((balloon) => balloon !== null);
  const outerCallouts = callouts.filter((_, index) => !innerBalloons[index]);
  const placeLeader = createLeaderPlacer(
    area,
    [...listTextBoxes(annotations), ...balloons.map(({ box }) => box)],
    pieceBoxes.filter(
      (box) => Math.max(box.width, box.height) < MIN_COVERABLE_LENGTH,
    ),
  );

  const lines: Graphic[] = callouts
    .filter(({ pieceCount }) => pieceCount > 1)
    .map(({ box }) => drawBox(box, BLOCK_LINE));
  const remainder = outerCallouts.slice(MAX_LEADER_COUNT);
  for (const callout of outerCallouts.slice(0, MAX_LEADER_COUNT)) {
    const text = callout.texts[callout.texts.length - 1];
    const leader = placeLeader(callout.box, measureBalloon(text, FONT_SIZE));
    if (leader) {
      lines.push(drawLeader(leader));
      balloons.push({ text, box: leader.balloonBox });
    } else {
      remainder.push(callout);
    }
  }
  if (remainder.length > 0) {
    lines.push(
      drawBox(
        remainder.map(({ box }) => box).reduce(uniteBoxes),
        REMAINDER_LINE,
      ),
    );
  }
  return {
    graphics: [...lines, ...balloons.flatMap(drawCalloutText)],
    remainderCount: sumBy(remainder, ({ pieceCount }) => pieceCount),
  };
}
