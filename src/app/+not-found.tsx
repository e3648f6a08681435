export { NotFoundScreen as default } from "@/features/navigation/components/NotFoundScreen";
