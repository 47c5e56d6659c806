import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { FleetRanking } from "@/components/ui/analytics/FleetRanking";
import { Overview } from "@/components/ui/analytics/Overview";
import { PeriodChips } from "@/components/ui/periods/PeriodChips";
import {
  Button,
  ChipRow,
  EmptyState,
  IconButton,
  QueryScreen,
  QueryView,
  Screen,
  ScrollContent,
  SegmentedControl,
  Text,
} from "@/components/ui/primitives";
import { VehicleChip } from "@/components/ui/vehicles/VehicleSelect";
import type { Vehicle } from "@/db/schema/vehicles";
import { useAnalytics } from "@/hooks/useAnalytics";
import { useLocalization } from "@/hooks/useLocalization";
import { useVehicles } from "@/hooks/useVehicles";
import { describePeriod, type PeriodChoice } from "@/lib/dates/periodChoice";

/** A fleet opens on all vehicles, and a smaller garage on its first. */
const MIN_FLEET_SIZE = 5;
const VIEWS = ["overview", "comparison"] as const;

export function AnalyticsScreen() {
  const navigation = useNavigation();
  const { translate } = useLocalization();
  const title = translate("analytics.title");
  return (
    <QueryScreen kind="tab" title={title} query={useVehicles()}>
      {(vehicles) =>
        vehicles.length > 0 ? (
          <Analytics vehicles={vehicles} />
        ) : (
          <Screen kind="tab" title={title}>
            <ScrollContent>
              <EmptyState
                size="screen"
                icon="chart-line"
                title={translate("analytics.noVehicleTitle")}
                message={translate("analytics.noVehicleMessage")}
              >
                <Button
                  label={translate("vehicles.add")}
                  onPress={() => navigation.navigate("VehicleForm", {})}
                />
              </EmptyState>
            </ScrollContent>
          </Screen>
        )
      }
    </QueryScreen>
  );
}

function ScopeOverview({
  vehicleId,
  periodChoice,
}: {
  vehicleId: string | null;
  periodChoice: PeriodChoice;
}) {
  return (
    <QueryView query={useAnalytics(vehicleId, periodChoice)}>
      {(analytics) => <Overview analytics={analytics} />}
    </QueryView>
  );
}

function Analytics({ vehicles }: { vehicles: Vehicle[] }) {
  const navigation = useNavigation();
  const localization = useLocalization();
  const { translate } = localization;
  const [selectedId, setSelectedId] = useState(
    vehicles.length >= MIN_FLEET_SIZE ? null : vehicles[0]?.id,
  );
  const [periodChoice, setPeriodChoice] = useState<PeriodChoice>("sixMonths");
  const [view, setView] = useState<(typeof VIEWS)[number]>("overview");
  const hasSeveral = vehicles.length > 1;
  // The selected vehicle may have been deleted since.
  const vehicleId = vehicles.find(({ id }) => id === selectedId || !hasSeveral)?.id ?? null;

  const header = (
    <>
      <ChipRow scrolls>
        <VehicleChip
          includesArchived
          vehicleId={vehicleId}
          onSelect={({ id }) => setSelectedId(id)}
          onSelectAll={hasSeveral ? () => setSelectedId(null) : undefined}
        />
        <PeriodChips value={periodChoice} onChange={setPeriodChoice} />
      </ChipRow>
      {typeof periodChoice !== "string" && (
        <Text variant="label">{describePeriod(periodChoice, localization)}</Text>
      )}
      {vehicleId === null && (
        <SegmentedControl
          label={translate("analytics.title")}
          options={VIEWS.map((value) => ({ value, label: translate(`analytics.views.${value}`) }))}
          value={view}
          onChange={setView}
        />
      )}
    </>
  );

  return (
    <Screen
      kind="tab"
      title={translate("analytics.title")}
      actions={
        <IconButton
          icon="file-document-outline"
          label={translate("reports.title")}
          onPress={() => navigation.navigate("Reports", { vehicleId, periodChoice })}
        />
      }
    >
      {vehicleId === null && view === "comparison" ? (
        <FleetRanking periodChoice={periodChoice} header={header} onSelectVehicle={setSelectedId} />
      ) : (
        <ScrollContent>
          {header}
          <ScopeOverview vehicleId={vehicleId} periodChoice={periodChoice} />
        </ScrollContent>
      )}
    </Screen>
  );
}
