import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useMemo, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { MapButton } from "@/components/ui/map/MapButton";
import { Column, Row } from "@/components/ui/primitives";
import { radii, shadows, spacing } from "@/constants/theme";
import { useAppInstance } from "@/hooks/useAppInstance";
import { useLocalization } from "@/hooks/useLocalization";
import { defineStyles } from "@/hooks/useTheme";
import { useRecentDestinations } from "@/hooks/useTrips";
import type { Route } from "@/lib/guidance/route";
import type { Destination } from "@/lib/trips/trip";
import type { MapMarker, MapViewProps } from "@/services/map";

import { LocationPrompt } from "./LocationPrompt";

const FALLBACK_SPAN_M = 3000;

interface RecorderLayoutProps {
  map: Pick<MapViewProps, "focus" | "position" | "paths" | "onPress">;
  /** The map marks the target or, without one, the end of the route. */
  target: Destination | null;
  route: Route | null;
  /** Covers the top of the map. */
  banner?: ReactNode;
  /** Float at the top right of the map, opposite the back button. */
  topControls?: ReactNode;
  /** 64 dp buttons that float at the bottom right of the map, within reach of a thumb. */
  roadControls?: ReactNode;
  /** The content of the bottom panel, which scrolls above `footer` when the text is large. */
  children: ReactNode;
  footer: ReactNode;
}

/** A full-screen map between a banner and a panel. It follows `map.focus` until the user moves it. */
export function RecorderLayout({
  map,
  target,
  route,
  banner,
  topControls,
  roadControls,
  children,
  footer,
}: RecorderLayoutProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { MapView } = useAppInstance().nativeViews;
  const { translate } = useLocalization();
  const [bannerHeight, setBannerHeight] = useState(0);
  const [panelHeight, setPanelHeight] = useState(0);
  /** Set when the user moves the map. A new route takes the camera back. */
  const [userMove, setUserMove] = useState<{ route: Route | null } | null>(null);
  const isFollowing = userMove?.route !== route;

  const { data: recentDestinations } = useRecentDestinations();
  const focus = useMemo(() => {
    // Without a position, the map shows where the last trip ended.
    const fallback = target ?? recentDestinations?.[0];
    return map.focus ?? (fallback ? { points: [fallback], minSpanM: FALLBACK_SPAN_M } : null);
  }, [map.focus, recentDestinations, target]);

  const end = target ?? route?.points.at(-1);
  const endMarker: MapMarker | undefined = end && {
    id: "destination",
    coordinates: end,
    icon: "flag-checkered",
    isHighlighted: true,
    accessibilityLabel: target?.name ?? translate("trips.setup.destination"),
  };

  return (
    <Column flex={1}>
      <View style={StyleSheet.absoluteFill}>
        <MapView
          {...map}
          accessibilityLabel={translate("trips.recorder.map")}
          focus={isFollowing ? focus : null}
          markers={endMarker && [endMarker]}
          topPadding={bannerHeight}
          bottomPadding={panelHeight}
          onUserMove={() => isFollowing && setUserMove({ route })}
        />
      </View>
      <Column
        gap="sm"
        onLayout={(event) => setBannerHeight(event.nativeEvent.layout.height)}
        style={[styles.banner, { paddingTop: insets.top + spacing.sm }]}
      >
        <LocationPrompt />
        {banner}
      </Column>
      <Column flex={1} justify="space-between" style={styles.controls}>
        <Row justify="space-between" style={styles.controlRow}>
          <MapButton
            icon="chevron-left"
            label={translate("common.back")}
            onPress={() => navigation.goBack()}
          />
          {topControls}
        </Row>
        <Row gap="sm" justify="flex-end" style={styles.controlRow}>
          {!isFollowing && focus && (
            <MapButton
              size="road"
              icon="crosshairs-gps"
              label={translate("map.recenter")}
              onPress={() => setUserMove(null)}
            />
          )}
          {roadControls}
        </Row>
      </Column>
      <View
        onLayout={(event) => setPanelHeight(event.nativeEvent.layout.height)}
        style={[styles.panel, { paddingBottom: insets.bottom + spacing.md }]}
      >
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.panelContent}>
          {children}
        </ScrollView>
        <View style={styles.footer}>{footer}</View>
      </View>
    </Column>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  banner: { paddingHorizontal: spacing.lg, pointerEvents: "box-none" },
  controls: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
    pointerEvents: "box-none",
  },
  controlRow: { pointerEvents: "box-none" },
  panel: {
    maxHeight: "56%",
    borderTopLeftRadius: radii.hero,
    borderTopRightRadius: radii.hero,
    backgroundColor: colors.cardBackground,
    boxShadow: shadows.floating,
  },
  panelContent: { gap: spacing.md, padding: spacing.lg, paddingBottom: spacing.md },
  footer: { paddingHorizontal: spacing.lg },
}));
