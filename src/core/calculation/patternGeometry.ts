import type { CutNode, Rect } from "@/core/model/layout";
import type { Pattern, PatternStrip } from "@/core/optimizer/model/pattern";
import type { Task } from "@/core/optimizer/model/task";
import { convertMmToTicks, convertTicksToMm } from "@/core/units/ticks";

/** In ticks; `width` and `height` include one kerf. */
interface Region {
  x: number;
  y: number;
  width: number;
  height: number;
}

interface PatternGeometry {
  cutTree: CutNode;
  /** In the order of the tree's `placementIndex`. */
  pieces: { partIndex: number; rect: Rect }[];
}

function sliceRegion(
  { x, y, width, height }: Region,
  isAlongX: boolean,
  offset: number,
  size: number,
): Region {
  return isAlongX
    ? { x: x + offset, y, width: size, height }
    : { x, y: y + offset, width, height: size };
}

/** Gives a pattern its coordinates and takes the kerf back out of its sizes. */
export function computePatternGeometry(
  { kerf, sheetTypes }: Task,
  pattern: Pattern,
  trimMm: number,
): PatternGeometry {
  const pieces: PatternGeometry["pieces"] = [];

  function createNode(
    region: Region,
    isAlongX: boolean,
    content: PatternStrip[1],
  ): CutNode {
    // The fields are listed in each node, since a spread is slow on Hermes.
    const xMm = convertTicksToMm(region.x);
    const yMm = convertTicksToMm(region.y);
    const widthMm = convertTicksToMm(region.width - kerf);
    const heightMm = convertTicksToMm(region.height - kerf);
    if (typeof content === "number") {
      const placementIndex = pieces.length;
      const piece: CutNode = {
        xMm,
        yMm,
        widthMm,
        heightMm,
        kind: "piece",
        placementIndex,
      };
      pieces.push({ partIndex: content, rect: piece });
      return piece;
    }
    if (content.length === 0)
      return { xMm, yMm, widthMm, heightMm, kind: "offcut" };

    const children: CutNode[] = [];
    let offset = 0;
    for (const [size, childContent] of content) {
      const slice = sliceRegion(region, isAlongX, offset, size);
      children.push(createNode(slice, !isAlongX, childContent));
      offset += size;
    }
    const freeLength = (isAlongX ? region.width : region.height) - offset;
    if (freeLength === 0 && children.length === 1) return children[0];
    if (freeLength > kerf) {
      const slice = sliceRegion(region, isAlongX, offset, freeLength);
      children.push(createNode(slice, !isAlongX, []));
    }
    const direction = isAlongX ? "vertical" : "horizontal";
    return { xMm, yMm, widthMm, heightMm, kind: "split", direction, children };
  }

  const { width, height } = sheetTypes[pattern.typeIndex];
  const trim = convertMmToTicks(trimMm);
  const sheet = { x: trim, y: trim, width, height };
  return {
    cutTree: createNode(sheet, pattern.isRootAlongX, pattern.strips),
    pieces,
  };
}
