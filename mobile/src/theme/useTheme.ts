// Resolves the colour scheme from the runner's setting and the system's.
import { StyleSheet, useColorScheme } from "react-native";
import { useSetting } from "../store/settings.store";
import { schemeColors, type ColorScheme, type ThemeColors } from "./tokens";

export function useTheme(): { scheme: ColorScheme; colors: ThemeColors } {
  const preference = useSetting("theme");
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
  const scheme = preference === "system" ? systemScheme : preference;
  return { scheme, colors: schemeColors[scheme] };
}

/** Builds one style sheet per scheme and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: ThemeColors) => Styles,
): () => Styles {
  const styleSheets = {
    light: StyleSheet.create(buildStyles(schemeColors.light)),
    dark: StyleSheet.create(buildStyles(schemeColors.dark)),
  };
  return function useStyles() {
    return styleSheets[useTheme().scheme];
  };
}
