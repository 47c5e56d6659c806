import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";

import {
  ChipSelect,
  EmptyState,
  List,
  Row,
  SearchField,
  Text,
  TextButton,
} from "@/components/ui/primitives";
import { spacing } from "@/constants/theme";
import type { GarageVehicle } from "@/db/garage";
import { useLocalization } from "@/hooks/useLocalization";
import { GARAGE_SORTS, type GarageSort, searchAndSortVehicles } from "@/lib/vehicles/garageOrder";

const MAX_UNSEARCHED_VEHICLE_COUNT = 5;
const ARCHIVE_HEADER = "archiveHeader";

interface VehicleListProps {
  vehicles: GarageVehicle[];
  header: ReactNode;
  renderVehicle: (vehicle: GarageVehicle) => ReactNode;
}

/** The garage's vehicles, with search and sort when there are many, and the archived ones apart. */
export function VehicleList({ vehicles, header, renderVehicle }: VehicleListProps) {
  const navigation = useNavigation();
  const { translate } = useLocalization();
  const [searchText, setSearchText] = useState("");
  const [sort, setSort] = useState<GarageSort>("name");
  const [isArchiveOpen, setIsArchiveOpen] = useState(false);

  const isLarge = vehicles.length > MAX_UNSEARCHED_VEHICLE_COUNT;
  const isSearching = isLarge && searchText !== "";
  const matches = searchAndSortVehicles(vehicles, isSearching ? searchText : "", sort);
  const archived = matches.filter((vehicle) => vehicle.isArchived);
  const items: (GarageVehicle | typeof ARCHIVE_HEADER)[] = matches.filter(
    (vehicle) => !vehicle.isArchived,
  );
  if (archived.length > 0)
    items.push(ARCHIVE_HEADER, ...(isArchiveOpen || isSearching ? archived : []));

  const archiveHeader = (
    <Row justify="space-between">
      <Text role="heading" variant="overline" color="onSurfaceVariant">
        {translate("garage.archived", { count: archived.length })}
      </Text>
      {!isSearching && (
        <TextButton
          label={translate(isArchiveOpen ? "garage.hideArchived" : "garage.showArchived")}
          onPress={() => setIsArchiveOpen(!isArchiveOpen)}
        />
      )}
    </Row>
  );

  return (
    <List
      items={items}
      getKey={(item) => (item === ARCHIVE_HEADER ? item : item.id)}
      renderItem={(item) => (item === ARCHIVE_HEADER ? archiveHeader : renderVehicle(item))}
      empty={
        <EmptyState
          icon="magnify"
          title={translate("common.search.noResults")}
          message={translate("common.search.noResultsHint")}
        />
      }
      header={
        <>
          {/* The search field is first, so that its results stay above the keyboard. */}
          {isLarge && (
            <SearchField
              label={translate("garage.search")}
              value={searchText}
              onChange={setSearchText}
            />
          )}
          {!isSearching && header}
          <Row justify="space-between" style={styles.heading}>
            <Text role="heading" variant="heading">
              {translate("garage.vehicles")}
            </Text>
            <TextButton
              icon="plus"
              label={translate("common.add")}
              aria-label={translate("vehicles.add")}
              onPress={() => navigation.navigate("VehicleForm", {})}
            />
          </Row>
          {isLarge && (
            <ChipSelect
              kind="filter"
              label={translate("garage.sort.label")}
              options={GARAGE_SORTS.map((value) => ({
                value,
                label: translate(`garage.sort.${value}`),
              }))}
              value={sort}
              onChange={setSort}
            />
          )}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: -spacing.xs, marginBottom: -spacing.sm },
});
