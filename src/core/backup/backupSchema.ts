import { z } from "zod";
import { catalogSchema } from "@/core/model/catalog";
import { timestampSchema } from "@/core/model/fields";
import { layoutSchema } from "@/core/model/layout";
import { layoutOptionSummarySchema } from "@/core/model/layoutOption";
import { partSchema } from "@/core/model/part";
import {
  kerfSchema,
  projectSchema,
  projectSheetSchema,
} from "@/core/model/project";
import { minRemnantSchema, settingsSchema } from "@/core/model/settings";
import {
  locationSchema,
  reservationSchema,
  stockItemSchema,
} from "@/core/model/stock";

export const BACKUP_FORMAT = "sawmap-backup";
export const BACKUP_VERSION = 1;
export const MAX_BACKUP_MB = 100;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MB * 1_000_000;

/** Formatting throws for a timestamp beyond the range of `Date`. */
const dateSchema = timestampSchema.max(Date.UTC(9999, 0));

/** The keys that every format version has. */
export const backupHeaderSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.number().int().positive(),
});

/** A missing key parses to its default, but an invalid value is an error. */
const strictSettingsSchema = z
  .object(
    Object.fromEntries(
      Object.entries(settingsSchema.shape).map(([key, schema]) => [
        key,
        schema.unwrap().optional(),
      ]),
    ),
  )
  .transform((settings) => settingsSchema.parse(settings));

const backupOptionSchema = layoutOptionSummarySchema
  .omit({ projectId: true })
  .extend({
    ...layoutSchema.shape,
    kerfMm: kerfSchema,
    minRemnantMm: minRemnantSchema,
  });
export type BackupOption = z.infer<typeof backupOptionSchema>;

export const backupProjectSchema = projectSchema.extend({
  updatedAt: dateSchema,
  cutAt: dateSchema.nullable(),
  parts: z.array(partSchema.omit({ projectId: true })),
  sheets: z.array(projectSheetSchema.omit({ projectId: true })),
  options: z.array(backupOptionSchema),
});
export type BackupProject = z.infer<typeof backupProjectSchema>;

/** Leaves `projects` unparsed, so that they can be validated one at a time. */
export const backupRootSchema = backupHeaderSchema.extend({
  createdAt: dateSchema,
  settings: strictSettingsSchema,
  ...catalogSchema.shape,
  locations: z.array(locationSchema),
  stockItems: z.array(stockItemSchema.extend({ createdAt: dateSchema })),
  reservations: z.array(reservationSchema),
  projects: z.array(z.unknown()),
});

export interface Backup extends z.infer<typeof backupRootSchema> {
  projects: BackupProject[];
}

/** The records of a backup that the database holds. */
export type BackupData = Omit<
  Backup,
  "format" | "version" | "createdAt" | "settings"
>;
