import type { UseFormReturn } from "react-hook-form";

import {
  ChipSelect,
  FormTextField,
  Row,
  Section,
  SegmentedControl,
} from "@/components/ui/primitives";
import { useFormValues } from "@/hooks/useFormValues";
import { useLocalization } from "@/hooks/useLocalization";
import {
  type DispensedFuel,
  FUEL_TYPES,
  type FuelType,
  getAmountUnit,
  SECOND_FUEL_OPTIONS,
} from "@/lib/fuel/fuelTypes";
import { CNG_UNITS } from "@/lib/units/units";
import { selectFuels, type VehicleFormValues, type VehicleInput } from "@/lib/vehicles/vehicleForm";

/** The fuels of a vehicle and the capacity of each tank. */
export function FuelSystemFields({
  form,
}: {
  form: UseFormReturn<VehicleFormValues, unknown, VehicleInput>;
}) {
  const { translate, formatter } = useLocalization();
  const { control } = form;
  const [{ fuelType, secondFuelType, cngUnit }, updateValues] = useFormValues(form);

  const toOption = <Fuel extends FuelType>(fuel: Fuel) => ({
    value: fuel,
    label: translate(`fuel.types.${fuel as FuelType}`),
  });

  function changeFuels(mainFuel: FuelType, secondFuel: DispensedFuel | null) {
    updateValues(selectFuels(mainFuel, secondFuel));
  }

  function renderCapacityField(name: "tankCapacity" | "secondTankCapacity", fuel: FuelType) {
    const tankLabel =
      name === "tankCapacity"
        ? translate("vehicles.form.capacity")
        : translate("vehicles.form.fuelCapacity", { fuel: translate(`fuel.types.${fuel}`) });
    return (
      <FormTextField
        control={control}
        name={name}
        kind="number"
        label={fuel === "electric" ? translate("vehicles.form.batteryCapacity") : tankLabel}
        unit={formatter.getAmountUnitLabel(getAmountUnit(fuel, cngUnit))}
        style={{ flex: 1 }}
      />
    );
  }

  return (
    <>
      <Section title={translate("vehicles.form.fuelType")}>
        <ChipSelect
          label={translate("vehicles.form.fuelType")}
          options={FUEL_TYPES.map(toOption)}
          value={fuelType}
          onChange={(fuel) => changeFuels(fuel, secondFuelType)}
        />
      </Section>
      <Section title={translate("vehicles.form.secondFuel")}>
        <ChipSelect
          label={translate("vehicles.form.secondFuel")}
          options={[
            { value: null, label: translate("vehicles.form.noSecondFuel") },
            ...SECOND_FUEL_OPTIONS[fuelType].map(toOption),
          ]}
          value={secondFuelType}
          onChange={(fuel) => changeFuels(fuelType, fuel)}
        />
      </Section>
      {(fuelType === "cng" || secondFuelType === "cng") && (
        <Section title={translate("vehicles.form.cngUnit")}>
          <SegmentedControl
            label={translate("vehicles.form.cngUnit")}
            options={CNG_UNITS.map((unit) => ({
              value: unit,
              label: translate(`units.name.${unit}`),
            }))}
            value={cngUnit}
            onChange={(unit) => updateValues({ cngUnit: unit })}
          />
        </Section>
      )}
      <Row gap="sm" align="flex-start">
        {renderCapacityField("tankCapacity", fuelType)}
        {secondFuelType && renderCapacityField("secondTankCapacity", secondFuelType)}
      </Row>
    </>
  );
}
