import { MagnifyingGlassIcon } from "phosphor-react-native/src/icons/MagnifyingGlass";
import { memo, useMemo, useState } from "react";
import { EmptyState } from "@/components/EmptyState";
import { SearchField } from "@/components/fields/SearchField";
import { GroupedList } from "@/components/GroupedList";
import { SectionCaption } from "@/components/SectionHeader";
import { SwipeArea } from "@/components/SwipeArea";
import { SwipeToDelete } from "@/components/SwipeToDelete";
import { groupBy } from "@/core/collections";
import { createFuzzyFilter } from "@/core/search";
import { formatPeriod } from "@/core/units/formatDate";
import type { ProjectSummary } from "@/db/repositories/projectSummaries";
import { usePaintedValue } from "@/lib/usePaintedValue";
import { useDeleteProject } from "../hooks/useProjectMutations";
import { openProject } from "../projectRoutes";
import { ProjectMenu } from "./ProjectMenu";
import { ProjectRow } from "./ProjectRow";

function getSearchText(project: ProjectSummary): string {
  return [project, ...project.materials].map(({ name }) => name).join(" ");
}

function groupByPeriod(projects: ProjectSummary[]) {
  const now = Date.now();
  const groups = groupBy(projects, (project) =>
    formatPeriod(project.updatedAt, now),
  );
  return [...groups].map(([key, items]) => ({ key, items }));
}

const DeletableProjectRow = memo(function DeletableProjectRow({
  project,
  onOpenMenu,
  onDelete,
}: {
  project: ProjectSummary;
  onOpenMenu(project: ProjectSummary): void;
  onDelete(project: ProjectSummary): void;
}) {
  return (
    <SwipeToDelete
      itemId={project.id}
      itemName={project.name}
      onDelete={() => onDelete(project)}
    >
      <ProjectRow project={project} onOpenMenu={() => onOpenMenu(project)} />
    </SwipeToDelete>
  );
});

const MatchingProjects = memo(function MatchingProjects({
  projects,
  searchText,
}: {
  projects: ProjectSummary[];
  searchText: string;
}) {
  const [menuProject, setMenuProject] = useState<ProjectSummary | null>(null);
  const deleteProject = useDeleteProject();

  const filterProjects = useMemo(
    () => createFuzzyFilter(projects, getSearchText),
    [projects],
  );
  const sections = useMemo(
    () => groupByPeriod(filterProjects(searchText)),
    [filterProjects, searchText],
  );

  return (
    <>
      {sections.length === 0 ? (
        <EmptyState
          icon={MagnifyingGlassIcon}
          title="No projects match"
          message="Try another project name or a material."
        />
      ) : (
        <SwipeArea>
          <GroupedList
            hasFloatingButton
            sections={sections}
            searchText={searchText}
            renderSectionHeader={(section) => (
              <SectionCaption title={section.key} />
            )}
            renderItem={(project) => (
              <DeletableProjectRow
                project={project}
                onOpenMenu={setMenuProject}
                onDelete={deleteProject.mutate}
              />
            )}
          />
        </SwipeArea>
      )}
      <ProjectMenu
        project={menuProject}
        onClose={() => setMenuProject(null)}
        onDuplicated={openProject}
      />
    </>
  );
});

export function ProjectList({ projects }: { projects: ProjectSummary[] }) {
  const [searchText, setSearchText] = useState("");
  // A keystroke can replace every row, so the field is painted first.
  const paintedText = usePaintedValue(searchText) ?? "";
  return (
    <>
      <SearchField
        label="Search projects"
        value={searchText}
        onChangeText={setSearchText}
      />
      <MatchingProjects projects={projects} searchText={paintedText} />
    </>
  );
}
