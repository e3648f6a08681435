import { G, Path } from "react-native-svg";
import type { Outline } from "@/core/drawing/figures";
import { getPartColors } from "@/core/drawing/partPalette";
import { formatPathData } from "@/core/drawing/pathData";
import type { MapView } from "@/core/drawing/projection";
import {
  BAND_MARK_WIDTH,
  type DrawnPiece,
  drawFills,
  drawMarks,
  drawStock,
  MAP_STYLE,
  type MapStyle,
  type PartAppearance,
} from "@/core/drawing/sheetDrawing";
import type { LayoutSheet } from "@/core/model/layout";
import { useTheme } from "@/lib/theme";

/** The sheet with its hatched waste and its remnants. */
export function StockLayer({
  sheet,
  view,
  mapStyle = MAP_STYLE,
}: {
  sheet: LayoutSheet;
  view: MapView;
  mapStyle?: MapStyle;
}) {
  const { gray, remnant, success } = useTheme().colors;
  const stock = drawStock(sheet, view, mapStyle);
  const { lineWidth } = mapStyle;
  return (
    <G fill="none" strokeWidth={lineWidth}>
      <Path d={stock.sheetPathData} fill={gray[2]} stroke={gray[8]} />
      <Path d={stock.hatchPathData} stroke={gray[7]} strokeOpacity={0.85} />
      <Path
        d={stock.remnantPathData}
        fill={remnant}
        stroke={success}
        strokeOpacity={mapStyle.remnantOutlineOpacity}
        strokeDasharray={[4 * lineWidth, 3 * lineWidth]}
      />
    </G>
  );
}

export function PieceLayer({
  pieces,
  mapStyle = MAP_STYLE,
}: {
  pieces: DrawnPiece<PartAppearance>[];
  mapStyle?: MapStyle;
}) {
  const { colors, scheme } = useTheme();
  const fills = drawFills(pieces, mapStyle);
  return (
    <>
      {/* Hides the hatching in the gaps between pieces. */}
      <Path
        d={fills.map(({ pathData }) => pathData).join("")}
        fill="none"
        stroke={colors.gray[2]}
        strokeWidth={2.6 * mapStyle.pieceInset}
        strokeLinejoin="bevel"
      />
      <G
        strokeWidth={0.7 * mapStyle.lineWidth}
        strokeOpacity={mapStyle.pieceOutlineOpacity}
      >
        {fills.map(({ partNumber, pathData }) => {
          const { fill, edge } = getPartColors(partNumber, scheme);
          return (
            <Path key={partNumber} d={pathData} fill={fill} stroke={edge} />
          );
        })}
      </G>
    </>
  );
}

/** Edge bands and grooves. */
export function MarkLayer({
  pieces,
  view,
}: {
  pieces: DrawnPiece[];
  view: MapView;
}) {
  const { scheme } = useTheme();
  const { bands, grooves } = drawMarks(pieces, view);
  const renderPaths = (paths: typeof bands) =>
    paths.map(({ partNumber, pathData }) => (
      <Path
        key={partNumber}
        d={pathData}
        stroke={getPartColors(partNumber, scheme).edge}
      />
    ));
  return (
    <G fill="none">
      <G strokeWidth={BAND_MARK_WIDTH} strokeLinecap="round">
        {renderPaths(bands)}
      </G>
      <G strokeWidth={1.2} strokeDasharray={[4, 2]}>
        {renderPaths(grooves)}
      </G>
    </G>
  );
}

/** Outlines in `color` on a card-coloured stroke, which sets them off from any fill. */
export function Highlight({
  outlines,
  color,
}: {
  outlines: Outline[];
  color: string;
}) {
  const { card } = useTheme().colors;
  const pathData = formatPathData(outlines, MAP_STYLE.cornerRadius);
  return (
    <G fill="none" strokeLinejoin="round">
      <Path d={pathData} stroke={card} strokeWidth={5} />
      <Path d={pathData} stroke={color} strokeWidth={2.5} />
    </G>
  );
}
