// The themed navigation container, and the app-wide effects that start once it is ready.
import { DefaultTheme, NavigationContainer, type Theme } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { useMemo, useState } from "react";
import { AppEffects } from "../providers/AppEffects";
import { useTheme } from "../theme/useTheme";
import { RootNavigator } from "./RootNavigator";
import { navigationRef } from "./routes";

export function AppNavigation() {
  const { scheme, colors } = useTheme();
  const [isReady, setIsReady] = useState(false);
  const theme = useMemo<Theme>(
    () => ({
      ...DefaultTheme,
      dark: scheme === "dark",
      colors: { ...colors, primary: colors.accent, card: colors.background, notification: colors.danger },
    }),
    [scheme, colors],
  );

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
    >
      <StatusBar style={scheme === "dark" ? "light" : "dark"} />
      <RootNavigator />
      {isReady && <AppEffects />}
    </NavigationContainer>
  );
}
