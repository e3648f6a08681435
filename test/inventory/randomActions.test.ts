import fc from "fast-check";
import { sumQuantities } from "@/core/model/stock";
import type { Database } from "@/db/database";
import { listInventoryItems } from "@/db/repositories/inventory";
import { openTestDatabase } from "../database";
import { StockModel } from "./StockModel";
import { insertModelProject, STOCK_COMMANDS } from "./stockCommands";

type CommandName = keyof typeof STOCK_COMMANDS;

interface Step {
  name: CommandName;
  projectIndex: number;
  itemIndex: number;
  count: number;
}

const PROJECT_INDEXES = [0, 1, 2];

/** One project is cut, and the others compete for its remnant and for one stack. */
const SETUP_STEPS: Step[] = [
  { name: "addItem", projectIndex: 0, itemIndex: 0, count: 4 },
  { name: "calculateLayouts", projectIndex: 0, itemIndex: 0, count: 1 },
  { name: "saveRemnants", projectIndex: 0, itemIndex: 0, count: 1 },
  { name: "markAsCut", projectIndex: 0, itemIndex: 0, count: 1 },
  { name: "calculateLayouts", projectIndex: 1, itemIndex: 0, count: 3 },
  { name: "calculateLayouts", projectIndex: 2, itemIndex: 0, count: 4 },
];

const stepArbitrary = fc.record<Step>({
  name: fc.oneof(
    fc.constantFrom(...(Object.keys(STOCK_COMMANDS) as CommandName[])),
    fc.constantFrom(
      "calculateLayouts",
      "reserveStock",
      "saveRemnants",
      "markAsCut",
      "undoMarkAsCut",
    ),
  ),
  projectIndex: fc.constantFrom(...PROJECT_INDEXES),
  itemIndex: fc.nat(20),
  count: fc.integer({ min: 1, max: 4 }),
});

function runStep(database: Database, model: StockModel, step: Step): void {
  const items = [...model.items.values()];
  STOCK_COMMANDS[step.name]({
    database,
    model,
    project: model.projects[step.projectIndex],
    item: items[step.itemIndex % items.length],
    count: step.count,
  });
}

function assertMatchesModel(database: Database, model: StockModel): void {
  const items = listInventoryItems(database);
  const actual = items.map((item) => [
    item.id,
    {
      widthMm: item.widthMm,
      onHandCount: item.count,
      reservedCount: sumQuantities(item.reservations),
      usedCount: sumQuantities(item.usages),
      sourceProjectId: item.sourceProjectId,
      isPendingCut: item.isPendingCut,
    },
  ]);
  const expected = [...model.items].map(([id, item]) => [
    id,
    {
      widthMm: item.widthMm,
      onHandCount: model.countOnHand(id),
      reservedCount: model.countReserved(id),
      usedCount: model.countUsed(id),
      sourceProjectId: item.source?.project.id ?? null,
      isPendingCut: model.isPendingCut(id),
    },
  ]);
  expect(Object.fromEntries(actual)).toEqual(Object.fromEntries(expected));

  // Stock that is used or reserved twice would make this negative.
  for (const { count, reservations } of items) {
    expect(count - sumQuantities(reservations)).toBeGreaterThanOrEqual(0);
  }
}

describe("Stock under random actions of several projects", () => {
  it("is never negative, duplicated, lost or used twice", async () => {
    const stepsArbitrary = fc.array(stepArbitrary, {
      maxLength: 60,
      size: "max",
    });
    await fc.assert(
      fc.asyncProperty(stepsArbitrary, async (steps) => {
        const database = await openTestDatabase();
        const model = new StockModel();
        model.projects.push(
          ...PROJECT_INDEXES.map(() => insertModelProject(database)),
        );
        for (const step of [...SETUP_STEPS, ...steps]) {
          runStep(database, model, step);
          assertMatchesModel(database, model);
        }
      }),
      { numRuns: 40 },
    );
  }, 120_000);
});
