import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { useColorScheme } from "react-native";

import { themes } from "@/constants/theme";
import { ThemeContext } from "@/hooks/useTheme";
import type { Settings } from "@/lib/settings/settings";

export function ThemeProvider({
  appearance,
  children,
}: {
  appearance: Settings["appearance"];
  children: ReactNode;
}) {
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
  const scheme = appearance === "system" ? systemScheme : appearance;
  return (
    <ThemeContext value={themes[scheme]}>
      <StatusBar style={scheme === "dark" ? "light" : "dark"} />
      {children}
    </ThemeContext>
  );
}
