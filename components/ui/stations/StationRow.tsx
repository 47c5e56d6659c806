import { Badge, Card, Column, IconTile, Row, RowValue, Text } from "@/components/ui/primitives";
import { useLocalization } from "@/hooks/useLocalization";
import { useShortDistanceFormat } from "@/hooks/useLocation";
import { useToday } from "@/hooks/useToday";
import type { DispensedFuel } from "@/lib/fuel/fuelTypes";
import type { StationListing } from "@/lib/stations/listings";
import { isOldPrice, type PriceReport } from "@/lib/stations/prices";
import { formatPriceUnit, formatReportAge } from "@/lib/stations/priceText";
import { getStationName } from "@/lib/stations/station";
import { joinDetails } from "@/lib/text/joinDetails";

import { getFuelIcon } from "./icons";

/** A price over its unit. An old one is muted and says so. */
export function PriceValue({ report }: { report: PriceReport }) {
  const localization = useLocalization();
  const { translate, formatter } = localization;
  const isOld = isOldPrice(report, useToday());
  return (
    <RowValue
      value={formatter.formatUnitPrice(report.unitPrice, report.amountUnit)}
      unit={
        isOld ? translate("stations.price.old") : formatPriceUnit(localization, report.amountUnit)
      }
      color={isOld ? "onSurfaceVariant" : "onSurface"}
    />
  );
}

interface StationRowProps {
  listing: StationListing;
  fuelType: DispensedFuel;
  showsDistance: boolean;
  onPress: () => void;
}

export function StationRow({ listing, fuelType, showsDistance, onPress }: StationRowProps) {
  const { station, report, distanceM, isCheapest } = listing;
  const localization = useLocalization();
  const { translate } = localization;
  const formatDistance = useShortDistanceFormat();
  const today = useToday();
  const description =
    station.kinds.length === 0 ? translate("stations.unknownFuels") : station.address;
  const subtitle = joinDetails(
    showsDistance && formatDistance(distanceM),
    report ? formatReportAge(localization, report, today) : description,
  );
  return (
    <Card onPress={onPress}>
      <Row gap="md">
        <IconTile icon={getFuelIcon(fuelType)} tone={isCheapest ? "brand" : "neutral"} />
        <Column flex={1}>
          <Row wraps gap="xs">
            <Text variant="label" numberOfLines={2}>
              {getStationName(translate, station)}
            </Text>
            {isCheapest && <Badge tone="brand" label={translate("stations.map.cheapest")} />}
          </Row>
          {subtitle !== "" && (
            <Text variant="caption" color="onSurfaceVariant" numberOfLines={2}>
              {subtitle}
            </Text>
          )}
        </Column>
        {report ? (
          <PriceValue report={report} />
        ) : (
          <Text variant="caption" color="onSurfaceVariant">
            {translate("stations.price.none")}
          </Text>
        )}
      </Row>
    </Card>
  );
}
