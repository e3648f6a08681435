export { MaterialsScreen as default } from "@/features/catalog/components/MaterialsScreen";
