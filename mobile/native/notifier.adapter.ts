// `Notifier` on expo-notifications. It never asks for a push token.
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { notificationTargetSchema, type Notifier } from "../src/services/adapters/notifications.types";
import { mapPermission } from "./permission.mapper";

/** One Android channel per target type, so that the runner can silence one kind. */
const CHANNELS = {
  project: { name: "Reels", importance: Notifications.AndroidImportance.HIGH },
  "run-photos": { name: "Post-run reminders", importance: Notifications.AndroidImportance.DEFAULT },
};

async function createChannels(): Promise<void> {
  if (Platform.OS !== "android") return;
  for (const [id, channel] of Object.entries(CHANNELS))
    await Notifications.setNotificationChannelAsync(id, channel);
}

async function cancelNotification(id: string): Promise<void> {
  await Promise.all([
    Notifications.cancelScheduledNotificationAsync(id),
    Notifications.dismissNotificationAsync(id),
  ]);
}

export function createNotifier(): Notifier {
  // Without a handler, a notification that arrives in the foreground is dropped.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      // Android shows no banner for a silent notification.
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission: async () => mapPermission(await Notifications.getPermissionsAsync()),
    async requestPermission() {
      // Android 13 shows its prompt only once a channel exists.
      await createChannels();
      return mapPermission(await Notifications.requestPermissionsAsync());
    },

    async scheduleNotification({ id, title, body, target, delayS }) {
      // On Android, showing a notification at once leaves a pending one with the same id in place.
      await Promise.all([createChannels(), Notifications.cancelScheduledNotificationAsync(id)]);
      const channelId = target.type;
      const type = Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL;
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, data: target, sound: true },
        trigger: delayS > 0 ? { channelId, type, seconds: Math.ceil(delayS) } : { channelId },
      });
    },
    cancelNotification,

    subscribeToTaps(listener) {
      function handleResponse(response: Notifications.NotificationResponse | null): void {
        if (!response) return;
        // Otherwise the next subscriber would receive this tap again.
        Notifications.clearLastNotificationResponse();
        const target = notificationTargetSchema.safeParse(response.notification.request.content.data);
        if (target.success) listener(target.data);
      }
      handleResponse(Notifications.getLastNotificationResponse());
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
}
