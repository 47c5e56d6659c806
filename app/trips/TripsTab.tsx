import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";

import type { VehicleTabProps } from "@/app/vehicles/vehicleTab";
import { Button, EmptyState, Row, ScreenFooter } from "@/components/ui/primitives";
import { TripList } from "@/components/ui/trips/TripList";
import { useLocalization } from "@/hooks/useLocalization";
import { useHasOpenTrip } from "@/hooks/useOpenTrip";
import { ALL_TIME } from "@/lib/dates/period";

export function TripsTab({ summary, header }: VehicleTabProps) {
  const navigation = useNavigation();
  const { translate } = useLocalization();
  const hasOpenTrip = useHasOpenTrip();
  const vehicleId = summary.vehicle.id;
  return (
    <>
      <TripList
        filter={{ vehicleId, purpose: null, period: ALL_TIME }}
        header={header}
        empty={
          <EmptyState
            icon="map-marker-path"
            title={translate("trips.list.emptyTitle")}
            message={translate("trips.list.emptyMessage")}
          />
        }
      />
      <ScreenFooter>
        <Row gap="sm" align="stretch">
          <Button
            variant="secondary"
            label={translate("trips.add")}
            onPress={() => navigation.navigate("TripForm", { vehicleId })}
            style={styles.button}
          />
          <Button
            label={translate(hasOpenTrip ? "trips.banner.open" : "trips.start")}
            onPress={() => navigation.navigate("TripRecorder", { vehicleId })}
            style={styles.button}
          />
        </Row>
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
