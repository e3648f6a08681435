import { Pressable, View } from "react-native";
import { AdaptiveRow } from "@/components/AdaptiveRow";
import { Badge } from "@/components/Badge";
import { Text } from "@/components/Text";
import { formatEditTime } from "@/core/units/formatDate";
import { formatPercent } from "@/core/units/formatNumber";
import type { ProjectSummary } from "@/db/repositories/projectSummaries";
import { useUnit } from "@/lib/settingsStore";
import { formatMaterialSummary } from "../formatMaterialSummary";
import { openProject } from "../projectRoutes";
import { getStatusBadge } from "../projectStatus";
import { ProjectThumbnail } from "./ProjectThumbnail";

function MaterialSummary({ materials }: Pick<ProjectSummary, "materials">) {
  return (
    <Text tone="secondary" numberOfLines={1} ellipsizeMode="middle">
      {formatMaterialSummary(materials, useUnit())}
    </Text>
  );
}

export function ProjectRow({
  project,
  onOpenMenu,
}: {
  project: ProjectSummary;
  onOpenMenu(): void;
}) {
  return (
    <Pressable
      role="button"
      accessibilityActions={[
        { name: "longpress", label: "Rename, duplicate or delete" },
      ]}
      onAccessibilityAction={onOpenMenu}
      onLongPress={onOpenMenu}
      onPress={() => openProject(project.id)}
      className="min-h-24 flex-row items-center gap-3.5 py-3 pr-4 pl-3.5 active:bg-gray-2"
    >
      <ProjectThumbnail project={project} width={84} />
      <View className="flex-1">
        <AdaptiveRow
          detail={
            project.bestEfficiencyPct !== null && (
              <Text variant="title">
                {formatPercent(project.bestEfficiencyPct)}
              </Text>
            )
          }
        >
          <Text variant="title" numberOfLines={2}>
            {project.name}
          </Text>
        </AdaptiveRow>
        <MaterialSummary materials={project.materials} />
        <View className="flex-row flex-wrap items-center justify-between gap-x-2 pt-1.5">
          <Badge {...getStatusBadge(project)} />
          <Text variant="caption" tone="secondary">
            {formatEditTime(project.updatedAt, Date.now())}
          </Text>
        </View>
      </View>
    </Pressable>
  );
}
