import { zodResolver } from "@hookform/resolvers/zod";
import { useRef, useState } from "react";
import { useForm, useWatch } from "react-hook-form";

import { getFuelEntry } from "@/db/fuelEntries";
import { findStationUnitPrice, getFuelSuggestion, type StationChoice } from "@/db/fuelSuggestions";
import type { FuelEntry } from "@/db/schema/fuel";
import type { Vehicle } from "@/db/schema/vehicles";
import { getVehicle } from "@/db/vehicles";
import { toLocalDateTime } from "@/lib/dates/localDate";
import { type CostField, createCostCalculator } from "@/lib/fuel/costFields";
import {
  createFuelFormSchema,
  type FuelEntryInput,
  type FuelFormValues,
  getNewFuelFormValues,
  getStoredFuelFormValues,
} from "@/lib/fuel/fuelForm";
import { type DispensedFuel, findTank, getAmountUnit, listTanks } from "@/lib/fuel/fuelTypes";

import { useAppInstance } from "./useAppInstance";
import { useSnapshotQuery } from "./useDatabaseQuery";
import { useLocalization } from "./useLocalization";

/** An entry to edit, or a new one for a vehicle, optionally at a given station. */
export type FuelFormTarget = { entryId: string } | { vehicleId: string; station?: StationChoice };

export interface FuelFormSnapshot {
  vehicle: Vehicle;
  stored: FuelEntry | null;
  values: FuelFormValues;
}

export function useFuelFormSnapshot(target: FuelFormTarget) {
  const { codecs } = useLocalization();
  const { clock } = useAppInstance().services;

  return useSnapshotQuery(["fuelFormSnapshot", target], (database): FuelFormSnapshot => {
    if ("entryId" in target) {
      const stored = getFuelEntry(database, target.entryId);
      const vehicle = getVehicle(database, stored.vehicleId);
      const amountUnit = getAmountUnit(stored.fuelType, vehicle.cngUnit);
      return { vehicle, stored, values: getStoredFuelFormValues(codecs, amountUnit, stored) };
    }
    const vehicle = getVehicle(database, target.vehicleId);
    const suggestion = getFuelSuggestion(database, vehicle, { station: target.station });
    const values = getNewFuelFormValues(
      codecs,
      getAmountUnit(suggestion.fuelType, vehicle.cngUnit),
      {
        ...suggestion,
        vehicleId: vehicle.id,
        date: toLocalDateTime(clock.getNow()),
      },
    );
    return { vehicle, stored: null, values };
  });
}

export type FuelFormState = ReturnType<typeof useFuelForm>;

/** The state of the fuel form, and the edits that change several fields at once. */
export function useFuelForm({ vehicle: initialVehicle, stored, values }: FuelFormSnapshot) {
  const localization = useLocalization();
  const { database } = useAppInstance();
  const [vehicle, setVehicle] = useState(initialVehicle);
  // Suggestions replace the price only until the user has determined it.
  const isPriceSuggestedRef = useRef(stored === null);

  const form = useForm<FuelFormValues, unknown, FuelEntryInput>({
    defaultValues: values,
    resolver: (currentValues, ...resolverArgs) => {
      const amountUnit = getAmountUnit(currentValues.fuelType, vehicle.cngUnit);
      const schema = createFuelFormSchema(localization, {
        costTexts: currentValues,
        amountUnit,
        stored,
      });
      return zodResolver(schema)(currentValues, ...resolverArgs);
    },
  });
  const fuelType = useWatch({ control: form.control, name: "fuelType" });
  const tank = findTank(vehicle, fuelType) ?? listTanks(vehicle)[0];
  const calculator = createCostCalculator(localization, tank.amountUnit, stored);

  function updateValues(changes: Partial<FuelFormValues>) {
    form.setValues(changes, { shouldDirty: true, shouldValidate: form.formState.isSubmitted });
  }

  function editCostField(field: CostField, text: string) {
    const texts = calculator.editField(form.getValues(), field, text);
    if (field === "unitPrice" || texts.costFieldOrder[2] === "unitPrice")
      isPriceSuggestedRef.current = false;
    updateValues(texts);
  }

  /** Switches the vehicle or fuel. A new entry takes that tank's suggestions. */
  function selectTank(nextVehicle: Vehicle, nextFuelType?: DispensedFuel) {
    const { unitPrice, ...suggestion } = getFuelSuggestion(database, nextVehicle, {
      fuelType: nextFuelType,
    });
    const nextCalculator = createCostCalculator(
      localization,
      getAmountUnit(suggestion.fuelType, nextVehicle.cngUnit),
    );
    setVehicle(nextVehicle);
    updateValues({
      vehicleId: nextVehicle.id,
      ...(stored ? { fuelType: suggestion.fuelType } : suggestion),
      ...(isPriceSuggestedRef.current &&
        nextCalculator.suggestUnitPrice(form.getValues(), unitPrice)),
    });
  }

  function selectStation(station: StationChoice | null) {
    const unitPrice = station && findStationUnitPrice(database, station.stationName, fuelType);
    updateValues({
      stationName: station?.stationName ?? null,
      stationId: station?.stationId ?? null,
      ...(unitPrice !== null &&
        isPriceSuggestedRef.current &&
        calculator.suggestUnitPrice(form.getValues(), unitPrice)),
    });
  }

  const parseAmount = (current: FuelFormValues) =>
    calculator.getCodec(current, "amount").parseText(current.amount);

  return {
    form,
    vehicle,
    tank,
    stored,
    parseAmount,
    updateValues,
    editCostField,
    selectTank,
    selectStation,
  };
}
