import { toMilli } from "@/lib/units/money";
import type { AmountUnit } from "@/lib/units/units";

/** What one tank of a vehicle uses, averaged over all the distance driven. */
export interface ConsumptionRate {
  amountPerKm: number;
  amountUnit: AmountUnit;
  unitPrice: number;
}

export interface TripEstimate {
  /** One item for each tank that has an average. */
  estimatedFuel: { amount: number; amountUnit: AmountUnit }[];
  /** Null when no tank has an average. */
  estimatedCostMilli: number | null;
}

export function estimateTrip(rates: readonly ConsumptionRate[], distanceKm: number): TripEstimate {
  const costPerKm = rates.reduce((sum, rate) => sum + rate.amountPerKm * rate.unitPrice, 0);
  return {
    estimatedFuel: rates.map(({ amountPerKm, amountUnit }) => ({
      amount: amountPerKm * distanceKm,
      amountUnit,
    })),
    estimatedCostMilli: rates.length > 0 ? toMilli(costPerKm * distanceKm) : null,
  };
}

interface TripDistance {
  vehicleId: string;
  distanceKm: number;
}

/** A trip that stays with its vehicle keeps the consumption and price of its `previous` estimate. */
export function estimateEditedTrip(
  rates: readonly ConsumptionRate[],
  { vehicleId, distanceKm }: TripDistance,
  previous: (TripDistance & TripEstimate) | null,
): TripEstimate {
  if (previous?.vehicleId !== vehicleId || !previous.estimatedCostMilli)
    return estimateTrip(rates, distanceKm);
  const factor = distanceKm / previous.distanceKm;
  return {
    estimatedFuel: previous.estimatedFuel.map((fuel) => ({
      ...fuel,
      amount: fuel.amount * factor,
    })),
    estimatedCostMilli: Math.round(previous.estimatedCostMilli * factor),
  };
}
