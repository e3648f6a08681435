import { type ReactElement, type ReactNode, useMemo } from "react";
import { View } from "react-native";
import { useScreenInsets } from "@/lib/useScreenInsets";
import { RowGroupItem } from "./Card";
import { VirtualList } from "./VirtualList";

interface ListSection {
  key: string;
  items: { id: string }[];
}

type Entry<Section extends ListSection> =
  | { type: "header"; key: string; section: Section; isFirst: boolean }
  | {
      type: "item";
      key: string;
      item: Section["items"][number];
      isFirst: boolean;
      isLast: boolean;
    };

function flattenSections<Section extends ListSection>(
  sections: Section[],
): Entry<Section>[] {
  return sections.flatMap((section, sectionIndex): Entry<Section>[] => [
    {
      type: "header",
      key: `header-${section.key}`,
      section,
      isFirst: sectionIndex === 0,
    },
    ...section.items.map((item, index) => ({
      type: "item" as const,
      key: item.id,
      item,
      isFirst: index === 0,
      isLast: index === section.items.length - 1,
    })),
  ]);
}

/** The space above a section, which holds its header if it has one. */
function SectionGap({
  isFirst,
  children,
}: {
  isFirst: boolean;
  children: ReactNode;
}) {
  return (
    <View
      style={{ paddingTop: isFirst ? 2 : 20, paddingBottom: children ? 8 : 0 }}
    >
      {children}
    </View>
  );
}

interface GroupedListProps<Section extends ListSection> {
  sections: Section[];
  renderSectionHeader?(section: Section): ReactNode;
  renderItem(item: Section["items"][number]): ReactNode;
  header?: ReactElement | null;
  hasFloatingButton?: boolean;
  searchText?: string;
}

/** A virtualized list that draws each section as a `RowGroup`. */
export function GroupedList<Section extends ListSection>({
  sections,
  renderSectionHeader,
  renderItem,
  header,
  hasFloatingButton = false,
  searchText,
}: GroupedListProps<Section>) {
  const insets = useScreenInsets();
  const entries = useMemo(() => flattenSections(sections), [sections]);

  return (
    <VirtualList
      data={entries}
      searchText={searchText}
      keyExtractor={(entry) => entry.key}
      getItemType={(entry) => entry.type}
      ListHeaderComponent={header}
      contentContainerStyle={{
        ...insets.contentPadding,
        paddingBottom: hasFloatingButton
          ? insets.bottomWithFloatingButton
          : insets.bottom,
      }}
      renderItem={({ item: entry }) =>
        entry.type === "header" ? (
          <SectionGap isFirst={entry.isFirst}>
            {renderSectionHeader?.(entry.section)}
          </SectionGap>
        ) : (
          <RowGroupItem isFirst={entry.isFirst} isLast={entry.isLast}>
            {renderItem(entry.item)}
          </RowGroupItem>
        )
      }
    />
  );
}
