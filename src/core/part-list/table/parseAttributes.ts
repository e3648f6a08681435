import { MAX_NAME_LENGTH } from "@/core/model/limits";
import { type Edge, type Groove, grooveSchema } from "@/core/model/part";
import { type InputUnit, parseLength } from "@/core/units/parseLength";
import {
  hasValue,
  indexKeywords,
  NO_KEYWORDS,
  normalizeKeyword,
  YES_KEYWORDS,
} from "../keywords";
import { createCellFailure, createFailure, createSuccess } from "../lineResult";
import { LENGTH, TIMES } from "../patterns";
import type { BandNames, Grain, LineResult, PartAttributes } from "../types";
import type { Column } from "./columnNames";

/** Returns "" for a column that the table does not have. */
export type CellReader = (column: Column) => string;

const GRAIN_BY_ROTATION = indexKeywords({
  free: `${YES_KEYWORDS}, can rotate, allow rotation, rotate, any, free`,
  height: `${NO_KEYWORDS}, no rotation, locked, fixed`,
  material: "2, same as material, same as sheet, default, auto",
});
const GRAIN_BY_DIRECTION = indexKeywords({
  free: `${NO_KEYWORDS}, any, free, no grain, ohne, keine, sans`,
  height: `${YES_KEYWORDS}, locked, v, vertical, l, length, lengthwise, long, height, along, längs, вдоль`,
  width: "w, width, across, cross, crosswise, quer, поперёк",
  horizontal: "h, horizontal",
});

const SIDE_BANDS: [Column, Edge][] = [
  ["bandTop", "top"],
  ["bandRight", "right"],
  ["bandBottom", "bottom"],
  ["bandLeft", "left"],
];
/** A program with a "Length" column draws the length horizontally. */
const ROTATED_SIDE_BANDS: [Column, Edge][] = [
  ["bandTop", "left"],
  ["bandRight", "top"],
  ["bandBottom", "right"],
  ["bandLeft", "bottom"],
];
const OTHER_BANDS: [Column, Edge][] = [
  ["bandLength1", "left"],
  ["bandLength2", "right"],
  ["bandWidth1", "top"],
  ["bandWidth2", "bottom"],
  ["bandPerimeter", "perimeter"],
];

/** The form in which `renderPartsCsv` writes a groove. */
const GROOVE_PATTERN = new RegExp(
  String.raw`^(${LENGTH}) wide ${TIMES} (${LENGTH}) deep at (${LENGTH}) from (\w+)$`,
);

/** The value is undefined if the row leaves the grain to the material. */
function parseGrain(
  readCell: CellReader,
  hasLength: boolean,
): LineResult<Grain | undefined> {
  const rotationText = readCell("canRotate");
  const text = rotationText || readCell("grain");
  const keyword = text === "+" ? "yes" : normalizeKeyword(text);
  if (keyword === "") return createSuccess(undefined);

  const grain = (rotationText ? GRAIN_BY_ROTATION : GRAIN_BY_DIRECTION).get(
    keyword,
  );
  if (!grain) {
    return createCellFailure(
      rotationText ? "Rotation" : "Grain",
      text,
      "Write Yes or No",
    );
  }
  if (grain === "horizontal")
    return createSuccess(hasLength ? "height" : "width");
  return createSuccess(grain === "material" ? undefined : grain);
}

function readBandNames(readCell: CellReader, hasLength: boolean): BandNames {
  const bandNames: BandNames = {};
  const sideBands = hasLength ? ROTATED_SIDE_BANDS : SIDE_BANDS;
  for (const [column, edge] of sideBands.concat(OTHER_BANDS)) {
    const text = readCell(column);
    if (text && hasValue(text)) bandNames[edge] = text;
  }
  return bandNames;
}

function parseGroove(text: string, unit: InputUnit): Groove | undefined {
  const match = GROOVE_PATTERN.exec(text.trim().toLowerCase());
  if (!match) return undefined;
  const side = match[4];
  const [widthMm, depthMm, offsetMm] = match.slice(1, 4).map((length) => {
    // A program writes this cell, so it has no thousands separators.
    const result = parseLength(length, unit, 0);
    return result.success ? result.value : undefined;
  });
  return grooveSchema.safeParse({ side, offsetMm, widthMm, depthMm }).data;
}

export function parseAttributes(
  readCell: CellReader,
  hasLength: boolean,
  unit: InputUnit,
): LineResult<PartAttributes> {
  const grain = parseGrain(readCell, hasLength);
  if (!grain.success) return grain;

  const groovesText = readCell("grooves");
  const grooves: Groove[] = [];
  for (const text of hasValue(groovesText) ? groovesText.split("+") : []) {
    const groove = parseGroove(text, unit);
    if (!groove) {
      return createCellFailure(
        "Groove",
        text.trim(),
        "Write it as 4 wide × 8 deep at 20 from left",
      );
    }
    grooves.push(groove);
  }

  const materialName = readCell("material");
  const bandNames = readBandNames(readCell, hasLength);
  const names = [materialName, ...Object.values(bandNames)];
  if (names.some((name) => name.length > MAX_NAME_LENGTH)) {
    return createFailure(
      `A material or band name can have up to ${MAX_NAME_LENGTH} characters`,
    );
  }
  return createSuccess({
    materialName: hasValue(materialName) ? materialName : undefined,
    grain: grain.value,
    bandNames,
    grooves,
  });
}
