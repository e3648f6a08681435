import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { NotFoundScreen } from "@/components/NotFoundScreen";
import { QueryBoundary } from "@/components/QueryBoundary";
import type { ScreenHeaderProps } from "@/components/Screen";
import type { ProjectDetails } from "@/core/model/projectDetails";
import { useProjectDetails } from "../hooks/useProjectQueries";
import { useProjectId } from "../projectRoutes";

interface ProjectQueryBoundaryProps<Data> {
  /** Its data is null for a project that does not exist. */
  query: UseQueryResult<Data | null>;
  header: ScreenHeaderProps;
  children(data: Data): ReactNode;
}

export function ProjectQueryBoundary<Data>({
  children,
  ...props
}: ProjectQueryBoundaryProps<Data>) {
  return (
    <QueryBoundary {...props}>
      {(data) =>
        data === null ? (
          <NotFoundScreen title="This project no longer exists" />
        ) : (
          children(data)
        )
      }
    </QueryBoundary>
  );
}

interface ProjectBoundaryProps {
  /** Heads the loading and error states. */
  title: string;
  children(details: ProjectDetails): ReactNode;
}

/** Loads the project that the route names. */
export function ProjectBoundary({ title, children }: ProjectBoundaryProps) {
  const query = useProjectDetails(useProjectId());
  return (
    <ProjectQueryBoundary query={query} header={{ title }}>
      {children}
    </ProjectQueryBoundary>
  );
}
