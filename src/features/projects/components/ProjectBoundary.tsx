import type { ReactNode } from "react";
import { NotFoundScreen } from "@/components/NotFoundScreen";
import { QueryBoundary } from "@/components/QueryBoundary";
import type { ProjectDetails } from "@/core/model/projectDetails";
import { useProjectDetails } from "../hooks/useProjectQueries";
import { useProjectId } from "../projectRoutes";

interface ProjectBoundaryProps {
  /** Heads the loading and error states. A tab, which has no header, omits it. */
  title?: string;
  children(details: ProjectDetails): ReactNode;
}

/** Loads the project that the route names. */
export function ProjectBoundary({ title, children }: ProjectBoundaryProps) {
  const query = useProjectDetails(useProjectId());
  return (
    <QueryBoundary
      query={query}
      header={title === undefined ? undefined : { title }}
    >
      {(details) =>
        details ? (
          children(details)
        ) : (
          <NotFoundScreen title="This project no longer exists" />
        )
      }
    </QueryBoundary>
  );
}
