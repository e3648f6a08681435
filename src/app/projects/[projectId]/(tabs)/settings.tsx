import { ProjectBoundary } from "@/features/projects/components/ProjectBoundary";
import { ProjectSettingsTab } from "@/features/projects/components/ProjectSettingsTab";

export default function ProjectSettingsRoute() {
  return (
    <ProjectBoundary>
      {({ project }) => <ProjectSettingsTab project={project} />}
    </ProjectBoundary>
  );
}
