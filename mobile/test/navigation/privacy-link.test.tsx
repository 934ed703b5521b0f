// `kilosnap://privacy` in a real navigator. Only expo-linking, which needs native code, is replaced.
import { beforeEach, expect, jest, test } from "@jest/globals";
import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { act, render, renderHook } from "@testing-library/react-native";
import { addEventListener, getLinkingURL } from "expo-linking";
import { DeviceEventEmitter } from "react-native";
import { usePrivacyLink } from "../../src/hooks/usePrivacyLink";
import { navigationRef } from "../../src/navigation/routes";

jest.mock("expo-linking", () => ({ addEventListener: jest.fn(), getLinkingURL: jest.fn() }));

const Stack = createNativeStackNavigator();
const EmptyScreen = () => null;

function launchApp(launchUrl: string | null) {
  jest.mocked(getLinkingURL).mockReturnValue(launchUrl);
  render(
    <NavigationContainer ref={navigationRef}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={EmptyScreen} />
        <Stack.Screen name="Privacy" component={EmptyScreen} />
      </Stack.Navigator>
    </NavigationContainer>,
  );
  return renderHook(usePrivacyLink);
}

function emitUrl(url: string): void {
  act(() => DeviceEventEmitter.emit("url", { url }));
}

function listRouteNames(): string[] {
  return navigationRef.getRootState().routes.map((route) => route.name);
}

beforeEach(() => {
  jest
    .mocked(addEventListener)
    .mockImplementation((eventName, listener) => DeviceEventEmitter.addListener(eventName, listener));
});

test("a cold start from the link opens Privacy above the first screen", () => {
  launchApp("kilosnap://privacy");
  expect(listRouteNames()).toEqual(["Tabs", "Privacy"]);
});

test("a cold start without a link stays on the first screen", () => {
  launchApp(null);
  expect(listRouteNames()).toEqual(["Tabs"]);
});

test("the link opens Privacy while the app is running", () => {
  launchApp(null);
  emitUrl("kilosnap://privacy");
  expect(listRouteNames()).toEqual(["Tabs", "Privacy"]);
});

test("a repeated link opens no second Privacy screen", () => {
  launchApp("kilosnap://privacy");
  emitUrl("kilosnap://privacy");
  expect(listRouteNames()).toEqual(["Tabs", "Privacy"]);
});

test("another URL is ignored", () => {
  launchApp(null);
  emitUrl("kilosnap://settings");
  expect(listRouteNames()).toEqual(["Tabs"]);
});

test("the link is ignored after the hook unmounts", () => {
  launchApp(null).unmount();
  emitUrl("kilosnap://privacy");
  expect(listRouteNames()).toEqual(["Tabs"]);
});
