import { useState } from "react";

import { Chip, ChipRow, ChipSelect, OptionSheet } from "@/components/ui/primitives";
import type { IconName } from "@/constants/icons";
import type { Vehicle } from "@/db/schema/vehicles";
import { useLocalization } from "@/hooks/useLocalization";
import { useVehicles } from "@/hooks/useVehicles";
import { joinDetails } from "@/lib/text/joinDetails";
import type { Translate } from "@/locales";

import { VehicleLogo, VehicleTile } from "./VehicleLogo";

const MAX_FILTER_CHIP_COUNT = 4;

interface VehicleChipProps {
  /** Null stands for all vehicles. */
  vehicleId: string | null;
  onSelect: (vehicle: Vehicle) => void;
  /** Adds the option "All vehicles". */
  onSelectAll?: () => void;
  /** Gives that option another meaning, such as "Personal". */
  allOption?: { label: string; icon: IconName };
  includesArchived?: boolean;
}

export function toVehicleOption(vehicle: Vehicle, translate: Translate) {
  return {
    value: vehicle.id,
    label: vehicle.name,
    detail: joinDetails(
      vehicle.make,
      vehicle.plate,
      vehicle.isArchived && translate("vehicles.archived"),
    ),
    leading: <VehicleTile vehicle={vehicle} />,
  };
}

function useSelectableVehicles(vehicleId: string | null, includesArchived: boolean): Vehicle[] {
  const { data: vehicles = [] } = useVehicles();
  return vehicles.filter(
    ({ id, isArchived }) => includesArchived || !isArchived || id === vehicleId,
  );
}

/** A chip that names the selected vehicle and opens the list of vehicles. */
export function VehicleChip({
  vehicleId,
  onSelect,
  onSelectAll,
  allOption,
  includesArchived = false,
}: VehicleChipProps) {
  const { translate } = useLocalization();
  const [isOpen, setIsOpen] = useState(false);
  const vehicles = useSelectableVehicles(vehicleId, includesArchived);
  const selected = vehicles.find(({ id }) => id === vehicleId);
  const label = translate("vehicles.label");
  const nullOption = {
    value: null,
    label: translate("vehicles.all"),
    icon: "garage-variant",
    ...allOption,
  } as const;
  const name = vehicleId === null ? nullOption.label : (selected?.name ?? label);

  const options = vehicles.map((vehicle) => toVehicleOption(vehicle, translate));

  function selectOption(selectedId: string | null) {
    const vehicle = vehicles.find(({ id }) => id === selectedId);
    if (vehicle) onSelect(vehicle);
    else onSelectAll?.();
  }

  return (
    <>
      <Chip
        opensPicker
        label={name}
        aria-label={`${label}: ${name}`}
        leading={selected && <VehicleLogo vehicle={selected} size={18} />}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet<string | null>
          label={label}
          options={onSelectAll ? [nullOption, ...options] : options}
          value={vehicleId}
          onChange={(selectedId) => selectedId !== vehicleId && selectOption(selectedId)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

interface VehicleFilterProps extends Pick<VehicleChipProps, "vehicleId" | "includesArchived"> {
  onChange: (vehicleId: string | null) => void;
}

/** Filters a list by vehicle: chips for a few vehicles, a searchable sheet for many, nothing for one. */
export function VehicleFilter({
  vehicleId,
  onChange,
  includesArchived = false,
}: VehicleFilterProps) {
  const { translate } = useLocalization();
  const vehicles = useSelectableVehicles(vehicleId, includesArchived);
  if (vehicles.length < 2) return null;
  if (vehicles.length > MAX_FILTER_CHIP_COUNT) {
    return (
      <ChipRow>
        <VehicleChip
          vehicleId={vehicleId}
          includesArchived={includesArchived}
          onSelect={({ id }) => onChange(id)}
          onSelectAll={() => onChange(null)}
        />
      </ChipRow>
    );
  }
  return (
    <ChipSelect
      kind="filter"
      label={translate("vehicles.label")}
      options={[
        { value: null, label: translate("vehicles.all") },
        ...vehicles.map(({ id, name }) => ({ value: id, label: name })),
      ]}
      value={vehicleId}
      onChange={onChange}
    />
  );
}
