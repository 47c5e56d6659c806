import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import {
  Button,
  ChipRow,
  EmptyState,
  IconButton,
  QueryScreen,
  Screen,
  ScrollContent,
} from "@/components/ui/primitives";
import { OpenTripBanner } from "@/components/ui/trips/OpenTripBanner";
import { PurposeFilter } from "@/components/ui/trips/PurposeSelect";
import { RegularTrips } from "@/components/ui/trips/RegularTrips";
import { TripHero } from "@/components/ui/trips/TripHero";
import { TripList } from "@/components/ui/trips/TripList";
import { VehicleChip } from "@/components/ui/vehicles/VehicleSelect";
import type { TripFilter, TripTotals } from "@/db/trips";
import { useLocalization } from "@/hooks/useLocalization";
import { useHasOpenTrip } from "@/hooks/useOpenTrip";
import { useTripOverview } from "@/hooks/useTrips";
import { ALL_TIME } from "@/lib/dates/period";
import { NO_VALUE } from "@/lib/format/numberFormatter";
import { formatDuration } from "@/lib/trips/tripText";

const ALL_TRIPS: TripFilter = { vehicleId: null, purpose: null, period: ALL_TIME };

/** While a trip is open, its banner takes this button's role. */
function StartButton({ variant }: { variant: "primary" | "onHero" }) {
  const navigation = useNavigation();
  const { translate } = useLocalization();
  if (useHasOpenTrip()) return null;
  return (
    <Button
      variant={variant}
      icon="navigation-variant"
      label={translate("trips.start")}
      onPress={() => navigation.navigate("TripRecorder", {})}
    />
  );
}

function TotalsHero({ totals }: { totals: TripTotals }) {
  const localization = useLocalization();
  const { translate, formatter } = localization;
  const { tripCount, distanceKm, durationMs, estimatedCostMilli } = totals;
  return (
    <TripHero
      label={translate("trips.stats.distance")}
      value={formatter.formatDistance(distanceKm, 1)}
      stats={[
        { label: translate("trips.title"), value: formatter.formatNumber(tripCount) },
        { label: translate("trips.stats.time"), value: formatDuration(localization, durationMs) },
        {
          label: translate("trips.stats.cost"),
          value: estimatedCostMilli === null ? NO_VALUE : formatter.formatMoney(estimatedCostMilli),
        },
      ]}
    >
      <StartButton variant="onHero" />
    </TripHero>
  );
}

function FirstTripPrompt() {
  const navigation = useNavigation();
  const { translate } = useLocalization();
  return (
    <Screen kind="tab" title={translate("trips.title")}>
      <ScrollContent>
        <OpenTripBanner />
        <EmptyState
          size="screen"
          icon="map-marker-path"
          title={translate("trips.list.emptyTitle")}
          message={translate("trips.list.emptyMessage")}
        >
          <StartButton variant="primary" />
          <Button
            variant="secondary"
            label={translate("trips.add")}
            onPress={() => navigation.navigate("TripForm", {})}
          />
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}

export function TripsScreen() {
  const navigation = useNavigation();
  const { translate } = useLocalization();
  const [filter, setFilter] = useState(ALL_TRIPS);
  const title = translate("trips.title");

  const actions = (
    <>
      <IconButton
        icon="plus"
        label={translate("trips.add")}
        onPress={() =>
          navigation.navigate("TripForm", { vehicleId: filter.vehicleId ?? undefined })
        }
      />
    </>
  );
  const noResults = (
    <EmptyState
      icon="magnify"
      title={translate("trips.list.noResultsTitle")}
      message={translate("trips.list.noResultsMessage")}
    >
      <Button
        variant="secondary"
        label={translate("trips.list.showAll")}
        onPress={() => setFilter(ALL_TRIPS)}
      />
    </EmptyState>
  );

  return (
    <QueryScreen kind="tab" title={title} query={useTripOverview(filter)}>
      {({ hasTrips, totals, regularTrips }) =>
        hasTrips ? (
          <Screen kind="tab" title={title} actions={actions}>
            <TripList
              filter={filter}
              empty={noResults}
              header={
                <>
                  <OpenTripBanner />
                  <TotalsHero totals={totals} />
                  <RegularTrips trips={regularTrips} />
                </>
              }
            />
          </Screen>
        ) : (
          <FirstTripPrompt />
        )
      }
    </QueryScreen>
  );
}
