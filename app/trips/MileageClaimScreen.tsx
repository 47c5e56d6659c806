import { type StaticScreenProps, useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";

import { shareMileageCsv, shareMileagePdf } from "@/commands/mileageClaims";
import {
  Button,
  EmptyState,
  ListRow,
  QueryView,
  Row,
  Screen,
  ScreenFooter,
  Text,
} from "@/components/ui/primitives";
import { TripFilters } from "@/components/ui/trips/TripFilters";
import { TripHero } from "@/components/ui/trips/TripHero";
import { TripList } from "@/components/ui/trips/TripList";
import type { TripFilter } from "@/db/trips";
import { useAction } from "@/hooks/useAction";
import { useCommand } from "@/hooks/useCommand";
import { useLocalization } from "@/hooks/useLocalization";
import { type MileageSummary, useMileageSummary } from "@/hooks/useMileageSummary";
import { useSettings } from "@/hooks/useSettings";
import { type TripSelection, useTripFilter } from "@/hooks/useTripFilter";
import type { Period } from "@/lib/dates/period";
import { describePeriod } from "@/lib/dates/periodChoice";
import { NO_VALUE } from "@/lib/format/numberFormatter";
import type { MileageRates } from "@/lib/trips/mileageClaim";
import { formatMileageRate, listTierStats } from "@/lib/trips/mileageReport";

function ClaimHero({ summary, period }: { summary: MileageSummary; period: Period }) {
  const context = { ...useLocalization(), settings: useSettings() };
  const { translate, formatter } = context;
  const rates = context.settings.mileageRates;
  const distanceStats = rates
    ? listTierStats(context, summary, rates)
    : [
        {
          label: translate("trips.stats.distance"),
          value: formatter.formatDistance(summary.firstTierKm, 1),
        },
      ];
  return (
    <TripHero
      label={translate("mileage.total")}
      value={rates ? formatter.formatMoney(summary.totalMilli) : NO_VALUE}
      stats={[
        { label: translate("trips.title"), value: formatter.formatNumber(summary.tripCount) },
        ...distanceStats,
      ]}
    >
      <Text variant="caption" color="onHeroVariant">
        {describePeriod(period, context)}
      </Text>
    </TripHero>
  );
}

function RatesRow({
  rates: { ratePerKm, secondTier },
  onPress,
}: {
  rates: MileageRates;
  onPress: () => void;
}) {
  const context = { ...useLocalization(), settings: useSettings() };
  const { translate, formatter } = context;
  const subtitle = secondTier
    ? translate("mileage.rates.secondTierSummary", {
        rate: formatMileageRate(context, secondTier.ratePerKm),
        distance: formatter.formatDistance(secondTier.thresholdKm),
      })
    : translate("mileage.rates.title");
  return (
    <ListRow
      icon="cash-multiple"
      tone="brand"
      title={formatMileageRate(context, ratePerKm)}
      subtitle={subtitle}
      onPress={onPress}
    />
  );
}

function ShareButtons({
  isEmpty,
  ...request
}: {
  filter: TripFilter;
  rates: MileageRates;
  isEmpty: boolean;
}) {
  const { translate } = useLocalization();
  const { runAction, isRunning } = useAction();
  const sharePdf = useCommand(shareMileagePdf);
  const shareCsv = useCommand(shareMileageCsv);
  const sharedProps = { disabled: isEmpty || isRunning, style: styles.button };
  return (
    <Row gap="sm" align="stretch">
      <Button
        {...sharedProps}
        variant="secondary"
        label={translate("mileage.shareCsv")}
        onPress={() => runAction(() => shareCsv(request))}
      />
      <Button
        {...sharedProps}
        label={translate("mileage.sharePdf")}
        onPress={() => runAction(() => sharePdf(request))}
      />
    </Row>
  );
}

export function MileageClaimScreen({ route }: StaticScreenProps<Partial<TripSelection>>) {
  const { vehicleId = null, purpose = "business", period = "thisMonth" } = route.params;
  const navigation = useNavigation();
  const { translate } = useLocalization();
  const rates = useSettings().mileageRates;
  const { selection, filter, updateSelection } = useTripFilter({ vehicleId, purpose, period });
  const query = useMileageSummary(filter);
  const openRatesForm = () => navigation.navigate("MileageRatesForm");

  return (
    <Screen title={translate("mileage.title")}>
      <TripList
        showsMonthTotals={false}
        filter={filter}
        header={
          <>
            <TripFilters selection={selection} onChange={updateSelection} />
            <QueryView query={query}>
              {(summary) =>
                summary.tripCount > 0 && <ClaimHero summary={summary} period={filter.period} />
              }
            </QueryView>
            {rates && <RatesRow rates={rates} onPress={openRatesForm} />}
          </>
        }
        empty={
          <EmptyState
            icon="magnify"
            title={translate("mileage.emptyTitle")}
            message={translate("trips.list.noResultsMessage")}
          />
        }
      />
      <ScreenFooter>
        {rates ? (
          <ShareButtons filter={filter} rates={rates} isEmpty={!query.data?.tripCount} />
        ) : (
          <Button label={translate("mileage.rates.set")} onPress={openRatesForm} />
        )}
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
