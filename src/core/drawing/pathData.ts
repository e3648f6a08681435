import type { Box, Figure, Point } from "./figures";

export function roundCoordinate(value: number): number {
  return Math.round(value * 100) / 100;
}

function formatPoint({ x, y }: Point): string {
  return `${roundCoordinate(x)} ${roundCoordinate(y)}`;
}

function formatRect(box: Box): string {
  const width = roundCoordinate(box.width);
  return `M${formatPoint(box)}h${width}v${roundCoordinate(box.height)}h${-width}z`;
}

export function formatRoundedRect(box: Box, radius: number): string {
  const start = formatPoint({ x: box.x + radius, y: box.y });
  const width = roundCoordinate(box.width - 2 * radius);
  const height = roundCoordinate(box.height - 2 * radius);
  const arc = `a${radius} ${radius} 0 0 1 `;
  return `M${start}h${width}${arc}${radius} ${radius}v${height}${arc}${-radius} ${radius}h${-width}${arc}${-radius} ${-radius}v${-height}${arc}${radius} ${-radius}z`;
}

function formatCircle(center: Point, radius: number): string {
  const start = formatPoint({ x: center.x - radius, y: center.y });
  const arc = `a${radius} ${radius} 0 1 1 `;
  return `M${start}${arc}${2 * radius} 0${arc}${-2 * radius} 0z`;
}

function formatFigure(figure: Figure, cornerRadius: number): string {
  switch (figure.kind) {
    case "line":
      return `M${formatPoint(figure.from)}L${formatPoint(figure.to)}`;
    case "triangle":
      return `M${figure.points.map(formatPoint).join("L")}z`;
    case "circle":
      return formatCircle(figure.center, roundCoordinate(figure.radius));
    case "rect": {
      const { box } = figure;
      const isRounded =
        cornerRadius > 0 && Math.min(box.width, box.height) > 4 * cornerRadius;
      return isRounded ? formatRoundedRect(box, cornerRadius) : formatRect(box);
    }
  }
}

/** Merges `figures` into the `d` attribute of one SVG path. */
export function formatPathData(figures: Figure[], cornerRadius = 0): string {
  return figures.map((figure) => formatFigure(figure, cornerRadius)).join("");
}
