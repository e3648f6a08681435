import { useQuery } from "@tanstack/react-query";
import { useFonts } from "expo-font";
import { hideAsync } from "expo-splash-screen";
import { type ReactNode, useEffect } from "react";
import { openDatabase } from "@/db/database";
import { DatabaseContext } from "@/lib/databaseHooks";
import { FONT_ASSETS } from "@/lib/fonts";
import { loadSettings } from "@/lib/settingsStore";
import { hideToast, showToast } from "@/lib/toastStore";
import { useServices } from "@/platform/services";
import { RecoveryScreen } from "./RecoveryScreen";

function useStartup() {
  const { databaseFile, createId } = useServices();
  return useQuery({
    queryKey: ["startup"],
    queryFn: async () => {
      await loadSettings();
      try {
        const connection = await databaseFile.openConnection();
        return { database: await openDatabase(connection, createId) };
      } catch (error) {
        // As data, the error stays available while a retry runs.
        return { error };
      }
    },
    // A static query is exempt from invalidation.
    staleTime: "static",
  });
}

/** Keeps the splash screen until fonts, settings and the database are loaded. */
export function StartupGate({ children }: { children: ReactNode }) {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const startup = useStartup();
  const isSettled = (areFontsLoaded || fontError !== null) && startup.isFetched;

  useEffect(() => {
    if (isSettled) hideAsync();
  }, [isSettled]);

  async function retryStartup() {
    hideToast();
    const { data } = await startup.refetch();
    if (!data?.database)
      showToast({ message: "Your data still can’t be opened.", isError: true });
  }

  if (!isSettled) return null;
  const { database, error } = startup.data ?? {};
  return database ? (
    <DatabaseContext value={database}>{children}</DatabaseContext>
  ) : (
    <RecoveryScreen
      error={error}
      isRetrying={startup.isFetching}
      onRetry={retryStartup}
    />
  );
}
