import type { DocumentSource } from "@/core/documents/documentSource";
import type { Database } from "@/db/database";
import { getLayoutStock } from "./projectStock";

/** Adds the inventory records that the documents of an option mention. */
export function getDocumentSource(
  database: Database,
  results: Pick<DocumentSource, "details" | "option" | "settings">,
): DocumentSource {
  const { details, option } = results;
  const stock = getLayoutStock(database, details.project, option.sheets);
  const isSelected = option.index === details.project.selectedOptionIndex;
  return {
    ...results,
    stockItems: stock.requirements.flatMap(({ item }) => item ?? []),
    // The R1 of a previewed option is not the R1 that was saved.
    savedRemnants: isSelected ? stock.savedRemnants : [],
    createdAt: Date.now(),
  };
}
