import fc from "fast-check";
import { ZodError } from "zod";
import { startCalculation } from "@/core/calculation/calculateLayouts";
import { getRequired, indexById } from "@/core/collections";
import { createEditedLayout } from "@/core/editor/editedLayout";
import { scalePiece } from "@/core/editor/pieceEdits";
import {
  canHaveGrooves,
  hasSingleDimension,
  type PartInput,
  SHAPES,
} from "@/core/model/part";
import { UserError } from "@/core/model/UserError";
import { convertTicksToMm, TICKS_PER_MM } from "@/core/units/ticks";
import type { Database } from "@/db/database";
import { getCalculationInput } from "@/db/repositories/calculationInput";
import { getCatalog } from "@/db/repositories/catalog";
import { removeCatalogEntry } from "@/db/repositories/catalogArchive";
import {
  createEdgeBandType,
  updateEdgeBandType,
  updateMaterial,
} from "@/db/repositories/catalogWrites";
import { markAsCut, undoMarkAsCut } from "@/db/repositories/cutProjects";
import { listInventoryItems } from "@/db/repositories/inventory";
import {
  saveCalculatedLayouts,
  saveEditedLayout,
  selectLayoutOption,
} from "@/db/repositories/layoutWrites";
import {
  addLocation,
  deleteLocation,
  listLocations,
  renameLocation,
} from "@/db/repositories/locations";
import { addParts } from "@/db/repositories/parts";
import { getProjectDetails } from "@/db/repositories/projectDetails";
import { findProjectResults } from "@/db/repositories/projectResults";
import { pickStockItems } from "@/db/repositories/projectSheets";
import {
  createProject,
  deleteProject,
  duplicateProject,
  updateCutSettings,
} from "@/db/repositories/projects";
import { saveRemnants } from "@/db/repositories/remnantWrites";
import { reserveStock } from "@/db/repositories/reservations";
import {
  addStockItem,
  deleteStockItems,
  updateStockItem,
} from "@/db/repositories/stockItems";
import { projects } from "@/db/schema";
import { buildEdgeBandType } from "../builders";
import { buildPartInput } from "../database";
import { createTestWorkers } from "../optimizer/testWorkers";

const lengthArbitrary = fc
  .integer({ min: 50 * TICKS_PER_MM, max: 2500 * TICKS_PER_MM })
  .map(convertTicksToMm);

const valuesArbitrary = fc.record({
  recordIndex: fc.nat(1000),
  name: fc.oneof(
    fc.string({ unit: "grapheme", minLength: 1 }),
    fc.constantFrom("'); DROP TABLE parts; --", '"\\', "007", "null", "[1]"),
  ),
  size: fc.record({ widthMm: lengthArbitrary, heightMm: lengthArbitrary }),
  count: fc.integer({ min: 1, max: 6 }),
  price: fc.double({ min: 0.001, max: 1000, noNaN: true }),
  shape: fc.constantFrom(...SHAPES),
  isEnabled: fc.boolean(),
});
type Values =
  typeof valuesArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** Joins `values` with one existing record of each kind; null if a kind has none. */
function createContext(database: Database, values: Values) {
  const pickRecord = <Item>(items: Item[]) =>
    items[values.recordIndex % items.length];
  const { materials, edgeBandTypes } = getCatalog(database);
  const records = {
    material: pickRecord(materials),
    band: pickRecord(edgeBandTypes),
    location: pickRecord(listLocations(database)),
    item: pickRecord(listInventoryItems(database)),
    project: pickRecord(database.orm.select().from(projects).all()),
  };
  return Object.values(records).every(Boolean)
    ? { database, ...values, ...records }
    : null;
}
type Context = NonNullable<ReturnType<typeof createContext>>;

function buildRandomPart(context: Context): PartInput {
  const { name, shape, size, band } = context;
  return buildPartInput({
    name,
    shape,
    widthMm: size.widthMm,
    heightMm: hasSingleDimension(shape) ? size.widthMm : size.heightMm,
    quantity: context.count,
    materialId: context.item.materialId,
    grainLocked: context.isEnabled,
    ...(shape === "circle" && {
      diameterMm: size.widthMm,
      edgePerimeter: band.id,
    }),
    ...(canHaveGrooves(shape) && {
      edgeLeft: band.id,
      grooves: [{ side: "top", offsetMm: 10, widthMm: 4, depthMm: 1.5 }],
    }),
  });
}

