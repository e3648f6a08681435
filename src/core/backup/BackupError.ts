export type BackupErrorReason =
  "truncated" | "foreign" | "inconsistent" | "newer" | "oversized";

export class BackupError extends Error {
  readonly reason: BackupErrorReason;
  /** Names the faulty record of an inconsistent backup, for the app's user. */
  readonly detail: string | undefined;

  constructor(reason: BackupErrorReason, detail?: string) {
    super(`Backup is ${reason}${detail ? `: ${detail}` : ""}`);
    this.reason = reason;
    this.detail = detail;
  }
}

export function assertConsistent(
  condition: boolean,
  detail: string,
): asserts condition {
  if (!condition) throw new BackupError("inconsistent", detail);
}
