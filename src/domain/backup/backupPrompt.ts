import { DAY_MS } from '../localTime';

const BACKUP_INTERVAL_MS = 30 * DAY_MS;

interface BackupHistory {
  /** When the user entered the oldest record, or null when there is none. */
  firstRecordAt: number | null;
  lastBackupAt: number | null;
  dismissedAt: number | null;
}

/** The interval counts from the latest of the three events, so a new user is not prompted. */
export function isBackupDue(
  { firstRecordAt, lastBackupAt, dismissedAt }: BackupHistory,
  now: number,
): boolean {
  return (
    firstRecordAt !== null &&
    now - Math.max(firstRecordAt, lastBackupAt ?? 0, dismissedAt ?? 0) >= BACKUP_INTERVAL_MS
  );
}
