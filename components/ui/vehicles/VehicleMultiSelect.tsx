import { useState } from "react";

import { Chip, ChipRow, FieldError, OptionSheet, Section } from "@/components/ui/primitives";
import type { Vehicle } from "@/db/schema/vehicles";
import { useLocalization } from "@/hooks/useLocalization";
import { toggleItem } from "@/lib/input/toggleItem";

import { toVehicleOption } from "./VehicleSelect";

const MAX_CHIP_COUNT = 4;

interface VehicleMultiSelectProps {
  vehicles: Vehicle[];
  value: string[];
  onChange: (vehicleIds: string[]) => void;
  error?: string;
}

/** Selects several vehicles. A large garage shows only the selected ones, and a sheet to add more. */
export function VehicleMultiSelect({ vehicles, value, onChange, error }: VehicleMultiSelectProps) {
  const { translate } = useLocalization();
  const [isOpen, setIsOpen] = useState(false);
  const label = translate("garage.vehicles");
  const isLarge = vehicles.length > MAX_CHIP_COUNT;
  const areAllSelected = value.length === vehicles.length;
  const shownVehicles = isLarge
    ? vehicles.filter(({ id }) => !areAllSelected && value.includes(id))
    : vehicles;

  const renderChip = (key: string, name: string, isSelected: boolean, nextValue: string[]) => (
    <Chip
      key={key}
      role="checkbox"
      aria-checked={isSelected}
      label={name}
      variant={isSelected ? "selectedValue" : "default"}
      onPress={() => onChange(nextValue)}
    />
  );

  return (
    <Section title={label}>
      <ChipRow>
        {vehicles.length > 1 &&
          renderChip(
            "all",
            translate("vehicles.all"),
            areAllSelected,
            areAllSelected ? [] : vehicles.map(({ id }) => id),
          )}
        {shownVehicles.map(({ id, name }) =>
          renderChip(id, name, value.includes(id), toggleItem(value, id)),
        )}
        {isLarge && !areAllSelected && (
          <Chip icon="plus" label={translate("vehicles.choose")} onPress={() => setIsOpen(true)} />
        )}
      </ChipRow>
      <FieldError message={error} />
      {isOpen && (
        <OptionSheet
          label={label}
          options={vehicles
            .filter(({ id }) => !value.includes(id))
            .map((vehicle) => toVehicleOption(vehicle, translate))}
          value=""
          onChange={(id) => onChange([...value, id])}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Section>
  );
}
