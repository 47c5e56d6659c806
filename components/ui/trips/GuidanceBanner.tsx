import { StyleSheet, View } from "react-native";

import { Column, HeroCard, Icon, Row, Text } from "@/components/ui/primitives";
import type { IconName } from "@/constants/icons";
import { spacing } from "@/constants/theme";
import { useLocalization } from "@/hooks/useLocalization";
import { useShortDistanceFormat } from "@/hooks/useLocation";
import { type Coordinates, getBearingDeg, getDistanceM } from "@/lib/geo/coordinates";
import { formatInstruction } from "@/lib/guidance/guidanceText";
import { ARRIVAL_DISTANCE_M, findNextStep, type RouteProgress } from "@/lib/guidance/progress";
import { getPointAt, type Maneuver, type Route } from "@/lib/guidance/route";
import { joinDetails } from "@/lib/text/joinDetails";
import type { Destination } from "@/lib/trips/trip";

import { useDirectionFormat } from "./useDirectionFormat";

const MAX_LARGE_TITLE_LENGTH = 12;

const MANEUVER_ICONS: Record<Maneuver, IconName> = {
  straight: "arrow-up-thick",
  slightLeft: "arrow-top-left-thick",
  left: "arrow-left-top-bold",
  sharpLeft: "arrow-bottom-left-thick",
  keepLeft: "arrow-top-left-thick",
  slightRight: "arrow-top-right-thick",
  right: "arrow-right-top-bold",
  sharpRight: "arrow-bottom-right-thick",
  keepRight: "arrow-top-right-thick",
  uTurn: "arrow-u-down-left-bold",
  roundabout: "autorenew",
  arrive: "flag-checkered",
};

interface BannerProps {
  icon: IconName;
  /** Clockwise. The map always has north at the top. */
  rotationDeg?: number;
  title: string;
  detail?: string | null;
}

function Banner({ icon, rotationDeg = 0, title, detail }: BannerProps) {
  return (
    <HeroCard style={styles.banner}>
      <Row accessible gap="lg">
        <View style={{ transform: [{ rotate: `${rotationDeg}deg` }] }}>
          <Icon name={icon} size={44} color="onHero" />
        </View>
        <Column flex={1}>
          <Text
            variant={title.length > MAX_LARGE_TITLE_LENGTH ? "heading" : "title"}
            color="onHero"
          >
            {title}
          </Text>
          {detail ? (
            <Text variant="label" color="onHero" numberOfLines={2}>
              {detail}
            </Text>
          ) : null}
        </Column>
      </Row>
    </HeroCard>
  );
}

interface RouteBannerProps {
  route: Route;
  progress: RouteProgress;
  position: Coordinates;
}

/** The next turn, the way to the route, or the arrival. */
export function RouteBanner({ route, progress, position }: RouteBannerProps) {
  const localization = useLocalization();
  const { translate } = localization;
  const formatDistance = useShortDistanceFormat();
  const formatDirection = useDirectionFormat();
  const { status, offsetM } = progress;

  if (status === "approaching" || status === "offRoute") {
    const routePoint = getPointAt(route.points, offsetM);
    return (
      <Banner
        icon="navigation"
        rotationDeg={getBearingDeg(position, routePoint)}
        title={translate(`guidance.${status}`)}
        detail={translate(`guidance.${status}Detail`, {
          direction: formatDirection(position, routePoint),
        })}
      />
    );
  }
  const next = status === "onRoute" ? findNextStep(route, offsetM) : null;
  if (!next)
    return (
      <Banner icon="flag-checkered" title={translate("guidance.arrived")} detail={route.name} />
    );
  return (
    <Banner
      icon={MANEUVER_ICONS[next.step.maneuver]}
      title={formatDistance(next.distanceM)}
      detail={formatInstruction(localization, next.step)}
    />
  );
}

/** The distance and direction to a destination that has no route. */
export function DirectionBanner({
  position,
  target,
}: {
  position: Coordinates;
  target: Destination;
}) {
  const { translate } = useLocalization();
  const formatDirection = useDirectionFormat();
  if (getDistanceM(position, target) <= ARRIVAL_DISTANCE_M) {
    return (
      <Banner icon="flag-checkered" title={translate("guidance.arrived")} detail={target.name} />
    );
  }
  return (
    <Banner
      icon="navigation"
      rotationDeg={getBearingDeg(position, target)}
      title={formatDirection(position, target)}
      detail={joinDetails(translate("guidance.unavailable"), target.name)}
    />
  );
}

const styles = StyleSheet.create({ banner: { paddingVertical: spacing.lg } });
