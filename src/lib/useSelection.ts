import { useCallback, useMemo, useState } from "react";

/** The identities of `start`, `toggle` and `exit` are stable. */
export interface Selection {
  /** True in selection mode, even while no row is selected. */
  isActive: boolean;
  selectedIds: ReadonlySet<string>;
  start(): void;
  /** Enters selection mode with exactly `ids` selected. */
  select(ids: Iterable<string>): void;
  /** Enters selection mode if necessary. */
  toggle(id: string): void;
  exit(): void;
}

/** Returns a copy of `ids` with `id` added or removed. */
export function toggleId(ids: ReadonlySet<string>, id: string): Set<string> {
  const nextIds = new Set(ids);
  if (!nextIds.delete(id)) nextIds.add(id);
  return nextIds;
}

const NO_IDS: ReadonlySet<string> = new Set();

/** The state of a list's selection mode. */
export function useSelection(): Selection {
  const [ids, setIds] = useState<ReadonlySet<string> | null>(null);
  const toggle = useCallback(
    (id: string) => setIds((current) => toggleId(current ?? NO_IDS, id)),
    [],
  );
  const start = useCallback(() => setIds(NO_IDS), []);
  const exit = useCallback(() => setIds(null), []);
  return useMemo(
    () => ({
      isActive: ids !== null,
      selectedIds: ids ?? NO_IDS,
      select: (nextIds) => setIds(new Set(nextIds)),
      start,
      toggle,
      exit,
    }),
    [ids, start, toggle, exit],
  );
}
