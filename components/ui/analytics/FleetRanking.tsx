import { type ReactNode, useState } from "react";

import {
  ChipSelect,
  List,
  ListRow,
  ProgressBar,
  QueryView,
  RowValue,
  SectionHeader,
  Text,
} from "@/components/ui/primitives";
import { VehicleTile } from "@/components/ui/vehicles/VehicleLogo";
import { useFleetFigures } from "@/hooks/useAnalytics";
import { useLocalization } from "@/hooks/useLocalization";
import { RANKING_METRICS, type RankingMetric, rankVehicles } from "@/lib/analytics/ranking";
import type { PeriodChoice } from "@/lib/dates/periodChoice";
import { joinDetails } from "@/lib/text/joinDetails";

interface FleetRankingProps {
  periodChoice: PeriodChoice;
  header: ReactNode;
  onSelectVehicle: (vehicleId: string) => void;
}

export function FleetRanking({ periodChoice, header, onSelectVehicle }: FleetRankingProps) {
  const { translate, formatter } = useLocalization();
  const [metric, setMetric] = useState<RankingMetric>("costPerDistance");
  const query = useFleetFigures(periodChoice);
  const unit = formatter.distanceUnitLabel;

  return (
    <List
      items={rankVehicles((!query.error && query.data) || [], metric, formatter)}
      getKey={({ figures }) => figures.vehicle.id}
      empty={<QueryView query={query}>{() => null}</QueryView>}
      header={
        <>
          {header}
          <ChipSelect
            kind="filter"
            label={translate("garage.sort.label")}
            options={RANKING_METRICS.map((value) => ({
              value,
              label: translate(`analytics.metrics.${value}.label`, { unit }),
            }))}
            value={metric}
            onChange={setMetric}
          />
          <Text variant="caption" color="onSurfaceVariant">
            {translate(`analytics.metrics.${metric}.hint`)}
          </Text>
        </>
      }
      renderItem={({ figures: { vehicle }, group, rank, share, valueText }) => (
        <>
          {rank === 1 && group !== "" && (
            <SectionHeader title={translate("analytics.measuredIn")} detail={group} />
          )}
          <ListRow
            leading={<VehicleTile vehicle={vehicle} />}
            title={vehicle.name}
            subtitle={joinDetails(
              rank === null
                ? translate("analytics.unranked")
                : translate("analytics.rank", { rank }),
              vehicle.plate,
            )}
            trailing={<RowValue value={valueText} />}
            onPress={() => onSelectVehicle(vehicle.id)}
          >
            {rank !== null && <ProgressBar label={valueText} progress={share} />}
          </ListRow>
        </>
      )}
    />
  );
}
