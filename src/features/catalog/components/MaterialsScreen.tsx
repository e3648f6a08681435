import { StackIcon } from "phosphor-react-native/src/icons/Stack";
import { WavesIcon } from "phosphor-react-native/src/icons/Waves";
import { MaterialSwatch } from "@/components/MaterialSwatch";
import { formatLengthWithUnit } from "@/core/units/formatLength";
import { useUnit } from "@/lib/settingsStore";
import { openMaterialForm } from "../catalogRoutes";
import { PRICE_UNIT_NAMES } from "../priceUnits";
import { CatalogRow } from "./CatalogRow";
import { CatalogScreen } from "./CatalogScreen";

const GRAIN_BADGE = { label: "Grain", icon: WavesIcon };

export function MaterialsScreen() {
  const unit = useUnit();
  return (
    <CatalogScreen
      kind="materials"
      title="Materials"
      emptyIcon={StackIcon}
      emptyMessage="Add the boards, glass or metal that you cut."
      onCreate={() => openMaterialForm()}
      renderEntry={(material) => (
        <CatalogRow
          entry={material}
          glyph={<MaterialSwatch material={material} />}
          title={material.name}
          description={formatLengthWithUnit(material.thicknessMm, unit)}
          badge={material.hasGrain ? GRAIN_BADGE : undefined}
          price={material.price}
          priceUnitName={PRICE_UNIT_NAMES[material.priceUnit]}
          onPress={() => openMaterialForm(material.id)}
        />
      )}
    />
  );
}
