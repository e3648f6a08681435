import clsx from "clsx";
import { ArrowClockwiseIcon } from "phosphor-react-native/src/icons/ArrowClockwise";
import { ArrowUUpLeftIcon } from "phosphor-react-native/src/icons/ArrowUUpLeft";
import { ArrowUUpRightIcon } from "phosphor-react-native/src/icons/ArrowUUpRight";
import { MagnetIcon } from "phosphor-react-native/src/icons/Magnet";
import { ResizeIcon } from "phosphor-react-native/src/icons/Resize";
import { memo, useState } from "react";
import { Pressable, View } from "react-native";
import { useStore } from "zustand";
import { Icon, type IconComponent } from "@/components/Icon";
import { Text } from "@/components/Text";
import { rotatePiece } from "@/core/editor/pieceEdits";
import { formatLength } from "@/core/units/formatLength";
import { useUnit } from "@/lib/settingsStore";
import { FLOATING_SHADOW } from "@/lib/theme";
import { applyEdit } from "../editorActions";
import {
  useEditorSession,
  useEditorState,
  useSelectedPiece,
} from "../hooks/useEditor";
import { useIsCompact } from "../hooks/useIsCompact";
import { ScaleSheet } from "./ScaleSheet";
import { SnapSheet } from "./SnapSheet";

interface ToolButtonProps {
  label: string;
  icon: IconComponent;
  isActive?: boolean;
  disabled?: boolean;
  onPress(): void;
}

function ToolButton({
  label,
  icon,
  isActive = false,
  disabled = false,
  onPress,
}: ToolButtonProps) {
  const tone = isActive ? "onAccent" : "primary";
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      className={clsx(
        "min-w-11 shrink grow items-center justify-center gap-0.5 rounded-full px-1",
        useIsCompact() ? "h-12" : "h-[58px]",
        isActive
          ? "bg-accent-9 active:bg-accent-10"
          : "bg-card active:bg-gray-3",
        disabled ? "opacity-40" : "opacity-100",
      )}
    >
      <Icon
        icon={icon}
        tone={tone}
        size={22}
        weight={isActive ? "bold" : "regular"}
      />
      <Text
        variant="caption"
        weight={isActive ? "semibold" : "medium"}
        tone={tone}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
      >
        {label}
      </Text>
    </Pressable>
  );
}

export const Toolbar = memo(function Toolbar() {
  const session = useEditorSession();
  const { store } = session;
  const unit = useUnit();
  const piece = useSelectedPiece();
  const grid = useEditorState((state) => state.grid);
  const canUndo = useStore(
    store.temporal,
    (history) => history.pastStates.length > 0,
  );
  const canRedo = useStore(
    store.temporal,
    (history) => history.futureStates.length > 0,
  );
  const [openTool, setOpenTool] = useState<"scale" | "snap" | null>(null);
  const closeTool = () => setOpenTool(null);
  const { undoEdit, redoEdit } = store.getState();

  return (
    <View
      role="toolbar"
      aria-label="Tools"
      className="w-full max-w-[420px] flex-row rounded-full border border-gray-5 bg-card p-1"
      style={FLOATING_SHADOW}
    >
      <ToolButton
        label="Rotate"
        icon={ArrowClockwiseIcon}
        disabled={!piece}
        onPress={() =>
          piece && applyEdit(session, (sheets) => rotatePiece(sheets, piece))
        }
      />
      <ToolButton
        label="Scale"
        icon={ResizeIcon}
        disabled={!piece}
        onPress={() => setOpenTool("scale")}
      />
      <ToolButton
        label={
          grid.isEnabled ? `Snap ${formatLength(grid.stepMm, unit)}` : "Snap"
        }
        icon={MagnetIcon}
        isActive={grid.isEnabled}
        onPress={() => setOpenTool("snap")}
      />
      <ToolButton
        label="Undo"
        icon={ArrowUUpLeftIcon}
        disabled={!canUndo}
        onPress={undoEdit}
      />
      <ToolButton
        label="Redo"
        icon={ArrowUUpRightIcon}
        disabled={!canRedo}
        onPress={redoEdit}
      />
      {openTool === "scale" && piece && (
        <ScaleSheet piece={piece} onClose={closeTool} />
      )}
      {openTool === "snap" && <SnapSheet onClose={closeTool} />}
    </View>
  );
});
