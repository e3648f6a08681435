import { LockSimpleIcon } from "phosphor-react-native/src/icons/LockSimple";
import type { ReactNode } from "react";
import { EmptyState } from "@/components/EmptyState";
import { CloseButton, Screen } from "@/components/Screen";
import type { ProjectDetails } from "@/core/model/projectDetails";
import { ProjectBoundary } from "@/features/projects/components/ProjectBoundary";

interface EditableProjectBoundaryProps {
  title: string;
  children(details: ProjectDetails): ReactNode;
}

/** A `ProjectBoundary` for a form, which a link can open for a cut project too. */
export function EditableProjectBoundary({
  title,
  children,
}: EditableProjectBoundaryProps) {
  return (
    <ProjectBoundary title={title}>
      {(details) =>
        details.project.cutAt === null ? (
          children(details)
        ) : (
          <Screen title={title} leading={<CloseButton />}>
            <EmptyState
              icon={LockSimpleIcon}
              title="This project is marked as cut"
              message="Duplicate it to change its parts."
            />
          </Screen>
        )
      }
    </ProjectBoundary>
  );
}
