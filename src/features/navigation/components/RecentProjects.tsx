import { memo } from "react";
import { Pressable, View } from "react-native";
import { SectionCaption } from "@/components/SectionHeader";
import { Text } from "@/components/Text";
import { formatEditTime } from "@/core/units/formatDate";
import { ProjectThumbnail } from "@/features/projects/components/ProjectThumbnail";
import { useProjectSummaries } from "@/features/projects/hooks/useProjectQueries";
import { openProject } from "@/features/projects/projectRoutes";
import { getStatusBadge } from "@/features/projects/projectStatus";

const RECENT_PROJECT_COUNT = 5;

export const RecentProjects = memo(function RecentProjects({
  onOpenProject,
}: {
  onOpenProject(): void;
}) {
  const projects =
    useProjectSummaries().data?.slice(0, RECENT_PROJECT_COUNT) ?? [];
  if (projects.length === 0) return null;

  return (
    <>
      <View className="mx-3 mt-3 h-px bg-gray-4" />
      <View className="px-2.5 pt-5 pb-2">
        <SectionCaption title="Recent projects" />
      </View>
      {projects.map((project) => (
        <Pressable
          key={project.id}
          role="link"
          className="min-h-[58px] flex-row items-center gap-3.5 rounded-field px-3.5 active:opacity-70"
          onPress={() => {
            onOpenProject();
            openProject(project.id);
          }}
        >
          <ProjectThumbnail project={project} width={44} />
          <View className="flex-1">
            <Text weight="medium" numberOfLines={1}>
              {project.name}
            </Text>
            <Text variant="caption" tone="secondary" numberOfLines={1}>
              {getStatusBadge(project).label} ·{" "}
              {formatEditTime(project.updatedAt, Date.now())}
            </Text>
          </View>
        </Pressable>
      ))}
    </>
  );
});
