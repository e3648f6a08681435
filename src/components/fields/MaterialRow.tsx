import { CaretRightIcon } from "phosphor-react-native/src/icons/CaretRight";
import { Pressable } from "react-native";
import { Icon } from "@/components/Icon";
import { MaterialIcon } from "@/components/MaterialIcon";
import { Text } from "@/components/Text";
import type { Material } from "@/core/model/catalog";
import { formatCatalogName } from "@/core/model/displayNames";
import { useUnit } from "@/lib/settingsStore";
import { Picker } from "./Picker";

interface MaterialRowProps {
  label?: string;
  materials: Material[];
  materialId: string | undefined;
  onChange(material: Material): void;
}

/** Picks a material. An archived one is offered only while it is selected. */
export function MaterialRow({
  label = "Material",
  materials,
  materialId,
  onChange,
}: MaterialRowProps) {
  const unit = useUnit();
  const selectedMaterial = materials.find(
    (material) => material.id === materialId,
  );
  const valueText = selectedMaterial
    ? formatCatalogName(selectedMaterial, unit)
    : "Choose";
  const options = materials
    .filter((material) => !material.isArchived || material === selectedMaterial)
    .map((material) => ({
      value: material,
      label: formatCatalogName(material, unit),
      leading: <MaterialIcon color={material.color} />,
    }));

  return (
    <Picker
      title="Choose a material"
      options={options}
      value={selectedMaterial}
      onChange={onChange}
      renderTrigger={(openPicker) => (
        <Pressable
          role="button"
          aria-label={`${label}, ${valueText}`}
          onPress={openPicker}
          className="min-h-14 flex-row items-center gap-2 px-4 py-1.5 active:bg-gray-2"
        >
          <Text variant="label">{label}</Text>
          <Text
            variant="label"
            weight="regular"
            tone="secondary"
            numberOfLines={3}
            className="flex-1 text-right"
          >
            {valueText}
          </Text>
          {selectedMaterial && <MaterialIcon color={selectedMaterial.color} />}
          <Icon icon={CaretRightIcon} tone="muted" size={16} weight="bold" />
        </Pressable>
      )}
    />
  );
}
