import { Redirect, router } from "expo-router";
import { WarningCircleIcon } from "phosphor-react-native/src/icons/WarningCircle";
import { useMemo, useState } from "react";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { Screen } from "@/components/Screen";
import type { Layout } from "@/core/model/layout";
import { findInvalidPart } from "@/core/model/partValidation";
import type { ProjectDetails } from "@/core/model/projectDetails";
import { ProjectBoundary } from "@/features/projects/components/ProjectBoundary";
import { goBack } from "@/lib/navigation";
import { MutationCancelledError } from "@/lib/queryClient";
import { hideToast } from "@/lib/toastStore";
import { useSaveLayouts } from "../hooks/useSaveLayouts";
import { InvalidPartState } from "./InvalidPartState";
import { SearchProgress } from "./SearchProgress";

function FailureState({
  title,
  message,
  onRetry,
}: {
  title: string;
  message: string;
  onRetry(): void;
}) {
  return (
    <EmptyState
      isError
      icon={WarningCircleIcon}
      title={title}
      message={message}
    >
      <Button label="Try again" onPress={onRetry} />
      <Button label="Back to project" variant="plain" onPress={goBack} />
    </EmptyState>
  );
}

function Calculation({ details }: { details: ProjectDetails }) {
  const projectId = details.project.id;
  const saveMutation = useSaveLayouts(projectId);
  const [hasSearchFailed, setHasSearchFailed] = useState(false);
  const [unsavedLayouts, setUnsavedLayouts] = useState<Layout[] | null>(null);
  const invalidPart = useMemo(() => findInvalidPart(details), [details]);

  function saveLayouts(layouts: Layout[]) {
    saveMutation.mutate(layouts, {
      onSuccess() {
        // The message of an earlier failed save no longer applies.
        hideToast();
        router.replace(`/projects/${projectId}/results`);
      },
      onError(error) {
        if (error instanceof MutationCancelledError) goBack();
        else setUnsavedLayouts(layouts);
      },
    });
  }

  if (invalidPart) return <InvalidPartState {...invalidPart} />;
  if (unsavedLayouts) {
    return (
      <FailureState
        title="Couldn’t save the layouts"
        message="They are calculated and wait here. Check that your phone has free storage, then try again."
        onRetry={() => saveLayouts(unsavedLayouts)}
      />
    );
  }
  if (hasSearchFailed) {
    return (
      <FailureState
        title="The calculation failed"
        message="Your project and its earlier layouts have not been changed."
        onRetry={() => setHasSearchFailed(false)}
      />
    );
  }
  return (
    <SearchProgress
      details={details}
      onSuccess={saveLayouts}
      onError={() => setHasSearchFailed(true)}
    />
  );
}

export function CalculationScreen() {
  return (
    <ProjectBoundary title="Calculating">
      {(details) =>
        details.parts.length > 0 && details.project.cutAt === null ? (
          <Screen
            title="Calculating"
            subtitle={details.project.name}
            leading={null}
          >
            <Calculation details={details} />
          </Screen>
        ) : (
          <Redirect href={`/projects/${details.project.id}/parts`} />
        )
      }
    </ProjectBoundary>
  );
}
