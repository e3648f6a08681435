import { memo } from "react";
import { StyleSheet, View } from "react-native";
import Svg from "react-native-svg";
import { Highlight } from "@/components/sheet-map/MapLayers";
import { SheetMap } from "@/components/sheet-map/SheetMap";
import type { Extent, Outline } from "@/core/drawing/figures";
import { projectRect } from "@/core/drawing/projection";
import { listNodes } from "@/core/layout/cutTree";
import { formatCount } from "@/core/units/formatNumber";
import { useTheme } from "@/lib/theme";
import type { StackGuide } from "../cuttingGuide";
import { createGuideView, MAP_MARGIN } from "../stepDrawing";

/** The whole sheet, with an outline around pieces that no guillotine cut separates. */
export const OverviewMap = memo(function OverviewMap({
  guide: { sheet, remnants, partsById },
  ...viewport
}: Extent & { guide: StackGuide }) {
  const { colors } = useTheme();
  const view = createGuideView(sheet, viewport);
  const clusterOutlines = listNodes(sheet.cutTree)
    .filter(({ kind }) => kind === "cluster")
    .map((node): Outline => ({ kind: "rect", box: projectRect(node, view) }));
  return (
    <View
      accessible
      role="img"
      aria-label={`Cutting map with ${formatCount(sheet.placements.length, "part")}`}
      style={{ padding: MAP_MARGIN }}
    >
      <SheetMap
        sheet={sheet}
        remnants={remnants}
        partsById={partsById}
        width={viewport.width - 2 * MAP_MARGIN}
        height={viewport.height - 2 * MAP_MARGIN}
      />
      {clusterOutlines.length > 0 && (
        <Svg aria-hidden {...viewport} style={StyleSheet.absoluteFill}>
          <Highlight outlines={clusterOutlines} color={colors.warning} />
        </Svg>
      )}
    </View>
  );
});
