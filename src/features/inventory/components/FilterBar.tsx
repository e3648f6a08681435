import { CaretDownIcon } from "phosphor-react-native/src/icons/CaretDown";
import { XIcon } from "phosphor-react-native/src/icons/X";
import { memo, useMemo, useState } from "react";
import { ScrollView, View } from "react-native";
import { Picker } from "@/components/fields/Picker";
import { MaterialSwatch } from "@/components/MaterialSwatch";
import { Pill } from "@/components/Pill";
import { indexById } from "@/core/collections";
import type { StockFilter } from "@/core/inventory/stockFilter";
import { formatCatalogName } from "@/core/model/displayNames";
import type { InventoryItem } from "@/core/model/stock";
import { formatLengthWithUnit, formatSize } from "@/core/units/formatLength";
import { useUnit } from "@/lib/settingsStore";
import { useScreenInsets } from "@/lib/useScreenInsets";
import { MinimumSizeSheet } from "./MinimumSizeSheet";

interface FilterPillProps {
  name: string;
  /** Shown in place of a `name` that would push other filters out of view. */
  shortName?: string;
  /** Null while the filter is off. */
  valueText: string | null;
  onOpen(): void;
  onClear(): void;
}

function FilterPill({
  name,
  shortName = name,
  valueText,
  onOpen,
  onClear,
}: FilterPillProps) {
  const isActive = valueText !== null;
  return (
    <Pill
      label={valueText ?? shortName}
      aria-label={isActive ? `Clear filter ${valueText}` : name}
      isActive={isActive}
      trailingIcon={isActive ? XIcon : CaretDownIcon}
      className="max-w-[260px]"
      onPress={isActive ? onClear : onOpen}
    />
  );
}

interface FilterBarProps {
  /** The filters offer the materials of these items. */
  items: InventoryItem[];
  filter: StockFilter;
  onChange(changes: Partial<StockFilter>): void;
}

export const FilterBar = memo(function FilterBar({
  items,
  filter,
  onChange,
}: FilterBarProps) {
  const unit = useUnit();
  const { horizontal } = useScreenInsets();
  const [isSizeSheetOpen, setIsSizeSheetOpen] = useState(false);
  const materials = useMemo(
    () =>
      [...indexById(items.map((item) => item.material)).values()].sort(
        (first, second) => first.name.localeCompare(second.name),
      ),
    [items],
  );
  const thicknessesMm = [
    ...new Set(materials.map((material) => material.thicknessMm)),
  ].sort((first, second) => first - second);
  const { material, thicknessMm, minimumSize } = filter;

  return (
    <View className="pt-3 pb-1.5">
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={{ gap: 6, paddingHorizontal: horizontal }}
      >
        <Picker
          title="Material"
          options={materials.map((option) => ({
            value: option,
            label: formatCatalogName(option, unit),
            leading: <MaterialSwatch material={option} size={32} />,
          }))}
          value={material ?? undefined}
          onChange={(value) => onChange({ material: value })}
          renderTrigger={(openPicker) => (
            <FilterPill
              name="Material"
              valueText={material && formatCatalogName(material, unit)}
              onOpen={openPicker}
              onClear={() => onChange({ material: null })}
            />
          )}
        />
        <Picker
          title="Thickness"
          options={thicknessesMm.map((value) => ({
            value,
            label: formatLengthWithUnit(value, unit),
          }))}
          value={thicknessMm ?? undefined}
          onChange={(value) => onChange({ thicknessMm: value })}
          renderTrigger={(openPicker) => (
            <FilterPill
              name="Thickness"
              valueText={
                thicknessMm === null
                  ? null
                  : formatLengthWithUnit(thicknessMm, unit)
              }
              onOpen={openPicker}
              onClear={() => onChange({ thicknessMm: null })}
            />
          )}
        />
        <FilterPill
          name="Minimum size"
          shortName="Size"
          valueText={minimumSize && `Min. ${formatSize(minimumSize, unit)}`}
          onOpen={() => setIsSizeSheetOpen(true)}
          onClear={() => onChange({ minimumSize: null })}
        />
        <Pill
          role="switch"
          label="Used"
          aria-checked={filter.isUsed}
          isActive={filter.isUsed}
          trailingIcon={filter.isUsed ? XIcon : undefined}
          onPress={() => onChange({ isUsed: !filter.isUsed })}
        />
      </ScrollView>
      {isSizeSheetOpen && (
        <MinimumSizeSheet
          onApply={(value) => {
            setIsSizeSheetOpen(false);
            onChange({ minimumSize: value });
          }}
          onClose={() => setIsSizeSheetOpen(false)}
        />
      )}
    </View>
  );
});
