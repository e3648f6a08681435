import { useMemo } from "react";
import { StyleSheet } from "react-native";
import Svg, { Path, Rect } from "react-native-svg";
import { useShallow } from "zustand/react/shallow";
import { Highlight } from "@/components/sheet-map/MapLayers";
import { formatPathData } from "@/core/drawing/pathData";
import {
  isInViewport,
  type MapView,
  projectRect,
} from "@/core/drawing/projection";
import type { DraftSheet } from "@/core/layout/draftSheet";
import type { Rect as LayoutRect } from "@/core/model/layout";
import { useTheme } from "@/lib/theme";
import { useEditorSession, useEditorState } from "../hooks/useEditor";
import { PieceLayers } from "./PieceLayers";
import { CornerHandles, ErrorBadge } from "./PieceMarkers";

function listOutlines(rects: LayoutRect[], view: MapView) {
  return rects
    .map((rect) => ({ kind: "rect" as const, box: projectRect(rect, view) }))
    .filter(({ box }) => isInViewport(box, view));
}

/** Validates the pieces at rest, so that lifting a piece clears the errors that it caused. */
function useFeedback(sheet: DraftSheet) {
  const { getValidation } = useEditorSession();
  const selection = useEditorState((state) => state.selection);
  const liftedPlacement = useEditorState(
    (state) => state.drag && state.selection,
  );
  const conflictIndexes = useEditorState(
    useShallow((state) => state.drag?.frame.conflictIndexes ?? []),
  );
  const restingSheet = useMemo(() => {
    if (!liftedPlacement) return sheet;
    return {
      ...sheet,
      placements: sheet.placements.filter(
        (placement) => placement !== liftedPlacement,
      ),
    };
  }, [sheet, liftedPlacement]);

  const { issues, overlapAreas } = getValidation(restingSheet);
  const overlappingPlacements =
    getValidation(sheet).issues.find(({ kind }) => kind === "overlap")
      ?.placements ?? [];
  return {
    liftedPlacement,
    selection: liftedPlacement ? null : selection,
    overlapAreas,
    invalidPlacements: new Set([
      ...issues.flatMap((issue) => issue.placements),
      ...conflictIndexes.flatMap(
        (index) => restingSheet.placements.at(index) ?? [],
      ),
    ]),
    // Redraws the selected piece above those that it overlaps, or those that it uncovers once lifted.
    raisedPlacements: overlappingPlacements.filter((placement) =>
      liftedPlacement ? placement !== liftedPlacement : placement === selection,
    ),
  };
}

/** Selection and errors. During a drag it renders only when the set of conflicts changes. */
export function FeedbackLayer({
  sheet,
  view,
}: {
  sheet: DraftSheet;
  view: MapView;
}) {
  const { colors } = useTheme();
  const {
    liftedPlacement,
    selection,
    overlapAreas,
    invalidPlacements,
    raisedPlacements,
  } = useFeedback(sheet);
  const invalidOutlines = listOutlines([...invalidPlacements], view);
  const badgeBox = invalidOutlines.at(-1)?.box;

  return (
    <Svg
      aria-hidden
      width={view.width}
      height={view.height}
      style={StyleSheet.absoluteFill}
    >
      {liftedPlacement && (
        <Rect
          {...projectRect(liftedPlacement, view)}
          fill={colors.gray[2]}
          stroke={colors.gray[7]}
          strokeDasharray={[4, 3]}
        />
      )}
      {raisedPlacements.length > 0 && (
        <PieceLayers placements={raisedPlacements} view={view} />
      )}
      <Path
        d={formatPathData(listOutlines(overlapAreas, view))}
        fill={colors.error}
        fillOpacity={0.4}
      />
      <Highlight outlines={invalidOutlines} color={colors.error} />
      {selection && !invalidPlacements.has(selection) && (
        <Highlight
          outlines={listOutlines([selection], view)}
          color={colors.selection}
        />
      )}
      {selection && <CornerHandles box={projectRect(selection, view)} />}
      {badgeBox && <ErrorBadge box={badgeBox} viewport={view} />}
    </Svg>
  );
}
