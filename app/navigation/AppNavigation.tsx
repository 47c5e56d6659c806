import {
  createStaticNavigation,
  DarkTheme,
  DefaultTheme,
  type ParamListBase,
  StackActions,
  useNavigationContainerRef,
} from "@react-navigation/native";
import { useEffect, useState } from "react";

import { useServices } from "@/hooks/useAppInstance";
import { useForegroundSync } from "@/hooks/useNotifications";
import { useTheme } from "@/hooks/useTheme";
import { useTripTracking } from "@/hooks/useTripTracking";

import { RootStack } from "./RootStack";

const Navigation = createStaticNavigation(RootStack);

export function AppNavigation() {
  const { scheme, colors } = useTheme();
  const { notifier } = useServices();
  const navigationRef = useNavigationContainerRef<ParamListBase>();
  const [isReady, setIsReady] = useState(false);
  const baseTheme = scheme === "dark" ? DarkTheme : DefaultTheme;
  useForegroundSync();
  useTripTracking();

  useEffect(() => {
    if (!isReady) return undefined;
    return notifier.subscribeToTaps((reminderId) =>
      navigationRef.dispatch(StackActions.push("Reminders", { reminderId })),
    );
  }, [isReady, navigationRef, notifier]);

  return (
    <Navigation
      ref={navigationRef}
      onReady={() => setIsReady(true)}
      documentTitle={{ enabled: false }}
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.screenBackground } }}
    />
  );
}
