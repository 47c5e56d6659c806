import type { CommandContext } from "@/commands/context";
import { runTransaction } from "@/db/database";
import { listPaymentMethods } from "@/db/paymentMethods";
import { insertRows } from "@/db/rows";
import { fuelEntries } from "@/db/schema/fuel";
import { type Vehicle, vehicles } from "@/db/schema/vehicles";
import { addDays, toLocalDate } from "@/lib/dates/localDate";
import { listTanks } from "@/lib/fuel/fuelTypes";
import { computeIntervals } from "@/lib/fuel/intervals";
import { toMilli } from "@/lib/units/money";

import { createRandom } from "./random";

const PARTIAL_FILL_UP_PERIOD = 9;

export interface HistoryProfile {
  vehicle: Pick<Vehicle, "id" | "name" | "type" | "make" | "fuelType" | "tankCapacity"> &
    Partial<Vehicle>;
  seed: number;
  entryCount: number;
  daysPerEntry: number;
  kmPerEntry: number;
  kmPerAmount: number;
  stations: { name: string; unitPrice: number }[];
}

/** Inserts a vehicle with a plausible fuel history that ends yesterday. */
export function insertVehicleWithHistory(
  { database, clock }: CommandContext,
  profile: HistoryProfile,
): void {
  const getRandom = createRandom(profile.seed);
  const yesterday = addDays(toLocalDate(clock.getNow()), -1);
  const paymentMethods = listPaymentMethods(database);
  const vehicle: Vehicle = {
    secondFuelType: null,
    secondTankCapacity: null,
    cngUnit: "kg",
    startOdometerKm: 0,
    plate: null,
    isArchived: false,
    createdAt: profile.seed,
    ...profile.vehicle,
  };
  const [{ tank, defaultFuel }] = listTanks(vehicle);
  let odometerKm = vehicle.startOdometerKm;
  let usedAmount = 0;

  const entries = Array.from({ length: profile.entryCount }, (_, index) => {
    const remainingCount = profile.entryCount - 1 - index;
    const day = addDays(yesterday, -Math.round(remainingCount * profile.daysPerEntry));
    const winterFactor = 1 + 0.05 * Math.cos(((Number(day.slice(5, 7)) - 1) * Math.PI) / 6);
    const isFull = remainingCount % PARTIAL_FILL_UP_PERIOD !== 2;
    const followsPartial = remainingCount % PARTIAL_FILL_UP_PERIOD === 1;
    const distanceKm = Math.round(
      profile.kmPerEntry * getRandom(0.85, 1.1) * (followsPartial ? 0.5 : 1),
    );
    odometerKm += distanceKm;
    usedAmount += (distanceKm / profile.kmPerAmount) * winterFactor * getRandom(0.94, 1.06);
    const amount = Number((isFull ? usedAmount : usedAmount / 2).toFixed(2));
    usedAmount -= amount;

    const station = profile.stations[Math.floor(getRandom() ** 2 * profile.stations.length)];
    const unitPrice = Number(
      ((station?.unitPrice ?? 0) * (1 + 0.04 * Math.sin(remainingCount / 6))).toFixed(3),
    );
    return {
      id: `${vehicle.id}-fuel-${index}`,
      vehicleId: vehicle.id,
      date: `${day}T${Math.floor(getRandom(10, 20))}:${Math.floor(getRandom(10, 60))}:00`,
      odometerKm,
      needsReview: false,
      fuelType: defaultFuel,
      tank,
      amount,
      unitPrice,
      totalMilli: toMilli(amount * unitPrice, 2),
      isFull,
      missedPrevious: false,
      paymentMethodId: paymentMethods[isFull ? 0 : 1]?.id ?? null,
      stationName: station?.name ?? null,
      stationId: null,
      notes: null,
      receiptPath: null,
      ocrConfirmed: false,
      createdAt: index,
    };
  });

  const intervals = computeIntervals(entries);
  const rows = entries.map((entry, index) => ({
    ...entry,
    intervalKm: intervals[index]?.distanceKm ?? null,
    intervalAmount: intervals[index]?.amount ?? null,
  }));
  runTransaction(database, () => {
    insertRows(database, vehicles, [vehicle]);
    insertRows(database, fuelEntries, rows);
  });
}
