import { NotFoundScreen } from "@/components/NotFoundScreen";
import { QueryBoundary } from "@/components/QueryBoundary";
import { CloseButton } from "@/components/Screen";
import { useStockFormData } from "../hooks/useInventoryQueries";
import type { StockFormParams } from "../inventoryRoutes";
import { StockForm } from "./StockForm";

export function StockFormScreen({ itemId, materialId }: StockFormParams) {
  return (
    <QueryBoundary
      query={useStockFormData(itemId)}
      header={{ title: "Stock", leading: <CloseButton /> }}
    >
      {(data) =>
        itemId === undefined || (data.item && data.item.count > 0) ? (
          <StockForm key={itemId} {...data} initialMaterialId={materialId} />
        ) : (
          <NotFoundScreen title="This item is no longer in stock" />
        )
      }
    </QueryBoundary>
  );
}
