export { LocationsScreen as default } from "@/features/inventory/components/LocationsScreen";
