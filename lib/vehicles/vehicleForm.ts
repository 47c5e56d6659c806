import { z } from "zod";

import type { Localization } from "@/lib/format/localization";
import {
  DISPENSED_FUELS,
  FUEL_TYPES,
  type FuelSystem,
  type FuelType,
  getAmountUnit,
  SECOND_FUEL_OPTIONS,
} from "@/lib/fuel/fuelTypes";
import { type Codecs, preserveStoredValue } from "@/lib/input/codecs";
import { createFieldSchemas, MAX_AMOUNT, MAX_DISTANCE_KM } from "@/lib/input/fieldSchemas";
import { CNG_UNITS } from "@/lib/units/units";

import { VEHICLE_TYPES, type VehicleType } from "./vehicleTypes";

export interface VehicleInput extends FuelSystem {
  name: string;
  type: VehicleType;
  make: string | null;
  startOdometerKm: number;
  plate: string | null;
  isArchived: boolean;
}

export type VehicleFormValues = z.input<ReturnType<typeof createVehicleFormSchema>>;

function getCapacityCodec(codecs: Codecs, fuelType: FuelType | null | undefined) {
  return codecs.getAmountCodec(getAmountUnit(fuelType ?? "petrol", "kg"));
}

interface VehicleFormContext {
  /** The fuels selected in the form, which decide the units of the capacities. */
  fuels: Pick<FuelSystem, "fuelType" | "secondFuelType">;
  stored: VehicleInput | null;
  /** The starting odometer cannot be above the vehicle's first reading. */
  firstReadingKm: number | null;
}

export function createVehicleFormSchema(
  { translate, formatter, codecs }: Localization,
  { fuels, stored, firstReadingKm }: VehicleFormContext,
) {
  const fields = createFieldSchemas(translate);
  const createCapacity = (fuelType: FuelType | null, storedCapacity: number | null | undefined) =>
    fields.createOptionalNumber(
      preserveStoredValue(getCapacityCodec(codecs, fuelType), storedCapacity),
      {
        max: MAX_AMOUNT,
        isPositive: true,
      },
    );
  const maxStartKm = firstReadingKm ?? MAX_DISTANCE_KM;

  return z.object({
    name: fields.createRequiredText(translate("vehicles.form.nameRequired")),
    type: z.enum(VEHICLE_TYPES),
    make: fields.createOptionalText(),
    fuelType: z.enum(FUEL_TYPES),
    tankCapacity: createCapacity(fuels.fuelType, stored?.tankCapacity),
    secondFuelType: z.enum(DISPENSED_FUELS).nullable(),
    secondTankCapacity: createCapacity(fuels.secondFuelType, stored?.secondTankCapacity),
    cngUnit: z.enum(CNG_UNITS),
    startOdometerKm: fields
      .createOptionalNumber(preserveStoredValue(codecs.distance, stored?.startOdometerKm), {
        max: MAX_DISTANCE_KM,
      })
      .transform((odometerKm) => odometerKm ?? 0)
      .refine(
        (odometerKm) => odometerKm <= maxStartKm,
        translate("vehicles.form.startAboveFirstReading", {
          odometer: formatter.formatDistance(maxStartKm, 0, 1),
        }),
      ),
    plate: fields.createOptionalText(),
    isArchived: z.boolean(),
  });
}

export function getVehicleFormValues(
  codecs: Codecs,
  stored: VehicleInput | null,
): VehicleFormValues {
  return {
    name: stored?.name ?? "",
    type: stored?.type ?? "car",
    make: stored?.make ?? "",
    fuelType: stored?.fuelType ?? "petrol",
    tankCapacity: getCapacityCodec(codecs, stored?.fuelType).formatText(stored?.tankCapacity),
    secondFuelType: stored?.secondFuelType ?? null,
    secondTankCapacity: getCapacityCodec(codecs, stored?.secondFuelType).formatText(
      stored?.secondTankCapacity,
    ),
    cngUnit: stored?.cngUnit ?? "kg",
    startOdometerKm: codecs.distance.formatText(stored?.startOdometerKm),
    plate: stored?.plate ?? "",
    isArchived: stored?.isArchived ?? false,
  };
}

/** The form changes for a choice of fuels. A second fuel that does not suit `fuelType` is dropped. */
export function selectFuels(
  fuelType: FuelType,
  secondFuelType: FuelSystem["secondFuelType"],
): Partial<VehicleFormValues> {
  return secondFuelType && SECOND_FUEL_OPTIONS[fuelType].includes(secondFuelType)
    ? { fuelType, secondFuelType }
    : { fuelType, secondFuelType: null, secondTankCapacity: "" };
}
