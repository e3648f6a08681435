export { ResultsScreen as default } from "@/features/results/components/ResultsScreen";
