import { useLocalSearchParams } from "expo-router";
import { StockFormScreen } from "@/features/inventory/components/StockFormScreen";
import type { StockFormParams } from "@/features/inventory/inventoryRoutes";

export default function StockFormRoute() {
  return <StockFormScreen {...useLocalSearchParams<StockFormParams>()} />;
}
