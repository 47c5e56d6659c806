import { type BottomTabBarProps, createBottomTabNavigator } from "@react-navigation/bottom-tabs";

import { AnalyticsScreen } from "@/app/analytics/AnalyticsScreen";
import { GarageScreen } from "@/app/garage/GarageScreen";
import { LobbyScreen } from "@/app/intercom/LobbyScreen";
import { StationsScreen } from "@/app/stations/StationsScreen";
import { TripsScreen } from "@/app/trips/TripsScreen";
import { type TabAppearance, TabBar } from "@/components/ui/global/TabBar";
import { useIsRoomOpen } from "@/hooks/useIntercom";
import { useLocalization } from "@/hooks/useLocalization";
import { useHasOpenTrip } from "@/hooks/useOpenTrip";

const TAB_SCREENS = {
  Garage: GarageScreen,
  Trips: TripsScreen,
  Stations: StationsScreen,
  Analytics: AnalyticsScreen,
  Intercom: LobbyScreen,
};

function AppTabBar(props: BottomTabBarProps) {
  const { translate } = useLocalization();
  const isRoomOpen = useIsRoomOpen();
  const hasOpenTrip = useHasOpenTrip();
  const tabs: Record<keyof typeof TAB_SCREENS, TabAppearance> = {
    Garage: { icon: "garage-variant", label: translate("garage.title") },
    Trips: {
      icon: "map-marker-path",
      label: translate("trips.title"),
      activity: hasOpenTrip ? translate("trips.inProgress") : undefined,
    },
    Stations: { icon: "gas-station", label: translate("stations.title") },
    Analytics: { icon: "chart-box-outline", label: translate("analytics.title") },
    Intercom: {
      icon: "radio-handheld",
      label: translate("intercom.title"),
      activity: isRoomOpen ? translate("intercom.roomOpen") : undefined,
    },
  };
  return <TabBar {...props} tabs={tabs} />;
}

export const Tabs = createBottomTabNavigator({
  screenOptions: { headerShown: false },
  tabBar: (props) => <AppTabBar {...props} />,
  screens: TAB_SCREENS,
});
