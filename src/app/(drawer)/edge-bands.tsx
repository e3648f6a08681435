export { EdgeBandsScreen as default } from "@/features/catalog/components/EdgeBandsScreen";
