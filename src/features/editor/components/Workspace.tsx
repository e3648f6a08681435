import clsx from "clsx";
import { type ReactNode, useDeferredValue, useState } from "react";
import { type LayoutRectangle, View } from "react-native";
import { DotGrid } from "@/components/DotGrid";
import { FirstFrameProvider } from "@/components/FirstFrame";
import { usePaintedValue } from "@/lib/usePaintedValue";
import { useScreenInsets } from "@/lib/useScreenInsets";
import { useDragScene } from "../hooks/useDragScene";
import { useEditorState } from "../hooks/useEditor";
import { useIsCompact } from "../hooks/useIsCompact";
import { usePieceDrag } from "../hooks/usePieceDrag";
import { useTabStrip } from "../hooks/useTabStrip";
import { Canvas } from "./Canvas";
import { DragLayer } from "./DragLayer";
import { SelectionChip } from "./SelectionChip";
import { SheetTabs } from "./SheetTabs";
import { Toolbar } from "./Toolbar";
import { Tray } from "./Tray";

const MIN_CANVAS_SIDE = 120;
const UNMEASURED_CANVAS = {
  x: 0,
  y: 0,
  width: MIN_CANVAS_SIDE,
  height: MIN_CANVAS_SIDE,
};

/**
 * The tabs, the canvas and the tray are siblings that span the window's width,
 * so their layouts alone convert a pointer to canvas coordinates.
 */
export function Workspace({ notice }: { notice: ReactNode }) {
  const { horizontal } = useScreenInsets();
  const isCompact = useIsCompact();
  const sheetIndex = useEditorState((state) => state.sheetIndex);
  const [canvasLayout, setCanvasLayout] =
    useState<LayoutRectangle>(UNMEASURED_CANVAS);
  const [trayY, setTrayY] = useState(0);
  const isMeasured = canvasLayout !== UNMEASURED_CANVAS;
  // The map mounts once the first frame is measured, and the tabs yield to it.
  const areTabsMounted = useDeferredValue(usePaintedValue(true));
  const tabStrip = useTabStrip();
  const scene = useDragScene(canvasLayout, tabStrip, trayY - canvasLayout.y);
  const drag = usePieceDrag(scene);

  return (
    <FirstFrameProvider isMeasured={isMeasured}>
      <View className="flex-1 overflow-hidden">
        <DotGrid />
        <View
          aria-live="polite"
          className="pt-3 pb-2"
          style={{ paddingHorizontal: horizontal }}
        >
          {notice}
        </View>
        <View className="min-h-12">
          {areTabsMounted && <SheetTabs tabStrip={tabStrip} drag={drag} />}
        </View>
        <View
          testID="editor-canvas"
          style={{ flex: 1, minHeight: MIN_CANVAS_SIDE }}
          onLayout={(event) => setCanvasLayout(event.nativeEvent.layout)}
        >
          {isMeasured && (
            <Canvas key={sheetIndex} view={scene.view} drag={drag} />
          )}
        </View>
        <View
          className={clsx("items-center", isCompact ? "pb-2" : "gap-2 pb-4")}
          style={{ paddingHorizontal: horizontal }}
        >
          <SelectionChip />
          <Toolbar />
        </View>
        <Tray drag={drag} top={scene.trayTop} onLayoutY={setTrayY} />
        <DragLayer
          view={scene.view}
          canvasY={canvasLayout.y}
          frame={drag.frame}
        />
      </View>
    </FirstFrameProvider>
  );
}
