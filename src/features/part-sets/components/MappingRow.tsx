import { CaretRightIcon } from "phosphor-react-native/src/icons/CaretRight";
import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import { type ReactNode, useState } from "react";
import { Badge } from "@/components/Badge";
import { Picker } from "@/components/fields/Picker";
import { Icon } from "@/components/Icon";
import { Row } from "@/components/Row";
import { formatCatalogName } from "@/core/model/displayNames";
import type {
  CatalogEntry,
  ListedName,
} from "@/core/part-list/set/listedNames";
import {
  findOrCreateEntry,
  isNewEntry,
  type NameMapping,
} from "@/core/part-list/set/nameMappings";
import type { Unit } from "@/core/units/unit";
import { useUnit } from "@/lib/settingsStore";
import type { NewEntrySheetProps } from "./NewEntrySheet";

function formatListedName(
  { name, thicknessMm }: ListedName,
  unit: Unit,
): string {
  return thicknessMm === undefined
    ? name
    : formatCatalogName({ name, thicknessMm }, unit).trim();
}

interface MappingRowProps<Entry> {
  noun: "material" | "band";
  mapping: NameMapping<Entry>;
  entries: Entry[];
  describeNewEntry(entry: Entry): string;
  renderIcon(entry: Entry): ReactNode;
  renderNewEntrySheet(props: NewEntrySheetProps<Entry>): ReactNode;
  onChoose(entry: Entry): void;
}

/** A name from the list, with the catalog entry or the new entry that it stands for. */
export function MappingRow<Entry extends CatalogEntry>({
  noun,
  mapping,
  entries,
  describeNewEntry,
  renderIcon,
  renderNewEntrySheet,
  onChoose,
}: MappingRowProps<Entry>) {
  const unit = useUnit();
  const [isCreating, setIsCreating] = useState(false);
  const { entry, template, thicknessMm } = mapping;
  const newEntry = entry && isNewEntry(entry) ? entry : null;
  const label = formatListedName(mapping, unit);
  const catalogText = entry
    ? `Uses ${formatCatalogName(entry, unit)}`
    : `Which ${noun} is this?`;
  const description = newEntry ? describeNewEntry(newEntry) : catalogText;

  return (
    <>
      <Picker<Entry | "new">
        title={`Choose a ${noun}`}
        options={[
          {
            value: "new",
            label: `New ${noun}`,
            description: label,
            leading: <Icon icon={PlusIcon} tone="accent" weight="bold" />,
          },
          ...entries
            .filter(({ isArchived }) => !isArchived)
            .map((value) => ({
              value,
              label: formatCatalogName(value, unit),
              leading: renderIcon(value),
            })),
        ]}
        value={newEntry ? "new" : (entry ?? undefined)}
        onChange={(value) =>
          value === "new" ? setIsCreating(true) : onChoose(value)
        }
        renderTrigger={(openPicker) => (
          <Row
            label={label}
            aria-label={`${label}, ${newEntry ? `new ${noun}` : catalogText}`}
            description={description}
            leading={renderIcon(entry ?? template)}
            trailing={
              <>
                {newEntry && <Badge label="New" tone="accent" />}
                {!entry && <Badge label="Choose" tone="error" />}
                <Icon
                  icon={CaretRightIcon}
                  tone="muted"
                  size={16}
                  weight="bold"
                />
              </>
            }
            onPress={openPicker}
          />
        )}
      />
      {isCreating &&
        renderNewEntrySheet({
          initialValues: newEntry ?? { ...template, thicknessMm },
          onSave: (values) => {
            setIsCreating(false);
            onChoose(findOrCreateEntry({ ...template, ...values }, entries));
          },
          onClose: () => setIsCreating(false),
        })}
    </>
  );
}