async function calculateLayouts({ database, project, count }: Context) {
  const details = getProjectDetails(database, project.id);
  const input = getCalculationInput(database, details, 50 * count);
  const layouts = await startCalculation(input, createTestWorkers(0.001))
    .layouts;
  saveCalculatedLayouts(database, project.id, layouts);
  selectLayoutOption(database, project.id, count % layouts.length);
}

function scaleFirstPiece({ database, project }: Context) {
  const results = findProjectResults(database, project.id);
  if (!results?.option?.sheets.length) return;
  const { option, details } = results;
  const [placement] = option.sheets[0].placements;
  const part = getRequired(indexById(details.parts), placement.partId);
  const sheets = scalePiece(option.sheets, { part, placement }, 0.9);
  saveEditedLayout(
    database,
    project.id,
    createEditedLayout(option, sheets, details.parts),
  );
}

const ACTIONS: Record<string, (context: Context) => unknown> = {
  calculateLayouts,
  scaleFirstPiece,
  createProject: ({ database, name, price }) =>
    createProject(database, { name, cutCostPerM: price }),
  duplicateProject: ({ database, project }) =>
    duplicateProject(database, project.id),
  deleteProject: ({ database, project }) => deleteProject(database, project.id),
  addPartAndCalculate(context) {
    addParts(context.database, context.project.id, [buildRandomPart(context)]);
    return calculateLayouts(context);
  },
  pickStockAndCalculate(context) {
    const { database, project, item } = context;
    pickStockItems(database, project.id, new Set([item.id]));
    return calculateLayouts(context);
  },
  updateCutSettings: ({ database, project, count, isEnabled }) =>
    updateCutSettings(database, project.id, {
      kerfMm: (count - 1) * 0.8,
      trimMm: count * 3.175,
      deductBandThickness: isEnabled,
    }),
  reserveStock: ({ database, project }) => reserveStock(database, project.id),
  saveRemnants: ({ database, project }) => saveRemnants(database, project.id),
  markAsCut: ({ database, project, count }) =>
    markAsCut(database, project.id, count),
  undoMarkAsCut: ({ database, project }) => undoMarkAsCut(database, project.id),
  addStockItem: ({ database, item, size, location, isEnabled }) =>
    addStockItem(database, {
      ...item,
      ...size,
      kind: isEnabled ? "remnant" : "sheet",
      locationId: location.id,
    }),
  updateStockItem: ({ database, item, size, material, count }) =>
    updateStockItem(database, item.id, {
      ...item,
      ...size,
      materialId: material.id,
      count,
    }),
  deleteStockItem: ({ database, item }) =>
    deleteStockItems(database, [item.id]),
  addLocation: ({ database, location, name }) =>
    addLocation(database, {
      zone: location.zone.toUpperCase(),
      rack: name,
      shelf: name,
    }),
  renameLocation: ({ database, location, name }) =>
    renameLocation(database, location, name),
  deleteLocation: ({ database, location }) =>
    deleteLocation(database, location),
  updateMaterial: ({ database, item, name, price, count, isEnabled }) =>
    updateMaterial(database, item.materialId, {
      ...item.material,
      name,
      price,
      thicknessMm: 4 * count,
      hasGrain: isEnabled,
    }),
  removeMaterial: ({ database, material }) =>
    removeCatalogEntry(database, "materials", material.id),
  createBand: ({ database, name, price }) =>
    createEdgeBandType(database, buildEdgeBandType({ name, pricePerM: price })),
  updateBand: ({ database, band, count }) =>
    updateEdgeBandType(database, band.id, {
      ...band,
      thicknessMm: 0.4 * count,
    }),
  removeBand: ({ database, band }) =>
    removeCatalogEntry(database, "edgeBandTypes", band.id),
};

export const actionArbitrary = fc.tuple(
  fc.constantFrom(...Object.keys(ACTIONS)),
  valuesArbitrary,
);

/** Runs one repository write. A refusal that the app would show is not a failure. */
export async function runAction(
  database: Database,
  [actionName, values]: [string, Values],
): Promise<void> {
  const context = createContext(database, values);
  try {
    if (context) await ACTIONS[actionName](context);
  } catch (error) {
    if (!(error instanceof UserError || error instanceof ZodError)) throw error;
  }
}
