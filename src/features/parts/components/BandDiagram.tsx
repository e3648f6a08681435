import { ArrowsClockwiseIcon } from "phosphor-react-native/src/icons/ArrowsClockwise";
import { View } from "react-native";
import { Button } from "@/components/Button";
import { DotGrid } from "@/components/DotGrid";
import type { NumberedPart } from "@/components/PartGlyph";
import { MAX_CONTROL_FONT_SCALE, Text } from "@/components/Text";
import {
  type Edge,
  hasSingleDimension,
  listBandableEdges,
  type Shape,
  SIDES,
} from "@/core/model/part";
import type { PartBands } from "@/core/model/resolvedPart";
import { useScreenInsets } from "@/lib/useScreenInsets";
import { BandChip } from "./BandChip";
import { PartDrawing } from "./PartDrawing";

const DRAWING_WIDTH_RATIO = 0.38;

const HINTS: Record<Shape, string> = {
  rect: "Tap a side\nto band it",
  square: "Tap a side\nto band it",
  triangle: "Right triangle,\nwithout bands",
  circle: "One band\nall around",
};

interface BandDiagramProps {
  part: NumberedPart;
  bands: PartBands;
  onPressEdges(edges: readonly Edge[]): void;
  onSwap?(): void;
}

/** The part's drawing with a chip beside each edge that can have a band. */
export function BandDiagram({
  part,
  bands,
  onPressEdges,
  onSwap,
}: BandDiagramProps) {
  const drawingSize = Math.round(
    useScreenInsets().contentWidth * DRAWING_WIDTH_RATIO,
  );
  const edges = listBandableEdges(part.shape);
  const renderChip = (edge: Edge) =>
    edges.includes(edge) && (
      <BandChip
        edge={edge}
        band={bands[edge]}
        onPress={() => onPressEdges([edge])}
      />
    );

  return (
    <View className="px-1 py-2">
      <DotGrid />
      <View className="min-h-11 flex-row items-center">
        <View className="flex-1">
          <Text
            variant="caption"
            tone="secondary"
            className="pl-3"
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          >
            {HINTS[part.shape]}
          </Text>
        </View>
        {renderChip("top")}
        <View className="flex-1 items-end">
          {edges.length > 1 && (
            <Button
              label="All sides"
              aria-label="Band all sides"
              variant="plain"
              size="small"
              onPress={() => onPressEdges(SIDES)}
            />
          )}
        </View>
      </View>
      <View
        className="flex-row items-center gap-0.5"
        style={{ minHeight: drawingSize }}
      >
        <View className="flex-1 flex-row justify-end">
          {renderChip("left")}
        </View>
        <PartDrawing
          part={part}
          size={drawingSize}
          onPressEdge={(edge) => onPressEdges([edge])}
        />
        <View className="flex-1 flex-row">{renderChip("right")}</View>
      </View>
      <View className="min-h-11 flex-row items-center">
        <View className="flex-1" />
        {renderChip("bottom")}
        {renderChip("perimeter")}
        <View className="flex-1 items-end">
          {onSwap && !hasSingleDimension(part.shape) && (
            <Button
              label="Swap"
              aria-label="Swap width and height"
              icon={ArrowsClockwiseIcon}
              variant="plain"
              size="small"
              onPress={onSwap}
            />
          )}
        </View>
      </View>
    </View>
  );
}
