import { roundToTick } from "@/core/units/ticks";
import { MM_PER_INCH, type Unit } from "@/core/units/unit";
import { buildEdgeBandType, buildMaterial, buildProject } from "../builders";
import { buildInventoryItem } from "../inventory/buildInventoryItem";
import { buildRemnantSupply, buildSupply } from "../optimizer/builders";
import { calculateDocumentSource, MARKUP_NAME, UNICODE_NAME } from "./builders";

const oak = buildEdgeBandType({ id: "oak", name: "Oak", pricePerM: 0.9 });
const abs = buildEdgeBandType({ id: "abs", thicknessMm: 1, pricePerM: 0.45 });
const melamine = buildEdgeBandType({
  id: "melamine",
  name: "Melamine",
  thicknessMm: 0.4,
});
const material = buildMaterial({
  name: "Oak veneer MDF",
  hasGrain: true,
  price: 94,
});
const front = {
  grainLocked: true,
  bands: { top: oak, right: oak, bottom: oak, left: oak },
};
const side = {
  grainLocked: true,
  bands: { left: abs, bottom: abs },
  grooves: [{ side: "right" as const, offsetMm: 20, widthMm: 4, depthMm: 8 }],
};

function buildNamedPart(
  name: string,
  widthMm: number,
  heightMm: number,
  quantity = 1,
) {
  return { name, widthMm, heightMm, quantity };
}

function buildInchPart(
  name: string,
  width: number,
  height: number,
  quantity: number,
) {
  return buildNamedPart(
    name,
    roundToTick(width * MM_PER_INCH),
    roundToTick(height * MM_PER_INCH),
    quantity,
  );
}

/** Lists `count` parts of different sizes, with sides from `minMm` to `minMm + spreadMm`. */
export function listDistinctParts(
  count: number,
  minMm: number,
  spreadMm: number,
) {
  return Array.from({ length: count }, (_, index) =>
    buildNamedPart(
      `Block ${index + 1}`,
      minMm + ((index * 37) % spreadMm),
      minMm + ((index * 53) % spreadMm),
    ),
  );
}

const KITCHEN_PARTS = [
  { ...buildNamedPart("Base door", 596, 716, 3), ...front },
  { ...buildNamedPart("Wall door", 396, 716, 4), ...front },
  { ...buildNamedPart("Drawer front", 596, 284, 4), ...front },
  { ...buildNamedPart("Top drawer", 596, 140, 2), ...front },
  { ...buildNamedPart("End panel", 560, 720, 6), ...side },
  {
    ...buildNamedPart("Corner shelf", 300, 300, 2),
    shape: "triangle" as const,
  },
  { ...buildNamedPart("Rail", 564, 100, 6), bands: { bottom: abs } },
];

function calculateKitchen(unit: Unit) {
  return calculateDocumentSource(
    KITCHEN_PARTS,
    { supplies: [buildSupply({ trimMm: 10 })] },
    {
      unit,
      material,
      project: buildProject({ name: "Oak kitchen", cutCostPerM: 0.5 }),
      savedRemnants: [
        buildInventoryItem({ material, code: "K7M4", sourceRemnantNumber: 1 }),
      ],
    },
  );
}

/** Jobs that are hard to print legibly, each in its own way. */
export const PRINT_JOBS = {
  kitchen: () => calculateKitchen("mm"),
  roundedInches: () => calculateKitchen("in"),
  smallParts: () => calculateDocumentSource(listDistinctParts(60, 40, 211)),
  tinyParts: () => calculateDocumentSource(listDistinctParts(60, 20, 41)),
  longTable: () => calculateDocumentSource(listDistinctParts(150, 90, 181)),
  strips: () =>
    calculateDocumentSource([
      buildNamedPart("Slat", 30, 1800, 24),
      { ...buildNamedPart("Lipping", 30, 900, 9), bands: { left: abs } },
      buildNamedPart("Batten", 30, 2400),
      buildNamedPart("Cleat", 30, 450, 2),
      buildNamedPart("Spacer", 30, 120, 12),
      buildNamedPart("Panel", 800, 1200, 2),
    ]),
  shapes: () =>
    calculateDocumentSource([
      {
        ...buildNamedPart("Table top", 900, 900),
        shape: "circle",
        bands: { perimeter: oak },
      },
      {
        ...buildNamedPart("Seat", 350, 350, 4),
        shape: "circle",
        bands: { perimeter: abs },
      },
      { ...buildNamedPart("Wheel", 60, 60, 8), shape: "circle" },
      { ...buildNamedPart("Gable", 700, 1100), shape: "triangle" },
      { ...buildNamedPart("Gusset", 150, 200, 4), shape: "triangle" },
      { ...buildNamedPart("Glue block", 50, 50, 10), shape: "triangle" },
      {
        ...buildNamedPart(MARKUP_NAME, 400, 700),
        bands: { top: oak, left: abs, right: melamine },
      },
      buildNamedPart(UNICODE_NAME, 400, 700),
      buildNamedPart(
        "Side panel with ventilation slots and a very long name",
        400,
        500,
      ),
    ]),
  portraitRemnant: () => {
    const location = {
      id: "shelf",
      zone: "Main shop",
      rack: "Rack A",
      shelf: "Shelf 2",
    };
    return calculateDocumentSource(
      [
        { ...buildNamedPart("Door", 396, 596, 2), ...front },
        buildNamedPart("Rail", 80, 560),
      ],
      { supplies: [buildRemnantSupply(700, 1300)] },
      {
        material,
        stockItems: [
          buildInventoryItem({ id: "700x1300", code: "K7M4", location }),
        ],
      },
    );
  },
  inches: () =>
    calculateDocumentSource(
      [
        buildInchPart("Side", 23.25, 34.5, 2),
        buildInchPart("Shelf", 11.875, 22.4375, 3),
        buildInchPart("Toe kick", 3.5, 22.5, 4),
        buildInchPart("Drawer side", 5.515625, 20.96875, 4),
      ],
      {
        supplies: [buildSupply({ widthMm: 2438.4, heightMm: 1219.2 })],
        kerfMm: 3.175,
      },
      {
        unit: "in",
        material: { ...material, name: "Birch plywood", thicknessMm: 19.05 },
      },
    ),
};
