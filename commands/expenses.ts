import { eq } from "drizzle-orm";

import { admitReading } from "@/db/odometerCheck";
import { upsertRow } from "@/db/rows";
import { expenses } from "@/db/schema/service";
import { getExpense } from "@/db/services";
import type { ExpenseInput } from "@/lib/service/expenseForm";

import type { CommandContext } from "./context";
import { deletePhotos, writeWithPhotos } from "./photos";
import { syncReminders } from "./reminderSync";

/**
 * Creates an expense, or replaces the one with `input.id`, and returns its id.
 * Throws OdometerConflictError when the odometer is out of order.
 */
export async function saveExpense(
  context: CommandContext,
  { photo, ...input }: ExpenseInput & { id?: string },
): Promise<string> {
  const { database, generateId } = context;
  const { vehicleId, date, odometerKm } = input;
  const previous = input.id === undefined ? undefined : getExpense(database, input.id);
  const id = input.id ?? generateId();

  await writeWithPhotos(
    context,
    { photos: [photo], previousPaths: [previous?.photoPath] },
    ([photoPath = null]) => {
      if (odometerKm !== null) admitReading(database, { id, vehicleId, date, odometerKm });
      upsertRow(database, expenses, { ...input, id, photoPath, needsReview: false });
    },
  );
  await syncReminders(context);
  return id;
}

export async function deleteExpense(context: CommandContext, id: string): Promise<void> {
  const { photoPath } = getExpense(context.database, id);
  context.database.delete(expenses).where(eq(expenses.id, id)).run();
  await deletePhotos(context, [photoPath]);
  await syncReminders(context);
}
