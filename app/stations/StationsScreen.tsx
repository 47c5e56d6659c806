import { type StaticScreenProps, useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { MapButton } from "@/components/ui/map/MapButton";
import { ChipSelect, Column, QueryScreen, TextButton } from "@/components/ui/primitives";
import { StationResults } from "@/components/ui/stations/StationResults";
import { StationSheet } from "@/components/ui/stations/StationSheet";
import { useStationMarkers } from "@/components/ui/stations/useStationMarkers";
import { spacing, touchTargets } from "@/constants/theme";
import type { Vehicle } from "@/db/schema/vehicles";
import { useAppInstance } from "@/hooks/useAppInstance";
import { useLocalization } from "@/hooks/useLocalization";
import { useStationMap } from "@/hooks/useStationMap";
import { useVehiclesByUse } from "@/hooks/useStations";
import { DISPENSED_FUELS, type DispensedFuel, listTanks } from "@/lib/fuel/fuelTypes";
import { getEnclosingCircle } from "@/lib/geo/bounds";
import type { Coordinates } from "@/lib/geo/coordinates";
import type { Station } from "@/lib/stations/station";

const SHEET_HEIGHT_RATIO = 0.52;
const FILTER_BAR_HEIGHT = touchTargets.default + spacing.md;
const CLUSTER_MIN_SPAN_M = 80;

/** `center` moves the map there. */
type StationsParams = { center: Coordinates } | undefined;

export function StationsScreen({ route }: StaticScreenProps<StationsParams>) {
  const { translate } = useLocalization();
  return (
    <QueryScreen kind="tab" title={translate("stations.title")} query={useVehiclesByUse()}>
      {(vehicles) => <StationsMap vehicles={vehicles} center={route.params?.center} />}
    </QueryScreen>
  );
}

interface StationsMapProps {
  /** Their fuels lead the filter, in this order. */
  vehicles: Vehicle[];
  center: Coordinates | undefined;
}

function StationsMap({ vehicles, center }: StationsMapProps) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { MapView } = useAppInstance().nativeViews;
  const { translate } = useLocalization();
  const [chosenFuel, setChosenFuel] = useState<DispensedFuel>();
  const ownFuels = vehicles.flatMap(listTanks).map(({ defaultFuel }) => defaultFuel);
  const fuelType = chosenFuel ?? ownFuels[0] ?? "petrol";
  const map = useStationMap(fuelType, center);
  const markers = useStationMarkers(map.query.data?.listings, map.zoom, fuelType);
  const sheetHeight = Math.round(useWindowDimensions().height * SHEET_HEIGHT_RATIO);
  const topPadding = insets.top + FILTER_BAR_HEIGHT;
  const isAtPosition = map.isFollowing && map.position !== null;

  const openStation = (station: Station) =>
    navigation.navigate("StationDetail", { station, fuelType });

  function openStationForm() {
    const mapCenter = map.bounds && getEnclosingCircle(map.bounds).center;
    navigation.navigate("StationForm", {
      position: isAtPosition ? map.position : mapCenter,
      fuelType,
    });
  }

  function openMarker(markerId: string) {
    const listings = markers.find(({ id }) => id === markerId)?.listings ?? [];
    if (listings.length > 1) map.setFocus({ points: listings, minSpanM: CLUSTER_MIN_SPAN_M });
    else if (listings[0]) openStation(listings[0].station);
  }

  return (
    <Column flex={1}>
      <MapView
        accessibilityLabel={translate("stations.map.label")}
        focus={map.focus}
        position={map.position}
        markers={markers}
        topPadding={topPadding}
        bottomPadding={sheetHeight}
        onMarkerPress={openMarker}
        onUserMove={() => map.setFocus(null)}
        onVisibleAreaChange={map.setVisibleArea}
      />
      <View style={[styles.filters, { top: insets.top + spacing.md }]}>
        <ChipSelect
          kind="filter"
          label={translate("fuel.form.fuelType")}
          options={[...new Set([...ownFuels, ...DISPENSED_FUELS])].map((value) => ({
            value,
            label: translate(`fuel.types.${value}`),
          }))}
          value={fuelType}
          onChange={setChosenFuel}
        />
      </View>
      {map.position && (
        <View style={[styles.recenter, { bottom: sheetHeight + spacing.md }]}>
          <MapButton
            icon="crosshairs-gps"
            label={translate("map.recenter")}
            onPress={map.followPosition}
          />
        </View>
      )}
      <StationSheet
        title={translate(isAtPosition ? "stations.map.nearby" : "stations.title")}
        action={
          <TextButton icon="plus" label={translate("stations.add")} onPress={openStationForm} />
        }
        collapsedHeight={sheetHeight}
        topInset={topPadding}
      >
        <StationResults
          query={map.query}
          fuelType={fuelType}
          hasPosition={map.position !== null}
          onOpen={openStation}
          onAdd={openStationForm}
        />
      </StationSheet>
    </Column>
  );
}

const styles = StyleSheet.create({
  filters: { position: "absolute", left: 0, right: 0, paddingHorizontal: spacing.lg },
  recenter: { position: "absolute", right: spacing.lg },
});
