import { DotsThreeIcon } from "phosphor-react-native/src/icons/DotsThree";
import { useState } from "react";
import { View } from "react-native";
import { IconButton } from "@/components/IconButton";
import { Notice } from "@/components/Notice";
import { Screen } from "@/components/Screen";
import { getSelectionHeader } from "@/components/SelectionBar";
import { sumBy } from "@/core/collections";
import type { Project } from "@/core/model/project";
import type { ProjectDetails } from "@/core/model/projectDetails";
import { formatDate } from "@/core/units/formatDate";
import { formatCount } from "@/core/units/formatNumber";
import { PartsTab } from "@/features/parts/components/PartsTab";
import { ResultsPreloader } from "@/features/results/components/ResultsPreloader";
import { SheetsTab } from "@/features/sheets/components/SheetsTab";
import { goBack } from "@/lib/navigation";
import { useScreenInsets } from "@/lib/useScreenInsets";
import { useSelection } from "@/lib/useSelection";
import { openProject, type ProjectTab } from "../projectRoutes";
import { getStatusBadge } from "../projectStatus";
import { ProjectBoundary } from "./ProjectBoundary";
import { ProjectFooter } from "./ProjectFooter";
import { ProjectMenu } from "./ProjectMenu";
import { ProjectSettingsTab } from "./ProjectSettingsTab";
import { ProjectTabBar } from "./ProjectTabBar";

function ProjectMenuButton({ project }: { project: Project }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={DotsThreeIcon}
        label="Project menu"
        onPress={() => setIsOpen(true)}
      />
      <ProjectMenu
        project={isOpen ? project : null}
        onClose={() => setIsOpen(false)}
        onDuplicated={openProject}
        onDeleted={goBack}
      />
    </>
  );
}

function ProjectEditor({
  details,
  tab,
}: {
  details: ProjectDetails;
  tab: ProjectTab;
}) {
  const { project, parts } = details;
  const { horizontal } = useScreenInsets();
  const pieceCount = sumBy(parts, (part) => part.quantity);
  const selection = useSelection();
  const header = selection.isActive
    ? getSelectionHeader(
        selection,
        parts.map(({ id }) => id),
      )
    : {
        title: project.name,
        subtitle: `${getStatusBadge(project).label} · ${formatCount(pieceCount, "part")}`,
        trailing: <ProjectMenuButton project={project} />,
      };

  return (
    <Screen {...header}>
      <ProjectTabBar selectedTab={tab} onSwitch={selection.exit} />
      {project.cutAt !== null && (
        <View className="pt-2" style={{ paddingHorizontal: horizontal }}>
          <Notice
            title={`Cut on ${formatDate(project.cutAt)}`}
            message="This project is read-only. Duplicate it to cut it again."
          />
        </View>
      )}
      {/* Only the selected tab is mounted: a hidden list cannot measure its rows. */}
      <View className="flex-1">
        {tab === "parts" && (
          <PartsTab details={details} selection={selection} />
        )}
        {tab === "sheets" && <SheetsTab details={details} />}
        {tab === "settings" && <ProjectSettingsTab project={project} />}
      </View>
      {!selection.isActive && (
        <ProjectFooter project={project} hasParts={parts.length > 0} />
      )}
      {project.status !== "draft" && (
        <ResultsPreloader projectId={project.id} pieceCount={pieceCount} />
      )}
    </Screen>
  );
}

export function ProjectEditorScreen({ tab }: { tab: ProjectTab }) {
  return (
    <ProjectBoundary title="Project">
      {(details) => <ProjectEditor details={details} tab={tab} />}
    </ProjectBoundary>
  );
}
