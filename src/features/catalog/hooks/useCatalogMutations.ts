import type { EdgeBandTypeInput, MaterialInput } from "@/core/model/catalog";
import { formatCatalogName } from "@/core/model/displayNames";
import {
  removeCatalogEntry,
  restoreCatalogEntry,
} from "@/db/repositories/catalogArchive";
import {
  type CatalogKind,
  isCatalogEntryInUse,
} from "@/db/repositories/catalogUsage";
import {
  createEdgeBandType,
  createMaterial,
  updateEdgeBandType,
  updateMaterial,
} from "@/db/repositories/catalogWrites";
import { useDatabaseMutation } from "@/lib/databaseHooks";
import { requireConfirmation } from "@/lib/requireConfirmation";
import { useUnit } from "@/lib/settingsStore";
import { type CatalogEntry, ENTRY_NOUNS } from "../catalogEntries";
import { confirmCatalogUpdate } from "../confirmCatalogUpdate";

/** Creates a material when `materialId` is undefined. */
export function useSaveMaterial(materialId: string | undefined) {
  return useDatabaseMutation(async (database, input: MaterialInput) => {
    if (materialId === undefined) {
      createMaterial(database, input);
    } else {
      await confirmCatalogUpdate(database, () =>
        updateMaterial(database, materialId, input),
      );
    }
  });
}

/** Creates an edge band type when `edgeBandTypeId` is undefined. */
export function useSaveEdgeBandType(edgeBandTypeId: string | undefined) {
  return useDatabaseMutation(async (database, input: EdgeBandTypeInput) => {
    if (edgeBandTypeId === undefined) {
      createEdgeBandType(database, input);
    } else {
      await confirmCatalogUpdate(database, () =>
        updateEdgeBandType(database, edgeBandTypeId, input),
      );
    }
  });
}

export function useRemoveCatalogEntry(kind: CatalogKind) {
  const unit = useUnit();
  return useDatabaseMutation(async (database, entry: CatalogEntry) => {
    const isInUse = isCatalogEntryInUse(database, kind, entry.id);
    const verb = isInUse ? "Archive" : "Delete";
    await requireConfirmation({
      title: `${verb} “${formatCatalogName(entry, unit)}”?`,
      message: isInUse
        ? "It is in use, so it can’t be deleted. Archiving keeps it where it is used and hides it from new choices. You can restore it later."
        : "Nothing uses it. This can’t be undone.",
      confirmLabel: `${verb} ${ENTRY_NOUNS[kind]}`,
      isDestructive: true,
    });
    removeCatalogEntry(database, kind, entry.id);
  });
}

export function useRestoreCatalogEntry(kind: CatalogKind) {
  return useDatabaseMutation((database, entryId: string) =>
    restoreCatalogEntry(database, kind, entryId),
  );
}
