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

export const DatabaseContext = createContext<Database | null>(null);

export function useDatabase(): Database {
  const database = use(DatabaseContext);
  if (!database)
    throw new Error("useDatabase requires a DatabaseContext provider");
  return database;
}

/**
 * A screen that is not focused defers refetching until it is focused again.
 * `useIsFocused` would re-render the covered screen on every navigation.
 */
export function useDatabaseQuery<Data>(
  queryKey: QueryKey,
  read: (database: Database) => Data | Promise<Data>,
  options?: Pick<
    UseQueryOptions<NoInfer<Data>>,
    "gcTime" | "placeholderData" | "structuralSharing"
  >,
) {
  const database = useDatabase();
  const queryClient = useQueryClient();
  const navigation = useNavigation();
  const queryOptions = { ...options, queryKey, queryFn: () => read(database) };

  const fetchIfStale = () => queryClient.prefetchQuery(queryOptions);
  useEffect(() => navigation.addListener("focus", fetchIfStale));

  return useQuery({ ...queryOptions, enabled: () => navigation.isFocused() });
}

/**
 * Success invalidates every query; failure shows a message. With `leavesScreen`,
 * the caller's screen reads again only when the user returns to it.
 */
export function useDatabaseMutation<Input = void, Result = void>(
  write: (database: Database, input: Input) => Result | Promise<Result>,
  { leavesScreen = false } = {},
) {
  const database = useDatabase();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (input: Input) => write(database, input),
    onSuccess: () => {
      queryClient.invalidateQueries({
        refetchType: leavesScreen ? "none" : "active",
      });
    },
  });
}
