import { countDaysBetween, type LocalDate } from "@/lib/dates/localDate";
import type { Settings } from "@/lib/settings/settings";

const SUGGESTION_DAYS = 60;

/** True once 60 days have passed since the first record, the last backup and the last dismissal. */
export function isBackupDue(
  { lastBackupDate, backupDismissedDate }: Settings,
  firstRecordDate: LocalDate,
  today: LocalDate,
): boolean {
  return [firstRecordDate, lastBackupDate, backupDismissedDate].every(
    (date) => date === null || countDaysBetween(date, today) >= SUGGESTION_DAYS,
  );
}
