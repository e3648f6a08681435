import Papa from "papaparse";
import { getRequired, indexById } from "@/core/collections";
import { formatCatalogName } from "@/core/model/displayNames";
import { EDGES, type Groove, type Shape } from "@/core/model/part";
import type { ProjectDetails } from "@/core/model/projectDetails";
import { computeCutSize } from "@/core/model/resolvedPart";
import { MM_PER_INCH, type Unit } from "@/core/units/unit";

/** Part of the file format, whatever the screens call the shapes. */
const SHAPE_VALUES: Record<Shape, string> = {
  rect: "Rectangle",
  square: "Square",
  triangle: "Triangle",
  circle: "Circle",
};

/** Six decimals restore the exact tick in both units. */
const DECIMAL_COUNT = 6;

/** Writes decimals, since a spreadsheet turns "3/4" into a date. */
function formatDecimalLength(lengthMm: number, unit: Unit): string {
  const length = unit === "mm" ? lengthMm : lengthMm / MM_PER_INCH;
  const text = String(Number(length.toFixed(DECIMAL_COUNT)));
  // With exactly three decimals, the point could be a thousands separator.
  return /\.\d{3}$/.test(text) ? `${text}0` : text;
}

function formatGroove(
  { side, offsetMm, widthMm, depthMm }: Groove,
  unit: Unit,
): string {
  const [offset, width, depth] = [offsetMm, widthMm, depthMm].map((lengthMm) =>
    formatDecimalLength(lengthMm, unit),
  );
  return `${width} wide × ${depth} deep at ${offset} from ${side}`;
}

/** Lists every part, placed or not, in columns that "Add set" reads back. */
export function renderPartsCsv(
  { parts, catalog }: ProjectDetails,
  unit: Unit,
): string {
  const materialsById = indexById(catalog.materials);
  const fields = [
    "Name",
    "Shape",
    `Width (${unit})`,
    `Height (${unit})`,
    "Quantity",
    "Material",
    `Thickness (${unit})`,
    "Grain lock",
    ...EDGES.map((edge) => `Band ${edge}`),
    `Cut width (${unit})`,
    `Cut height (${unit})`,
    "Grooves",
  ];
  const data = parts.map((part) => {
    const material = getRequired(materialsById, part.materialId);
    const cutSize = computeCutSize(part);
    return [
      part.name,
      SHAPE_VALUES[part.shape],
      formatDecimalLength(part.widthMm, unit),
      formatDecimalLength(part.heightMm, unit),
      part.quantity,
      material.name,
      formatDecimalLength(material.thicknessMm, unit),
      part.grainLocked ? "Yes" : "No",
      ...EDGES.map((edge) => part.bands[edge]).map((band) =>
        band ? formatCatalogName(band, unit) : "",
      ),
      formatDecimalLength(cutSize.widthMm, unit),
      formatDecimalLength(cutSize.heightMm, unit),
      part.grooves.map((groove) => formatGroove(groove, unit)).join(" + "),
    ];
  });
  // Excel reads a file as UTF-8 only after a byte order mark.
  return (
    Papa.BYTE_ORDER_MARK +
    Papa.unparse({ fields, data }, { escapeFormulae: true })
  );
}
