import { type ComponentProps, Fragment, type ReactElement } from "react";
import { BottomSheet } from "./BottomSheet";
import { RowGroup, RowGroupItem } from "./Card";
import { VirtualList } from "./VirtualList";

export const MAX_UNVIRTUALIZED_COUNT = 8;

interface ListSheetProps<Item>
  extends Omit<
    ComponentProps<typeof BottomSheet>,
    "children" | "isFullHeight"
  > {
  items: Item[];
  getKey(item: Item, index: number): string;
  renderItem(item: NoInfer<Item>): ReactElement;
  /** Shown instead of the list while `items` is empty. */
  emptyContent?: ReactElement;
}

/** A bottom sheet that fits a short list and virtualizes a long one. */
export function ListSheet<Item>({
  items,
  getKey,
  renderItem,
  emptyContent,
  ...sheetProps
}: ListSheetProps<Item>) {
  if (items.length === 0)
    return <BottomSheet {...sheetProps}>{emptyContent}</BottomSheet>;
  if (items.length <= MAX_UNVIRTUALIZED_COUNT) {
    return (
      <BottomSheet {...sheetProps}>
        <RowGroup>
          {items.map((item, index) => (
            <Fragment key={getKey(item, index)}>{renderItem(item)}</Fragment>
          ))}
        </RowGroup>
      </BottomSheet>
    );
  }
  return (
    <BottomSheet {...sheetProps} isFullHeight>
      <VirtualList
        data={items}
        keyExtractor={getKey}
        contentContainerStyle={{ paddingHorizontal: 16, paddingVertical: 4 }}
        renderItem={({ item, index }) => (
          <RowGroupItem
            isFirst={index === 0}
            isLast={index === items.length - 1}
          >
            {renderItem(item)}
          </RowGroupItem>
        )}
      />
    </BottomSheet>
  );
}
