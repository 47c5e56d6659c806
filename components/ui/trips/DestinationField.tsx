import { useState } from "react";

import { IconButton, ListRow, QueryView, Section, Sheet, Text } from "@/components/ui/primitives";
import { useLocalization } from "@/hooks/useLocalization";
import { useShortDistanceFormat } from "@/hooks/useLocation";
import type { TripPlanState } from "@/hooks/useTripPlan";
import { useRecentDestinations } from "@/hooks/useTrips";
import { type Coordinates, getDistanceM } from "@/lib/geo/coordinates";
import { getLengthM } from "@/lib/guidance/route";
import { joinDetails } from "@/lib/text/joinDetails";
import { NAMED_LOCATION_RADIUS_M } from "@/lib/trips/trip";

import { useDirectionFormat } from "./useDirectionFormat";

const MAX_RECENT_DESTINATION_COUNT = 6;

interface DestinationFieldProps {
  plan: TripPlanState;
  position: Coordinates | null;
}

function DestinationSheet({
  plan,
  position,
  onClose,
}: DestinationFieldProps & { onClose: () => void }) {
  const { translate } = useLocalization();
  const formatDirection = useDirectionFormat();

  function describeDestination(destination: Coordinates): string | undefined {
    if (!position) return undefined;
    const isHere = getDistanceM(position, destination) <= NAMED_LOCATION_RADIUS_M;
    return isHere ? translate("trips.setup.here") : formatDirection(position, destination);
  }

  return (
    <Sheet title={translate("trips.setup.destination")} onClose={onClose}>
      <ListRow
        icon="map-marker-path"
        tone="brand"
        title={translate("trips.setup.gpx")}
        subtitle={translate("trips.setup.gpxHint")}
        onPress={() => {
          onClose();
          void plan.pickRouteFile();
        }}
      />
      <Section title={translate("trips.setup.recent")}>
        <QueryView query={useRecentDestinations()}>
          {(destinations) =>
            destinations.length === 0 ? (
              <Text color="onSurfaceVariant">{translate("trips.setup.noRecent")}</Text>
            ) : (
              destinations.slice(0, MAX_RECENT_DESTINATION_COUNT).map((destination) => (
                <ListRow
                  key={destination.name}
                  icon="history"
                  title={destination.name}
                  subtitle={describeDestination(destination)}
                  onPress={() => {
                    onClose();
                    plan.selectTarget(destination);
                  }}
                />
              ))
            )
          }
        </QueryView>
      </Section>
    </Sheet>
  );
}

/** Shows the chosen destination or route, or offers to choose one. */
export function DestinationField({ plan, position }: DestinationFieldProps) {
  const { translate } = useLocalization();
  const formatDistance = useShortDistanceFormat();
  const formatDirection = useDirectionFormat();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { target, route, isReadingFile } = plan;

  function describeChoice(): string | undefined {
    if (!route) return position && target ? formatDirection(position, target) : undefined;
    const count = route.steps.filter(
      ({ maneuver }) => maneuver !== "arrive" && maneuver !== "straight",
    ).length;
    return joinDetails(
      formatDistance(getLengthM(route.points)),
      translate("trips.setup.turnCount", { count }),
    );
  }

  if (target || route) {
    return (
      <ListRow
        icon={target ? "flag-checkered" : "map-marker-path"}
        tone="brand"
        title={(target ?? route)?.name ?? translate("trips.setup.mapPoint")}
        subtitle={describeChoice()}
        trailing={
          <IconButton
            icon="close"
            label={translate("trips.setup.clear")}
            onPress={plan.clearChoice}
          />
        }
      />
    );
  }
  return (
    <>
      <ListRow
        icon={isReadingFile ? "timer-sand" : "map-marker-plus-outline"}
        title={translate(isReadingFile ? "trips.setup.reading" : "trips.setup.addDestination")}
        subtitle={isReadingFile ? undefined : translate("trips.setup.addDestinationHint")}
        onPress={isReadingFile ? undefined : () => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <DestinationSheet plan={plan} position={position} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
