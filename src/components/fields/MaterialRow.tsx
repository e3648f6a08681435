import { MaterialIcon } from "@/components/MaterialIcon";
import { Row } from "@/components/Row";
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
        <Row
          label={label}
          value={valueText}
          valueIcon={
            selectedMaterial && <MaterialIcon color={selectedMaterial.color} />
          }
          onPress={openPicker}
        />
      )}
    />
  );
}
