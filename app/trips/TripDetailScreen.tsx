import { type StaticScreenProps, useNavigation } from "@react-navigation/native";

import { shareTripGpx } from "@/commands/gpxFiles";
import {
  Button,
  DetailList,
  IconButton,
  Notice,
  QueryScreen,
  Screen,
  ScrollContent,
} from "@/components/ui/primitives";
import { TrackMap } from "@/components/ui/trips/TrackMap";
import { TripHero } from "@/components/ui/trips/TripHero";
import { useRepeatTrip } from "@/components/ui/trips/useRepeatTrip";
import type { Trip } from "@/db/schema/trips";
import { useAction } from "@/hooks/useAction";
import { useCommand } from "@/hooks/useCommand";
import { useLocalization } from "@/hooks/useLocalization";
import { useTripDetail, useVehicleName } from "@/hooks/useTrips";
import { joinDetails } from "@/lib/text/joinDetails";
import type { TrackPoint } from "@/lib/trips/trace";
import { formatDuration, formatTripTitle, listEstimateStats } from "@/lib/trips/tripText";

export function TripDetailScreen({ route }: StaticScreenProps<{ tripId: string }>) {
  const { translate } = useLocalization();
  return (
    <QueryScreen title={translate("trips.trip")} query={useTripDetail(route.params.tripId)}>
      {(detail) => <TripDetail {...detail} />}
    </QueryScreen>
  );
}

function TripDetail({ trip, segments }: { trip: Trip; segments: TrackPoint[][] }) {
  const navigation = useNavigation();
  const localization = useLocalization();
  const { translate, formatter } = localization;
  const { runAction } = useAction();
  const shareGpx = useCommand(shareTripGpx);
  const repeatTrip = useRepeatTrip();
  const vehicleName = useVehicleName(trip.vehicleId);
  const hasTrack = segments.length > 0;
  const openForm = () => navigation.navigate("TripForm", { tripId: trip.id });

  return (
    <Screen
      title={formatTripTitle(translate, trip)}
      actions={
        <IconButton icon="pencil-outline" label={translate("trips.edit")} onPress={openForm} />
      }
    >
      <ScrollContent>
        <TrackMap segments={segments} />
        <TripHero
          label={translate(`trips.purposes.${trip.purpose}`)}
          value={formatter.formatDistance(trip.distanceKm, 1)}
          stats={[
            {
              label: translate("trips.stats.duration"),
              value: formatDuration(localization, trip.durationMs),
            },
            ...listEstimateStats(localization, trip),
          ]}
        />
        {hasTrack && !(trip.origin && trip.destination) && (
          <Notice
            tone="info"
            icon="map-marker-outline"
            message={translate("trips.detail.unnamedMessage")}
            action={{ label: translate("trips.detail.unnamedAction"), onPress: openForm }}
          />
        )}
        <DetailList
          details={[
            {
              label: translate("trips.detail.started"),
              value: joinDetails(formatter.formatDate(trip.date), formatter.formatTime(trip.date)),
            },
            { label: translate("trips.form.origin"), value: trip.origin },
            { label: translate("trips.form.destination"), value: trip.destination },
            { label: translate("vehicles.label"), value: vehicleName },
            { label: translate("trips.form.note"), value: trip.note },
            {
              label: translate("trips.detail.route"),
              value: translate(hasTrack ? "trips.detail.recorded" : "trips.detail.notRecorded"),
            },
          ]}
        />
        <Button
          variant="secondary"
          icon="repeat"
          label={translate("trips.repeat.title")}
          onPress={() => repeatTrip(trip)}
        />
        {hasTrack && (
          <Button
            variant="secondary"
            icon="export-variant"
            label={translate("trips.detail.export")}
            onPress={() => runAction(() => shareGpx(trip.id))}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
