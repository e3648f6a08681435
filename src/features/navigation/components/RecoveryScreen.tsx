import { DatabaseIcon } from "phosphor-react-native/src/icons/Database";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { Screen } from "@/components/Screen";
import { Text } from "@/components/Text";
import { NewerDatabaseError } from "@/db/database";
import { ShareDatabaseButton } from "@/features/backup/components/ShareDatabaseButton";

const NEWER_DATABASE_TEXT = {
  title: "Update Sawmap",
  message:
    "Your data was saved by a newer version, which this one can’t read. Nothing has been deleted.",
};
const OPEN_FAILURE_TEXT = {
  title: "Couldn’t open your data",
  message:
    "Nothing has been deleted. Check that your phone has free storage, then try again.",
};

export function RecoveryScreen({
  error,
  isRetrying,
  onRetry,
}: {
  error: unknown;
  isRetrying: boolean;
  onRetry(): void;
}) {
  const isNewer = error instanceof NewerDatabaseError;
  return (
    <Screen title="Sawmap" leading={null}>
      <EmptyState
        isError
        icon={DatabaseIcon}
        {...(isNewer ? NEWER_DATABASE_TEXT : OPEN_FAILURE_TEXT)}
      >
        <Button label="Try again" isLoading={isRetrying} onPress={onRetry} />
        <ShareDatabaseButton />
        {!isNewer && (
          <Text variant="caption" tone="secondary" className="pt-3 text-center">
            If this keeps happening, save the database file somewhere safe. With
            a backup, you can then reinstall Sawmap and choose Restore in
            Settings.
          </Text>
        )}
      </EmptyState>
    </Screen>
  );
}
