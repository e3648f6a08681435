import { type ReactElement, useState } from "react";
import { formatNumber } from "@/core/units/formatNumber";
import { Button } from "./Button";
import { RowGroup } from "./Card";

const PAGE_SIZE = 30;

interface PagedRowsProps<Item> {
  items: Item[];
  /** Returns an element with a `key`. */
  renderItem(item: Item): ReactElement;
}

/** Mounts rows a page at a time, since a dialog's scroll view cannot virtualize. */
export function PagedRows<Item>({ items, renderItem }: PagedRowsProps<Item>) {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const hiddenCount = items.length - visibleCount;
  return (
    <>
      <RowGroup>{items.slice(0, visibleCount).map(renderItem)}</RowGroup>
      {hiddenCount > 0 && (
        <Button
          label={`Show more (${formatNumber(hiddenCount)})`}
          variant="plain"
          size="small"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
