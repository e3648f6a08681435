import { FrameCornersIcon } from "phosphor-react-native/src/icons/FrameCorners";
import { LockSimpleIcon } from "phosphor-react-native/src/icons/LockSimple";
import { SquareSplitHorizontalIcon } from "phosphor-react-native/src/icons/SquareSplitHorizontal";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Badge, type BadgeProps } from "@/components/Badge";
import { type NumberedPart, PartGlyph } from "@/components/PartGlyph";
import { Text } from "@/components/Text";
import { formatShapeSize } from "@/core/drawing/labelForms";
import { formatPartName } from "@/core/model/displayNames";
import { listBandedEdges } from "@/core/model/part";
import { formatCount } from "@/core/units/formatNumber";
import type { Unit } from "@/core/units/unit";
import { useUnit } from "@/lib/settingsStore";
import { SHAPE_NAMES } from "../partText";

function listBadges(part: NumberedPart): BadgeProps[] {
  const edgeCount = listBandedEdges(part).length;
  const grooveCount = part.grooves.length;
  const badges: BadgeProps[] = [];
  if (part.grainLocked) badges.push({ label: "Grain", icon: LockSimpleIcon });
  if (edgeCount > 0) {
    badges.push({
      label: formatCount(edgeCount, "edge"),
      icon: FrameCornersIcon,
    });
  }
  if (grooveCount > 0) {
    badges.push({
      label: grooveCount === 1 ? "Groove" : `${grooveCount} grooves`,
      icon: SquareSplitHorizontalIcon,
    });
  }
  return badges;
}

/** Returns what `PartSummary` shows, as text for screen readers. */
export function describePart(part: NumberedPart, unit: Unit): string {
  return [
    formatPartName(part),
    SHAPE_NAMES[part.shape],
    formatShapeSize(part.shape, part, unit),
    `quantity ${part.quantity}`,
    ...listBadges(part).map((badge) => badge.label),
  ].join(", ");
}

interface PartSummaryProps {
  part: NumberedPart;
  isNumberVisible?: boolean;
  /** A line below the size, for a list that is not grouped by material. */
  caption?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** The content of a part's row, in the parts list and in the preview of a set. */
export function PartSummary({
  part,
  isNumberVisible,
  caption,
  leading,
  trailing,
}: PartSummaryProps) {
  const unit = useUnit();
  return (
    <View className="min-h-[62px] flex-row items-center gap-3 py-2 pr-4 pl-3">
      {leading}
      <PartGlyph part={part} isNumberVisible={isNumberVisible} />
      <View className="flex-1 gap-0.5">
        <Text variant="title" numberOfLines={2}>
          {formatPartName(part)}
        </Text>
        <View className="flex-row flex-wrap items-center gap-1">
          <Text tone="secondary" className="pr-1">
            {formatShapeSize(part.shape, part, unit)}
          </Text>
          {listBadges(part).map((badge) => (
            <Badge key={badge.label} {...badge} />
          ))}
        </View>
        {caption !== undefined && (
          <Text variant="caption" tone="secondary" numberOfLines={1}>
            {caption}
          </Text>
        )}
      </View>
      <Text variant="title">{`×${part.quantity}`}</Text>
      {trailing}
    </View>
  );
}
