import { addDays, countDaysBetween, type LocalDate } from "@/lib/dates/localDate";

import type { Reminder } from "./reminder";
import { DUE_SOON_DAYS, type ReminderState } from "./status";

/** iOS keeps at most 64 pending notifications. */
const MAX_CHANGE_COUNT = 60;

export interface UpcomingChange {
  reminder: Reminder;
  state: ReminderState;
  date: LocalDate;
}

/** The nearest state changes that the calendar alone will cause. */
export function listUpcomingChanges(
  reminders: readonly Reminder[],
  today: LocalDate,
): UpcomingChange[] {
  const changes: { reminder: Reminder; state: ReminderState; dayCount: number }[] = [];
  for (const reminder of reminders) {
    const { state, dueDate } = reminder.status;
    if (dueDate === null || state === "overdue") continue;
    const remainingDays = countDaysBetween(today, dueDate);
    changes.push({ reminder, state: "overdue", dayCount: remainingDays + 1 });
    if (state === "ok")
      changes.push({
        reminder,
        state: "dueSoon",
        dayCount: remainingDays - DUE_SOON_DAYS[reminder.kind],
      });
  }
  return changes
    .sort((first, second) => first.dayCount - second.dayCount)
    .slice(0, MAX_CHANGE_COUNT)
    .map(({ reminder, state, dayCount }) => ({ reminder, state, date: addDays(today, dayCount) }));
}
