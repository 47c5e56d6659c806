import { useWatch } from "react-hook-form";

import { retainStation, saveStationHere } from "@/commands/stations";
import { Notice, showSuccessToast } from "@/components/ui/primitives";
import { useAction } from "@/hooks/useAction";
import { useCommand } from "@/hooks/useCommand";
import type { FuelFormState } from "@/hooks/useFuelForm";
import { useLocalization } from "@/hooks/useLocalization";
import { useLocationPermission, useShortDistanceFormat } from "@/hooks/useLocation";
import { useStationHere } from "@/hooks/useStations";
import { getStationName, type Station } from "@/lib/stations/station";

/** Offers the station at the user's position or, when there is none, to save the typed one there. */
export function StationSuggestion({
  state: { form, tank, selectStation, updateValues },
}: {
  state: FuelFormState;
}) {
  const { translate } = useLocalization();
  const formatDistance = useShortDistanceFormat();
  const { runAction, isRunning } = useAction();
  const storeStation = useCommand(retainStation);
  const saveHere = useCommand(saveStationHere);
  const { status } = useLocationPermission();
  const { data: nearby, isPending } = useStationHere(tank.tank);
  const [stationName, stationId, fuelType] = useWatch({
    control: form.control,
    name: ["stationName", "stationId", "fuelType"],
  });

  async function selectNearbyStation(station: Station) {
    await storeStation(station);
    selectStation({ stationId: station.id, stationName: getStationName(translate, station) });
  }

  async function saveTypedStation(name: string) {
    const id = await saveHere(name, fuelType);
    // A fix can take seconds, in which the user can choose another station.
    if (form.getValues("stationName") === name) updateValues({ stationId: id });
    showSuccessToast(translate("stations.form.saved"));
  }

  if (nearby) {
    return (
      nearby.id !== stationId && (
        <Notice
          tone="brand"
          icon="map-marker-radius-outline"
          message={translate("stations.suggestion.nearby", {
            name: getStationName(translate, nearby),
            distance: formatDistance(nearby.distanceM),
          })}
          action={{
            label: translate("stations.suggestion.use"),
            onPress: () => runAction(() => selectNearbyStation(nearby)),
          }}
        />
      )
    );
  }
  if (isPending || status === "denied" || stationName === null || stationId !== null) return null;
  return (
    <Notice
      icon="map-marker-plus-outline"
      message={translate("stations.suggestion.unsaved", { name: stationName })}
      action={{
        label: translate(isRunning ? "stations.suggestion.saving" : "stations.suggestion.save"),
        onPress: () => runAction(() => saveTypedStation(stationName)),
      }}
    />
  );
}
