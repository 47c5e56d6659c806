import { createStaticNavigation, DarkTheme, DefaultTheme } from "@react-navigation/native";

import { useTheme } from "@/hooks/useTheme";

import { RootStack } from "./RootStack";

const Navigation = createStaticNavigation(RootStack);

export function AppNavigation() {
  const { scheme, colors } = useTheme();
  const baseTheme = scheme === "dark" ? DarkTheme : DefaultTheme;
  return (
    <Navigation
      documentTitle={{ enabled: false }}
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.screenBackground } }}
    />
  );
}
