import { DotsThreeIcon } from "phosphor-react-native/src/icons/DotsThree";
import { MapPinIcon } from "phosphor-react-native/src/icons/MapPin";
import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import { useMemo, useState } from "react";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { FloatingButton } from "@/components/FloatingButton";
import { GroupedList } from "@/components/GroupedList";
import { Icon } from "@/components/Icon";
import { QueryBoundary } from "@/components/QueryBoundary";
import { Row } from "@/components/Row";
import { Screen } from "@/components/Screen";
import { groupBy } from "@/core/collections";
import { getLocationName, listSubtree } from "@/core/inventory/locationTree";
import { formatStockTotals } from "@/core/inventory/stockText";
import { formatLocation } from "@/core/model/displayNames";
import type { Location } from "@/core/model/stock";
import type { Inventory } from "@/db/repositories/inventory";
import { useInventory } from "../hooks/useInventoryQueries";
import { LocationIcon } from "./LocationIcon";
import { LocationMenu } from "./LocationMenu";
import { NewLocationSheet } from "./NewLocationSheet";

function LocationList({ items, locations }: Inventory) {
  const [menuLocation, setMenuLocation] = useState<Location | null>(null);
  const itemsByLocationId = useMemo(
    () => groupBy(items, (item) => item.locationId),
    [items],
  );
  const sections = [...groupBy(locations, ({ zone }) => zone)].map(
    ([key, zoneLocations]) => ({ key, items: zoneLocations }),
  );

  function formatContents(location: Location): string {
    const contents = listSubtree(locations, location).flatMap(
      ({ id }) => itemsByLocationId.get(id) ?? [],
    );
    return formatStockTotals(contents, (item) => item.count) || "Empty";
  }

  return (
    <>
      <GroupedList
        hasFloatingButton
        sections={sections}
        renderItem={(location) => (
          <Row
            aria-label={formatLocation(location)}
            label={getLocationName(location)}
            description={formatContents(location)}
            leading={<LocationIcon location={location} />}
            trailing={<Icon icon={DotsThreeIcon} tone="muted" weight="bold" />}
            onPress={() => setMenuLocation(location)}
          />
        )}
      />
      <LocationMenu
        location={menuLocation}
        onClose={() => setMenuLocation(null)}
      />
    </>
  );
}

export function LocationsScreen() {
  const inventoryQuery = useInventory();
  const [isAdding, setIsAdding] = useState(false);
  const addButtonProps = {
    label: "Add location",
    onPress: () => setIsAdding(true),
  };
  const closeSheet = () => setIsAdding(false);

  return (
    <Screen title="Locations">
      <QueryBoundary query={inventoryQuery}>
        {(inventory) =>
          inventory.locations.length === 0 ? (
            <EmptyState
              icon={MapPinIcon}
              title="No locations yet"
              message="Add the zones, racks and shelves where you keep sheets and remnants."
            >
              <Button {...addButtonProps} icon={PlusIcon} />
            </EmptyState>
          ) : (
            <>
              <LocationList {...inventory} />
              <FloatingButton {...addButtonProps} />
            </>
          )
        }
      </QueryBoundary>
      {isAdding && (
        <NewLocationSheet onSaved={closeSheet} onClose={closeSheet} />
      )}
    </Screen>
  );
}
