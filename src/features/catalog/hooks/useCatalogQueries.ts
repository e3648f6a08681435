import { getCatalog } from "@/db/repositories/catalog";
import {
  type CatalogKind,
  isCatalogEntryInUse,
} from "@/db/repositories/catalogUsage";
import { useDatabaseQuery } from "@/lib/databaseHooks";
import type { CatalogEntry } from "../catalogEntries";

export function useCatalog() {
  return useDatabaseQuery(["catalog"], getCatalog);
}

export function useCatalogEntry<Kind extends CatalogKind>(
  kind: Kind,
  entryId: string | undefined,
) {
  return useDatabaseQuery<CatalogEntry<Kind> | null>(
    ["catalogEntry", kind, entryId],
    (database) =>
      getCatalog(database)[kind].find(({ id }) => id === entryId) ?? null,
  );
}

export function useIsCatalogEntryInUse(kind: CatalogKind, entryId: string) {
  return useDatabaseQuery(
    ["isCatalogEntryInUse", kind, entryId],
    (database) => isCatalogEntryInUse(database, kind, entryId),
    { isSecondary: true },
  );
}
