import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm, useWatch } from "react-hook-form";

import type { FuelDraft } from "@/commands/fuelDraft";
import type { Database } from "@/db/database";
import { getFuelEntry } from "@/db/fuelEntries";
import { findStationUnitPrice, getFuelSuggestion, type StationChoice } from "@/db/fuelSuggestions";
import type { FuelEntry } from "@/db/schema/fuel";
import type { Vehicle } from "@/db/schema/vehicles";
import { getVehicle } from "@/db/vehicles";
import { type LocalDateTime, toLocalDateTime } from "@/lib/dates/localDate";
import { type CostField, createCostCalculator } from "@/lib/fuel/costFields";
import { listFieldsBySource, markEntered } from "@/lib/fuel/fieldSources";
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
import { useToday } from "./useToday";

/** An entry to edit, a draft to restore, or a new entry for a vehicle, optionally at a station. */
export type FuelFormTarget =
  | { entryId: string }
  | { draft: FuelDraft }
  | { vehicleId: string; station?: StationChoice; fuelType?: DispensedFuel };

export interface FuelFormSnapshot {
  vehicle: Vehicle;
  stored: FuelEntry | null;
  values: FuelFormValues;
  /** Unsaved changes to `values`, from a restored draft. */
  draftValues?: FuelFormValues;
  /** The station for which the form was opened. */
  station?: StationChoice;
}

export function useFuelFormSnapshot(formTarget: FuelFormTarget) {
  const { codecs } = useLocalization();
  const { clock } = useAppInstance().services;
  const today = useToday();

  function readSnapshot(database: Database, target: FuelFormTarget): FuelFormSnapshot {
    if ("draft" in target) {
      const { entryId, values: draftValues } = target.draft;
      const { vehicleId } = draftValues;
      const original = readSnapshot(database, entryId ? { entryId } : { vehicleId });
      return { ...original, vehicle: getVehicle(database, vehicleId), draftValues };
    }
    if ("entryId" in target) {
      const stored = getFuelEntry(database, target.entryId);
      const vehicle = getVehicle(database, stored.vehicleId);
      const amountUnit = getAmountUnit(stored.fuelType, vehicle.cngUnit);
      return { vehicle, stored, values: getStoredFuelFormValues(codecs, amountUnit, stored) };
    }
    const vehicle = getVehicle(database, target.vehicleId);
    const suggestion = getFuelSuggestion(database, vehicle, today, target);
    const values = getNewFuelFormValues(
      codecs,
      getAmountUnit(suggestion.fuelType, vehicle.cngUnit),
      {
        ...suggestion,
        vehicleId: vehicle.id,
        date: toLocalDateTime(clock.getNow()),
      },
    );
    return { vehicle, stored: null, values, station: target.station };
  }

  return useSnapshotQuery(["fuelFormSnapshot", formTarget], (database) =>
    readSnapshot(database, formTarget),
  );
}

export type FuelFormState = ReturnType<typeof useFuelForm>;

/** The state of the fuel form, and the edits that change several fields at once. */
export function useFuelForm({
  vehicle: initialVehicle,
  stored,
  values,
  draftValues,
  station: initialStation,
}: FuelFormSnapshot) {
  const localization = useLocalization();
  const { database } = useAppInstance();
  const [vehicle, setVehicle] = useState(initialVehicle);
  /** Tells a chosen station from a suggested one of the same name. */
  const [isStationChosen, setIsStationChosen] = useState(initialStation !== undefined);
  const today = useToday();

  const form = useForm<FuelFormValues, unknown, FuelEntryInput>({
    defaultValues: values,
    values: draftValues,
    resetOptions: { keepDefaultValues: true },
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
  const [fuelType, fieldSources, costFieldOrder] = useWatch({
    control: form.control,
    name: ["fuelType", "fieldSources", "costFieldOrder"],
  });
  const scannedFields = listFieldsBySource({ fieldSources, costFieldOrder }, "scanned");
  // Suggestions replace the price only until the user or a receipt has determined it.
  const isPriceSuggested = listFieldsBySource(
    { fieldSources, costFieldOrder },
    "suggested",
  ).includes("unitPrice");
  const tank = findTank(vehicle, fuelType) ?? listTanks(vehicle)[0];
  const calculator = createCostCalculator(localization, tank.amountUnit, stored);

  function updateValues(changes: Partial<FuelFormValues>) {
    form.setValues(changes, { shouldDirty: true, shouldValidate: form.formState.isSubmitted });
  }

  function editCostField(field: CostField, text: string) {
    updateValues({
      ...calculator.editField(form.getValues(), field, text),
      fieldSources: markEntered(fieldSources, [field]),
    });
  }

  function editDate(date: LocalDateTime) {
    updateValues({ date, fieldSources: markEntered(fieldSources, ["date"]) });
  }

  function confirmScannedFields() {
    updateValues({ fieldSources: markEntered(fieldSources, scannedFields) });
  }

  /** The choices that differ from the suggestions for the current tank. */
  function getUserChoices(): Partial<FuelFormValues> {
    const { isFull, paymentMethodId, stationName, stationId } = form.getValues();
    const suggestion = getFuelSuggestion(database, vehicle, today, { fuelType });
    const keepsStation = isStationChosen || stationName !== suggestion.stationName;
    return {
      ...(isFull !== suggestion.isFull && { isFull }),
      ...(paymentMethodId !== suggestion.paymentMethodId && { paymentMethodId }),
      ...(keepsStation && { stationName, stationId }),
    };
  }

  /** Switches the vehicle or fuel. A new entry takes that tank's suggestions where the user chose nothing. */
  function selectTank(nextVehicle: Vehicle, nextFuelType?: DispensedFuel) {
    const userChoices = getUserChoices();
    const { stationName, stationId = null } = userChoices;
    const { unitPrice, ...suggestion } = getFuelSuggestion(database, nextVehicle, today, {
      fuelType: nextFuelType,
      station: stationName ? { stationName, stationId } : undefined,
    });
    const nextCalculator = createCostCalculator(
      localization,
      getAmountUnit(suggestion.fuelType, nextVehicle.cngUnit),
    );
    setVehicle(nextVehicle);
    updateValues({
      vehicleId: nextVehicle.id,
      ...(stored ? { fuelType: suggestion.fuelType } : { ...suggestion, ...userChoices }),
      ...(isPriceSuggested && nextCalculator.suggestUnitPrice(form.getValues(), unitPrice)),
    });
  }

  function selectStation(station: StationChoice | null) {
    const unitPrice =
      station && findStationUnitPrice(database, station, { fuelType, today }, tank.amountUnit);
    setIsStationChosen(true);
    updateValues({
      stationName: station?.stationName ?? null,
      stationId: station?.stationId ?? null,
      ...(unitPrice !== null &&
        isPriceSuggested &&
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
    calculator,
    scannedFields,
    isRestored: draftValues !== undefined,
    parseAmount,
    updateValues,
    editCostField,
    editDate,
    confirmScannedFields,
    selectTank,
    selectStation,
  };
}
