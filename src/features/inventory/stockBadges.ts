import { BookmarkSimpleIcon } from "phosphor-react-native/src/icons/BookmarkSimple";
import { ClockIcon } from "phosphor-react-native/src/icons/Clock";
import { SealCheckIcon } from "phosphor-react-native/src/icons/SealCheck";
import type { BadgeProps } from "@/components/Badge";
import {
  type InventoryItem,
  type StockAllocation,
  type StockItem,
  sumQuantities,
} from "@/core/model/stock";
import { formatCount, formatNumber } from "@/core/units/formatNumber";

function formatProjects(allocations: StockAllocation[]): string {
  return allocations.length === 1
    ? (allocations[0].project?.name ?? "a deleted project")
    : formatCount(allocations.length, "project");
}

export function listPendingBadges(item: StockItem): BadgeProps[] {
  return item.isPendingCut
    ? [{ label: "Not cut yet", icon: ClockIcon, tone: "warning" }]
    : [];
}

export function listOnHandBadges(item: InventoryItem): BadgeProps[] {
  const reservedCount = sumQuantities(item.reservations);
  if (reservedCount === 0) return listPendingBadges(item);
  const prefix =
    reservedCount === item.count
      ? "Reserved"
      : `${formatNumber(reservedCount)} reserved`;
  return [
    ...listPendingBadges(item),
    {
      label: `${prefix} for ${formatProjects(item.reservations)}`,
      icon: BookmarkSimpleIcon,
      tone: "selection",
    },
  ];
}

export function listUsageBadges({ usages }: InventoryItem): BadgeProps[] {
  return [{ label: `Used in ${formatProjects(usages)}`, icon: SealCheckIcon }];
}
