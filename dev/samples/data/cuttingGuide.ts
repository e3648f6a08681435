import type { Database } from "@/db/database";
import { calculateSample } from "../calculateSample";
import {
  insertSampleProject,
  type SampleProject,
} from "../insertSampleProject";
import { presetNextId } from "../presetNextId";
import { type SampleSheet, saveSampleLayout } from "../saveSampleLayout";

const SHOP_FITTINGS: SampleProject = {
  settings: { name: "Shop fittings" },
  partDefaults: { materialId: "oak-chipboard" },
  parts: [
    ["Side panel with ventilation slots and a long name", 596.9, 1800, 9],
    ["Table top", 700, 700, 3, "circle"],
    ["Counter", 500, 900, 2],
    ["Counter end", 900, 500, 2],
    ["Back wall", 2070, 2800, 1],
  ],
};

const TOKENS: SampleProject = {
  settings: { name: "Tokens", kerfMm: 1 },
  partDefaults: { materialId: "acrylic" },
  parts: [["Token", 23, 23, 9999, "square"]],
};

const REPEATED_SHEET: SampleSheet = [
  ...[0, 600.9, 1201.8].map((yMm): SampleSheet[number] => [
    SHOP_FITTINGS.parts[0][0],
    0,
    yMm,
  ]),
  ["Table top", 1806, 0],
];

const PINWHEEL_SHEET: SampleSheet = [
  ["Counter", 0, 0],
  ["Counter end", 904, 0],
  ["Counter", 504, 904],
  ["Counter end", 0, 504],
];

/**
 * Inserts the projects "fittings" (a stack, a non-guillotine sheet and a sheet
 * without cuts), "tokens" (9,999 pieces on a sheet) and "draft".
 */
export async function insertSample(database: Database): Promise<void> {
  insertSampleProject(presetNextId(database, "draft"), {
    ...SHOP_FITTINGS,
    settings: { name: "Reception" },
  });
  insertSampleProject(presetNextId(database, "fittings"), SHOP_FITTINGS);
  saveSampleLayout(database, "fittings", [
    REPEATED_SHEET,
    REPEATED_SHEET,
    REPEATED_SHEET,
    PINWHEEL_SHEET,
    [["Back wall", 0, 0]],
  ]);
  insertSampleProject(presetNextId(database, "tokens"), TOKENS);
  await calculateSample(database, "tokens");
}
