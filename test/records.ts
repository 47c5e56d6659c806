import type { CommandContext } from "@/commands/context";
import { saveDocument } from "@/commands/documents";
import { saveExpense } from "@/commands/expenses";
import { saveFuelEntry } from "@/commands/fuelEntries";
import { createReminders } from "@/commands/reminders";
import { saveService } from "@/commands/services";
import { saveVehicle } from "@/commands/vehicles";
import { addDays } from "@/lib/dates/localDate";
import type { DocumentInput } from "@/lib/documents/documentForm";
import type { FuelEntryInput } from "@/lib/fuel/fuelForm";
import type { PhotoInput } from "@/lib/photos/photoInput";
import type { ReminderInput } from "@/lib/reminders/reminderForm";
import type { ExpenseInput } from "@/lib/service/expenseForm";
import type { ServiceInput } from "@/lib/service/serviceForm";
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

/** Saves an oil change with 50.00 of labor. */
export function addService(
  context: CommandContext,
  vehicleId: string,
  overrides: Partial<ServiceInput> & { id?: string } = {},
) {
  return saveService(context, {
    vehicleId,
    date: "2027-01-05",
    types: ["oilChange"],
    odometerKm: null,
    parts: [],
    laborMilli: 50_000,
    workshop: null,
    invoice: null,
    notes: null,
    ...overrides,
  });
}

/** Saves a toll of 5.00, and returns its id. */
export function addExpense(
  context: CommandContext,
  vehicleId: string,
  overrides: Partial<ExpenseInput> & { id?: string } = {},
) {
  return saveExpense(context, {
    vehicleId,
    date: "2027-01-05",
    category: "toll",
    costMilli: 5000,
    odometerKm: null,
    notes: null,
    photo: null,
    ...overrides,
  });
}

/** Creates an oil change reminder. `overrides` must give an interval. */
export function addReminder(
  context: CommandContext,
  vehicleId: string,
  overrides: Partial<ReminderInput>,
) {
  return createReminders(context, {
    vehicleIds: [vehicleId],
    type: "oilChange",
    everyKm: null,
    everyMonths: null,
    lastDate: null,
    lastOdometerKm: null,
    ...overrides,
  });
}

/** Saves a personal insurance document, and returns its id. */
export function addDocument(
  context: CommandContext,
  overrides: Partial<DocumentInput> & { id?: string } = {},
) {
  return saveDocument(context, {
    type: "insurance",
    vehicleId: null,
    name: null,
    number: null,
    expiryDate: null,
    photos: [],
    ...overrides,
  });
}
