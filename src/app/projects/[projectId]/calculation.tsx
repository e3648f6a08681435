export { CalculationScreen as default } from "@/features/calculation/components/CalculationScreen";
