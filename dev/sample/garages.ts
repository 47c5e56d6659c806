import type { CommandContext } from "@/commands/context";

import { type HistoryProfile, insertVehicleWithHistory } from "./fuelHistory";

export const SAMPLE_VEHICLE_IDS = {
  car: "sample-car",
  motorcycle: "sample-motorcycle",
  ev: "sample-ev",
};

const FUEL_STATIONS = [
  { name: "City Fuel", unitPrice: 1.79 },
  { name: "Northgate", unitPrice: 1.749 },
  { name: "Harbour Road", unitPrice: 1.819 },
];

const CHARGING_STATIONS = [
  { name: "Home", unitPrice: 0.24 },
  { name: "Ring Road Fast Charge", unitPrice: 0.55 },
];

const SAMPLE_PROFILES: HistoryProfile[] = [
  {
    vehicle: {
      id: SAMPLE_VEHICLE_IDS.car,
      name: "Blue Hatch",
      type: "car",
      make: "Volkswagen",
      fuelType: "petrol",
      tankCapacity: 45,
      startOdometerKm: 10_000,
    },
    seed: 1,
    entryCount: 73,
    daysPerEntry: 10,
    kmPerEntry: 480,
    kmPerAmount: 14.2,
    stations: FUEL_STATIONS,
  },
  {
    vehicle: {
      id: SAMPLE_VEHICLE_IDS.motorcycle,
      name: "Duke 390",
      type: "motorcycle",
      make: "KTM",
      fuelType: "octane",
      tankCapacity: 13.4,
      startOdometerKm: 120,
    },
    seed: 2,
    entryCount: 34,
    daysPerEntry: 22,
    kmPerEntry: 260,
    kmPerAmount: 28.4,
    stations: FUEL_STATIONS,
  },
  {
    vehicle: {
      id: SAMPLE_VEHICLE_IDS.ev,
      name: "Model 3",
      type: "ev",
      make: "Tesla",
      fuelType: "electric",
      tankCapacity: 60,
      startOdometerKm: 4200,
    },
    seed: 3,
    entryCount: 122,
    daysPerEntry: 6,
    kmPerEntry: 250,
    kmPerAmount: 6.7,
    stations: CHARGING_STATIONS,
  },
];

export function insertSampleGarage(context: CommandContext): void {
  for (const profile of SAMPLE_PROFILES) insertVehicleWithHistory(context, profile);
}

const FLEET_MAKES = ["Ford", "Mercedes-Benz", "Renault", "Iveco", "Tata", "Toyota", "Isuzu"];

/** Inserts vans with the ids `fleet-0`, `fleet-1` and so on. Every tenth is electric. */
export function insertFleet(
  context: CommandContext,
  vehicleCount: number,
  entriesPerVehicle: number,
): void {
  for (let index = 0; index < vehicleCount; index++) {
    const isElectric = index % 10 === 9;
    insertVehicleWithHistory(context, {
      vehicle: {
        id: `fleet-${index}`,
        name: index === 0 ? "Airport Long Wheelbase Refrigerated Van 1" : `Van ${index + 1}`,
        type: "fleet",
        make: FLEET_MAKES[index % FLEET_MAKES.length] ?? null,
        fuelType: isElectric ? "electric" : "diesel",
        tankCapacity: 80,
        plate: `FL ${1001 + index}`,
      },
      seed: index + 1,
      entryCount: entriesPerVehicle,
      daysPerEntry: 3,
      kmPerEntry: isElectric ? 220 : 520,
      kmPerAmount: isElectric ? 4 : 9 + (index % 13) / 4,
      stations: isElectric ? CHARGING_STATIONS : FUEL_STATIONS,
    });
  }
}
