import type { UseQueryResult } from "@tanstack/react-query";
import { WarningCircleIcon } from "phosphor-react-native/src/icons/WarningCircle";
import type { ReactNode } from "react";
import { Button } from "./Button";
import { EmptyState } from "./EmptyState";
import { LoadingState } from "./LoadingState";
import { Screen, type ScreenHeaderProps } from "./Screen";

function QueryFallback({ query }: { query: UseQueryResult<unknown> }) {
  if (!query.isError) return <LoadingState />;
  return (
    <EmptyState
      isError
      icon={WarningCircleIcon}
      title="Couldn’t load this screen"
      message="Your data has not been changed."
    >
      <Button label="Try again" onPress={() => query.refetch()} />
    </EmptyState>
  );
}

interface QueryBoundaryProps<Data> {
  query: UseQueryResult<Data>;
  /** Pass this when `children` renders the `Screen`; it heads the other states. */
  header?: ScreenHeaderProps;
  children(data: Data): ReactNode;
}

/** Renders the loading and error states of `query`, and `children` on success. */
export function QueryBoundary<Data>({
  query,
  header,
  children,
}: QueryBoundaryProps<Data>) {
  if (query.isSuccess) return children(query.data);
  const fallback = <QueryFallback query={query} />;
  return header ? <Screen {...header}>{fallback}</Screen> : fallback;
}
