export { ProjectsScreen as default } from "@/features/projects/components/ProjectsScreen";
