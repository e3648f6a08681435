import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { FloatingButton } from "@/components/FloatingButton";
import { QueryBoundary } from "@/components/QueryBoundary";
import { Screen } from "@/components/Screen";
import { DrawerButton } from "@/features/navigation/components/DrawerButton";
import { useCreateProject } from "../hooks/useProjectMutations";
import { useProjectSummaries } from "../hooks/useProjectQueries";
import { openProject } from "../projectRoutes";
import { ProjectList } from "./ProjectList";
import { SawIllustration } from "./SawIllustration";

export function ProjectsScreen() {
  const projectsQuery = useProjectSummaries();
  const createProject = useCreateProject();
  const handleCreate = () =>
    createProject.mutate(undefined, { onSuccess: openProject });

  return (
    <Screen title="Projects" leading={<DrawerButton />}>
      <QueryBoundary query={projectsQuery}>
        {(projects) =>
          projects.length === 0 ? (
            <EmptyState
              illustration={<SawIllustration />}
              title="No projects yet"
            >
              <Button
                label="Create project"
                icon={PlusIcon}
                onPress={handleCreate}
              />
            </EmptyState>
          ) : (
            <>
              <ProjectList projects={projects} />
              <FloatingButton label="New project" onPress={handleCreate} />
            </>
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
