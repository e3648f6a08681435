import { ProjectBoundary } from "@/features/projects/components/ProjectBoundary";
import { SheetsTab } from "@/features/sheets/components/SheetsTab";

export default function SheetsRoute() {
  return (
    <ProjectBoundary>
      {(details) => <SheetsTab details={details} />}
    </ProjectBoundary>
  );
}
