import { zodResolver } from "@hookform/resolvers/zod";
import { useMemo, useState } from "react";
import { useForm } from "react-hook-form";

import { findStationUnitPrice, getFuelSuggestion, type StationChoice } from "@/db/fuelSuggestions";
import type { Vehicle } from "@/db/schema/vehicles";
import { getVehicle } from "@/db/vehicles";
import type { LocalDateTime } from "@/lib/dates/localDate";
import { type CostField, createCostCalculator } from "@/lib/fuel/costFields";
import { listFieldsBySource, markEntered } from "@/lib/fuel/fieldSources";
import {
  createFuelFormSchema,
  type FuelEntryInput,
  type FuelFormValues,
} from "@/lib/fuel/fuelForm";
import { type DispensedFuel, findTank, getAmountUnit, listTanks } from "@/lib/fuel/fuelTypes";

import { useAppInstance } from "./useAppInstance";
import { useFormValues } from "./useFormValues";
import type { FuelFormSnapshot } from "./useFuelFormSnapshot";
import { useLocalization } from "./useLocalization";
import { useToday } from "./useToday";

export type FuelFormState = ReturnType<typeof useFuelForm>;

/** The state of the fuel form, and the edits that change several fields at once. */
export function useFuelForm({ stored, initialValues, station: initialStation }: FuelFormSnapshot) {
  const localization = useLocalization();
  const { database } = useAppInstance();

  /** Tells a chosen station from a suggested one of the same name. */
  const [isStationChosen, setIsStationChosen] = useState(initialStation !== undefined);
  const today = useToday();

  const form = useForm<FuelFormValues, unknown, FuelEntryInput>({
    defaultValues: initialValues,
    resolver: (currentValues, ...resolverArgs) => {
      const { cngUnit } = getVehicle(database, currentValues.vehicleId);
      const amountUnit = getAmountUnit(currentValues.fuelType, cngUnit);
      const schema = createFuelFormSchema(localization, {
        costTexts: currentValues,
        amountUnit,
        stored,
      });
      return zodResolver(schema)(currentValues, ...resolverArgs);
    },
  });
  const [values, updateValues] = useFormValues(form);
  const { vehicleId, fuelType, fieldSources } = values;
  const vehicle = useMemo(() => getVehicle(database, vehicleId), [database, vehicleId]);
  const scannedFields = listFieldsBySource(values, "scanned");
  // Suggestions replace the price only until the user or a receipt has determined it.
  const isPriceSuggested = listFieldsBySource(values, "suggested").includes("unitPrice");
  const tank = findTank(vehicle, fuelType) ?? listTanks(vehicle)[0];
  const calculator = createCostCalculator(localization, tank.amountUnit, stored);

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

  return {
    form,
    vehicle,
    tank,
    stored,
    calculator,
    scannedFields,
    values,
    amount: calculator.getCodec(values, "amount").parseText(values.amount),
    updateValues,
    editCostField,
    editDate,
    confirmScannedFields,
    selectTank,
    selectStation,
  };
}
