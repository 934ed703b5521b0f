// Boots the production entry. Only packages that cannot load without their native code are replaced.
import { afterAll, beforeAll, expect, jest, test } from "@jest/globals";
import { act, render, screen } from "@testing-library/react-native";
import { notifyManager } from "@tanstack/react-query";
import { defineTask } from "expo-task-manager";
import { AppRegistry, NativeModules } from "react-native";
import { queryClient } from "../../src/query/queryClient";

jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
jest.mock("@react-native-community/netinfo", () =>
  jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("expo-background-task", () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: async () => undefined,
}));
jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("expo-media-library", () => ({
  getPermissionsAsync: async () => ({ status: "undetermined", canAskAgain: true }),
}));
jest.mock("expo-video", () => ({}));
jest.mock("react-native-compressor", () => ({}));

const registerComponent = jest.spyOn(AppRegistry, "registerComponent");

beforeAll(() => {
  notifyManager.setNotifyFunction((notify) => act(notify));
  NativeModules.AppleHealthKit = {
    isAvailable: (callback: (error: null, isAvailable: boolean) => void) => callback(null, true),
  };
  process.env.EXPO_PUBLIC_API_URL = "https://api.example.com";
  jest.requireActual("../../index");
});

afterAll(() => queryClient.clear());

test("a first launch shows onboarding", async () => {
  const RootComponent = registerComponent.mock.lastCall?.[1]();
  render(<RootComponent />);
  expect(await screen.findByRole("button", { name: "Get started" }, { timeout: 60_000 })).toBeOnTheScreen();
});

test("the background task runs without a screen", async () => {
  const [taskName, runTask] = jest.mocked(defineTask).mock.calls[0];
  expect(await runTask({ data: null, error: null, executionInfo: { eventId: "1", taskName } })).toBe(1);
});
