import { ListChecksIcon } from "phosphor-react-native/src/icons/ListChecks";
import { ListPlusIcon } from "phosphor-react-native/src/icons/ListPlus";
import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import { View } from "react-native";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { IconButton } from "@/components/IconButton";
import { RowSelectionProvider } from "@/components/RowSelection";
import type { ProjectDetails } from "@/core/model/projectDetails";
import { useScreenInsets } from "@/lib/useScreenInsets";
import type { Selection } from "@/lib/useSelection";
import { openAddSet, openPartForm } from "../partRoutes";
import { CopyPartsButton } from "./CopyPartsButton";
import { PartList } from "./PartList";
import { PartSelectionBar } from "./PartSelectionBar";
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
        className="min-w-32 grow"
        onPress={() => openPartForm(projectId)}
      />
      <Button
        label="Add set"
        icon={ListPlusIcon}
        variant="secondary"
        size="small"
        className="min-w-32 grow"
        onPress={() => openAddSet(projectId)}
      />
    </View>
  );
}

interface PartsTabProps {
  details: ProjectDetails;
  /** The project editor owns it, since its header and footer follow it. */
  selection: Selection;
}

export function PartsTab({ details, selection }: PartsTabProps) {
  const { horizontal } = useScreenInsets();
  const { project, parts } = details;
  const isEditable = project.cutAt === null;

  if (parts.length === 0) {
    return (
      <EmptyState
        illustration={<PartsIllustration />}
        title="What do you need to cut?"
        message="Add parts one by one, or paste a whole list."
      >
        <AddButtons projectId={project.id} isMainAction />
        <CopyPartsButton projectId={project.id} />
      </EmptyState>
    );
  }
  return (
    <View className="flex-1">
      <RowSelectionProvider selection={selection}>
        <PartList details={details} onToggle={selection.toggle} />
      </RowSelectionProvider>
      {isEditable && selection.isActive && (
        <PartSelectionBar details={details} selection={selection} />
      )}
      {isEditable && !selection.isActive && (
        <View
          className="flex-row items-center gap-2 border-gray-4 border-t pt-3"
          style={{ paddingHorizontal: horizontal }}
        >
          <View className="flex-1">
            <AddButtons projectId={project.id} />
          </View>
          <IconButton
            icon={ListChecksIcon}
            label="Select parts"
            onPress={selection.start}
          />
        </View>
      )}
    </View>
  );
}
