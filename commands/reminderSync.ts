import {
  listDeliveredNotificationIds,
  replaceNotificationRecords,
} from "@/db/reminderNotifications";
import { listReminders } from "@/db/reminders";
import { type LocalDate, toInstant, toLocalDate } from "@/lib/dates/localDate";
import { type Reminder, summarizeReminder } from "@/lib/reminders/reminder";
import type { ReminderState } from "@/lib/reminders/status";
import { listUpcomingChanges, type UpcomingChange } from "@/lib/reminders/upcomingChanges";
import type { LocalNotification, PendingNotification } from "@/services/notifier";

import type { CommandContext } from "./context";

const NOTIFIED_STATES = ["dueSoon", "overdue"] as const;
const DELIVERY_TIME = "09:00:00";
/** More simultaneous changes than this, as after an import, are announced in one notification. */
const MAX_SEPARATE_NOTIFICATION_COUNT = 10;

interface PlannedNotification extends UpcomingChange, PendingNotification {
  deliverAt: number;
}

function getNotificationId(
  reminder: Reminder,
  state: ReminderState = reminder.status.state,
): string {
  return `${reminder.id}:${state}`;
}

function planNotification({ reminder, state, date }: UpcomingChange): PlannedNotification {
  const deliverAt = toInstant(`${date}T${DELIVERY_TIME}`).getTime();
  const revision = [
    deliverAt,
    reminder.vehicleName,
    reminder.type,
    reminder.kind === "document" && reminder.name,
  ].join();
  return { reminder, state, date, id: getNotificationId(reminder, state), deliverAt, revision };
}

/** The notification for `reminder`, worded for being read on `date`. */
function createNotification(
  context: CommandContext,
  id: string,
  reminder: Reminder,
  date: LocalDate,
): LocalNotification {
  return {
    id,
    reminderId: reminder.id,
    title: reminder.vehicleName ?? context.translate("documents.vault"),
    body: summarizeReminder(reminder, date, context),
  };
}

function updateSchedule(
  context: CommandContext,
  planned: PlannedNotification[],
  pending: PendingNotification[],
) {
  const { notifier } = context;
  const plannedIds = new Set(planned.map(({ id }) => id));
  const pendingRevisions = new Map(pending.map(({ id, revision }) => [id, revision]));
  const cancellations = pending
    .filter(({ id }) => !plannedIds.has(id))
    .map(({ id }) => notifier.cancelNotification(id));
  const additions = planned
    .filter(({ id, revision }) => pendingRevisions.get(id) !== revision)
    .map(({ id, revision, reminder, date, deliverAt }) => {
      const byDate: Reminder = { ...reminder, status: { ...reminder.status, decidedBy: "date" } };
      return notifier.scheduleNotification(
        { ...createNotification(context, id, byDate, date), revision },
        new Date(deliverAt),
      );
    });
  return Promise.all([...cancellations, ...additions]);
}

async function announceChanges(
  context: CommandContext,
  changed: Reminder[],
  today: LocalDate,
): Promise<void> {
  const { notifier, translate } = context;
  if (changed.length > MAX_SEPARATE_NOTIFICATION_COUNT) {
    const body = translate("reminders.attentionCount", { count: changed.length });
    return notifier.showNotification({
      id: "summary",
      reminderId: null,
      title: translate("reminders.title"),
      body,
    });
  }
  for (const reminder of changed) {
    await notifier.showNotification(
      createNotification(context, getNotificationId(reminder), reminder, today),
    );
  }
}

async function reconcileNotifications(context: CommandContext): Promise<void> {
  const { database, notifier, clock } = context;
  const [permission, pending] = await Promise.all([
    notifier.getPermission(),
    notifier.listPendingNotifications(),
  ]);
  const isGranted = permission === "granted";

  // There is no await between reading and recording, so overlapping calls cannot notify twice.
  const now = clock.getNow().getTime();
  const today = toLocalDate(now);
  const reminders = listReminders(database, today);
  const deliveredIds = listDeliveredNotificationIds(database, now);
  const due = reminders.filter((reminder) => reminder.status.state !== "ok");
  const changed = isGranted
    ? due.filter((reminder) => !deliveredIds.has(getNotificationId(reminder)))
    : [];
  const planned = isGranted ? listUpcomingChanges(reminders, today).map(planNotification) : [];

  const toRecord = (reminder: Reminder) => ({ id: getNotificationId(reminder), deliverAt: now });
  const deliveredRecords = due.map(toRecord).filter(({ id }) => deliveredIds.has(id));
  replaceNotificationRecords(database, [...deliveredRecords, ...changed.map(toRecord), ...planned]);
  try {
    await updateSchedule(context, planned, pending);
    await announceChanges(context, changed, today);
  } catch (error) {
    // Without their records, the next call sends them again.
    replaceNotificationRecords(database, deliveredRecords);
    throw error;
  }
}

/**
 * Recalculates every reminder, notifies once per change to due soon or overdue, and schedules the
 * changes that dates will cause. Call it after any write that can affect a reminder. It never
 * rejects, because that write has already succeeded.
 */
export function syncReminders(context: CommandContext): Promise<void> {
  return reconcileNotifications(context).catch(context.logError);
}

/** Like `syncReminders`, after a write that changed only the readings of one vehicle. */
export async function syncVehicleReminders(
  context: CommandContext,
  vehicleId: string,
): Promise<void> {
  const now = context.clock.getNow();
  const deliveredIds = listDeliveredNotificationIds(context.database, now.getTime());
  const isUpToDate = listReminders(context.database, toLocalDate(now), vehicleId).every(
    (reminder) =>
      NOTIFIED_STATES.every(
        (state) =>
          deliveredIds.has(getNotificationId(reminder, state)) ===
          (state === reminder.status.state),
      ),
  );
  if (!isUpToDate) await syncReminders(context);
}

export async function enableNotifications(context: CommandContext): Promise<void> {
  await context.notifier.requestPermission();
  await syncReminders(context);
}
