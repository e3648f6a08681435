import {
  Colors,
  DxfWriter,
  LWPolylineFlags,
  point3d,
  TextHorizontalAlignment,
  Units,
} from "@tarikjabiri/dxf";
import type { Box, Outline, Point } from "@/core/drawing/figures";
import {
  CAP_HEIGHT_EM,
  createUniformMetrics,
  fitLabel,
  type Label,
  measureForm,
} from "@/core/drawing/labelFit";
import { hasNumber, listPieceLabelForms } from "@/core/drawing/labelForms";
import {
  computeGrooveOutline,
  computeOutline,
} from "@/core/drawing/pieceGeometry";
import { listPieceGroups, type PieceGroup } from "@/core/drawing/pieceGroups";
import {
  type Projection,
  projectRect,
  projectSheet,
} from "@/core/drawing/projection";
import { formatCatalogName } from "@/core/model/displayNames";
import type { ProgressHandler } from "@/core/progress";
import { formatSize } from "@/core/units/formatLength";
import { MM_PER_INCH, type Unit } from "@/core/units/unit";
import type { SheetSource } from "./documentSource";

const LAYER_COLORS = {
  SHEET: Colors.White,
  PARTS: Colors.Green,
  GROOVES: Colors.Red,
  LABELS: Colors.Cyan,
};
type LayerName = keyof typeof LAYER_COLORS;

const SHEET_GAP_MM = 200;
const TITLE_FONT_SIZE_MM = 50;
const LABEL_FONT_SIZES_MM = [36, 18, 8, 3];
const COORDINATE_PRECISION = 1e6;

/** The y axis of DXF points up. */
function convertPoint({ x, y }: Point) {
  const round = (value: number) =>
    Math.round(value * COORDINATE_PRECISION) / COORDINATE_PRECISION;
  return point3d(round(x), round(-y));
}

/** A line break would end the value; "\U+", "^" and "%%" start control codes. */
function escapeText(text: string): string {
  return text
    .replace(/\p{Cc}/gu, " ")
    .replace(/\\(?=[UM]\+)/gi, "\\U+005C")
    .replaceAll("^", "^ ")
    .replace(/%{2,}/g, (percentSigns) => "%%%".repeat(percentSigns.length));
}

function listCorners({ x, y, width, height }: Box): Point[] {
  return [
    { x, y: y + height },
    { x: x + width, y: y + height },
    { x: x + width, y },
    { x, y },
  ];
}

function addOutline(
  writer: DxfWriter,
  outline: Outline,
  layerName: LayerName,
): void {
  if (outline.kind === "circle") {
    writer.addCircle(convertPoint(outline.center), outline.radius, {
      layerName,
    });
    return;
  }
  const points =
    outline.kind === "triangle" ? outline.points : listCorners(outline.box);
  writer.addLWPolyline(
    points.map((point) => ({ point: convertPoint(point) })),
    { layerName, flags: LWPolylineFlags.Closed },
  );
}

function addLabel(
  writer: DxfWriter,
  { center, isVertical, lines }: Label,
): void {
  for (const { text, fontSize, baselineOffset } of lines) {
    const position = convertPoint(
      isVertical
        ? { x: center.x + baselineOffset, y: center.y }
        : { x: center.x, y: center.y + baselineOffset },
    );
    writer.addText(position, CAP_HEIGHT_EM * fontSize, escapeText(text), {
      layerName: "LABELS",
      rotation: isVertical ? 90 : 0,
      horizontalAlignment: TextHorizontalAlignment.Center,
      secondAlignmentPoint: position,
    });
  }
}

function addPieces(
  writer: DxfWriter,
  { part, scale, placements }: PieceGroup,
  projection: Projection,
  unit: Unit,
): void {
  const forms = listPieceLabelForms(part, scale, unit)
    .filter(hasNumber)
    .flatMap((form) =>
      LABEL_FONT_SIZES_MM.map((sizeMm) =>
        measureForm(form, createUniformMetrics(sizeMm * projection.scale)),
      ),
    );
  for (const placement of placements) {
    const outline = computeOutline(
      part.shape,
      projectRect(placement, projection),
      placement.rotated,
    );
    addOutline(writer, outline, "PARTS");
    for (const groove of part.grooves) {
      addOutline(
        writer,
        computeGrooveOutline(groove, part, placement, projection),
        "GROOVES",
      );
    }
    const label = fitLabel(forms, outline);
    if (label) addLabel(writer, label);
  }
}

function addSheet(
  writer: DxfWriter,
  source: SheetSource,
  projection: Projection,
): void {
  const { sheet, material, unit } = source;
  const fontSize = TITLE_FONT_SIZE_MM * projection.scale;
  const title = `Sheet ${source.sheetNumber}: ${formatCatalogName(material, unit)}, ${formatSize(sheet, unit)}`;
  addOutline(
    writer,
    { kind: "rect", box: projectSheet(sheet, projection) },
    "SHEET",
  );
  writer.addText(
    convertPoint({ x: 0, y: projection.originY - fontSize / 2 }),
    CAP_HEIGHT_EM * fontSize,
    escapeText(title),
    {
      layerName: "LABELS",
    },
  );
  for (const group of listPieceGroups(sheet.placements, source.partsById))
    addPieces(writer, group, projection, unit);
}

/**
 * Draws the non-empty `sheets` at 1:1, one below the other. The first sheet's
 * bottom left corner is the origin.
 */
export async function renderOutlinesDxf(
  sheets: SheetSource[],
  onProgress?: ProgressHandler,
): Promise<string> {
  const [{ unit, sheet: firstSheet }] = sheets;
  const scale = unit === "mm" ? 1 : 1 / MM_PER_INCH;
  const writer = new DxfWriter();
  writer.setUnits(unit === "mm" ? Units.Millimeters : Units.Inches);
  writer.setVariable("$MEASUREMENT", { 70: unit === "mm" ? 1 : 0 });
  for (const [name, color] of Object.entries(LAYER_COLORS))
    writer.addLayer(name, color, "Continuous");

  let topMm = -firstSheet.heightMm;
  for (const [index, source] of sheets.entries()) {
    addSheet(writer, source, { scale, originX: 0, originY: topMm * scale });
    topMm += source.sheet.heightMm + SHEET_GAP_MM;
    await onProgress?.((index + 1) / sheets.length);
  }
  return writer.stringify();
}
