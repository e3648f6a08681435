import { MagnifyingGlassIcon } from "phosphor-react-native/src/icons/MagnifyingGlass";
import { type ReactNode, useMemo, useState } from "react";
import { EmptyState } from "@/components/EmptyState";
import { SearchField } from "@/components/fields/SearchField";
import { GroupedList } from "@/components/GroupedList";
import { SectionCaption } from "@/components/SectionHeader";
import { SwipeArea } from "@/components/SwipeArea";
import { formatCatalogName } from "@/core/model/displayNames";
import { createFuzzyFilter } from "@/core/search";
import { useUnit } from "@/lib/settingsStore";
import { type CatalogEntry, listCatalogSections } from "../catalogEntries";

interface CatalogListProps<Entry> {
  noun: string;
  entries: Entry[];
  renderEntry(entry: Entry): ReactNode;
}

export function CatalogList<Entry extends CatalogEntry>({
  noun,
  entries,
  renderEntry,
}: CatalogListProps<Entry>) {
  const unit = useUnit();
  const [searchText, setSearchText] = useState("");
  const filterEntries = useMemo(
    () => createFuzzyFilter(entries, (entry) => formatCatalogName(entry, unit)),
    [entries, unit],
  );
  const sections = listCatalogSections(filterEntries(searchText));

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
            renderItem={renderEntry}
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
