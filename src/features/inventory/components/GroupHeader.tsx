import clsx from "clsx";
import { CaretDownIcon } from "phosphor-react-native/src/icons/CaretDown";
import { CaretUpIcon } from "phosphor-react-native/src/icons/CaretUp";
import { MapPinIcon } from "phosphor-react-native/src/icons/MapPin";
import { TrayIcon } from "phosphor-react-native/src/icons/Tray";
import { Pressable } from "react-native";
import { AdaptiveRow } from "@/components/AdaptiveRow";
import { RowGroupItem } from "@/components/Card";
import { Icon, type IconComponent } from "@/components/Icon";
import { Text } from "@/components/Text";
import type { GroupRow } from "@/core/inventory/inventoryRows";
import { formatLocation } from "@/core/model/displayNames";

interface GroupHeaderProps {
  group: GroupRow;
  /** Summarizes the group's items. */
  detail: string;
  onToggle(): void;
}

function ToggleButton({
  group,
  detail,
  onToggle,
  icon,
  className,
}: GroupHeaderProps & { icon?: IconComponent; className: string }) {
  const title = group.name ?? formatLocation(null);
  return (
    <Pressable
      role="button"
      aria-label={`${title}, ${detail}`}
      aria-expanded={!group.isCollapsed}
      onPress={onToggle}
      className={clsx("flex-row items-center gap-2", className)}
    >
      {icon && <Icon icon={icon} size={18} weight="bold" />}
      <AdaptiveRow
        className="flex-1"
        detail={
          <Text variant="caption" tone="secondary">
            {detail}
          </Text>
        }
      >
        <Text weight="semibold" numberOfLines={2}>
          {title}
        </Text>
      </AdaptiveRow>
      <Icon
        icon={group.isCollapsed ? CaretDownIcon : CaretUpIcon}
        tone="muted"
        size={14}
        weight="bold"
      />
    </Pressable>
  );
}

/** A zone's heading, or the first row of a rack's card. A tap collapses the group. */
export function GroupHeader(props: GroupHeaderProps) {
  const { type, name, isCollapsed } = props.group;
  if (type === "zone") {
    return (
      <ToggleButton
        {...props}
        icon={name === null ? TrayIcon : MapPinIcon}
        className="min-h-11 pr-[13px] pl-1 active:opacity-60"
      />
    );
  }
  return (
    <RowGroupItem
      isFirst
      isLast={isCollapsed}
      className={isCollapsed ? "mb-2" : "mb-0"}
    >
      <ToggleButton
        {...props}
        className="min-h-12 px-3 py-1 active:bg-gray-2"
      />
    </RowGroupItem>
  );
}
