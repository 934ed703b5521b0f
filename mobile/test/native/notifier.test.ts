// The notification adapter, on the replies of expo-notifications.
import { beforeEach, expect, jest, test } from "@jest/globals";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { createNotifier } from "../../native/notifier.adapter";

let mockLastResponse: object | null = null;

jest.mock("expo-notifications", () => ({
  AndroidImportance: { DEFAULT: 5, HIGH: 6 },
  SchedulableTriggerInputTypes: { TIME_INTERVAL: "timeInterval" },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  // A fresh install on Android 13 and later.
  getPermissionsAsync: async () => ({ status: "denied", granted: false, canAskAgain: true }),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  getLastNotificationResponse: () => mockLastResponse,
  clearLastNotificationResponse: () => (mockLastResponse = null),
}));

const TARGET = { type: "project", projectId: "p" } as const;
const NOTIFICATION = { id: "job-p", title: "Ready", body: "Tap", target: TARGET, delayS: 0 };
const notifier = createNotifier();
const listener = jest.fn();

function createResponse(data: object) {
  return { notification: { request: { content: { data } } } } as Notifications.NotificationResponse;
}

beforeEach(() => {
  jest.clearAllMocks();
});

test("a fresh Android install can still be asked, although it reports a denial", async () => {
  expect(await notifier.getPermission()).toBe("undetermined");
});

test.each([
  [0, { channelId: "project" }],
  [1800, { channelId: "project", type: "timeInterval", seconds: 1800 }],
])("a delay of %i s gives the trigger %j", async (delayS, trigger) => {
  await notifier.scheduleNotification({ ...NOTIFICATION, delayS });
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: "job-p",
    content: expect.objectContaining({ data: TARGET }),
    trigger,
  });
});

test("Android gets the notification's channel", async () => {
  const platform = jest.replaceProperty(Platform, "OS", "android");
  await notifier.scheduleNotification(NOTIFICATION);
  platform.restore();
  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledWith("project", expect.anything());
});

test("cancelling covers both a pending and a shown notification", async () => {
  await notifier.cancelNotification("job-p");
  expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith("job-p");
  expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith("job-p");
});

test("the tap that launched the app is delivered once", () => {
  mockLastResponse = createResponse(TARGET);
  notifier.subscribeToTaps(listener);
  notifier.subscribeToTaps(listener);
  expect(listener.mock.calls).toEqual([[TARGET]]);
});

test.each([
  [TARGET, [[TARGET]]],
  [{ type: "of-another-version" }, []],
])("a tap with the data %j is delivered as %j", (data, expectedCalls) => {
  notifier.subscribeToTaps(listener);
  jest.mocked(Notifications.addNotificationResponseReceivedListener).mock.lastCall?.[0](createResponse(data));
  expect(listener.mock.calls).toEqual(expectedCalls);
});
