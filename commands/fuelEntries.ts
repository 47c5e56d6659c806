import { runTransaction } from "@/db/database";
import { getFuelEntry, insertFuelEntry, removeFuelEntry } from "@/db/fuelEntries";
import { admitReading } from "@/db/odometerCheck";
import { getVehicle } from "@/db/vehicles";
import type { FuelEntryInput } from "@/lib/fuel/fuelForm";
import { findTank } from "@/lib/fuel/fuelTypes";

import type { CommandContext } from "./context";
import { deletePhotos, writeWithPhotos } from "./photos";
import { syncVehicleReminders } from "./reminderSync";

/**
 * Creates a fill-up, or replaces the one with `input.id`, and returns its id.
 * Throws OdometerConflictError when the odometer is out of order.
 */
export async function saveFuelEntry(
  context: CommandContext,
  { receipt, ...input }: FuelEntryInput & { id?: string },
): Promise<string> {
  const { database, clock, generateId } = context;
  const tank = findTank(getVehicle(database, input.vehicleId), input.fuelType)?.tank;
  if (!tank)
    throw new Error(`Vehicle ${input.vehicleId} has no tank for fuelType ${input.fuelType}`);

  const previous = input.id === undefined ? undefined : getFuelEntry(database, input.id);
  const entry = {
    ...input,
    id: input.id ?? generateId(),
    tank,
    needsReview: false,
    createdAt: previous?.createdAt ?? clock.getNow().getTime(),
  };

  await writeWithPhotos(
    context,
    { photos: [receipt], previousPaths: [previous?.receiptPath] },
    ([receiptPath = null]) => {
      admitReading(database, entry);
      // An edit can move the entry to another date or tank, so both positions are refreshed.
      if (previous) removeFuelEntry(database, previous);
      insertFuelEntry(database, { ...entry, receiptPath });
    },
  );
  await syncVehicleReminders(context, entry.vehicleId);
  if (previous && previous.vehicleId !== entry.vehicleId) {
    await syncVehicleReminders(context, previous.vehicleId);
  }
  return entry.id;
}

export async function deleteFuelEntry(context: CommandContext, id: string): Promise<void> {
  const { database } = context;
  const entry = getFuelEntry(database, id);
  runTransaction(database, () => removeFuelEntry(database, entry));
  await deletePhotos(context, [entry.receiptPath]);
  await syncVehicleReminders(context, entry.vehicleId);
}
