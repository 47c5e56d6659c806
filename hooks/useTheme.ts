import { createContext, useContext } from "react";
import { StyleSheet } from "react-native";

import { type Theme, themes } from "@/constants/theme";

export const ThemeContext = createContext<Theme>(themes.light);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Turns a style factory over theme tokens into a hook. Each theme's styles are built once. */
export function defineStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(createStyles(themes.light)),
    dark: StyleSheet.create(createStyles(themes.dark)),
  };
  return function useStyles() {
    return stylesByScheme[useTheme().scheme];
  };
}
