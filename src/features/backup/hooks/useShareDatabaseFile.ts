import { useMutation } from "@tanstack/react-query";
import { showToast } from "@/lib/toastStore";
import { useServices } from "@/platform/services";

/** Needs no open database. */
export function useShareDatabaseFile() {
  const { databaseFile, exporter } = useServices();
  return useMutation({
    mutationFn: async () =>
      exporter.shareFile({
        fileName: "sawmap.db",
        content: await databaseFile.readBytes(),
        mimeType: "application/octet-stream",
      }),
    onError: () =>
      showToast({
        message: "Couldn’t share the database file. Try again.",
        isError: true,
      }),
  });
}
