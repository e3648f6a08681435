import { ClockCounterClockwiseIcon } from "phosphor-react-native/src/icons/ClockCounterClockwise";
import { ExportIcon } from "phosphor-react-native/src/icons/Export";
import { Button } from "@/components/Button";
import { RowGroup } from "@/components/Card";
import { Icon } from "@/components/Icon";
import { Row } from "@/components/Row";
import { Section } from "@/components/SectionHeader";
import { describeBackupFailure, describeRestoreFailure } from "../failureText";
import { useBackUp } from "../hooks/useBackUp";
import { useRestore } from "../hooks/useRestore";
import { FailureSheet } from "./FailureSheet";
import { ShareDatabaseButton } from "./ShareDatabaseButton";

export function BackupSection() {
  const backupMutation = useBackUp();
  const restoreMutation = useRestore();
  const isBusy = backupMutation.isPending || restoreMutation.isPending;
  const startBackup = () => backupMutation.mutate();
  const startRestore = () => restoreMutation.mutate();

  return (
    <Section title="Your data">
      <RowGroup>
        <Row
          label="Back up"
          description="Save all data and settings as one file"
          leading={<Icon icon={ExportIcon} size={22} />}
          disabled={isBusy}
          onPress={startBackup}
        />
        <Row
          label="Restore"
          description="Replace everything with a backup"
          leading={<Icon icon={ClockCounterClockwiseIcon} size={22} />}
          disabled={isBusy}
          onPress={startRestore}
        />
      </RowGroup>
      <FailureSheet
        title="Couldn’t back up"
        mutation={backupMutation}
        describeFailure={describeBackupFailure}
      >
        <Button label="Try again" onPress={startBackup} />
        <ShareDatabaseButton />
      </FailureSheet>
      <FailureSheet
        title="Couldn’t restore"
        mutation={restoreMutation}
        describeFailure={describeRestoreFailure}
      >
        <Button label="Choose a file" onPress={startRestore} />
      </FailureSheet>
    </Section>
  );
}
