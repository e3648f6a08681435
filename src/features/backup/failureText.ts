import { BackupError, type BackupErrorReason } from "@/core/backup/BackupError";
import { MAX_BACKUP_MB } from "@/core/backup/backupSchema";

export interface FailureText {
  title: string;
  message: string;
}

const REFUSALS: Record<BackupErrorReason, FailureText> = {
  truncated: {
    title: "This backup is incomplete",
    message:
      "The file is cut off or broken. Copy or download it again, or choose another backup.",
  },
  foreign: {
    title: "This is not a Sawmap backup",
    message:
      "Choose a file made with “Back up”. Its name starts with “sawmap-backup”.",
  },
  inconsistent: {
    title: "This backup has inconsistent data",
    message: "Choose another backup.",
  },
  newer: {
    title: "This backup is from a newer Sawmap",
    message: "Update the app, then restore it again.",
  },
  oversized: {
    title: "This file is too large",
    message: `A backup can have up to ${MAX_BACKUP_MB} MB.`,
  },
};

export function describeRestoreFailure(error: Error): FailureText {
  if (!(error instanceof BackupError)) {
    return {
      title: "The backup could not be read or saved",
      message:
        "Check that the file is on this phone and that there is free storage, then try again.",
    };
  }
  const { title, message } = REFUSALS[error.reason];
  return {
    title,
    message: error.detail ? `${error.detail} ${message}` : message,
  };
}

export function describeBackupFailure(error: Error): FailureText {
  if (!(error instanceof BackupError)) {
    return {
      title: "The file could not be created or shared",
      message: "Check that your phone has free storage, then try again.",
    };
  }
  if (error.reason === "oversized") {
    return {
      title: "There is too much data for one backup",
      message: `${REFUSALS.oversized.message} Delete projects that you no longer need, then try again.`,
    };
  }
  return {
    title: "Some of your data is inconsistent",
    message: `${error.detail} Correct or delete it, then try again.`,
  };
}
