import { memo } from "react";
import { StyleSheet } from "react-native";
import Svg, { Path, Rect } from "react-native-svg";
import { insetBox } from "@/core/drawing/figures";
import { formatPathData } from "@/core/drawing/pathData";
import {
  type MapView,
  projectRect,
  projectSheet,
} from "@/core/drawing/projection";
import { MAP_STYLE } from "@/core/drawing/sheetDrawing";
import { listGridLines } from "@/core/editor/guides";
import type { DraftSheet } from "@/core/layout/draftSheet";
import { getTrimmedRect } from "@/core/layout/rect";
import { useTheme } from "@/lib/theme";
import { useEditorState } from "../hooks/useEditor";
import { PieceLayers } from "./PieceLayers";

/** The sheet with its trim line, grid and pieces. A drag does not redraw it. */
export const DraftMap = memo(function DraftMap({
  sheet,
  view,
}: {
  sheet: DraftSheet;
  view: MapView;
}) {
  const { gray } = useTheme().colors;
  const grid = useEditorState((state) => state.grid);
  return (
    <Svg
      aria-hidden
      width={view.width}
      height={view.height}
      style={StyleSheet.absoluteFill}
    >
      <Rect
        {...insetBox(projectSheet(sheet, view), -MAP_STYLE.lineWidth / 2)}
        rx={MAP_STYLE.cornerRadius}
        fill={gray[4]}
        stroke={gray[8]}
      />
      <Rect {...projectRect(getTrimmedRect(sheet), view)} fill={gray[2]} />
      {grid.isEnabled && (
        <Path
          d={formatPathData(listGridLines(sheet, view, grid.stepMm))}
          stroke={gray[5]}
          strokeWidth={0.7}
        />
      )}
      <PieceLayers placements={sheet.placements} view={view} />
    </Svg>
  );
});
