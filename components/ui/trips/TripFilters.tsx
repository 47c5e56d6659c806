import { PeriodChips } from "@/components/ui/periods/PeriodChips";
import { ChipRow } from "@/components/ui/primitives";
import { VehicleChip } from "@/components/ui/vehicles/VehicleSelect";
import type { TripSelection } from "@/hooks/useTripFilter";
import { useVehicles } from "@/hooks/useVehicles";

import { PurposeFilter } from "./PurposeSelect";

const PERIOD_PRESETS = ["thisMonth", "lastMonth", "threeMonths", "year", "all"] as const;

interface TripFiltersProps {
  selection: TripSelection;
  onChange: (changes: Partial<TripSelection>) => void;
}

export function TripFilters({ selection, onChange }: TripFiltersProps) {
  const { data: vehicles = [] } = useVehicles();
  return (
    <>
      <PurposeFilter value={selection.purpose} onChange={(purpose) => onChange({ purpose })} />
      <ChipRow scrolls>
        {(vehicles.length > 1 || selection.vehicleId !== null) && (
          <VehicleChip
            includesArchived
            vehicleId={selection.vehicleId}
            onSelect={({ id }) => onChange({ vehicleId: id })}
            onSelectAll={() => onChange({ vehicleId: null })}
          />
        )}
        <PeriodChips
          presets={PERIOD_PRESETS}
          value={selection.period}
          onChange={(period) => onChange({ period })}
        />
      </ChipRow>
    </>
  );
}
