import {
  type DispensedFuel,
  findTank,
  type FuelSystem,
  getAmountUnit,
  getTank,
  listTanks,
  SECOND_FUEL_OPTIONS,
} from "@/lib/fuel/fuelTypes";
import { getAmountFactor } from "@/lib/units/units";

import { isVolumeUnit } from "../cells/units";
import { rankByFrequency } from "../collections";
import type { Problem } from "../problems";
import type { FileFillUp, FillUp } from "../records";
import type { VehicleProfile } from "../source";

const rankFuels = (fillUps: readonly FileFillUp[]) =>
  rankByFrequency(fillUps.map(({ fuelType }) => fuelType));
const findCngUnit = (fillUps: readonly FileFillUp[]) =>
  fillUps.some(({ unit }) => unit === "m3") ? "m3" : "kg";

/** Gives `system` a second tank for the first of `fuels` that can be one, unless it has two already. */
function addSecondFuel(system: FuelSystem, fuels: readonly DispensedFuel[]): FuelSystem {
  if (system.secondFuelType !== null) return system;
  for (const secondFuelType of fuels) {
    const isPlugInHybrid = secondFuelType === "electric" && getTank(system.fuelType) === "petrol";
    const fuelType = isPlugInHybrid ? "hybrid" : system.fuelType;
    if (SECOND_FUEL_OPTIONS[fuelType].includes(secondFuelType))
      return { ...system, fuelType, secondFuelType };
  }
  return system;
}

/** The fuel system of an existing vehicle, with a second tank if `fillUps` need one. */
export function extendFuelSystem(system: FuelSystem, fillUps: readonly FileFillUp[]): FuelSystem {
  const extended = addSecondFuel(system, rankFuels(fillUps));
  const gainsCng = !findTank(system, "cng") && extended.secondFuelType === "cng";
  return gainsCng ? { ...extended, cngUnit: findCngUnit(fillUps) } : extended;
}

/** The fuel system of a new vehicle. Unless `profile` orders the tanks, petrol or diesel is the main one. */
export function inferFuelSystem(
  fillUps: readonly FileFillUp[],
  { tanks = [] }: VehicleProfile,
): FuelSystem {
  const fuels = rankFuels(fillUps);
  const hasUnnamedFuel = fillUps.some(({ fuelType }) => fuelType === null);
  const mainFuel =
    tanks[0]?.fuelType ??
    fuels.find((fuel) => fuel === "diesel" || getTank(fuel) === "petrol") ??
    (hasUnnamedFuel ? undefined : fuels[0]) ??
    "petrol";
  const findCapacity = (fuel: DispensedFuel | null) =>
    tanks.find(({ fuelType }) => fuelType === fuel)?.capacity ?? null;

  const system = addSecondFuel(
    {
      fuelType: mainFuel,
      tankCapacity: findCapacity(mainFuel),
      secondFuelType: null,
      secondTankCapacity: null,
      cngUnit: findCngUnit(fillUps),
    },
    [...fuels, ...tanks.map(({ fuelType }) => fuelType)],
  );
  return { ...system, secondTankCapacity: findCapacity(system.secondFuelType) };
}

/**
 * Puts each fill-up in a tank of `system` and converts it to the stored unit.
 * A liquid fuel without a tank of its own goes in the main tank, if that holds a liquid.
 */
export function assignTanks(fileFillUps: readonly FileFillUp[], system: FuelSystem) {
  const tanks = listTanks(system);
  const fillUps: FillUp[] = [];
  const problems: Problem[] = [];

  for (const fillUp of fileFillUps) {
    const { line, unit } = fillUp;
    const fuelType = fillUp.fuelType ?? tanks[0].defaultFuel;
    const ownTank = tanks.find(({ tank }) => tank === getTank(fuelType));
    const { tank, amountUnit, defaultFuel } = ownTank ?? tanks[0];

    if (getAmountUnit(fuelType, system.cngUnit) !== amountUnit) {
      problems.push({ line, cause: "missingTank" });
    } else if (!isVolumeUnit(unit) && unit !== amountUnit) {
      problems.push({ line, cause: "unitMismatch", value: unit });
    } else {
      if (!ownTank) problems.push({ line, cause: "replacedFuel" });
      const factor = isVolumeUnit(unit) ? getAmountFactor(amountUnit, unit) : 1;
      fillUps.push({
        ...fillUp,
        tank,
        fuelType: ownTank ? fuelType : defaultFuel,
        amount: fillUp.amount * factor,
        unitPrice: fillUp.unitPrice / factor,
      });
    }
  }
  return { fillUps, problems };
}
