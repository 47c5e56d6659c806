import { BottomSheetFlatList } from "@gorhom/bottom-sheet";
import { useNavigation } from "@react-navigation/native";
import { type ComponentProps, useMemo, useState } from "react";

import type { AreaResults } from "@/commands/stationSearch";
import {
  Button,
  ChipSelect,
  Column,
  Notice,
  QueryView,
  Row,
  Text,
  TextButton,
} from "@/components/ui/primitives";
import { useContentPadding } from "@/components/ui/primitives/Screen";
import { spacing } from "@/constants/theme";
import { useLocalization } from "@/hooks/useLocalization";
import type { DispensedFuel } from "@/lib/fuel/fuelTypes";
import {
  sortByPrice,
  STATION_ORDERS,
  type StationListing,
  type StationOrder,
} from "@/lib/stations/listings";
import type { Station } from "@/lib/stations/station";

import { LocationNotice } from "./LocationNotice";
import { RegionalPriceStrip } from "./RegionalPriceStrip";
import { StationRow } from "./StationRow";

interface StationResultsProps {
  /** The data is null while the map has no area to show. */
  query: ComponentProps<typeof QueryView<AreaResults | null>>["query"];
  fuelType: DispensedFuel;
  hasPosition: boolean;
  onOpen: (station: Station) => void;
  onAdd: () => void;
}

/** The list inside StationSheet, with its notices and empty states. */
export function StationResults({
  query,
  fuelType,
  hasPosition,
  onOpen,
  onAdd,
}: StationResultsProps) {
  const navigation = useNavigation();
  const { translate } = useLocalization();
  const [order, setOrder] = useState<StationOrder>("nearest");
  const results = query.error ? undefined : query.data;
  const listings = useMemo(() => {
    const nearestFirst = results?.listings ?? [];
    return order === "cheapest" ? sortByPrice(nearestFirst) : nearestFirst;
  }, [results, order]);
  const openImport = () => navigation.navigate("StationImport");

  const header = (
    <Column gap="sm">
      {!hasPosition && results !== undefined && <LocationNotice />}
      {results?.status === "cached" && (
        <Notice tone="warning" icon="history" message={translate("stations.map.cached")} />
      )}
      {results && listings.length > 0 && (
        <>
          <RegionalPriceStrip fuelType={fuelType} price={results.regionalPrice} />
          <Row wraps justify="space-between">
            <ChipSelect
              label={translate("stations.map.order")}
              options={STATION_ORDERS.map((value) => ({
                value,
                label: translate(`stations.map.${value}`),
              }))}
              value={order}
              onChange={setOrder}
            />
            <TextButton
              icon="tray-arrow-down"
              label={translate("stations.import.short")}
              aria-label={translate("stations.import.title")}
              onPress={openImport}
              style={{ marginVertical: -spacing.xs }}
            />
          </Row>
        </>
      )}
    </Column>
  );

  function renderEmptyState(data: AreaResults | null) {
    if (data?.status === "tooWide") {
      return (
        <Notice
          icon="magnify-plus-outline"
          title={translate("stations.map.tooWideTitle")}
          message={translate("stations.map.tooWideMessage")}
        />
      );
    }
    const state = data ? "empty" : "start";
    return (
      <Column gap="sm">
        <Column style={{ paddingVertical: spacing.xs }}>
          <Text role="heading" variant="value" align="center">
            {translate(`stations.map.${state}Title`)}
          </Text>
          <Text color="onSurfaceVariant" align="center">
            {translate(`stations.map.${state}Message`)}
          </Text>
        </Column>
        <Row wraps gap="sm">
          <Button label={translate("stations.add")} onPress={onAdd} style={{ flexGrow: 1 }} />
          <Button
            variant="secondary"
            label={translate("stations.import.title")}
            onPress={openImport}
            style={{ flexGrow: 1 }}
          />
        </Row>
      </Column>
    );
  }

  return (
    <BottomSheetFlatList<StationListing>
      data={listings}
      keyExtractor={({ station }) => station.id}
      renderItem={({ item }) => (
        <StationRow
          listing={item}
          fuelType={fuelType}
          showsDistance={hasPosition}
          onPress={() => onOpen(item.station)}
        />
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={<QueryView query={query}>{renderEmptyState}</QueryView>}
      contentContainerStyle={{ ...useContentPadding(), gap: spacing.sm }}
    />
  );
}
