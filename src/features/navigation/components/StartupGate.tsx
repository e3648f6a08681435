import { useQuery } from "@tanstack/react-query";
import { useFonts } from "expo-font";
import { hideAsync } from "expo-splash-screen";
import { type ReactNode, useEffect } from "react";
import { QueryBoundary } from "@/components/QueryBoundary";
import { openDatabase } from "@/db/database";
import { DatabaseContext } from "@/lib/databaseHooks";
import { FONT_ASSETS } from "@/lib/fonts";
import { loadSettings } from "@/lib/settingsStore";
import { useServices } from "@/platform/services";

function useStartup() {
  const { databaseFile, createId } = useServices();
  return useQuery({
    queryKey: ["startup"],
    queryFn: async () => {
      await loadSettings();
      return openDatabase(await databaseFile.openConnection(), createId);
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

  if (!isSettled) return null;
  return (
    <QueryBoundary query={startup} header={{ title: "Sawmap", leading: null }}>
      {(database) => (
        <DatabaseContext value={database}>{children}</DatabaseContext>
      )}
    </QueryBoundary>
  );
}
