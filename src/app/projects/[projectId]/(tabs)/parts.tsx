import { PartsTab } from "@/features/parts/components/PartsTab";
import { ProjectBoundary } from "@/features/projects/components/ProjectBoundary";

export default function PartsRoute() {
  return (
    <ProjectBoundary>
      {(details) => <PartsTab details={details} />}
    </ProjectBoundary>
  );
}
