import { Column, HeroCard, HeroDivider, StatRow, Text } from "@/components/ui/primitives";
import type { StationDetail } from "@/db/stationDetail";
import { useLocalization } from "@/hooks/useLocalization";
import { useCurrentPosition, useShortDistanceFormat } from "@/hooks/useLocation";
import { useToday } from "@/hooks/useToday";
import { NO_VALUE } from "@/lib/format/numberFormatter";
import type { DispensedFuel } from "@/lib/fuel/fuelTypes";
import { getDistanceM } from "@/lib/geo/coordinates";
import { isOldPrice } from "@/lib/stations/prices";
import { formatPriceUnit, formatReportTime } from "@/lib/stations/priceText";
import { joinDetails } from "@/lib/text/joinDetails";

interface StationHeroProps {
  detail: StationDetail;
  fuelType: DispensedFuel;
}

/** The newest price of `fuelType`, over the distance and the regional price. */
export function StationHero({
  detail: { station, newestReports, regionalPrice },
  fuelType,
}: StationHeroProps) {
  const localization = useLocalization();
  const { translate, formatter } = localization;
  const today = useToday();
  const position = useCurrentPosition();
  const formatDistance = useShortDistanceFormat();
  const report = newestReports.find((candidate) => candidate.fuelType === fuelType);
  return (
    <HeroCard>
      <Column accessible>
        <Text variant="overline" color="onHeroVariant">
          {joinDetails(
            translate(`fuel.types.${fuelType}`),
            report && isOldPrice(report, today) && translate("stations.price.old"),
          )}
        </Text>
        <Text variant={report ? "display" : "title"} color="onHero">
          {report
            ? formatter.formatUnitPrice(report.unitPrice, report.amountUnit)
            : translate("stations.price.none")}
        </Text>
        {report && (
          <Text variant="caption" color="onHeroVariant">
            {joinDetails(
              formatPriceUnit(localization, report.amountUnit),
              formatReportTime(localization, report, today),
            )}
          </Text>
        )}
      </Column>
      <HeroDivider />
      <StatRow
        isOnHero
        stats={[
          {
            label: translate("stations.detail.distance"),
            value: position ? formatDistance(getDistanceM(position, station)) : NO_VALUE,
          },
          {
            label: translate("stations.regional.median", {
              count: regionalPrice?.reportCount ?? 0,
            }),
            value: regionalPrice
              ? formatter.formatUnitPrice(regionalPrice.unitPrice, regionalPrice.amountUnit)
              : NO_VALUE,
          },
        ]}
      />
    </HeroCard>
  );
}
