import { useLocalSearchParams } from "expo-router";
import { NotFoundScreen } from "@/components/NotFoundScreen";
import { ProjectEditorScreen } from "@/features/projects/components/ProjectEditorScreen";
import { isProjectTab } from "@/features/projects/projectRoutes";

export default function ProjectEditorRoute() {
  const { projectId, tab } = useLocalSearchParams<{
    projectId: string;
    tab: string;
  }>();
  return isProjectTab(tab) ? (
    <ProjectEditorScreen key={projectId} tab={tab} />
  ) : (
    <NotFoundScreen />
  );
}
