import { PencilRulerIcon } from "phosphor-react-native/src/icons/PencilRuler";
import { View } from "react-native";
import { Icon } from "@/components/Icon";
import type { Project } from "@/core/model/project";

export function ProjectThumbnail({
  width,
}: {
  project: Project;
  width: number;
}) {
  return (
    <View
      className="items-center justify-center rounded border border-gray-7 border-dashed bg-gray-1"
      style={{ width, height: width * 0.75 }}
    >
      <Icon
        icon={PencilRulerIcon}
        tone="muted"
        size={Math.max(14, width / 3.5)}
      />
    </View>
  );
}
