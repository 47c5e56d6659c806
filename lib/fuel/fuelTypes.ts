import type { AmountUnit, CngUnit } from "@/lib/units/units";
import type { Translate } from "@/locales";

export const FUEL_TYPES = [
  "petrol",
  "octane",
  "diesel",
  "cng",
  "lpg",
  "hybrid",
  "electric",
] as const;
/** What a vehicle runs on. */
export type FuelType = (typeof FUEL_TYPES)[number];

export const DISPENSED_FUELS = ["petrol", "octane", "diesel", "cng", "lpg", "electric"] as const;
/** What a pump or charger sells. A hybrid takes petrol. */
export type DispensedFuel = (typeof DISPENSED_FUELS)[number];

/** Identifies one efficiency chain of a vehicle. Petrol and octane share a tank. */
export type Tank = Exclude<DispensedFuel, "octane">;

export interface FuelSystem {
  fuelType: FuelType;
  tankCapacity: number | null;
  secondFuelType: DispensedFuel | null;
  secondTankCapacity: number | null;
  cngUnit: CngUnit;
}

export interface VehicleTank {
  tank: Tank;
  defaultFuel: DispensedFuel;
  /** In `amountUnit`. */
  capacity: number | null;
  amountUnit: AmountUnit;
}

export function getTank(fuelType: FuelType): Tank {
  return fuelType === "octane" || fuelType === "hybrid" ? "petrol" : fuelType;
}

export function getAmountUnit(fuelType: FuelType, cngUnit: CngUnit): AmountUnit {
  if (fuelType === "electric") return "kWh";
  return fuelType === "cng" ? cngUnit : "L";
}

/** The main tank, then the second tank if there is one. */
export function listTanks(vehicle: FuelSystem): [VehicleTank, ...VehicleTank[]] {
  const describeTank = (fuelType: FuelType, capacity: number | null): VehicleTank => ({
    tank: getTank(fuelType),
    defaultFuel: fuelType === "hybrid" ? "petrol" : fuelType,
    capacity,
    amountUnit: getAmountUnit(fuelType, vehicle.cngUnit),
  });
  const mainTank = describeTank(vehicle.fuelType, vehicle.tankCapacity);
  return vehicle.secondFuelType
    ? [mainTank, describeTank(vehicle.secondFuelType, vehicle.secondTankCapacity)]
    : [mainTank];
}

export function findTank(vehicle: FuelSystem, fuelType: FuelType): VehicleTank | undefined {
  return listTanks(vehicle).find(({ tank }) => tank === getTank(fuelType));
}

/** The fuels that a fill-up of `vehicle` can have. */
export function listAcceptedFuels(vehicle: FuelSystem): DispensedFuel[] {
  return listTanks(vehicle).flatMap(({ tank }) =>
    DISPENSED_FUELS.filter((fuel) => getTank(fuel) === tank),
  );
}

/** Such as "Petrol + LPG". */
export function describeFuels(
  { fuelType, secondFuelType }: FuelSystem,
  translate: Translate,
): string {
  const fuels = secondFuelType ? [fuelType, secondFuelType] : [fuelType];
  return fuels.map((fuel) => translate(`fuel.types.${fuel}`)).join(" + ");
}

export const SECOND_FUEL_OPTIONS: Record<FuelType, readonly DispensedFuel[]> = {
  petrol: ["lpg", "cng"],
  octane: ["lpg", "cng"],
  diesel: ["lpg", "cng", "electric"],
  cng: ["petrol", "octane"],
  lpg: ["petrol", "octane"],
  hybrid: ["electric", "lpg", "cng"],
  electric: ["petrol"],
};
