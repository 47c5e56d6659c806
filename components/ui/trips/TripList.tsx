import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";

import { IconTile, ListRow, MonthList, RowValue } from "@/components/ui/primitives";
import type { IconName } from "@/constants/icons";
import type { TripFilter } from "@/db/trips";
import { useLocalization } from "@/hooks/useLocalization";
import { useTripPages } from "@/hooks/useTrips";
import { useVehicles } from "@/hooks/useVehicles";
import { joinDetails } from "@/lib/text/joinDetails";
import type { TripPurpose } from "@/lib/trips/trip";
import { formatTripTitle } from "@/lib/trips/tripText";

import { RouteThumbnail } from "./RouteThumbnail";

const PURPOSE_ICONS: Record<TripPurpose, IconName> = {
  business: "briefcase-outline",
  commute: "home-city-outline",
  leisure: "image-filter-hdr-outline",
};

interface TripListProps {
  filter: TripFilter;
  header: ReactNode;
  empty: ReactElement;
  /** Off in a claim, which totals rounded distances instead. */
  showsMonthTotals?: boolean;
}

/** The trips that match `filter`, by month. A row opens Trip Detail. */
export function TripList({ filter, header, empty, showsMonthTotals = true }: TripListProps) {
  const navigation = useNavigation();
  const { translate, formatter } = useLocalization();
  const { data: vehicles = [] } = useVehicles();
  const showsVehicle = filter.vehicleId === null && vehicles.length > 1;
  return (
    <MonthList
      query={useTripPages(filter)}
      header={header}
      empty={empty}
      formatMonthTotal={(trip) =>
        showsMonthTotals ? formatter.formatDistance(trip.monthDistanceKm, 1) : ""
      }
      renderItem={(trip) => (
        <ListRow
          leading={
            trip.previewPath ? (
              <RouteThumbnail encodedPath={trip.previewPath} />
            ) : (
              <IconTile icon={PURPOSE_ICONS[trip.purpose]} />
            )
          }
          title={formatTripTitle(translate, trip)}
          subtitle={joinDetails(
            formatter.formatDayAndMonth(trip.date),
            translate(`trips.purposes.${trip.purpose}`),
            showsVehicle && vehicles.find(({ id }) => id === trip.vehicleId)?.name,
          )}
          trailing={
            <RowValue
              value={formatter.formatDistanceValue(trip.distanceKm, 1)}
              unit={formatter.distanceUnitLabel}
            />
          }
          onPress={() => navigation.navigate("TripDetail", { tripId: trip.id })}
        />
      )}
    />
  );
}
