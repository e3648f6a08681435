import {
  type QueryKey,
  useMutation,
  useQuery,
  useQueryClient,
} from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { createContext, use } from "react";
import type { Database } from "@/db/database";

export const DatabaseContext = createContext<Database | null>(null);

export function useDatabase(): Database {
  const database = use(DatabaseContext);
  if (!database)
    throw new Error("useDatabase requires a DatabaseContext provider");
  return database;
}

/** A screen that is not focused defers refetching until it is focused again. */
export function useDatabaseQuery<Data>(
  queryKey: QueryKey,
  read: (database: Database) => Data,
) {
  const database = useDatabase();
  return useQuery({
    queryKey,
    queryFn: () => read(database),
    enabled: useIsFocused(),
  });
}

/** Success invalidates every query; failure shows a message. */
export function useDatabaseMutation<Input = void, Result = void>(
  write: (database: Database, input: Input) => Result | Promise<Result>,
) {
  const database = useDatabase();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (input: Input) => write(database, input),
    onSuccess: () => {
      queryClient.invalidateQueries();
    },
  });
}
