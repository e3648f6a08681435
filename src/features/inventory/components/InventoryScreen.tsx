import { router } from "expo-router";
import { MagnifyingGlassIcon } from "phosphor-react-native/src/icons/MagnifyingGlass";
import { MapPinIcon } from "phosphor-react-native/src/icons/MapPin";
import { XIcon } from "phosphor-react-native/src/icons/X";
import { useCallback, useState } from "react";
import { Keyboard } from "react-native";
import { FloatingButton } from "@/components/FloatingButton";
import { SearchField } from "@/components/fields/SearchField";
import { IconButton } from "@/components/IconButton";
import { QueryBoundary } from "@/components/QueryBoundary";
import { RowSelectionProvider } from "@/components/RowSelection";
import { Screen } from "@/components/Screen";
import { getSelectionHeader } from "@/components/SelectionBar";
import {
  EMPTY_STOCK_FILTER,
  type StockFilter,
} from "@/core/inventory/stockFilter";
import type { InventoryItem } from "@/core/model/stock";
import type { Inventory } from "@/db/repositories/inventory";
import { DrawerButton } from "@/features/navigation/components/DrawerButton";
import { toggleId, useSelection } from "@/lib/useSelection";
import { useInventory } from "../hooks/useInventoryQueries";
import { useMatchingStock } from "../hooks/useMatchingStock";
import { useDeleteStockItems } from "../hooks/useStockItemMutations";
import { openStockForm } from "../inventoryRoutes";
import { FilterBar } from "./FilterBar";
import { NoMatchingStock, NoStockYet } from "./InventoryEmptyStates";
import { InventoryList } from "./InventoryList";
import { StockItemSheet } from "./StockItemSheet";
import { StockSelectionBar } from "./StockSelectionBar";

const NO_KEYS: ReadonlySet<string> = new Set();

const HEADER = {
  title: "Inventory",
  leading: <DrawerButton />,
  trailing: (
    <IconButton
      icon={MapPinIcon}
      label="Manage locations"
      onPress={() => router.navigate("/locations")}
    />
  ),
};

function StockBrowser({ items: allItems, locations }: Inventory) {
  const [filter, setFilter] = useState(EMPTY_STOCK_FILTER);
  const [searchText, setSearchText] = useState<string | null>(null);
  const [collapsedKeys, setCollapsedKeys] = useState(NO_KEYS);
  const [openItemId, setOpenItemId] = useState<string | null>(null);
  const selection = useSelection();
  const { mutate: deleteItems } = useDeleteStockItems();
  const items = useMatchingStock(allItems, filter, searchText ?? "");
  const openItem = allItems.find(({ id }) => id === openItemId);
  const isSearching = searchText !== null;

  // The list and the filter bar are memoized, so their callbacks must be stable.
  const exitSelection = selection.exit;
  /** A match must not hide in a collapsed group, nor a selected item behind a filter. */
  const resetList = useCallback(() => {
    setCollapsedKeys(NO_KEYS);
    exitSelection();
  }, [exitSelection]);
  const changeFilter = useCallback(
    (changes: Partial<StockFilter>) => {
      setFilter((previousFilter) => ({ ...previousFilter, ...changes }));
      resetList();
    },
    [resetList],
  );
  const toggleGroup = useCallback(
    (key: string) => setCollapsedKeys((keys) => toggleId(keys, key)),
    [],
  );
  const showItem = useCallback((item: InventoryItem) => {
    Keyboard.dismiss();
    setOpenItemId(item.id);
  }, []);
  const deleteItem = useCallback(
    (item: InventoryItem) =>
      deleteItems([item], { onSuccess: () => setOpenItemId(null) }),
    [deleteItems],
  );

  function changeSearchText(text: string | null) {
    setSearchText(text);
    if (text) resetList();
  }

  function clearFilters() {
    changeFilter(EMPTY_STOCK_FILTER);
    setSearchText(null);
  }

  const header = selection.isActive
    ? getSelectionHeader(
        selection,
        items.map(({ id }) => id),
      )
    : {
        ...HEADER,
        trailing: (
          <>
            <IconButton
              icon={isSearching ? XIcon : MagnifyingGlassIcon}
              label={isSearching ? "Close search" : "Search"}
              onPress={() => changeSearchText(isSearching ? null : "")}
            />
            {HEADER.trailing}
          </>
        ),
      };

  return (
    <Screen {...header}>
      {isSearching && (
        <SearchField
          autoFocus
          label="Material, size, location or code"
          value={searchText}
          onChangeText={changeSearchText}
        />
      )}
      <FilterBar items={allItems} filter={filter} onChange={changeFilter} />
      {items.length === 0 ? (
        <NoMatchingStock
          isFiltered={[searchText, ...Object.values(filter)].some(Boolean)}
          onClearFilters={clearFilters}
        />
      ) : (
        <RowSelectionProvider selection={selection}>
          <InventoryList
            items={items}
            locations={locations}
            isUsed={filter.isUsed}
            searchText={searchText ?? ""}
            collapsedKeys={collapsedKeys}
            onStartSelection={selection.start}
            onToggle={selection.toggle}
            onToggleGroup={toggleGroup}
            onOpen={showItem}
            onDelete={deleteItem}
          />
        </RowSelectionProvider>
      )}
      {selection.isActive ? (
        <StockSelectionBar
          items={items}
          locations={locations}
          selection={selection}
        />
      ) : (
        <FloatingButton
          label="Add stock"
          onPress={() => openStockForm({ materialId: filter.material?.id })}
        />
      )}
      {openItem && (
        <StockItemSheet
          item={openItem}
          locations={locations}
          onDelete={() => deleteItem(openItem)}
          onClose={() => setOpenItemId(null)}
        />
      )}
    </Screen>
  );
}

export function InventoryScreen() {
  return (
    <QueryBoundary query={useInventory()} header={HEADER}>
      {(inventory) =>
        inventory.items.length > 0 ? (
          <StockBrowser {...inventory} />
        ) : (
          <Screen {...HEADER}>
            <NoStockYet />
          </Screen>
        )
      }
    </QueryBoundary>
  );
}
