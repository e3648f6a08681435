import { useLocalSearchParams } from "expo-router";
import { ProjectBoundary } from "@/features/projects/components/ProjectBoundary";
import { SheetFormScreen } from "@/features/sheets/components/SheetFormScreen";
import type { SheetFormParams } from "@/features/sheets/sheetRoutes";

export default function SheetFormRoute() {
  const { sheetId, materialId } = useLocalSearchParams<SheetFormParams>();
  return (
    <ProjectBoundary title="Sheet">
      {(details) => (
        <SheetFormScreen
          key={sheetId}
          details={details}
          sheetId={sheetId}
          materialId={materialId}
        />
      )}
    </ProjectBoundary>
  );
}
