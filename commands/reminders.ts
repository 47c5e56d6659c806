import { eq } from "drizzle-orm";

import { runTransaction } from "@/db/database";
import { getOdometerKmOn } from "@/db/odometerCheck";
import { findEqualReminderRule, getReminderRule } from "@/db/reminders";
import { upsertRow } from "@/db/rows";
import { reminders } from "@/db/schema/reminders";
import { getVehicle } from "@/db/vehicles";
import { toLocalDate } from "@/lib/dates/localDate";
import type { ReminderInput } from "@/lib/reminders/reminderForm";
import { listSuggestedReminders } from "@/lib/reminders/suggestions";

import type { CommandContext } from "./context";
import { syncReminders } from "./reminderSync";

type LastDone = Partial<Pick<ReminderInput, "lastDate" | "lastOdometerKm">>;

/** Completes what the user said about the last service: today, and the odometer on that date. */
function resolveStart(
  { database, clock }: CommandContext,
  vehicleId: string,
  { lastDate = null, lastOdometerKm = null }: LastDone,
) {
  const startDate = lastDate ?? toLocalDate(clock.getNow());
  return {
    startDate,
    startOdometerKm: lastOdometerKm ?? getOdometerKmOn(database, vehicleId, startDate),
    isStartAssumed: lastDate === null && lastOdometerKm === null,
  };
}

/**
 * Creates one reminder for each vehicle. A typed odometer applies only to a single vehicle.
 * A vehicle that already has an equal reminder keeps it, with the typed start if there is one.
 */
export async function createReminders(
  context: CommandContext,
  input: ReminderInput,
): Promise<void> {
  const { database, generateId } = context;
  const { vehicleIds, type, everyKm, everyMonths, lastDate } = input;
  runTransaction(database, () => {
    for (const vehicleId of vehicleIds) {
      const start = resolveStart(
        context,
        vehicleId,
        vehicleIds.length === 1 ? input : { lastDate },
      );
      const rule = { vehicleId, type, everyKm, everyMonths };
      const existing = findEqualReminderRule(database, rule);
      if (existing && start.isStartAssumed) continue;
      upsertRow(database, reminders, { ...rule, ...start, id: existing?.id ?? generateId() });
    }
  });
  await syncReminders(context);
}

export async function updateReminder(
  context: CommandContext,
  id: string,
  input: ReminderInput,
): Promise<void> {
  const { type, everyKm, everyMonths } = input;
  const stored = getReminderRule(context.database, id);
  const start = resolveStart(context, stored.vehicleId, input);
  const keepsStart = start.isStartAssumed && stored.isStartAssumed;
  upsertRow(context.database, reminders, {
    ...stored,
    type,
    everyKm,
    everyMonths,
    ...(!keepsStart && start),
  });
  await syncReminders(context);
}

export async function addSuggestedReminders(
  context: CommandContext,
  vehicleId: string,
): Promise<void> {
  const { database, settings, generateId } = context;
  const start = resolveStart(context, vehicleId, {});
  const suggestions = listSuggestedReminders(
    getVehicle(database, vehicleId),
    settings.distanceUnit,
  );
  database
    .insert(reminders)
    .values(
      suggestions.map((suggestion) => ({ ...suggestion, ...start, id: generateId(), vehicleId })),
    )
    .run();
  await syncReminders(context);
}

export async function deleteReminder(context: CommandContext, id: string): Promise<void> {
  context.database.delete(reminders).where(eq(reminders.id, id)).run();
  await syncReminders(context);
}
