import { router } from "expo-router";
import { LayoutIcon } from "phosphor-react-native/src/icons/Layout";
import { LockSimpleIcon } from "phosphor-react-native/src/icons/LockSimple";
import { type ComponentProps, useState } from "react";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { CloseButton, Screen } from "@/components/Screen";
import type { ResultsWithStock } from "@/db/repositories/projectResults";
import { ProjectQueryBoundary } from "@/features/projects/components/ProjectBoundary";
import { useProjectId } from "@/features/projects/projectRoutes";
import { useResultsWithStock } from "@/features/results/hooks/useResultsWithStock";
import { useUnit } from "@/lib/settingsStore";
import {
  createEditorSession,
  type EditorInput,
  EditorSessionContext,
} from "../editorSession";
import { LayoutEditor } from "./LayoutEditor";

const HEADER = { title: "Edit layout", leading: <CloseButton /> };

function UnavailableScreen(stateProps: ComponentProps<typeof EmptyState>) {
  const projectId = useProjectId();
  return (
    <Screen {...HEADER}>
      <EmptyState {...stateProps}>
        <Button
          label="Back to project"
          onPress={() => router.dismissTo(`/projects/${projectId}/parts`)}
        />
      </EmptyState>
    </Screen>
  );
}

/** Reads `input` once, so that a refetch cannot discard edits. */
function EditorSessionRoot(input: EditorInput) {
  const unit = useUnit();
  const [session] = useState(() => createEditorSession(input, unit));
  return (
    <EditorSessionContext value={session}>
      <LayoutEditor {...HEADER} />
    </EditorSessionContext>
  );
}

export function EditorScreen({
  initialSheetIndex,
}: {
  initialSheetIndex: number;
}) {
  const query = useResultsWithStock(useProjectId());

  function renderResults({ details, option }: ResultsWithStock) {
    if (details.project.cutAt !== null) {
      return (
        <UnavailableScreen
          icon={LockSimpleIcon}
          title="This project is marked as cut"
          message="Duplicate it to change its layout."
        />
      );
    }
    if (!option || option.sheets.length === 0) {
      return (
        <UnavailableScreen
          icon={LayoutIcon}
          title="No layout to edit"
          message="Calculate a layout that places some parts, then adjust it here."
        />
      );
    }
    return (
      <EditorSessionRoot
        key={option.index}
        details={details}
        option={option}
        initialSheetIndex={initialSheetIndex}
      />
    );
  }

  return (
    <ProjectQueryBoundary query={query} header={HEADER}>
      {renderResults}
    </ProjectQueryBoundary>
  );
}
