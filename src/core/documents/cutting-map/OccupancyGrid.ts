import type { Box, Point } from "@/core/drawing/figures";

const CELL_SIZE = 2;

/** A bitmap of the occupied parts of `area`, for collision tests whose cost is independent of the piece count. */
export class OccupancyGrid {
  private readonly area: Box;
  private readonly rows: Uint8Array[];

  constructor(area: Box) {
    this.area = area;
    this.rows = Array.from(
      { length: Math.ceil(area.height / CELL_SIZE) },
      () => new Uint8Array(Math.ceil(area.width / CELL_SIZE)),
    );
  }

  occupyBox(box: Box): void {
    const { rows, startColumn, endColumn } = this.selectCells(box);
    for (const row of rows) row.fill(1, startColumn, endColumn);
  }

  occupyLine(from: Point, to: Point): void {
    for (const box of sampleLine(from, to)) this.occupyBox(box);
  }

  /** A box that leaves the area is not free. */
  isBoxFree(box: Box): boolean {
    const { x, y, width, height } = this.area;
    const isInside =
      box.x >= x &&
      box.y >= y &&
      box.x + box.width <= x + width &&
      box.y + box.height <= y + height;
    if (!isInside) return false;
    const { rows, startColumn, endColumn } = this.selectCells(box);
    return rows.every(
      (row) => !row.subarray(startColumn, endColumn).includes(1),
    );
  }

  isLineFree(from: Point, to: Point): boolean {
    return sampleLine(from, to).every((box) => this.isBoxFree(box));
  }

  private selectCells(box: Box) {
    const getIndex = (offset: number) =>
      Math.max(0, Math.floor(offset / CELL_SIZE));
    const left = box.x - this.area.x;
    const top = box.y - this.area.y;
    return {
      rows: this.rows.slice(getIndex(top), getIndex(top + box.height) + 1),
      startColumn: getIndex(left),
      endColumn: getIndex(left + box.width) + 1,
    };
  }
}

/** Lists points one cell apart, as empty boxes, without `from`. */
function sampleLine(from: Point, to: Point): Box[] {
  const sampleCount = Math.ceil(
    Math.hypot(to.x - from.x, to.y - from.y) / CELL_SIZE,
  );
  return Array.from({ length: sampleCount }, (_, index) => ({
    x: from.x + ((to.x - from.x) * (index + 1)) / sampleCount,
    y: from.y + ((to.y - from.y) * (index + 1)) / sampleCount,
    width: 0,
    height: 0,
  }));
}
