// The four bottom tabs.
import { createBottomTabNavigator, type BottomTabNavigationOptions } from "@react-navigation/bottom-tabs";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Icon, type IconName } from "../components/Icon";
import { AccountScreen } from "../features/account/screens/AccountScreen";
import { HomeScreen } from "../features/home/screens/HomeScreen";
import { ProjectsScreen } from "../features/projects/screens/ProjectsScreen";
import { TemplateGalleryScreen } from "../features/reels/screens/TemplateGalleryScreen";
import { fonts, sizes } from "../theme/tokens";
import { useTheme } from "../theme/useTheme";
import type { TabParams } from "./routes";

const Tab = createBottomTabNavigator<TabParams>();

function createTabOptions(title: string, icon: IconName): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => <Icon name={icon} size={26} color={focused ? "accent" : "muted"} />,
  };
}

export function TabNavigator() {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.accent,
        tabBarInactiveTintColor: colors.muted,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: "below-icon",
        tabBarLabelStyle: { fontFamily: fonts.extraBold, fontSize: 11, lineHeight: 15 },
        tabBarStyle: { height: sizes.tabBar + insets.bottom },
      }}
    >
      <Tab.Screen name="Home" component={HomeScreen} options={createTabOptions("Home", "run-fast")} />
      <Tab.Screen
        name="Reels"
        component={TemplateGalleryScreen}
        options={createTabOptions("Reels", "movie-open-outline")}
      />
      <Tab.Screen
        name="Projects"
        component={ProjectsScreen}
        options={createTabOptions("My projects", "view-grid-outline")}
      />
      <Tab.Screen
        name="Account"
        component={AccountScreen}
        options={createTabOptions("Account", "account-circle-outline")}
      />
    </Tab.Navigator>
  );
}
