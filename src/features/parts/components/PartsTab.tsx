import { ListPlusIcon } from "phosphor-react-native/src/icons/ListPlus";
import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import { View } from "react-native";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import type { ProjectDetails } from "@/core/model/projectDetails";
import { useScreenInsets } from "@/lib/useScreenInsets";
import { useFocusedValue } from "../hooks/useFocusedValue";
import { openAddSet, openPartForm } from "../partRoutes";
import { PartList } from "./PartList";
import { PartsIllustration } from "./PartsIllustration";

function AddButtons({
  projectId,
  isMainAction = false,
}: {
  projectId: string;
  isMainAction?: boolean;
}) {
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        label="Add part"
        icon={PlusIcon}
        variant={isMainAction ? "primary" : "secondary"}
        size="small"
        className="min-w-36 grow"
        onPress={() => openPartForm(projectId)}
      />
      <Button
        label="Add set"
        icon={ListPlusIcon}
        variant="secondary"
        size="small"
        className="min-w-36 grow"
        onPress={() => openAddSet(projectId)}
      />
    </View>
  );
}

export function PartsTab(props: { details: ProjectDetails }) {
  const details = useFocusedValue(props.details);
  const { horizontal } = useScreenInsets();
  const { project, parts } = details;

  if (parts.length === 0) {
    return (
      <EmptyState
        illustration={<PartsIllustration />}
        title="What do you need to cut?"
        message="Add parts one by one, or paste a whole list."
      >
        <AddButtons projectId={project.id} isMainAction />
      </EmptyState>
    );
  }
  return (
    <View className="flex-1">
      <PartList details={details} />
      {project.cutAt === null && (
        <View
          className="border-gray-4 border-t pt-3"
          style={{ paddingHorizontal: horizontal }}
        >
          <AddButtons projectId={project.id} />
        </View>
      )}
    </View>
  );
}
