import { groupBy } from "@/core/collections";
import type { InventoryItem, Location } from "@/core/model/stock";

export interface GroupRow {
  type: "zone" | "rack";
  key: string;
  /** Null for the items that have no location. */
  name: string | null;
  items: InventoryItem[];
  isCollapsed: boolean;
}

export interface ItemRow {
  type: "item";
  key: string;
  item: InventoryItem;
  /** Set on the first item of a shelf. */
  shelfName: string | null;
  /** The row's position in its card. */
  isFirst: boolean;
  isLast: boolean;
}

export type InventoryRow = GroupRow | ItemRow;

function listItemRows(items: InventoryItem[], hasRackRow: boolean): ItemRow[] {
  return items.map((item, index) => {
    const isNewLocation = item.locationId !== items[index - 1]?.locationId;
    return {
      type: "item",
      key: item.id,
      item,
      shelfName: (isNewLocation && item.location?.shelf) || null,
      isFirst: index === 0 && !hasRackRow,
      isLast: index === items.length - 1,
    };
  });
}

/**
 * Flattens `items` into the rows of a virtualized list, by zone, rack and shelf.
 * Unassigned items come first; `locations` must be in `sortLocations` order.
 */
export function listInventoryRows(
  items: InventoryItem[],
  locations: Location[],
  collapsedKeys: ReadonlySet<string>,
): InventoryRow[] {
  function listGroupRows(
    group: Omit<GroupRow, "isCollapsed">,
    listContents: () => InventoryRow[],
  ): InventoryRow[] {
    const isCollapsed = collapsedKeys.has(group.key);
    return [{ ...group, isCollapsed }, ...(isCollapsed ? [] : listContents())];
  }

  function listRackRows(zone: string | null, zoneItems: InventoryItem[]) {
    const racks = groupBy(zoneItems, (item) => item.location?.rack ?? "");
    return [...racks].flatMap(([name, rackItems]) => {
      if (name === "") return listItemRows(rackItems, false);
      const key = JSON.stringify([zone, name]);
      return listGroupRows({ type: "rack", key, name, items: rackItems }, () =>
        listItemRows(rackItems, true),
      );
    });
  }

  const itemsByLocationId = groupBy(items, (item) => item.locationId);
  const sortedItems = [null, ...locations.map(({ id }) => id)].flatMap(
    (locationId) => itemsByLocationId.get(locationId) ?? [],
  );
  const zones = groupBy(sortedItems, (item) => item.location?.zone ?? null);
  return [...zones].flatMap(([name, zoneItems]) =>
    listGroupRows(
      { type: "zone", key: JSON.stringify([name]), name, items: zoneItems },
      () => listRackRows(name, zoneItems),
    ),
  );
}
