import type { StaticScreenProps } from "@react-navigation/native";

import { QueryScreen } from "@/components/ui/primitives";
import { NoVehicleScreen } from "@/components/ui/vehicles/NoVehicleScreen";
import { useLocalization } from "@/hooks/useLocalization";
import { useOpenTrip } from "@/hooks/useOpenTrip";
import { useTripDefaults } from "@/hooks/useTrips";
import type { Destination } from "@/lib/trips/trip";

import { LiveTrip } from "./LiveTrip";
import { TripSetup } from "./TripSetup";

/** Preselections for a new trip. While a trip is open, the screen shows that trip instead. */
type TripRecorderParams = { vehicleId?: string; destination?: Destination };

export function TripRecorderScreen({ route }: StaticScreenProps<TripRecorderParams>) {
  const { translate } = useLocalization();
  return (
    <QueryScreen title={translate("trips.trip")} query={useOpenTrip()}>
      {(trip) => (trip ? <LiveTrip trip={trip} /> : <NewTrip {...route.params} />)}
    </QueryScreen>
  );
}

function NewTrip({ vehicleId, destination }: TripRecorderParams) {
  const title = useLocalization().translate("trips.setup.title");
  return (
    <QueryScreen title={title} query={useTripDefaults(vehicleId)}>
      {(defaults) =>
        defaults ? (
          <TripSetup defaults={defaults} destination={destination} />
        ) : (
          <NoVehicleScreen feature="trips" title={title} />
        )
      }
    </QueryScreen>
  );
}
