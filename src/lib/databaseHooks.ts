import {
  type QueryKey,
  type UseQueryOptions,
  useMutation,
  useQuery,
  useQueryClient,
} from "@tanstack/react-query";
import { useNavigation } from "expo-router";
import { createContext, use, useEffect } from "react";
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
  /** Shows the loading state first, for a read that is slow or secondary. */
  isDeferred?: boolean;
};

/**
 * The first render has the data, unless the read fails or is deferred.
 *
 * A screen that is not focused refetches only when it is focused again.
 * `useIsFocused` would re-render the covered screen on every navigation.
 */
export function useDatabaseQuery<Data>(
  queryKey: QueryKey,
  read: (database: Database) => Data,
  { isDeferred = false, ...options }: QueryOptions<Data> = {},
) {
  const database = useDatabase();
  const queryClient = useQueryClient();
  const navigation = useNavigation();

  function readInitialData(): Data | undefined {
    try {
      return isDeferred ? undefined : read(database);
    } catch {
      // Without data the query runs `queryFn`, which reports the error.
      return undefined;
    }
  }

  const queryOptions = {
    ...options,
    queryKey,
    async queryFn() {
      if (isDeferred) await waitForPaint();
      return read(database);
    },
  };

  const fetchIfStale = () => queryClient.prefetchQuery(queryOptions);
  useEffect(() => navigation.addListener("focus", fetchIfStale));

  return useQuery({
    ...queryOptions,
    initialData: readInitialData,
    enabled: () => navigation.isFocused(),
  });
}

export interface MutationOptions {
  /** Paints the pending state before the write blocks the thread. */
  isDeferred?: boolean;
  /** The caller's screen then refetches only when the user returns to it. */
  leavesScreen?: boolean;
}

/** Success invalidates every query; failure shows a message. */
export function useDatabaseMutation<Input = void, Result = void>(
  write: (database: Database, input: Input) => Result | Promise<Result>,
  { isDeferred = false, leavesScreen = false }: MutationOptions = {},
) {
  const database = useDatabase();
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn(input: Input) {
      // The pending state is rendered in a task of its own.
      if (isDeferred) await yieldThread().then(waitForPaint);
      return write(database, input);
    },
    onSuccess: () => {
      queryClient.invalidateQueries({
        refetchType: leavesScreen ? "none" : "active",
      });
    },
  });
}
