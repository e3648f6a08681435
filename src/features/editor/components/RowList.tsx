import type { ReactNode } from "react";
import { View } from "react-native";
import { RowGroup } from "@/components/Card";
import { GroupedList } from "@/components/GroupedList";

const MAX_SHORT_LIST_LENGTH = 12;

/** A long list is virtualized, and needs a `BottomSheet` with `isFullHeight`. */
export function isLongList(items: unknown[]): boolean {
  return items.length > MAX_SHORT_LIST_LENGTH;
}

export function RowList<Item extends { id: string }>({
  items,
  renderItem,
}: {
  items: Item[];
  renderItem(item: NoInfer<Item>): ReactNode;
}) {
  if (isLongList(items))
    return (
      <GroupedList
        sections={[{ key: "rows", items }]}
        renderItem={renderItem}
      />
    );
  return (
    <RowGroup>
      {items.map((item) => (
        <View key={item.id}>{renderItem(item)}</View>
      ))}
    </RowGroup>
  );
}
