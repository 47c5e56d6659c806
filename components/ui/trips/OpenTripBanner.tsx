import { useNavigation } from "@react-navigation/native";

import { ListRow } from "@/components/ui/primitives";
import { useLocalization } from "@/hooks/useLocalization";
import { useOpenTrip } from "@/hooks/useOpenTrip";
import { joinDetails } from "@/lib/text/joinDetails";

/** Leads back to the open trip. Without one it renders nothing. */
export function OpenTripBanner() {
  const navigation = useNavigation();
  const { translate, formatter } = useLocalization();
  const { data: trip } = useOpenTrip();
  if (!trip) return null;
  const isPaused = trip.state === "paused";
  return (
    <ListRow
      variant="selected"
      icon={isPaused ? "pause" : "record-circle-outline"}
      tone={isPaused ? "warning" : "danger"}
      title={translate(isPaused ? "trips.banner.paused" : "trips.banner.recording")}
      subtitle={joinDetails(
        formatter.formatDistance(trip.trace.distanceM / 1000, 1),
        translate("trips.banner.open"),
      )}
      onPress={() => navigation.navigate("TripRecorder", {})}
    />
  );
}
