import type { CommandContext } from "@/commands/context";
import { saveFuelEntry } from "@/commands/fuelEntries";
import { saveVehicle } from "@/commands/vehicles";
import { addDays } from "@/lib/dates/localDate";
import type { FuelEntryInput } from "@/lib/fuel/fuelForm";
import type { PhotoInput } from "@/lib/photos/photoInput";
import { toMilli } from "@/lib/units/money";
import type { VehicleInput } from "@/lib/vehicles/vehicleForm";

/** Saves a petrol car named "Blue Hatch" that starts at 10,000 km, and returns its id. */
export function addVehicle(
  context: CommandContext,
  overrides: Partial<VehicleInput> & { id?: string } = {},
) {
  return saveVehicle(context, {
    name: "Blue Hatch",
    type: "car",
    make: null,
    fuelType: "petrol",
    tankCapacity: 45,
    secondFuelType: null,
    secondTankCapacity: null,
    cngUnit: "kg",
    startOdometerKm: 10_000,
    plate: null,
    isArchived: false,
    ...overrides,
  });
}

type FillUp = Partial<FuelEntryInput> & { id?: string; odometerKm: number };

/** Saves a full petrol fill-up of 40 L at 1.50, and returns its id. */
export function addFillUp(context: CommandContext, vehicleId: string, fillUp: FillUp) {
  const { amount = 40, unitPrice = 1.5 } = fillUp;
  return saveFuelEntry(context, {
    vehicleId,
    fuelType: "petrol",
    date: "2027-01-07T12:00:00",
    amount,
    unitPrice,
    totalMilli: toMilli(amount * unitPrice, 2),
    isFull: true,
    missedPrevious: false,
    paymentMethodId: null,
    stationName: null,
    stationId: null,
    notes: null,
    receipt: null,
    ocrConfirmed: false,
    ...fillUp,
  });
}

/** Saves `fillUps` on consecutive days from 1 December 2026, and returns their ids. */
export async function addFillUps(context: CommandContext, vehicleId: string, fillUps: FillUp[]) {
  const ids: string[] = [];
  for (const [index, fillUp] of fillUps.entries()) {
    ids.push(
      await addFillUp(context, vehicleId, {
        date: `${addDays("2026-12-01", index)}T12:00:00`,
        ...fillUp,
      }),
    );
  }
  return ids;
}

/** Writes a photo to the cache, as the photo picker does. */
export async function createPickedPhoto(
  { fileStore, generateId }: CommandContext,
  content: string | Uint8Array = "photo",
): Promise<PhotoInput> {
  const uri = fileStore.getCacheUri(`${generateId()}.jpg`);
  await fileStore.writeFile(uri, content);
  return { kind: "picked", uri };
}

export function listStoredPhotos({ fileStore }: CommandContext) {
  return fileStore.listFiles(fileStore.getDocumentUri("photos"));
}
