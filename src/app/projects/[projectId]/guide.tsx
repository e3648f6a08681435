export { GuideScreen as default } from "@/features/cutting-guide/components/GuideScreen";
