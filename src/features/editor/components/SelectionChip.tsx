import clsx from "clsx";
import { ListBulletsIcon } from "phosphor-react-native/src/icons/ListBullets";
import { LockSimpleIcon } from "phosphor-react-native/src/icons/LockSimple";
import { type ComponentProps, memo, type ReactNode, useState } from "react";
import { Pressable, View } from "react-native";
import { Icon } from "@/components/Icon";
import { Text } from "@/components/Text";
import type { Piece } from "@/core/editor/pieceEdits";
import { formatPartName } from "@/core/model/displayNames";
import { formatCount } from "@/core/units/formatNumber";
import { useUnit } from "@/lib/settingsStore";
import {
  useEditorState,
  useSelectedPiece,
  useVisibleSheet,
} from "../hooks/useEditor";
import { describeTarget, formatPosition } from "../positionText";
import { PieceListSheet } from "./PieceListSheet";
import { PositionSheet } from "./PositionSheet";

function ChipText(props: ComponentProps<typeof Text>) {
  return <Text numberOfLines={1} maxFontSizeMultiplier={1.2} {...props} />;
}

interface ChipProps {
  hint: string;
  isTinted?: boolean;
  onPress?(): void;
  children: ReactNode;
}

function Chip({ hint, isTinted = false, onPress, children }: ChipProps) {
  return (
    <Pressable
      role="button"
      accessibilityHint={hint}
      disabled={!onPress}
      onPress={onPress}
      className="h-11 max-w-full justify-center active:opacity-70"
    >
      <View
        className={clsx(
          "h-9 flex-row items-center gap-2 rounded-full px-3.5",
          isTinted ? "bg-selection-tint" : "bg-neutral-tint",
        )}
      >
        {children}
      </View>
    </Pressable>
  );
}

/** The only component that renders on every frame of a drag. */
function LivePosition({ placement }: Piece) {
  const unit = useUnit();
  const text = useEditorState(({ drag }) =>
    drag
      ? describeTarget(drag.frame.target, unit)
      : formatPosition(placement, unit),
  );
  return <ChipText>{text}</ChipText>;
}

function PieceSummary(piece: Piece) {
  return (
    <>
      <ChipText weight="semibold" tone="selection" className="shrink">
        {formatPartName(piece.part)}
      </ChipText>
      <LivePosition {...piece} />
      {piece.placement.scale !== 1 && (
        <ChipText weight="medium" tone="selection">
          Resized
        </ChipText>
      )}
      {piece.part.grainLocked && (
        <View className="flex-row items-center gap-0.5">
          <Icon
            icon={LockSimpleIcon}
            tone="selection"
            size={15}
            weight="bold"
          />
          {piece.placement.scale === 1 && (
            <ChipText weight="medium" tone="selection">
              Grain
            </ChipText>
          )}
        </View>
      )}
    </>
  );
}

/** Names the selected piece. Its sheets select and move a piece without a gesture. */
export const SelectionChip = memo(function SelectionChip() {
  const pieceCount = useVisibleSheet().placements.length;
  const selectedPiece = useSelectedPiece();
  const piece = useEditorState((state) => state.drag?.piece) ?? selectedPiece;
  const [openSheet, setOpenSheet] = useState<"list" | "position" | null>(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <>
      {piece ? (
        <Chip
          isTinted
          hint="Sets the position"
          onPress={() => setOpenSheet("position")}
        >
          <PieceSummary {...piece} />
        </Chip>
      ) : (
        <Chip
          hint="Selects a part from a list"
          onPress={pieceCount > 0 ? () => setOpenSheet("list") : undefined}
        >
          <Icon
            icon={ListBulletsIcon}
            size={16}
            weight="bold"
            tone="secondary"
          />
          <ChipText weight="medium">
            {formatCount(pieceCount, "part")} on this sheet
          </ChipText>
        </Chip>
      )}
      {openSheet === "list" && <PieceListSheet onClose={closeSheet} />}
      {openSheet === "position" && selectedPiece && (
        <PositionSheet piece={selectedPiece} onClose={closeSheet} />
      )}
    </>
  );
});
