import { useNavigation } from "@react-navigation/native";

import {
  Button,
  Chip,
  EmptyState,
  IconButton,
  QueryScreen,
  Screen,
  ScrollContent,
} from "@/components/ui/primitives";
import { OpenTripBanner } from "@/components/ui/trips/OpenTripBanner";
import { RegularTrips } from "@/components/ui/trips/RegularTrips";
import { TripFilters } from "@/components/ui/trips/TripFilters";
import { TripHero } from "@/components/ui/trips/TripHero";
import { TripList } from "@/components/ui/trips/TripList";
import type { TripTotals } from "@/db/trips";
import { useLocalization } from "@/hooks/useLocalization";
import { useHasOpenTrip } from "@/hooks/useOpenTrip";
import { type TripSelection, useTripFilter } from "@/hooks/useTripFilter";
import { useTripOverview } from "@/hooks/useTrips";
import { describePeriod, type PeriodChoice } from "@/lib/dates/periodChoice";
import { NO_VALUE } from "@/lib/format/numberFormatter";
import { joinDetails } from "@/lib/text/joinDetails";
import { formatDuration } from "@/lib/trips/tripText";

const ALL_TRIPS: TripSelection = { vehicleId: null, purpose: null, period: "all" };
const DEFAULT_PERIOD = "threeMonths";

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

function TotalsHero({ totals, period }: { totals: TripTotals; period: PeriodChoice }) {
  const localization = useLocalization();
  const { translate, formatter } = localization;
  const { tripCount, distanceKm, durationMs, estimatedCostMilli } = totals;
  const periodName =
    typeof period === "string"
      ? translate(`periods.names.${period}`)
      : describePeriod(period, localization);
  return (
    <TripHero
      label={joinDetails(translate("trips.stats.distance"), periodName)}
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
  const { selection, filter, updateSelection } = useTripFilter({
    ...ALL_TRIPS,
    period: DEFAULT_PERIOD,
  });
  const title = translate("trips.title");

  function openClaim() {
    const { vehicleId, purpose, period } = selection;
    // A filter that the user has not changed gives way to the claim's own default.
    navigation.navigate("MileageClaim", {
      vehicleId,
      purpose: purpose ?? undefined,
      period: period === DEFAULT_PERIOD ? undefined : period,
    });
  }

  const actions = (
    <>
      <Chip
        icon="file-document-outline"
        label={translate("mileage.open")}
        aria-label={translate("mileage.title")}
        onPress={openClaim}
      />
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
        onPress={() => updateSelection(ALL_TRIPS)}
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
                  <TotalsHero totals={totals} period={selection.period} />
                  <TripFilters selection={selection} onChange={updateSelection} />
                  {totals.tripCount > 0 && <RegularTrips trips={regularTrips} />}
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
