import { eq } from "drizzle-orm";

import { admitReading } from "@/db/odometerCheck";
import { listReminders } from "@/db/reminders";
import { serviceRecords } from "@/db/schema/service";
import { getServiceVisit, insertServiceVisits } from "@/db/services";
import { toLocalDate } from "@/lib/dates/localDate";
import type { ServiceInput } from "@/lib/service/serviceForm";
import type { ServiceType } from "@/lib/service/serviceTypes";

import type { CommandContext } from "./context";
import { deletePhotos, writeWithPhotos } from "./photos";
import { syncReminders } from "./reminderSync";

interface SavedService {
  id: string;
  /** The types of the reminders that now count from this service. */
  resetTypes: ServiceType[];
}

/**
 * Creates a service visit, or replaces the one with `input.id`.
 * Throws OdometerConflictError when the odometer is out of order.
 */
export async function saveService(
  context: CommandContext,
  { invoice, ...input }: ServiceInput & { id?: string },
): Promise<SavedService> {
  const { database, clock, generateId } = context;
  const { vehicleId, date, odometerKm } = input;
  const previous = input.id === undefined ? undefined : getServiceVisit(database, input.id);
  const id = input.id ?? generateId();

  await writeWithPhotos(
    context,
    { photos: [invoice], previousPaths: [previous?.invoicePath] },
    ([invoicePath = null]) => {
      if (odometerKm !== null) admitReading(database, { id, vehicleId, date, odometerKm });
      database.delete(serviceRecords).where(eq(serviceRecords.id, id)).run();
      insertServiceVisits(database, [{ ...input, id, invoicePath, needsReview: false }]);
    },
  );
  await syncReminders(context);

  const resetReminders = listReminders(database, toLocalDate(clock.getNow()), vehicleId).filter(
    (reminder) => reminder.kind === "service" && reminder.lastServiceId === id,
  );
  return { id, resetTypes: resetReminders.map((reminder) => reminder.type) };
}

export async function deleteService(context: CommandContext, id: string): Promise<void> {
  const { invoicePath } = getServiceVisit(context.database, id);
  context.database.delete(serviceRecords).where(eq(serviceRecords.id, id)).run();
  await deletePhotos(context, [invoicePath]);
  await syncReminders(context);
}
