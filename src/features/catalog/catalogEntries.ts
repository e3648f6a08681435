import type { Catalog } from "@/core/model/catalog";
import type { CatalogKind } from "@/db/repositories/catalogUsage";

export type CatalogEntry<Kind extends CatalogKind = CatalogKind> =
  Catalog[Kind][number];

export const ENTRY_NOUNS: Record<CatalogKind, string> = {
  materials: "material",
  edgeBandTypes: "edge band",
};

export function formatFormTitle(
  kind: CatalogKind,
  entryId: string | undefined,
): string {
  return `${entryId === undefined ? "New" : "Edit"} ${ENTRY_NOUNS[kind]}`;
}

const nameCollator = new Intl.Collator(undefined, { numeric: true });

function compareEntries(first: CatalogEntry, second: CatalogEntry): number {
  return (
    nameCollator.compare(first.name, second.name) ||
    first.thicknessMm - second.thicknessMm
  );
}

/** Sorts by name and thickness, and puts archived entries in a last section. */
export function listCatalogSections<Entry extends CatalogEntry>(
  entries: Entry[],
) {
  const sortedEntries = [...entries].sort(compareEntries);
  return [
    {
      key: "active",
      items: sortedEntries.filter((entry) => !entry.isArchived),
    },
    {
      key: "archived",
      items: sortedEntries.filter((entry) => entry.isArchived),
    },
  ].filter((section) => section.items.length > 0);
}
