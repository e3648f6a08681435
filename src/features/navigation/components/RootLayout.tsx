import { ConfirmationDialog } from "@/components/ConfirmationDialog";
import { ProgressDialog } from "@/features/backup/components/ProgressDialog";
import { AppProviders } from "./AppProviders";
import { RootStack } from "./RootStack";
import { StartupGate } from "./StartupGate";

export function RootLayout() {
  return (
    <AppProviders>
      <StartupGate>
        <RootStack />
      </StartupGate>
      <ConfirmationDialog />
      <ProgressDialog />
    </AppProviders>
  );
}
