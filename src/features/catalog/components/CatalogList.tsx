import { MagnifyingGlassIcon } from "phosphor-react-native/src/icons/MagnifyingGlass";
import { type ReactNode, useMemo, useState } from "react";
import { View } from "react-native";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { SearchField } from "@/components/fields/SearchField";
import { GroupedList } from "@/components/GroupedList";
import { SectionCaption } from "@/components/SectionHeader";
import { SwipeArea } from "@/components/SwipeArea";
import { SwipeToDelete } from "@/components/SwipeToDelete";
import { formatCatalogName } from "@/core/model/displayNames";
import { createFuzzyFilter } from "@/core/search";
import type { CatalogKind } from "@/db/repositories/catalogUsage";
import { useUnit } from "@/lib/settingsStore";
import {
  type CatalogEntry,
  ENTRY_NOUNS,
  listCatalogSections,
} from "../catalogEntries";
import {
  useRemoveCatalogEntry,
  useRestoreCatalogEntry,
} from "../hooks/useCatalogMutations";

interface CatalogListProps<Entry> {
  kind: CatalogKind;
  entries: Entry[];
  renderEntry(entry: Entry): ReactNode;
}

export function CatalogList<Entry extends CatalogEntry>({
  kind,
  entries,
  renderEntry,
}: CatalogListProps<Entry>) {
  const unit = useUnit();
  const noun = ENTRY_NOUNS[kind];
  const removeEntry = useRemoveCatalogEntry(kind);
  const restoreEntry = useRestoreCatalogEntry(kind);
  const [searchText, setSearchText] = useState("");
  const filterEntries = useMemo(
    () => createFuzzyFilter(entries, (entry) => formatCatalogName(entry, unit)),
    [entries, unit],
  );
  const sections = listCatalogSections(filterEntries(searchText));

  function renderRow(entry: Entry) {
    const fullName = formatCatalogName(entry, unit);
    return entry.isArchived ? (
      <View className="flex-row items-center pr-3">
        <View className="flex-1">{renderEntry(entry)}</View>
        <Button
          label="Restore"
          aria-label={`Restore ${fullName}`}
          variant="secondary"
          size="small"
          onPress={() => restoreEntry.mutate(entry.id)}
        />
      </View>
    ) : (
      <SwipeToDelete
        itemId={entry.id}
        itemName={fullName}
        onDelete={() => removeEntry.mutate(entry)}
      >
        {renderEntry(entry)}
      </SwipeToDelete>
    );
  }

  return (
    <>
      <SearchField
        label={`Search ${noun}s`}
        value={searchText}
        onChangeText={setSearchText}
      />
      {sections.length > 0 ? (
        <SwipeArea>
          <GroupedList
            hasFloatingButton
            sections={sections}
            searchText={searchText}
            renderSectionHeader={({ key }) =>
              key === "archived" && <SectionCaption title="Archived" />
            }
            renderItem={renderRow}
          />
        </SwipeArea>
      ) : (
        <EmptyState
          icon={MagnifyingGlassIcon}
          title={`No ${noun}s match`}
          message="Try another name or thickness."
        />
      )}
    </>
  );
}
