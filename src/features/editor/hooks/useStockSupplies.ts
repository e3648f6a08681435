import { listStockSupplies } from "@/core/calculation/stockSupply";
import { listAvailableStock } from "@/db/repositories/availableStock";
import { useDatabaseQuery } from "@/lib/databaseHooks";
import { useEditorSession } from "./useEditor";

export function useStockSupplies() {
  const { details } = useEditorSession();
  const projectId = details.project.id;
  return useDatabaseQuery(["editorStockSupplies", projectId], (database) =>
    listStockSupplies(details, listAvailableStock(database, projectId)),
  );
}
