import type { Edge, Shape } from "@/core/model/part";

export const SHAPE_NAMES: Record<Shape, string> = {
  rect: "Rectangle",
  square: "Square",
  triangle: "Triangle",
  circle: "Circle",
};

export const EDGE_NAMES: Record<Edge, string> = {
  top: "Top",
  right: "Right",
  bottom: "Bottom",
  left: "Left",
  perimeter: "Edge",
};
