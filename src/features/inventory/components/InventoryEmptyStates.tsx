import { MagnifyingGlassIcon } from "phosphor-react-native/src/icons/MagnifyingGlass";
import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import { WarehouseIcon } from "phosphor-react-native/src/icons/Warehouse";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { openStockForm } from "../inventoryRoutes";

export function NoStockYet() {
  return (
    <EmptyState
      icon={WarehouseIcon}
      title="Add your first sheet or remnant"
      message="Projects use your remnants first, and tell you where to find them."
    >
      <Button
        label="Add stock"
        icon={PlusIcon}
        onPress={() => openStockForm()}
      />
    </EmptyState>
  );
}

interface NoMatchingStockProps {
  isFiltered: boolean;
  onClearFilters(): void;
}

export function NoMatchingStock({
  isFiltered,
  onClearFilters,
}: NoMatchingStockProps) {
  if (!isFiltered) {
    return (
      <EmptyState
        icon={WarehouseIcon}
        title="All your stock is used"
        message="Add sheets, or choose the Used filter to see where they went."
      />
    );
  }
  return (
    <EmptyState
      icon={MagnifyingGlassIcon}
      title="Nothing matches"
      message="Try another material, size, location or code."
    >
      <Button
        label="Clear filters"
        variant="secondary"
        onPress={onClearFilters}
      />
    </EmptyState>
  );
}
