export { DrawerLayout as default } from "@/features/navigation/components/DrawerLayout";
