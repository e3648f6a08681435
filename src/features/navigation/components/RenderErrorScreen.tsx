import { useNavigationContainerRef, useRoute } from "expo-router";
import { WarningCircleIcon } from "phosphor-react-native/src/icons/WarningCircle";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { Screen } from "@/components/Screen";
import { ShareDatabaseButton } from "@/features/backup/components/ShareDatabaseButton";
import { resolveConfirmation } from "@/lib/confirmationStore";
import { AppProviders } from "./AppProviders";

/** Replaces the root layout after a render error. */
export function RenderErrorScreen() {
  const navigationRef = useNavigationContainerRef();
  const { name } = useRoute();

  function restartApp() {
    // An open dialog outlives the screen that asked.
    resolveConfirmation(false);
    // A new root route mounts the layout again, without the link that failed.
    navigationRef.resetRoot({ routes: [{ name }] });
  }

  return (
    <AppProviders>
      <Screen title="Sawmap" leading={null}>
        <EmptyState
          isError
          icon={WarningCircleIcon}
          title="Couldn’t show this screen"
          message="Something went wrong in Sawmap. What you have saved is still on this phone."
        >
          <Button label="Go to projects" onPress={restartApp} />
          <ShareDatabaseButton />
        </EmptyState>
      </Screen>
    </AppProviders>
  );
}
