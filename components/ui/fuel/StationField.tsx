import { useState } from "react";
import { useWatch } from "react-hook-form";

import { ListRow, OptionSheet } from "@/components/ui/primitives";
import { StationSuggestion } from "@/components/ui/stations/StationSuggestion";
import { useRecentStations } from "@/hooks/useFuelEntries";
import type { FuelFormState } from "@/hooks/useFuelForm";
import { useLocalization } from "@/hooks/useLocalization";
import { useToday } from "@/hooks/useToday";
import { getDatePart } from "@/lib/dates/localDate";

/** Picks a recent or nearby station, or takes a new name. */
export function StationField({ state }: { state: FuelFormState }) {
  const { form, vehicle, tank, selectStation } = state;
  const { translate } = useLocalization();
  const [stationName, date] = useWatch({ control: form.control, name: ["stationName", "date"] });
  // The current position says nothing about a fill-up of another day.
  const isDatedToday = getDatePart(date) === useToday();
  const { data: stations = [] } = useRecentStations({ vehicleId: vehicle.id, tank: tank.tank });
  const [isOpen, setIsOpen] = useState(false);
  const label = translate("fuel.form.station");

  function selectName(name: string | null) {
    const recentStation = stations.find((station) => station.stationName === name);
    selectStation(name === null ? null : (recentStation ?? { stationName: name, stationId: null }));
  }

  return (
    <>
      <ListRow
        icon="map-marker-outline"
        title={stationName ?? translate("fuel.form.chooseStation")}
        subtitle={label}
        onPress={() => setIsOpen(true)}
      />
      {isDatedToday && <StationSuggestion state={state} />}
      {isOpen && (
        <OptionSheet<string | null>
          label={label}
          searchLabel={translate("fuel.form.stationSearch")}
          options={[
            ...stations.map((station) => ({
              value: station.stationName,
              label: station.stationName,
              icon: "history" as const,
            })),
            {
              value: null,
              label: translate("fuel.form.noStation"),
              icon: "map-marker-off-outline",
            },
          ]}
          value={stationName}
          createValue={(text) => text}
          onChange={selectName}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
