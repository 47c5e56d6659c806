import { useIsFocused } from "@react-navigation/native";
import { useKeepAwake } from "expo-keep-awake";
import { useMemo } from "react";
import { StyleSheet } from "react-native";

import { CompactTalkButton } from "@/components/ui/intercom/TalkButton";
import { MapButton } from "@/components/ui/map/MapButton";
import { Button, Notice, Row } from "@/components/ui/primitives";
import { DirectionBanner, RouteBanner } from "@/components/ui/trips/GuidanceBanner";
import { LiveFigures } from "@/components/ui/trips/LiveFigures";
import { RecorderLayout } from "@/components/ui/trips/RecorderLayout";
import type { OpenTrip } from "@/db/openTrip";
import { useAction } from "@/hooks/useAction";
import { useServices } from "@/hooks/useAppInstance";
import { useLocalization } from "@/hooks/useLocalization";
import { useLiveSegments, useTripRoute } from "@/hooks/useOpenTrip";
import { useSettings, useUpdateSettings } from "@/hooks/useSettings";
import { listPointsAhead, type Route } from "@/lib/guidance/route";
import type { MapPath } from "@/services/map";

import { useTripControls } from "./useTripControls";

const FOLLOW_SPAN_M = 700;

function KeepAwake() {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

function MuteButton() {
  const { translate } = useLocalization();
  const { speech } = useServices();
  const { isGuidanceMuted } = useSettings();
  const updateSettings = useUpdateSettings();
  return (
    <MapButton
      size="road"
      icon={isGuidanceMuted ? "volume-off" : "volume-high"}
      label={translate(isGuidanceMuted ? "guidance.unmute" : "guidance.mute")}
      onPress={() => {
        if (!isGuidanceMuted) speech.stopSpeaking();
        updateSettings({ isGuidanceMuted: !isGuidanceMuted });
      }}
    />
  );
}

/** The track so far and, on top of it, the part of `route` past `offsetM`. */
function useLivePaths(route: Route | null, offsetM: number): MapPath[] {
  const segments = useLiveSegments();
  return useMemo(() => {
    if (!route) return [{ variant: "primary", segments: segments ?? [] }];
    return [
      { variant: "muted", segments: segments ?? [] },
      { variant: "primary", segments: [listPointsAhead(route.points, offsetM)] },
    ];
  }, [route, offsetM, segments]);
}

export function LiveTrip({ trip }: { trip: OpenTrip }) {
  const { translate } = useLocalization();
  const { location } = useServices();
  const { runAction } = useAction();
  const isFocused = useIsFocused();
  const { togglePause, stopTrip, discardTrip } = useTripControls(trip);
  const { target, progress } = trip;
  const route = useTripRoute(trip);
  const paths = useLivePaths(route, progress?.offsetM ?? 0);
  const position = trip.trace.anchor;
  const isPaused = trip.state === "paused";
  const focus = useMemo(() => {
    const points = position ? [position] : route?.points;
    return points ? { points, minSpanM: FOLLOW_SPAN_M } : null;
  }, [position, route]);

  function renderBanner() {
    if (trip.wasInterrupted) {
      return (
        <Notice
          tone="warning"
          icon="alert-outline"
          title={translate("trips.recorder.interruptedTitle")}
          message={translate("trips.recorder.interruptedMessage")}
        />
      );
    }
    if (isPaused || !position) return null;
    if (progress)
      return route && <RouteBanner route={route} progress={progress} position={position} />;
    return target && <DirectionBanner position={position} target={target} />;
  }

  return (
    <RecorderLayout
      map={{ focus, position, paths }}
      target={target}
      route={route}
      banner={renderBanner()}
      topControls={
        <MapButton
          icon="trash-can-outline"
          label={translate("trips.discard.label")}
          onPress={() => runAction(discardTrip)}
        />
      }
      roadControls={
        <>
          {progress && <MuteButton />}
          {target && !progress && (
            <MapButton
              size="road"
              icon="directions"
              label={translate("guidance.openInMaps")}
              onPress={() => runAction(() => location.openInMapsApp(target))}
            />
          )}
          <CompactTalkButton />
        </>
      }
      footer={
        <Row gap="sm" align="stretch">
          <Button
            size="road"
            variant="secondary"
            label={translate(isPaused ? "trips.recorder.resume" : "trips.recorder.pause")}
            onPress={() => runAction(togglePause)}
            style={styles.button}
          />
          <Button
            size="road"
            label={translate("trips.recorder.stop")}
            onPress={() => runAction(stopTrip)}
            style={styles.button}
          />
        </Row>
      }
    >
      {isFocused && !isPaused && (route || target) && <KeepAwake />}
      <LiveFigures trip={trip} route={route} />
    </RecorderLayout>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
