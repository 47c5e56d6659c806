import { Badge, ListRow, RowValue } from "@/components/ui/primitives";
import type { FuelEntry } from "@/db/schema/fuel";
import type { VehicleSummary } from "@/db/vehicleSummary";
import { useLocalization } from "@/hooks/useLocalization";
import { useSettings } from "@/hooks/useSettings";
import { getAmountUnit } from "@/lib/fuel/fuelTypes";
import { joinDetails } from "@/lib/text/joinDetails";
import { type Efficiency, getEfficiencyUnit, isLowerBetter } from "@/lib/units/efficiency";

interface FuelEntryRowProps {
  entry: FuelEntry;
  summary: VehicleSummary;
  onPress: () => void;
}

function getStatus({ needsReview, missedPrevious, isFull }: FuelEntry) {
  if (needsReview) return "review";
  if (missedPrevious) return "restart";
  return isFull ? "full" : "partial";
}

export function FuelEntryRow({ entry, summary: { vehicle, tanks }, onPress }: FuelEntryRowProps) {
  const { translate, formatter } = useLocalization();
  const settings = useSettings();
  const { intervalKm, intervalAmount } = entry;
  const amountUnit = getAmountUnit(entry.fuelType, vehicle.cngUnit);
  const average = tanks.find(({ tank }) => tank === entry.tank)?.average;
  const efficiency: Efficiency | null =
    intervalKm && intervalAmount
      ? { distanceKm: intervalKm, amount: intervalAmount, amountUnit, isEstimate: false }
      : null;

  function getTrend() {
    if (
      !efficiency ||
      !average ||
      formatter.formatEfficiencyValue(efficiency) === formatter.formatEfficiencyValue(average)
    )
      return undefined;
    return efficiency.distanceKm / efficiency.amount > average.distanceKm / average.amount
      ? "better"
      : "worse";
  }

  const trend = getTrend();
  const isAboveAverage =
    trend === (isLowerBetter(getEfficiencyUnit(amountUnit, settings)) ? "worse" : "better");
  const status = translate(`fuel.list.${getStatus(entry)}`);
  const fullIcon = entry.tank === "electric" ? "ev-station" : "gas-station";
  const title = joinDetails(
    formatter.formatAmount(entry.amount, amountUnit),
    formatter.formatMoney(entry.totalMilli),
  );
  const subtitle = joinDetails(
    formatter.formatDayAndMonth(entry.date),
    tanks.length > 1 && translate(`fuel.types.${entry.fuelType}`),
    entry.odometerKm !== null && formatter.formatDistance(entry.odometerKm),
    entry.stationName,
  );

  return (
    <ListRow
      icon={entry.isFull ? fullIcon : "circle-half-full"}
      tone={entry.isFull ? "brand" : "neutral"}
      title={title}
      subtitle={subtitle}
      aria-label={joinDetails(
        title,
        subtitle,
        efficiency ? formatter.formatEfficiency(efficiency) : status,
        trend && translate(`fuel.list.${trend}`),
      )}
      trailing={
        efficiency ? (
          <RowValue
            value={formatter.formatEfficiencyValue(efficiency)}
            unit={formatter.formatEfficiencyUnit(efficiency)}
            icon={trend && (isAboveAverage ? "arrow-up-thin" : "arrow-down-thin")}
            color={trend === "better" ? "onBrandContainer" : "onSurface"}
          />
        ) : (
          <Badge label={status} tone={entry.needsReview ? "warning" : "neutral"} />
        )
      }
      onPress={onPress}
    />
  );
}
