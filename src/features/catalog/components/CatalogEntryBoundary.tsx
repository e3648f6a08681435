import { type ReactNode, useState } from "react";
import { NotFoundScreen } from "@/components/NotFoundScreen";
import { QueryBoundary } from "@/components/QueryBoundary";
import { CloseButton } from "@/components/Screen";
import type { CatalogKind } from "@/db/repositories/catalogUsage";
import {
  type CatalogEntry,
  ENTRY_NOUNS,
  formatFormTitle,
} from "../catalogEntries";
import { useCatalogEntry } from "../hooks/useCatalogQueries";

interface CatalogEntryBoundaryProps<Kind extends CatalogKind> {
  kind: Kind;
  /** Undefined for a new entry. */
  entryId: string | undefined;
  children(entry: CatalogEntry<Kind> | undefined): ReactNode;
}

function LoadedEntry<Kind extends CatalogKind>({
  kind,
  entryId,
  initialEntry,
  children,
}: CatalogEntryBoundaryProps<Kind> & {
  initialEntry: CatalogEntry<Kind> | null;
}) {
  // Read once, so that the form still shows while it closes after a deletion.
  const [entry] = useState(initialEntry);

  if (entry) return children(entry);
  if (entryId === undefined) return children(undefined);
  return (
    <NotFoundScreen title={`This ${ENTRY_NOUNS[kind]} no longer exists`} />
  );
}

/** Loads the entry that a form edits. */
export function CatalogEntryBoundary<Kind extends CatalogKind>(
  props: CatalogEntryBoundaryProps<Kind>,
) {
  const { kind, entryId } = props;
  const query = useCatalogEntry(kind, entryId);
  return (
    <QueryBoundary
      query={query}
      header={{
        title: formatFormTitle(kind, entryId),
        leading: <CloseButton />,
      }}
    >
      {(entry) => <LoadedEntry key={entryId} {...props} initialEntry={entry} />}
    </QueryBoundary>
  );
}
