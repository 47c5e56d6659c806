import { eq } from "drizzle-orm";

import { runTransaction } from "@/db/database";
import { matchChain } from "@/db/fuelChain";
import { countChainEntries } from "@/db/fuelEntries";
import { listPhotoPaths } from "@/db/photos";
import { upsertRow } from "@/db/rows";
import { fuelEntries } from "@/db/schema/fuel";
import { type Vehicle, vehicles } from "@/db/schema/vehicles";
import { getVehicle } from "@/db/vehicles";
import { UserFacingError } from "@/lib/errors";
import { findTank, type FuelSystem, listTanks } from "@/lib/fuel/fuelTypes";
import type { VehicleInput } from "@/lib/vehicles/vehicleForm";

import type { CommandContext } from "./context";
import { deletePhotos } from "./photos";
import { syncReminders } from "./reminderSync";
import { syncTracking } from "./tripTracking";

/**
 * Moves the fill-ups of a tank that `updated` no longer has to the tank that replaces it, as when
 * petrol is corrected to diesel. Throws when no new tank with the same unit can take them.
 */
function reassignFuelEntries(
  { database, translate }: CommandContext,
  previous: Vehicle,
  updated: FuelSystem,
): void {
  const addedTanks = listTanks(updated).filter(({ tank }) => !findTank(previous, tank));
  const removedTanks = listTanks(previous).filter(({ tank }) => !findTank(updated, tank));

  removedTanks.forEach((removedTank, index) => {
    const chain = { vehicleId: previous.id, tank: removedTank.tank };
    const count = countChainEntries(database, chain);
    if (count === 0) return;

    const replacement = addedTanks[index];
    if (replacement?.amountUnit !== removedTank.amountUnit) {
      const fuel = translate(`fuel.types.${removedTank.defaultFuel}`);
      throw new UserFacingError(translate("vehicles.form.fuelInUse", { count, fuel }));
    }
    database
      .update(fuelEntries)
      .set({ tank: replacement.tank, fuelType: replacement.defaultFuel })
      .where(matchChain(chain))
      .run();
  });
}

/** Creates a vehicle, or updates the one with `input.id`, and returns its id. */
export async function saveVehicle(
  context: CommandContext,
  input: VehicleInput & { id?: string },
): Promise<string> {
  const { database, clock, generateId } = context;
  const previous = input.id === undefined ? undefined : getVehicle(database, input.id);
  const id = input.id ?? generateId();
  runTransaction(database, () => {
    if (previous) reassignFuelEntries(context, previous, input);
    upsertRow(database, vehicles, {
      ...input,
      id,
      createdAt: previous?.createdAt ?? clock.getNow().getTime(),
    });
  });
  await syncReminders(context);
  return id;
}

/** Deletes the vehicle with all its records and their photos. */
export async function deleteVehicle(context: CommandContext, id: string): Promise<void> {
  const { database } = context;
  const photoPaths = listPhotoPaths(database, id);
  database.delete(vehicles).where(eq(vehicles.id, id)).run();
  await deletePhotos(context, photoPaths);
  await syncTracking(context).catch(context.logError);
  await syncReminders(context);
}
