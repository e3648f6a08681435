import { Slot } from "expo-router";
import { useTabsWithTriggers } from "expo-router/ui";
import { DotsThreeIcon } from "phosphor-react-native/src/icons/DotsThree";
import { memo, useState } from "react";
import { View } from "react-native";
import { IconButton } from "@/components/IconButton";
import { Notice } from "@/components/Notice";
import { Screen } from "@/components/Screen";
import { getSelectionHeader } from "@/components/SelectionBar";
import { sumBy } from "@/core/collections";
import type { ProjectDetails } from "@/core/model/projectDetails";
import { formatDate } from "@/core/units/formatDate";
import { formatCount } from "@/core/units/formatNumber";
import { goBack } from "@/lib/navigation";
import { useScreenInsets } from "@/lib/useScreenInsets";
import { useSelection } from "@/lib/useSelection";
import { PartSelectionContext } from "../hooks/usePartSelection";
import { openProject, useProjectId } from "../projectRoutes";
import { getStatusBadge } from "../projectStatus";
import { ProjectBoundary } from "./ProjectBoundary";
import { ProjectFooter } from "./ProjectFooter";
import { ProjectMenu } from "./ProjectMenu";
import { PROJECT_TABS, ProjectTabBar } from "./ProjectTabBar";

function ProjectEditor({ project, parts }: ProjectDetails) {
  const [isMenuOpen, setIsMenuOpen] = useState(false);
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
        trailing: (
          <IconButton
            icon={DotsThreeIcon}
            label="Project menu"
            onPress={() => setIsMenuOpen(true)}
          />
        ),
      };

  return (
    <Screen {...header}>
      <ProjectTabBar onSwitch={selection.exit} />
      {project.cutAt !== null && (
        <View className="pt-2" style={{ paddingHorizontal: horizontal }}>
          <Notice
            title={`Cut on ${formatDate(project.cutAt)}`}
            message="This project is read-only. Duplicate it to cut it again."
          />
        </View>
      )}
      <PartSelectionContext value={selection}>
        {/* Only the selected tab is mounted: a hidden list cannot measure its rows. */}
        <View className="flex-1">
          <Slot />
        </View>
      </PartSelectionContext>
      {!selection.isActive && (
        <ProjectFooter project={project} hasParts={parts.length > 0} />
      )}
      <ProjectMenu
        project={isMenuOpen ? project : null}
        onClose={() => setIsMenuOpen(false)}
        onDuplicated={openProject}
        onDeleted={goBack}
      />
    </Screen>
  );
}

/** Memoized, because the tab navigator renders on every navigation in the app. */
const LoadedProjectEditor = memo(function LoadedProjectEditor() {
  return (
    <ProjectBoundary title="Project">
      {(details) => <ProjectEditor {...details} />}
    </ProjectBoundary>
  );
});

export function ProjectEditorScreen() {
  const projectId = useProjectId();
  const { NavigationContent } = useTabsWithTriggers({
    backBehavior: "none",
    triggers: PROJECT_TABS.map(({ name }) => ({
      type: "internal",
      name,
      href: `/projects/${projectId}/${name}`,
    })),
  });
  return (
    <NavigationContent>
      <LoadedProjectEditor />
    </NavigationContent>
  );
}
