import { useDrawerStatus } from "expo-router/drawer";
import { useEffect, useRef } from "react";
import { MAX_IMMEDIATE_ITEM_COUNT } from "@/features/inventory/hooks/useInventoryQueries";
import { usePaintedValue } from "@/lib/usePaintedValue";
import { useRecordCounts } from "../hooks/useRecordCounts";

const ROUTE_NAME = "inventory";

interface InventoryPreloaderProps {
  activeRouteName: string;
  onPreload(routeName: string): void;
}

/**
 * Mounts Inventory, the slowest screen, while the drawer first slides in. A large
 * inventory is left out, since it would delay the next tap.
 */
export function InventoryPreloader({
  activeRouteName,
  onPreload,
}: InventoryPreloaderProps) {
  const isDrawerOpen = usePaintedValue(useDrawerStatus()) === "open";
  const counts = useRecordCounts().data;
  const isSmall =
    counts !== undefined && counts.stockItemCount <= MAX_IMMEDIATE_ITEM_COUNT;
  const isRouteMounted = useRef(false);

  useEffect(() => {
    if (activeRouteName === ROUTE_NAME) isRouteMounted.current = true;
    if (isRouteMounted.current || !isDrawerOpen || !isSmall) return;
    isRouteMounted.current = true;
    onPreload(ROUTE_NAME);
  }, [activeRouteName, isDrawerOpen, isSmall, onPreload]);

  return null;
}
