import { eq } from "drizzle-orm";
import {
  type GuidePosition,
  START_POSITION,
} from "@/core/layout/guidePosition";
import type { Database } from "@/db/database";
import { layoutOptions } from "@/db/schema";

export function getGuideProgress(
  { orm }: Database,
  optionId: string,
): GuidePosition {
  const row = orm
    .select({ guideProgress: layoutOptions.guideProgress })
    .from(layoutOptions)
    .where(eq(layoutOptions.id, optionId))
    .get();
  return row?.guideProgress ?? START_POSITION;
}

/** Progress is not an edit: a cut project accepts it, and `updatedAt` stays. */
export function saveGuideProgress(
  { orm }: Database,
  optionId: string,
  guideProgress: GuidePosition,
): void {
  orm
    .update(layoutOptions)
    .set({ guideProgress })
    .where(eq(layoutOptions.id, optionId))
    .run();
}
