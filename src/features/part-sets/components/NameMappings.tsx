import { FrameCornersIcon } from "phosphor-react-native/src/icons/FrameCorners";
import { Icon } from "@/components/Icon";
import { MaterialIcon } from "@/components/MaterialIcon";
import { PagedRows } from "@/components/PagedRows";
import { Section } from "@/components/SectionHeader";
import type { Catalog } from "@/core/model/catalog";
import type { PartSet } from "@/core/part-list/set/createPartSet";
import type { SetOptions } from "@/core/part-list/set/setOptions";
import { formatLengthWithUnit, formatSize } from "@/core/units/formatLength";
import { useUnit } from "@/lib/settingsStore";
import { MappingRow } from "./MappingRow";
import { NewBandSheet, NewMaterialSheet } from "./NewEntrySheet";

interface NameMappingsProps {
  partSet: PartSet;
  catalog: Catalog;
  options: SetOptions;
  onChange(changes: Partial<SetOptions>): void;
}

export function NameMappings({
  partSet: { materialMappings, bandMappings },
  catalog,
  options: { materialChoices, bandChoices },
  onChange,
}: NameMappingsProps) {
  const unit = useUnit();
  return (
    <>
      {materialMappings.length > 0 && (
        <Section title="Materials in this list">
          <PagedRows
            items={materialMappings}
            renderItem={(mapping) => (
              <MappingRow
                key={mapping.key}
                noun="material"
                mapping={mapping}
                entries={catalog.materials}
                describeNewEntry={({
                  thicknessMm,
                  sheetWidthMm,
                  sheetHeightMm,
                }) =>
                  `${formatLengthWithUnit(thicknessMm, unit)}, sheet ${formatSize({ widthMm: sheetWidthMm, heightMm: sheetHeightMm }, unit)}`
                }
                renderIcon={({ color }) => <MaterialIcon color={color} />}
                renderNewEntrySheet={(props) => <NewMaterialSheet {...props} />}
                onChoose={(material) =>
                  onChange({
                    materialChoices: new Map(materialChoices).set(
                      mapping.key,
                      material,
                    ),
                  })
                }
              />
            )}
          />
        </Section>
      )}
      {bandMappings.length > 0 && (
        <Section title="Bands in this list">
          <PagedRows
            items={bandMappings}
            renderItem={(mapping) => (
              <MappingRow
                key={mapping.key}
                noun="band"
                mapping={mapping}
                entries={catalog.edgeBandTypes}
                describeNewEntry={({ thicknessMm }) =>
                  `${formatLengthWithUnit(thicknessMm, unit)} thick`
                }
                renderIcon={() => (
                  <Icon icon={FrameCornersIcon} tone="secondary" />
                )}
                renderNewEntrySheet={(props) => <NewBandSheet {...props} />}
                onChoose={(band) =>
                  onChange({
                    bandChoices: new Map(bandChoices).set(mapping.key, band),
                  })
                }
              />
            )}
          />
        </Section>
      )}
    </>
  );
}
