import { type BottomTabBarProps, createBottomTabNavigator } from "@react-navigation/bottom-tabs";

import { AnalyticsScreen } from "@/app/analytics/AnalyticsScreen";
import { GarageScreen } from "@/app/garage/GarageScreen";
import { type TabAppearance, TabBar } from "@/components/ui/global/TabBar";
import { useLocalization } from "@/hooks/useLocalization";

const TAB_SCREENS = {
  Garage: GarageScreen,
  Analytics: AnalyticsScreen,
};

function AppTabBar(props: BottomTabBarProps) {
  const { translate } = useLocalization();
  const tabs: Record<keyof typeof TAB_SCREENS, TabAppearance> = {
    Garage: { icon: "garage-variant", label: translate("garage.title") },
    Analytics: { icon: "chart-box-outline", label: translate("analytics.title") },
  };
  return <TabBar {...props} tabs={tabs} />;
}

export const Tabs = createBottomTabNavigator({
  screenOptions: { headerShown: false },
  tabBar: (props) => <AppTabBar {...props} />,
  screens: TAB_SCREENS,
});
