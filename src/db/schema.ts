import {
  index,
  integer,
  primaryKey,
  real,
  sqliteTable,
  text,
} from "drizzle-orm/sqlite-core";
import type { Material } from "@/core/model/catalog";
import type { CutNode, UnplacedPart } from "@/core/model/layout";
import type { LayoutOptionSummary } from "@/core/model/layoutOption";
import type { Groove, Shape } from "@/core/model/part";
import type { CutMode, Project } from "@/core/model/project";
import type { Reservation, StockKind } from "@/core/model/stock";

const boolean = () => integer({ mode: "boolean" }).notNull();
const json = <Value>() => text({ mode: "json" }).$type<Value>();

const createSizeColumns = () => ({
  widthMm: real().notNull(),
  heightMm: real().notNull(),
});
const createRectColumns = () => ({
  xMm: real().notNull(),
  yMm: real().notNull(),
  ...createSizeColumns(),
});

const referenceMaterial = () =>
  text()
    .notNull()
    .references(() => materials.id);
const referenceEdgeBandType = () => text().references(() => edgeBandTypes.id);
const referenceProject = () =>
  text()
    .notNull()
    .references(() => projects.id, { onDelete: "cascade" });
const referenceOption = () =>
  text()
    .notNull()
    .references(() => layoutOptions.id, { onDelete: "cascade" });

export const materials = sqliteTable("materials", {
  id: text().primaryKey(),
  name: text().notNull(),
  thicknessMm: real().notNull(),
  hasGrain: boolean(),
  color: text().notNull(),
  sheetWidthMm: real().notNull(),
  sheetHeightMm: real().notNull(),
  price: real(),
  priceUnit: text().$type<Material["priceUnit"]>().notNull(),
  isArchived: boolean(),
});

export const edgeBandTypes = sqliteTable("edge_band_types", {
  id: text().primaryKey(),
  name: text().notNull(),
  thicknessMm: real().notNull(),
  widthMm: real().notNull(),
  rollLengthM: real().notNull(),
  pricePerM: real(),
  isArchived: boolean(),
});

export const locations = sqliteTable("locations", {
  id: text().primaryKey(),
  zone: text().notNull(),
  rack: text().notNull(),
  shelf: text().notNull(),
});

export const projects = sqliteTable("projects", {
  id: text().primaryKey(),
  name: text().notNull(),
  cutMode: text().$type<CutMode>().notNull(),
  kerfMm: real().notNull(),
  trimMm: real().notNull(),
  trimRemnants: boolean(),
  deductBandThickness: boolean(),
  useRemnantsFirst: boolean(),
  cutCostPerM: real().notNull(),
  status: text().$type<Project["status"]>().notNull(),
  selectedOptionIndex: integer(),
  updatedAt: integer().notNull(),
  cutAt: integer(),
  catalogSnapshot: json<Project["catalogSnapshot"]>(),
});

export const stockItems = sqliteTable(
  "stock_items",
  {
    id: text().primaryKey(),
    materialId: referenceMaterial(),
    kind: text().$type<StockKind>().notNull(),
    ...createSizeColumns(),
    count: integer().notNull(),
    grainAlongWidth: boolean(),
    locationId: text().references(() => locations.id, { onDelete: "set null" }),
    createdAt: integer().notNull(),
    code: text().unique(),
    sourceProjectId: text().references(() => projects.id, {
      onDelete: "set null",
    }),
    sourceRemnantNumber: integer(),
    isPendingCut: boolean(),
  },
  (table) => [index("stock_items_source_project").on(table.sourceProjectId)],
);

export const reservations = sqliteTable(
  "reservations",
  {
    id: text().primaryKey(),
    stockItemId: text()
      .notNull()
      .references(() => stockItems.id, { onDelete: "cascade" }),
    projectId: text().references(() => projects.id, { onDelete: "set null" }),
    quantity: integer().notNull(),
    status: text().$type<Reservation["status"]>().notNull(),
  },
  (table) => [
    index("reservations_stock_item").on(table.stockItemId),
    index("reservations_project").on(table.projectId),
  ],
);

