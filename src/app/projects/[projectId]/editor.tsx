import { useLocalSearchParams } from "expo-router";
import { EditorScreen } from "@/features/editor/components/EditorScreen";

export default function EditorRoute() {
  const { projectId, sheetIndex } = useLocalSearchParams<{
    projectId: string;
    sheetIndex?: string;
  }>();
  return (
    <EditorScreen key={projectId} initialSheetIndex={Number(sheetIndex ?? 0)} />
  );
}
