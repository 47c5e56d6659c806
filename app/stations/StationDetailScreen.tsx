import { type StaticScreenProps, useNavigation } from "@react-navigation/native";

import {
  Button,
  Icon,
  IconButton,
  ListRow,
  QueryScreen,
  Screen,
  ScreenFooter,
  Section,
} from "@/components/ui/primitives";
import { getFuelIcon } from "@/components/ui/stations/icons";
import { StationActions } from "@/components/ui/stations/StationActions";
import { StationHero } from "@/components/ui/stations/StationHero";
import { StationHistory } from "@/components/ui/stations/StationHistory";
import { PriceValue } from "@/components/ui/stations/StationRow";
import type { StationDetail } from "@/db/stationDetail";
import { useAction } from "@/hooks/useAction";
import { useServices } from "@/hooks/useAppInstance";
import { useLocalization } from "@/hooks/useLocalization";
import { useStationDetail } from "@/hooks/useStations";
import { useToday } from "@/hooks/useToday";
import { DISPENSED_FUELS, type DispensedFuel } from "@/lib/fuel/fuelTypes";
import { formatCoordinates } from "@/lib/geo/coordinateText";
import { formatReportTime } from "@/lib/stations/priceText";
import { getStationName, type Station } from "@/lib/stations/station";

export type StationParams = { station: Station; fuelType: DispensedFuel };

export function StationDetailScreen({ route }: StaticScreenProps<StationParams>) {
  const { station, fuelType } = route.params;
  const { translate } = useLocalization();
  return (
    <QueryScreen
      title={getStationName(translate, station)}
      query={useStationDetail(station, fuelType)}
    >
      {(detail) => <StationOverview detail={detail} fuelType={fuelType} />}
    </QueryScreen>
  );
}

interface StationOverviewProps {
  detail: StationDetail;
  /** The fuel of the hero. */
  fuelType: DispensedFuel;
}

function OtherFuels({ detail: { station, newestReports }, fuelType }: StationOverviewProps) {
  const navigation = useNavigation();
  const localization = useLocalization();
  const { translate } = localization;
  const today = useToday();
  const rows = DISPENSED_FUELS.filter((fuel) => fuel !== fuelType)
    .map((fuel) => ({ fuel, report: newestReports.find((report) => report.fuelType === fuel) }))
    .filter(({ fuel, report }) => report !== undefined || station.kinds.includes(fuel));
  if (rows.length === 0) return null;
  return (
    <Section title={translate("stations.detail.otherFuels")}>
      {rows.map(({ fuel, report }) => (
        <ListRow
          key={fuel}
          icon={getFuelIcon(fuel)}
          title={translate(`fuel.types.${fuel}`)}
          subtitle={
            report
              ? formatReportTime(localization, report, today)
              : translate("stations.price.none")
          }
          trailing={report && <PriceValue report={report} />}
          onPress={() => navigation.navigate("PriceReportForm", { station, fuelType: fuel })}
        />
      ))}
    </Section>
  );
}

function StationOverview({ detail, fuelType }: StationOverviewProps) {
  const { station, isOwn } = detail;
  const navigation = useNavigation();
  const { translate } = useLocalization();
  const { location } = useServices();
  const { runAction } = useAction();
  return (
    <Screen
      title={getStationName(translate, station)}
      actions={
        isOwn && (
          <IconButton
            icon="pencil-outline"
            label={translate("stations.edit")}
            onPress={() => navigation.navigate("StationForm", { station })}
          />
        )
      }
    >
      <StationHistory
        stationId={station.id}
        header={
          <>
            <StationHero detail={detail} fuelType={fuelType} />
            <ListRow
              icon="map-marker-outline"
              title={station.address ?? formatCoordinates(station)}
              subtitle={translate("stations.detail.openMaps")}
              trailing={<Icon name="open-in-new" size={20} color="onSurfaceVariant" />}
              onPress={() => runAction(() => location.openInMapsApp(station))}
            />
            <StationActions station={station} fuelType={fuelType} />
            <OtherFuels detail={detail} fuelType={fuelType} />
          </>
        }
      />
      <ScreenFooter>
        <Button
          icon="tag-outline"
          label={translate("stations.report.title")}
          onPress={() => navigation.navigate("PriceReportForm", { station, fuelType })}
        />
      </ScreenFooter>
    </Screen>
  );
}
