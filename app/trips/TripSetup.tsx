import { useMemo, useState } from "react";

import { startTrip } from "@/commands/tripRecording";
import { Button, Notice, Row, Text } from "@/components/ui/primitives";
import { DestinationField } from "@/components/ui/trips/DestinationField";
import { PurposeSelect } from "@/components/ui/trips/PurposeSelect";
import { RecorderLayout } from "@/components/ui/trips/RecorderLayout";
import { VehicleChip } from "@/components/ui/vehicles/VehicleSelect";
import type { TripDefaults } from "@/db/trips";
import { useAction } from "@/hooks/useAction";
import { useServices } from "@/hooks/useAppInstance";
import { useCommand } from "@/hooks/useCommand";
import { useLocalization } from "@/hooks/useLocalization";
import { useCurrentPosition, useLocationPermission } from "@/hooks/useLocation";
import { useTripPlan } from "@/hooks/useTripPlan";
import type { Coordinates } from "@/lib/geo/coordinates";
import type { Destination } from "@/lib/trips/trip";
import type { MapPath } from "@/services/map";

const MIN_SPAN_M = 2500;

interface TripSetupProps {
  defaults: TripDefaults;
  destination?: Destination;
}

export function TripSetup({ defaults, destination }: TripSetupProps) {
  const { translate } = useLocalization();
  const { location } = useServices();
  const { runAction, isRunning } = useAction();
  const runStartTrip = useCommand(startTrip);
  const permission = useLocationPermission();
  const position = useCurrentPosition();
  const plan = useTripPlan(position, destination);
  const [vehicleId, setVehicleId] = useState(defaults.vehicleId);
  const [purpose, setPurpose] = useState(defaults.purpose);
  const { target, route, refusedFile } = plan;

  const paths = useMemo(
    (): MapPath[] => (route ? [{ variant: "primary", segments: [route.points] }] : []),
    [route],
  );
  const focus = useMemo(() => {
    const points = [...(route?.points ?? [position]), target].filter((point) => point !== null);
    return points.length > 0 ? { points, minSpanM: MIN_SPAN_M } : null;
  }, [position, route, target]);

  function selectMapPoint(point: Coordinates) {
    // A stray tap must not replace a route from a file.
    if (target || !route) plan.selectTarget({ ...point, name: null });
  }

  async function startRecording() {
    if (permission.status === "undetermined") await permission.requestPermission();
    await runStartTrip({ vehicleId, purpose, target, route });
  }

  return (
    <RecorderLayout
      map={{ focus, position, paths, onPress: selectMapPoint }}
      target={target}
      route={route}
      banner={
        <>
          {refusedFile && (
            <Notice
              tone="danger"
              icon="file-alert-outline"
              title={translate("guidance.file.refused", { name: refusedFile.name })}
              message={refusedFile.cause}
              onDismiss={plan.clearChoice}
            />
          )}
          {target && plan.isRoutingUnavailable && (
            <Notice
              tone="info"
              icon="sign-direction-remove"
              title={translate("guidance.unavailable")}
              message={translate("guidance.unavailableHint")}
              action={{
                label: translate("guidance.openInMaps"),
                onPress: () => runAction(() => location.openInMapsApp(target)),
              }}
            />
          )}
        </>
      }
      footer={
        <Button
          size="road"
          label={translate(
            permission.status === "denied"
              ? "trips.setup.startWithoutLocation"
              : "trips.setup.start",
          )}
          isBusy={isRunning}
          onPress={() => runAction(startRecording)}
        />
      }
    >
      <Row wraps justify="space-between">
        <Text role="heading" variant="heading">
          {translate("trips.setup.title")}
        </Text>
        <VehicleChip vehicleId={vehicleId} onSelect={({ id }) => setVehicleId(id)} />
      </Row>
      <PurposeSelect value={purpose} onChange={setPurpose} />
      <DestinationField plan={plan} position={position} />
    </RecorderLayout>
  );
}
