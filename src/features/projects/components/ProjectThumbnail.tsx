import { PencilRulerIcon } from "phosphor-react-native/src/icons/PencilRuler";
import { View } from "react-native";
import { useIsFirstFrame } from "@/components/FirstFrame";
import { Icon } from "@/components/Icon";
import { SheetThumbnail } from "@/components/sheet-map/SheetThumbnail";
import type { Extent } from "@/core/drawing/figures";
import type { Project } from "@/core/model/project";
import { useSheetPreview } from "../hooks/useProjectQueries";

function Placeholder({ extent }: { extent: Extent }) {
  return (
    <View
      className="items-center justify-center rounded border border-gray-7 border-dashed bg-gray-1"
      style={extent}
    >
      <Icon
        icon={PencilRulerIcon}
        tone="muted"
        size={Math.max(14, extent.width / 3.5)}
      />
    </View>
  );
}

function Skeleton({ extent }: { extent: Extent }) {
  return <View className="rounded bg-gray-2" style={extent} />;
}

function FirstSheet({
  projectId,
  extent,
}: {
  projectId: string;
  extent: Extent;
}) {
  const { data: preview, isPending } = useSheetPreview(projectId);
  if (isPending) return <Skeleton extent={extent} />;
  if (!preview) return <Placeholder extent={extent} />;
  return <SheetThumbnail {...preview} {...extent} />;
}

/** The first sheet of the selected option, or a placeholder when there is none. */
export function ProjectThumbnail({
  project,
  width,
}: {
  project: Project;
  width: number;
}) {
  const extent = { width, height: width * 0.75 };
  const isFirstFrame = useIsFirstFrame();
  if (project.status === "draft") return <Placeholder extent={extent} />;
  if (isFirstFrame) return <Skeleton extent={extent} />;
  return <FirstSheet projectId={project.id} extent={extent} />;
}
