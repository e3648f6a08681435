import { router } from "expo-router";
import { LayoutIcon } from "phosphor-react-native/src/icons/Layout";
import { LightningIcon } from "phosphor-react-native/src/icons/Lightning";
import { SelectionSlashIcon } from "phosphor-react-native/src/icons/SelectionSlash";
import { useState } from "react";
import { View } from "react-native";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { Screen } from "@/components/Screen";
import type { UnplacedPart } from "@/core/model/layout";
import type { ProjectDetails } from "@/core/model/projectDetails";
import type { ResultsWithStock } from "@/db/repositories/projectResults";
import { ProjectQueryBoundary } from "@/features/projects/components/ProjectBoundary";
import { useProjectId } from "@/features/projects/projectRoutes";
import { useScreenInsets } from "@/lib/useScreenInsets";
import { useResultsWithStock } from "../hooks/useResultsWithStock";
import { OptionResults } from "./OptionResults";
import { UnplacedParts } from "./UnplacedParts";

const MAX_NOTICE_WIDTH = 420;

function NoLayouts({ project, parts }: ProjectDetails) {
  const hasParts = parts.length > 0;
  return (
    <EmptyState
      icon={LayoutIcon}
      title="No layouts yet"
      message={
        hasParts
          ? "Calculate to get cutting maps for the parts and sheets as they are now."
          : "Add a part, then calculate to get cutting maps."
      }
    >
      {hasParts ? (
        <Button
          label="Calculate"
          icon={LightningIcon}
          onPress={() => router.replace(`/projects/${project.id}/calculation`)}
        />
      ) : (
        <Button
          label="Go to parts"
          onPress={() => router.dismissTo(`/projects/${project.id}/parts`)}
        />
      )}
    </EmptyState>
  );
}

function NothingPlaced({
  details,
  unplacedParts,
}: {
  details: ProjectDetails;
  unplacedParts: UnplacedPart[];
}) {
  const width = Math.min(useScreenInsets().contentWidth, MAX_NOTICE_WIDTH);
  return (
    <EmptyState
      isError
      icon={SelectionSlashIcon}
      title="No part could be placed"
      message="Fix the cause, then calculate again."
    >
      <View className="gap-2" style={{ width }}>
        <UnplacedParts details={details} unplacedParts={unplacedParts} />
      </View>
    </EmptyState>
  );
}

export function ResultsScreen() {
  const [previewIndex, setPreviewIndex] = useState<number | null>(null);
  const query = useResultsWithStock(useProjectId(), previewIndex);

  function renderResults(results: ResultsWithStock) {
    const { details, option } = results;
    if (option && option.sheets.length > 0) {
      return (
        <OptionResults
          {...results}
          option={option}
          onPreview={setPreviewIndex}
        />
      );
    }
    return (
      <Screen title="Results" subtitle={details.project.name}>
        {option ? (
          <NothingPlaced
            details={details}
            unplacedParts={option.unplacedParts}
          />
        ) : (
          <NoLayouts {...details} />
        )}
      </Screen>
    );
  }

  return (
    <ProjectQueryBoundary query={query} header={{ title: "Results" }}>
      {renderResults}
    </ProjectQueryBoundary>
  );
}
