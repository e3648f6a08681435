import { parseFixtureBackup } from "@test/backup/fixtures";
import { MAX_PART_COUNT } from "@/core/model/limits";
import { DEFAULT_SETTINGS } from "@/core/model/settings";
import { validateBackup } from "./validateBackup";

const fixture = parseFixtureBackup();

function getProjectPath(name: string): string {
  return `projects.${fixture.projects.findIndex((project) => project.name === name)}`;
}

const CALCULATED = getProjectPath("Кухня 🍳");
const CUT = getProjectPath("Cut");
const DRAFT = getProjectPath("Draft");
const EDITED_OPTION = `${getProjectPath("Edited")}.options.0`;
const SHEET = `${CALCULATED}.options.0.sheets.0`;

const [{ parts, options }] = fixture.projects;
const [{ cutTree, placements }] = options[0].sheets;

/** Validates the fixture with `value` at the dot-separated `path`. */
function validateWith(path: string, value: unknown) {
  const document = parseFixtureBackup();
  const keys = path.split(".");
  const parent = keys
    .slice(0, -1)
    .reduce<object>((node, key) => Reflect.get(node, key), document);
  Reflect.set(parent, keys[keys.length - 1], value);
  return validateBackup(document);
}

type RefusalCase = [path: string, expectedDetail: string, value: unknown];

const INVALID_VALUES: RefusalCase[] = [
  ["stockItems", "(stockItems)", undefined],
  ["createdAt", "(createdAt)", 9e15],
  ["settings.defaultKerfMm", "Kerf must be 0–20 mm", 99],
  ["materials.0.name", "up to 200 characters", "a".repeat(201)],
  ["stockItems.0.count", "Count must be 0–9999", -1],
  [`${DRAFT}.updatedAt`, "updatedAt", 9e15],
  [`${DRAFT}.parts.0.widthMm`, "Width must be 1–10000 mm", 10_001],
  [`${DRAFT}.parts.0.shape`, "has an invalid part", "circle"],
  [
    `${DRAFT}.parts`,
    "up to 2,000 parts",
    Array(MAX_PART_COUNT + 1).fill(parts[0]),
  ],
  [
    `${DRAFT}.parts`,
    "up to 20,000 pieces",
    Array(3).fill({ ...parts[0], quantity: 9999 }),
  ],
];

const INVALID_IDS: RefusalCase[] = [
  [`${DRAFT}.id`, "invalid id", "../settings"],
  [`${DRAFT}.id`, "Two projects", fixture.projects[0].id],
  [`${DRAFT}.parts.0.id`, "Two parts", parts[0].id],
  [`${EDITED_OPTION}.id`, "Two layouts", options[0].id],
  ["materials.1.id", "Two materials", fixture.materials[0].id],
  ["stockItems.0.code", "same code", fixture.stockItems[1].code],
  ["locations.2.shelf", "Two locations", ""],
];

const BROKEN_REFERENCES: RefusalCase[] = [
  [`${DRAFT}.parts.0.materialId`, "“Draft” uses a missing material", "x"],
  [`${DRAFT}.sheets.0.materialId`, "missing material", "x"],
  [`${CALCULATED}.parts.0.edgeLeft`, "missing edge band", "x"],
  [`${CUT}.catalogSnapshot.materials`, "missing material", []],
  [`${CUT}.catalogSnapshot.edgeBandTypes.0.id`, "was cut with a missing", "x"],
  ["locations.0.zone", "is in a missing location", "Yard"],
  ["stockItems.0.materialId", "missing material", "x"],
  ["stockItems.0.locationId", "missing location", "x"],
  ["stockItems.0.sourceProjectId", "missing project", "x"],
  ["stockItems.0.isPendingCut", "missing project", true],
  ["reservations.0.stockItemId", "missing inventory item", "x"],
  ["reservations.0.projectId", "does not match its project", "x"],
];

const CONTRADICTORY_STATES: RefusalCase[] = [
  ["reservations.0.projectId", "A reservation does not match", null],
  ["reservations.0.status", "does not match its project", "used"],
  [
    "materials",
    "no material",
    fixture.materials.map((entry) => ({ ...entry, isArchived: true })),
  ],
  [`${CALCULATED}.options`, "missing its selected layout", [options[0]]],
  [`${CALCULATED}.selectedOptionIndex`, "missing its selected layout", null],
  [`${CALCULATED}.options.0.index`, "repeated layout", 1],
  [`${CALCULATED}.status`, "is a draft", "draft"],
  [`${CALCULATED}.cutAt`, "partly marked as cut", 1],
  [`${CUT}.cutAt`, "partly marked as cut", null],
];

const BROKEN_LAYOUTS: RefusalCase[] = [
  [`${CALCULATED}.parts.0.widthMm`, "does not match its parts", 400],
  [`${CALCULATED}.parts.0.quantity`, "does not match its parts", 3],
  [`${EDITED_OPTION}.unplacedParts.0.partId`, "does not match its parts", "x"],
  [`${SHEET}.materialId`, "does not match its parts", "mdf"],
  [`${SHEET}.placements.0.partId`, "does not match its parts", "x"],
  [`${SHEET}.placements.0.instance`, "does not match its parts", 1],
  [`${SHEET}.placements.0.xMm`, "cuts do not match", placements[0].xMm + 1],
  [`${SHEET}.widthMm`, "cuts do not match", 1e9],
  [`${SHEET}.trimMm`, "cuts do not match", 50],
  [`${SHEET}.offcuts`, "cuts do not match", []],
  [`${SHEET}.offcuts.0.widthMm`, "cuts do not match", 9000],
  [`${SHEET}.cutTree.children`, "cuts do not match", []],
  [
    `${SHEET}.cutTree`,
    "cuts do not match",
    { ...cutTree, kind: "cluster", placementIndexes: [0, 1, 2, 3, 99] },
  ],
];

describe("validateBackup", () => {
  it.each([
    ...INVALID_VALUES,
    ...INVALID_IDS,
    ...BROKEN_REFERENCES,
    ...CONTRADICTORY_STATES,
    ...BROKEN_LAYOUTS,
  ])("refuses a faulty %s with “%s”", async (path, expectedDetail, value) => {
    await expect(validateWith(path, value)).rejects.toMatchObject({
      reason: "inconsistent",
      detail: expect.stringContaining(expectedDetail),
    });
  });

  it.each([
    ["a layout on a deleted stock item", `${SHEET}.stockItemId`, "deleted"],
    [
      "a picked stock item that is deleted",
      `${DRAFT}.sheets.0.stockItemId`,
      "deleted",
    ],
    ["a count below its reservations", "stockItems.0.count", 0],
    [
      "a groove that a thinner material no longer holds",
      `${CALCULATED}.parts.0.grooves.0.depthMm`,
      30,
    ],
  ])("accepts %s", async (_state, path, value) => {
    expect(await validateWith(path, value)).toHaveProperty(path, value);
  });

  it("gives missing settings their defaults", async () => {
    const { settings } = await validateWith("settings", { unit: "in" });

    expect(settings).toEqual({ ...DEFAULT_SETTINGS, unit: "in" });
  });
});
