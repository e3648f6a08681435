export { ProjectEditorScreen as default } from "@/features/projects/components/ProjectEditorScreen";