export const projectSheets = sqliteTable(
  "project_sheets",
  {
    id: text().primaryKey(),
    projectId: referenceProject(),
    // No foreign key: a deleted stock item must not turn into a sheet to buy.
    stockItemId: text(),
    materialId: referenceMaterial(),
    ...createSizeColumns(),
    grainAlongWidth: boolean(),
    count: integer(),
    isAutomatic: boolean(),
  },
  (table) => [index("project_sheets_project").on(table.projectId)],
);

export const parts = sqliteTable(
  "parts",
  {
    id: text().primaryKey(),
    projectId: referenceProject(),
    sortOrder: integer().notNull(),
    name: text().notNull(),
    shape: text().$type<Shape>().notNull(),
    ...createSizeColumns(),
    diameterMm: real(),
    quantity: integer().notNull(),
    materialId: referenceMaterial(),
    grainLocked: boolean(),
    edgeTop: referenceEdgeBandType(),
    edgeRight: referenceEdgeBandType(),
    edgeBottom: referenceEdgeBandType(),
    edgeLeft: referenceEdgeBandType(),
    edgePerimeter: referenceEdgeBandType(),
    grooves: json<Groove[]>().notNull(),
  },
  (table) => [index("parts_project").on(table.projectId, table.sortOrder)],
);

export const layoutOptions = sqliteTable(
  "layout_options",
  {
    id: text().primaryKey(),
    projectId: referenceProject(),
    index: integer().notNull(),
    kerfMm: real().notNull(),
    minRemnantMm: real().notNull(),
    efficiencyPct: real().notNull(),
    netEfficiencyPct: real().notNull(),
    stockAreaM2: real().notNull(),
    newSheetAreaM2: real().notNull(),
    partsAreaM2: real().notNull(),
    remnantAreaM2: real().notNull(),
    wasteAreaM2: real().notNull(),
    largestRemnantAreaM2: real().notNull(),
    newSheetCount: integer().notNull(),
    usedRemnantCount: integer().notNull(),
    remnantCount: integer().notNull(),
    pieceCount: integer().notNull(),
    cutCount: integer().notNull(),
    cutLengthM: real().notNull(),
    guideProgress: json<LayoutOptionSummary["guideProgress"]>(),
  },
  (table) => [index("layout_options_project").on(table.projectId)],
);

export const layoutSheets = sqliteTable(
  "layout_sheets",
  {
    optionId: referenceOption(),
    sheetIndex: integer().notNull(),
    materialId: referenceMaterial(),
    kind: text().$type<StockKind>().notNull(),
    // No foreign key: the layout still draws after its stock item is deleted.
    stockItemId: text(),
    ...createSizeColumns(),
    trimMm: real().notNull(),
    cutTree: json<CutNode>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.optionId, table.sheetIndex] })],
);

// `partId` needs no foreign key here or in `unplacedParts`, since a change to
// a part's geometry deletes the project's layout options first.
export const placements = sqliteTable(
  "placements",
  {
    // Ascending `id` is the order that a cut tree's `placementIndex` refers to.
    id: integer().primaryKey(),
    optionId: referenceOption(),
    sheetIndex: integer().notNull(),
    partId: text().notNull(),
    instance: integer().notNull(),
    ...createRectColumns(),
    rotated: boolean(),
    scale: real().notNull(),
  },
  (table) => [index("placements_sheet").on(table.optionId, table.sheetIndex)],
);

export const offcuts = sqliteTable(
  "offcuts",
  {
    id: integer().primaryKey(),
    optionId: referenceOption(),
    sheetIndex: integer().notNull(),
    ...createRectColumns(),
    reusable: boolean(),
  },
  (table) => [index("offcuts_sheet").on(table.optionId, table.sheetIndex)],
);

export const unplacedParts = sqliteTable(
  "unplaced_parts",
  {
    id: integer().primaryKey(),
    optionId: referenceOption(),
    partId: text().notNull(),
    quantity: integer().notNull(),
    reason: text().$type<UnplacedPart["reason"]>().notNull(),
  },
  (table) => [index("unplaced_parts_option").on(table.optionId)],
);
