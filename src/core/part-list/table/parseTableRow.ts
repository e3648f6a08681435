import type { InputUnit } from "@/core/units/parseLength";
import { hasValue, isNegative, isTotalLabel } from "../keywords";
import { createFailure, createSuccess } from "../lineResult";
import { parsePartCells } from "../parsePartCells";
import { splitTypedLine } from "../typed/splitTypedLine";
import type { LineResult, PartCells, PartValues } from "../types";
import { appendUnit, parseUnitName } from "../unitNames";
import { listsHeightFirst } from "./columnTitles";
import { type CellReader, parseAttributes } from "./parseAttributes";
import type { Header } from "./parseHeader";

const NON_PART_TYPE_PATTERN = /hardware|edge ?banding|edging|labou?r/i;

function createCellReader(cells: string[], { columns }: Header): CellReader {
  return (column) => {
    const headerCell = columns[column];
    return headerCell ? (cells[headerCell.index] ?? "") : "";
  };
}

/** Returns why a row is not meant as a part, or null if it is. */
export function findSkipReason(cells: string[], header: Header): string | null {
  const readCell = createCellReader(cells, header);
  if (isNegative(readCell("enabled"))) return "Not enabled";
  if (NON_PART_TYPE_PATTERN.test(readCell("type"))) return readCell("type");
  const isTotal =
    isTotalLabel(cells.find(Boolean) ?? "") && readCell("shape") === "";
  return isTotal ? "Total" : null;
}

/** Splits a cell such as "600×400". Beside a quantity column, a third number is the thickness. */
function splitSizeCell(
  readCell: CellReader,
  title: string,
  unit: InputUnit,
): LineResult<PartCells> {
  const quantity = readCell("quantity").replace(/\d$/, "$& pcs");
  const size = splitTypedLine(`${readCell("size")}, ${quantity}`, unit);
  if (!size.success) return size;
  const { width, height } = size.value;
  return createSuccess({
    ...size.value,
    ...(listsHeightFirst(title) && { width: height, height: width }),
    quantity: readCell("quantity") || size.value.quantity,
  });
}

export function parseTableRow(
  cells: string[],
  header: Header,
  unit: InputUnit,
): LineResult<PartValues> {
  const { columns, delimiter, titles, hasLength } = header;
  // A delimiter inside a value shifts the columns. No value holds a tab.
  if (delimiter !== "\t" && cells.slice(titles.length).some(Boolean)) {
    return createFailure(
      `This row has ${cells.length} cells, but the header has ${titles.length}. Check for a stray separator`,
    );
  }
  const readCell = createCellReader(cells, header);
  const size =
    columns.size && splitSizeCell(readCell, titles[columns.size.index], unit);
  if (size && !size.success) return size;

  const sizeUnit =
    parseUnitName(readCell("unit")) ??
    columns.size?.unit ??
    columns.width?.unit ??
    columns.height?.unit;
  // A list in centimetres or metres still gives its thickness in millimetres.
  const isImperial = ["in", "ft", "yd"].includes(sizeUnit ?? unit);
  const thicknessUnit = columns.thickness?.unit ?? (isImperial ? "in" : "mm");
  const thickness = readCell("thickness");
  const values = parsePartCells(
    {
      width: appendUnit(
        size?.value.width ?? readCell("width"),
        columns.width?.unit ?? sizeUnit,
      ),
      height: appendUnit(
        size?.value.height ?? readCell("height"),
        columns.height?.unit ?? sizeUnit,
      ),
      thickness: hasValue(thickness)
        ? appendUnit(thickness, thicknessUnit)
        : size?.value.thickness,
      quantity: size?.value.quantity ?? readCell("quantity"),
      isQuantityPositional: size?.value.isQuantityPositional,
      name: readCell("name"),
      shape: readCell("shape") || size?.value.shape,
    },
    unit,
  );
  if (!values.success) return values;
  const attributes = parseAttributes(readCell, hasLength, sizeUnit ?? unit);
  return attributes.success
    ? createSuccess(Object.assign(values.value, attributes.value))
    : attributes;
}
