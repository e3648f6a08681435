import {
  type MutationKey,
  type QueryKey,
  type UseQueryOptions,
  useMutation,
  useQuery,
  useQueryClient,
} from "@tanstack/react-query";
import { useNavigation } from "expo-router";
import { createContext, use, useEffect, useState } from "react";
import type { Database } from "@/db/database";
import { waitForPaint, yieldThread } from "./scheduling";

export const DatabaseContext = createContext<Database | null>(null);

export function useDatabase(): Database {
  const database = use(DatabaseContext);
  if (!database)
    throw new Error("useDatabase requires a DatabaseContext provider");
  return database;
}

type QueryOptions<Data> = Pick<
  UseQueryOptions<NoInfer<Data>>,
  "gcTime" | "structuralSharing"
> & {
  /** Every read waits until the rest of the screen is painted. */
  isSecondary?: boolean;
  /** If true, the loading state is painted before the first read. */
  isSlow?(database: Database): boolean;
};

/** Without data a query runs its `queryFn`, which then reports the error. */
function tryRead<Data>(read: () => Data): Data | undefined {
  try {
    return read();
  } catch {
    return undefined;
  }
}

/**
 * The first render has the data, unless the read fails or an option delays it.
 *
 * A screen that is not focused refetches only when it is focused again.
 * `useIsFocused` would re-render the covered screen on every navigation.
 */
export function useDatabaseQuery<Data>(
  queryKey: QueryKey,
  read: (database: Database) => Data,
  { isSecondary = false, isSlow, ...options }: QueryOptions<Data> = {},
) {
  const database = useDatabase();
  const queryClient = useQueryClient();
  const navigation = useNavigation();

  // A covered screen may hold outdated data, which a form or a calculation on
  // this screen would copy at its first render.
  useState(() => {
    if (!isSecondary && queryClient.getQueryState(queryKey)?.isInvalidated)
      queryClient.setQueryData(
        queryKey,
        tryRead(() => read(database)),
      );
  });

  const queryOptions = {
    ...options,
    queryKey,
    async queryFn() {
      const isFirstRead = queryClient.getQueryData(queryKey) === undefined;
      if (isSecondary || isFirstRead) await waitForPaint();
      return read(database);
    },
  };

  const fetchIfStale = () => queryClient.prefetchQuery(queryOptions);
  useEffect(() => navigation.addListener("focus", fetchIfStale));

  return useQuery({
    ...queryOptions,
    initialData: () =>
      tryRead(() =>
        isSecondary || isSlow?.(database) ? undefined : read(database),
      ),
    enabled: () => navigation.isFocused(),
  });
}

export interface MutationOptions {
  mutationKey?: MutationKey;
  /** Paints the pending state before the write blocks the thread. */
  isSlow?: boolean;
  /** The caller's screen then refetches only when the user returns to it. */
  leavesScreen?: boolean;
}

/** Success invalidates every query; failure shows a message. */
export function useDatabaseMutation<Input = void, Result = void>(
  write: (database: Database, input: Input) => Result | Promise<Result>,
  { mutationKey, isSlow = false, leavesScreen = false }: MutationOptions = {},
) {
  const database = useDatabase();
  const queryClient = useQueryClient();
  return useMutation({
    mutationKey,
    async mutationFn(input: Input) {
      // The pending state is rendered in a task of its own.
      if (isSlow) await yieldThread().then(waitForPaint);
      return write(database, input);
    },
    onSuccess: () => {
      queryClient.invalidateQueries({
        refetchType: leavesScreen ? "none" : "active",
      });
    },
  });
}
