import { StyleSheet } from "react-native";

import { Badge, Card, Column, Row, StatRow, Text } from "@/components/ui/primitives";
import type { OpenTrip } from "@/db/openTrip";
import { useLocalization } from "@/hooks/useLocalization";
import { useLocationPermission, useShortDistanceFormat } from "@/hooks/useLocation";
import { useNowMs } from "@/hooks/useOpenTrip";
import { useConsumptionRates, useVehicleName } from "@/hooks/useTrips";
import { getLengthM, type Route } from "@/lib/guidance/route";
import { joinDetails } from "@/lib/text/joinDetails";
import { estimateTrip } from "@/lib/trips/estimate";
import { getRecordedDurationMs, getSignalState } from "@/lib/trips/recording";
import { formatElapsedTime, listEstimateStats } from "@/lib/trips/tripText";
import type { PermissionStatus } from "@/services/permission";

const STATUS_BADGES = {
  good: { tone: "danger", icon: "record" },
  waiting: { tone: "info", icon: "crosshairs-question" },
  weak: { tone: "warning", icon: "signal-cellular-1" },
  timing: { tone: "neutral", icon: "timer-outline" },
  paused: { tone: "warning", icon: "pause" },
} as const;

function getStatus(trip: OpenTrip, nowMs: number, permission: PermissionStatus = "granted") {
  if (trip.state === "paused") return "paused";
  return permission === "granted" ? getSignalState(trip, nowMs) : "timing";
}

/** The state, distance, duration and estimates of the open trip. */
export function LiveFigures({ trip, route }: { trip: OpenTrip; route: Route | null }) {
  const localization = useLocalization();
  const { translate, formatter } = localization;
  const formatDistance = useShortDistanceFormat();
  const nowMs = useNowMs();
  const vehicleName = useVehicleName(trip.vehicleId);
  const status = getStatus(trip, nowMs, useLocationPermission().status);
  const distanceKm = trip.trace.distanceM / 1000;
  const estimate = estimateTrip(useConsumptionRates(trip.vehicleId), distanceKm);
  const { progress } = trip;

  return (
    <Column gap="sm">
      <Row gap="md">
        <Badge {...STATUS_BADGES[status]} label={translate(`trips.recorder.status.${status}`)} />
        <Text
          role="heading"
          variant="caption"
          color="onSurfaceVariant"
          align="right"
          numberOfLines={1}
          style={styles.subject}
        >
          {joinDetails(vehicleName, translate(`trips.purposes.${trip.purpose}`))}
        </Text>
      </Row>
      {(status === "waiting" || status === "weak") && (
        <Text aria-live="polite" variant="caption" color="onSurfaceVariant">
          {translate(`trips.recorder.${status}Hint`)}
        </Text>
      )}
      <Row wraps align="baseline" justify="space-between">
        <Row accessible gap="sm" align="baseline">
          <Text variant="display" maxFontSizeMultiplier={1.1} style={styles.distance}>
            {formatter.formatDistanceValue(distanceKm, 1)}
          </Text>
          <Text variant="heading">{formatter.distanceUnitLabel}</Text>
        </Row>
        {route && progress && progress.status !== "arrived" && (
          <Text variant="label" color="onSurfaceVariant">
            {translate("guidance.remaining", {
              distance: formatDistance(getLengthM(route.points) - progress.offsetM),
            })}
          </Text>
        )}
      </Row>
      <Card variant="filled">
        <StatRow
          stats={[
            {
              label: translate("trips.stats.duration"),
              value: formatElapsedTime(localization, getRecordedDurationMs(trip, nowMs)),
            },
            ...listEstimateStats(localization, estimate),
          ]}
        />
      </Card>
    </Column>
  );
}

const styles = StyleSheet.create({
  subject: { flex: 1 },
  distance: { fontSize: 56, lineHeight: 64 },
});
