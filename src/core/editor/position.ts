import { z } from "zod";
import { createSheetSpace, type DraftSheet } from "@/core/layout/draftSheet";
import { listFreeRects } from "@/core/layout/freeRects";
import { listBlockingPieces } from "@/core/layout/guillotine";
import {
  convertRectToMm,
  convertSizeToTicks,
  createTickRect,
} from "@/core/layout/tickRect";
import { createLengthSchema } from "@/core/model/fields";
import type { Rect, Size } from "@/core/model/layout";

export type Position = Pick<Rect, "xMm" | "yMm">;

/** A typed position keeps the piece's corner on the sheet, where it stays in reach. */
export function createPositionSchema(sheet: Size) {
  return z.object({
    xMm: createLengthSchema("X", 0, sheet.widthMm),
    yMm: createLengthSchema("Y", 0, sheet.heightMm),
  });
}

/**
 * Finds the corner of the smallest empty area that holds `size`, which spares
 * the large remnants. A position that guillotine cuts can free takes precedence.
 */
export function findFreePosition(
  sheet: DraftSheet,
  size: Size,
  kerfMm: number,
): Position | null {
  const space = createSheetSpace(sheet, kerfMm);
  const tickSize = convertSizeToTicks(size);
  const candidates = listFreeRects(space, tickSize)
    .reverse()
    .map(({ left, top }) => createTickRect(left, top, tickSize));
  if (candidates.length === 0) return null;
  const separableCandidate = candidates.find(
    (rect) => listBlockingPieces(rect, space.pieces, space.kerf).length === 0,
  );
  const { xMm, yMm } = convertRectToMm(separableCandidate ?? candidates[0]);
  return { xMm, yMm };
}
