import { router } from "expo-router";
import { ListNumbersIcon } from "phosphor-react-native/src/icons/ListNumbers";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { CloseButton, Screen } from "@/components/Screen";
import type { ResultsWithStock } from "@/db/repositories/projectResults";
import { ProjectQueryBoundary } from "@/features/projects/components/ProjectBoundary";
import { useProjectId } from "@/features/projects/projectRoutes";
import { useResultsWithStock } from "@/features/results/hooks/useResultsWithStock";
import { OptionGuide } from "./OptionGuide";

const HEADER = { title: "Cutting guide", leading: <CloseButton /> };

function ProjectGuide({ details, option, stock }: ResultsWithStock) {
  const { id, name } = details.project;
  if (!option || option.sheets.length === 0) {
    return (
      <Screen {...HEADER} subtitle={name}>
        <EmptyState
          icon={ListNumbersIcon}
          title="Nothing to cut yet"
          message="Calculate a layout that places some parts, then follow it here one cut at a time."
        >
          <Button
            label="Back to project"
            onPress={() => router.dismissTo(`/projects/${id}/parts`)}
          />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <OptionGuide
      key={option.id}
      details={details}
      option={option}
      requirements={stock.requirements}
    />
  );
}

export function GuideScreen() {
  const query = useResultsWithStock(useProjectId());
  return (
    <ProjectQueryBoundary query={query} header={HEADER}>
      {(results) => <ProjectGuide {...results} />}
    </ProjectQueryBoundary>
  );
}
