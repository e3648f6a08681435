import { createContext, type ReactNode, use } from "react";
import { usePaintedValue } from "@/lib/usePaintedValue";
import type { Selection } from "@/lib/useSelection";

/** Null outside selection mode. */
const SelectedIdsContext = createContext<ReadonlySet<string> | null>(null);

/**
 * Passes `selection` to the rows of a memoized list without rendering the list.
 * When the mode starts or ends, the rows follow after the header and the toolbar.
 */
export function RowSelectionProvider({
  selection,
  children,
}: {
  selection: Selection;
  children: ReactNode;
}) {
  const isActive = usePaintedValue(selection.isActive);
  return (
    <SelectedIdsContext value={isActive ? selection.selectedIds : null}>
      {children}
    </SelectedIdsContext>
  );
}

export function useIsSelectingRows(): boolean {
  return use(SelectedIdsContext) !== null;
}

interface RowSelectionProps {
  id: string;
  /** `isChecked` is undefined outside selection mode. */
  children(isChecked: boolean | undefined): ReactNode;
}

export function RowSelection({ id, children }: RowSelectionProps) {
  return children(use(SelectedIdsContext)?.has(id));
}
