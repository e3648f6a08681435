import { CopyIcon } from "phosphor-react-native/src/icons/Copy";
import { PencilSimpleIcon } from "phosphor-react-native/src/icons/PencilSimple";
import { TrashIcon } from "phosphor-react-native/src/icons/Trash";
import { useState } from "react";
import { ActionSheet } from "@/components/ActionSheet";
import { TextSheet } from "@/components/fields/TextSheet";
import { nameSchema } from "@/core/model/fields";
import type { Project } from "@/core/model/project";
import {
  useDeleteProject,
  useDuplicateProject,
  useRenameProject,
} from "../hooks/useProjectMutations";

interface ProjectMenuProps {
  /** The menu is open while this is set. */
  project: Project | null;
  onClose(): void;
  onDuplicated(projectId: string): void;
  onDeleted?(): void;
}

/** Stays mounted while closed, because its actions outlast the menu. */
export function ProjectMenu({
  project,
  onClose,
  onDuplicated,
  onDeleted,
}: ProjectMenuProps) {
  const [renamedProject, setRenamedProject] = useState<Project | null>(null);
  const renameProject = useRenameProject();
  const duplicateProject = useDuplicateProject();
  const deleteProject = useDeleteProject();

  if (renamedProject) {
    return (
      <TextSheet
        title="Rename project"
        label="Project name"
        schema={nameSchema}
        initialValue={renamedProject.name}
        onSave={(name, options) =>
          renameProject.mutate({ id: renamedProject.id, name }, options)
        }
        onClose={() => setRenamedProject(null)}
      />
    );
  }
  if (!project) return null;
  return (
    <ActionSheet
      title={project.name}
      onClose={onClose}
      actions={[
        {
          label: "Rename",
          icon: PencilSimpleIcon,
          onPress: () => setRenamedProject(project),
        },
        {
          label: "Duplicate",
          description: "A new draft with the same parts and sheets",
          icon: CopyIcon,
          onPress: () =>
            duplicateProject.mutate(project.id, {
              onSuccess: (copyId) => onDuplicated(copyId),
            }),
        },
        {
          label: "Delete",
          icon: TrashIcon,
          onPress: () =>
            deleteProject.mutate(project, { onSuccess: onDeleted }),
        },
      ]}
    />
  );
}
