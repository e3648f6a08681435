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
    const rect = {
      xMm: convertTicksToMm(region.x),
      yMm: convertTicksToMm(region.y),
      widthMm: convertTicksToMm(region.width - kerf),
      heightMm: convertTicksToMm(region.height - kerf),
    };
    if (typeof content === "number") {
      pieces.push({ partIndex: content, rect });
      return { ...rect, kind: "piece", placementIndex: pieces.length - 1 };
    }
    if (content.length === 0) return { ...rect, kind: "offcut" };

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
    return { ...rect, kind: "split", direction, children };
  }

  const { width, height } = sheetTypes[pattern.typeIndex];
  const trim = convertMmToTicks(trimMm);
  const sheet = { x: trim, y: trim, width, height };
  return {
    cutTree: createNode(sheet, pattern.isRootAlongX, pattern.strips),
    pieces,
  };
}
