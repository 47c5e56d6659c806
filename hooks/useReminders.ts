import { getRecentKmPerDay } from "@/db/recentDriving";
import { getReminderRule, listReminders } from "@/db/reminders";
import { listVehicles } from "@/db/vehicles";
import type { LocalDate } from "@/lib/dates/localDate";
import { predictDueDate, type Reminder } from "@/lib/reminders/reminder";

import { useDatabaseQuery, useSnapshotQuery } from "./useDatabaseQuery";
import { useToday } from "./useToday";

export type PredictedReminder = Reminder & { predictedDate: LocalDate | null };

/** The reminders of one vehicle, or all active ones, most urgent first. */
export function useReminders(vehicleId: string | null) {
  const today = useToday();
  return useDatabaseQuery(["reminders", today, vehicleId], (database): PredictedReminder[] => {
    const kmPerDay = getRecentKmPerDay(database, today, vehicleId);
    return listReminders(database, today, vehicleId).map((reminder) => ({
      ...reminder,
      predictedDate: predictDueDate(reminder.status, kmPerDay.get(reminder.vehicleId), today),
    }));
  });
}

export type ReminderSnapshot = NonNullable<ReturnType<typeof useReminderSnapshot>["data"]>;

export function useReminderSnapshot(reminderId: string | undefined) {
  return useSnapshotQuery(["reminderSnapshot", reminderId], (database) => ({
    stored: reminderId === undefined ? null : getReminderRule(database, reminderId),
    vehicles: listVehicles(database),
  }));
}
