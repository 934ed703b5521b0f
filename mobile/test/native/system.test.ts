// Connectivity, app state, the token store and the share sheet.
import { describe, expect, jest, test } from "@jest/globals";
import NetInfo, { type NetInfoState } from "@react-native-community/netinfo";
import * as SecureStore from "expo-secure-store";
import { shareAsync } from "expo-sharing";
import { AppState } from "react-native";
import { shareSheet } from "../../native/share-sheet.adapter";
import { createSystem } from "../../native/system.adapter";
import { tokenStore } from "../../native/token-store.adapter";
import { transfers } from "../../native/transfers.adapter";
import { createBackend } from "../../src/services/http/backend.service";
import { accountStore, getSignedInAccount } from "../../src/store/auth.store";
import { ACCOUNT } from "../jobs/support/job-fixtures";

jest.mock("@react-native-community/netinfo", () => ({ configure: jest.fn(), addEventListener: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-secure-store", () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

const API_URL = "https://api.example.com";

describe("the system", () => {
  const system = createSystem(API_URL);
  const { configure, addEventListener } = jest.mocked(NetInfo);

  test("points the connectivity probe at our backend before NetInfo starts", () => {
    expect(configure.mock.lastCall?.[0].reachabilityUrl).toBe(`${API_URL}/health`);
    expect(configure.mock.invocationCallOrder[0]).toBeLessThan(addEventListener.mock.invocationCallOrder[0]);
  });

  test.each([
    [{ isConnected: null, isInternetReachable: null }, true],
    [{ isConnected: false, isInternetReachable: false }, false],
    [{ isConnected: true, isInternetReachable: null }, true],
    [{ isConnected: true, isInternetReachable: false }, false],
  ])("reads %j as isOnline=%s", (state, expectedValue) => {
    addEventListener.mock.lastCall?.[0](state as NetInfoState);
    expect(system.isOnline.getValue()).toBe(expectedValue);
  });

  test.each([
    ["active", true],
    ["inactive", true],
    ["background", false],
  ] as const)("reads the app state %s as isForeground=%s", (state, expectedValue) => {
    AppState.currentState = state;
    expect(system.isForeground.getValue()).toBe(expectedValue);
  });
});

describe("the token", () => {
  test("stays readable while the phone is locked", async () => {
    await tokenStore.writeToken("token");
    expect(SecureStore.setItemAsync).toHaveBeenCalledWith(expect.stringMatching(/^[\w.-]+$/), "token", {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  });

  test("being unreadable never signs the runner out", async () => {
    await accountStore.saveValue(ACCOUNT);
    jest.mocked(SecureStore.getItemAsync).mockRejectedValue(new Error("User interaction is not allowed."));
    const backend = createBackend({ baseUrl: API_URL, tokenStore, transfers });
    await expect(backend.getJob("1")).rejects.toMatchObject({ code: "network" });
    expect(getSignedInAccount()).toEqual(ACCOUNT);
  });
});

test("a reel is shared as one typed file without a caption", async () => {
  await shareSheet.shareFile("file:///reel.mp4", "video/mp4");
  expect(shareAsync).toHaveBeenCalledWith("file:///reel.mp4", {
    mimeType: "video/mp4",
    UTI: "public.mpeg-4",
  });
});
