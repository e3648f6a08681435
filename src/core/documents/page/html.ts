import type { Extent } from "@/core/drawing/figures";
import { CAP_HEIGHT_EM } from "@/core/drawing/labelFit";
import { BLADE_PATH, LOGO_PANELS } from "@/core/drawing/logo";
import { roundCoordinate } from "@/core/drawing/pathData";
import {
  type Graphic,
  INK_COLOR,
  type LogoGraphic,
  PAPER_COLOR,
  type Page,
  type PathGraphic,
  type TextGraphic,
} from "./graphics";

const FONT_FAMILY = "Open Runde";
const FONT_WEIGHTS = { regular: 400, bold: 600 };
const MUTED_COLOR = "#444";
/** A drawing as tall as its page makes the print engine add a blank page. */
const PAGE_HEIGHT_SLACK = 4;

export interface PrintDocument {
  html: string;
  pageWidthPt: number;
  pageHeightPt: number;
}

function escapeText(text: string): string {
  return text.replace(/[&<>]/g, (character) => `&#${character.charCodeAt(0)};`);
}

function renderPath({
  pathData,
  style: { fill = "none", lineWidth, dashes },
}: PathGraphic): string {
  const stroke = lineWidth
    ? ` stroke="${INK_COLOR}" stroke-width="${lineWidth}"`
    : "";
  const dashArray = dashes ? ` stroke-dasharray="${dashes.join(" ")}"` : "";
  return `<path d="${pathData}" fill="${fill}"${stroke}${dashArray}/>`;
}

function renderText({ text, x, y, style }: TextGraphic): string {
  const anchorX = roundCoordinate(x);
  const baselineY = roundCoordinate(y + (CAP_HEIGHT_EM * style.fontSize) / 2);
  let attributes = `x="${anchorX}" y="${baselineY}" font-size="${style.fontSize}"`;
  if (style.anchor) attributes += ` text-anchor="${style.anchor}"`;
  if (style.isBold) attributes += ` font-weight="${FONT_WEIGHTS.bold}"`;
  if (style.isMuted) attributes += ` fill="${MUTED_COLOR}"`;
  if (style.isVertical)
    attributes += ` transform="rotate(-90 ${anchorX} ${roundCoordinate(y)})"`;
  return `<text ${attributes}>${escapeText(text)}</text>`;
}

function renderLogo(logo: LogoGraphic): string {
  const panels = LOGO_PANELS.map(
    ({ x, y, width, height, isOffcut }) =>
      `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="1.5" fill="${isOffcut ? "#999" : PAPER_COLOR}"/>`,
  );
  return `<g transform="translate(${logo.x} ${logo.y}) scale(${logo.size / 100})"><path d="${BLADE_PATH}"/>${panels.join("")}</g>`;
}

function renderGraphic(graphic: Graphic): string {
  switch (graphic.kind) {
    case "path":
      return renderPath(graphic);
    case "text":
      return renderText(graphic);
    case "logo":
      return renderLogo(graphic);
  }
}

export function renderPage(page: Page, paper: Extent): string {
  return `<section><svg viewBox="0 0 ${paper.width} ${paper.height - PAGE_HEIGHT_SLACK}" fill="${INK_COLOR}">${page.map(renderGraphic).join("")}</svg></section>`;
}

/** Margins lie inside each drawing, because iOS and Android share no way to set them. */
export function renderDocument(
  title: string,
  renderedPages: string[],
  paper: Extent,
): PrintDocument {
  const html = `<!DOCTYPE html>
<html lang="en"><head><meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeText(title)}</title>
<style>
@page { size: ${paper.width}pt ${paper.height}pt; margin: 0 }
body { margin: 0; font-family: "${FONT_FAMILY}", Arial, Roboto, sans-serif; font-variant-ligatures: none }
section + section { break-before: page }
svg { display: block; width: 100%; text-rendering: geometricPrecision }
</style></head><body>${renderedPages.join("\n")}</body></html>`;
  return { html, pageWidthPt: paper.width, pageHeightPt: paper.height };
}

/** Adds the app's typeface to a document. Reading the font files is up to the exporter. */
export function embedFonts(
  html: string,
  fontUrls: Record<keyof typeof FONT_WEIGHTS, string>,
): string {
  const fontFaces = (["regular", "bold"] as const).map(
    (weight) =>
      `@font-face { font-family: "${FONT_FAMILY}"; font-weight: ${FONT_WEIGHTS[weight]}; font-display: swap; src: url("${fontUrls[weight]}") }`,
  );
  return html.replace("<style>", `<style>${fontFaces.join("\n")}`);
}
