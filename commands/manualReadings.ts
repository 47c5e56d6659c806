import { eq } from "drizzle-orm";

import { runTransaction } from "@/db/database";
import { admitReading } from "@/db/odometerCheck";
import { manualReadings } from "@/db/schema/odometer";
import type { LocalDateTime } from "@/lib/dates/localDate";

import type { CommandContext } from "./context";
import { syncReminders } from "./reminderSync";

interface ManualReadingInput {
  vehicleId: string;
  date: LocalDateTime;
  odometerKm: number;
}

/** Throws OdometerConflictError when the odometer is out of order. */
export async function saveManualReading(
  context: CommandContext,
  input: ManualReadingInput,
): Promise<void> {
  const { database, generateId } = context;
  runTransaction(database, () => {
    admitReading(database, input);
    database
      .insert(manualReadings)
      .values({ ...input, id: generateId() })
      .run();
  });
  await syncReminders(context);
}

export async function deleteManualReading(context: CommandContext, id: string): Promise<void> {
  context.database.delete(manualReadings).where(eq(manualReadings.id, id)).run();
  await syncReminders(context);
}
