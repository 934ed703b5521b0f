// Local notifications. There is no push service.
import { z } from "zod";
import type { PermissionGate } from "./permission.types";

/** What a tap on the notification opens. */
export const notificationTargetSchema = z.discriminatedUnion("type", [
  z.object({ type: z.literal("run-photos"), runId: z.string() }),
  z.object({ type: z.literal("project"), projectId: z.string() }),
]);
export type NotificationTarget = z.infer<typeof notificationTargetSchema>;

export interface LocalNotification {
  /** Scheduling the same id again replaces the earlier notification. */
  id: string;
  title: string;
  body: string;
  target: NotificationTarget;
  /** 0 shows it at once. */
  delayS: number;
}

export interface Notifier extends PermissionGate {
  scheduleNotification(notification: LocalNotification): Promise<void>;
  /** Removes the notification whether it is pending or already shown. */
  cancelNotification(id: string): Promise<void>;
  /** Also delivers, once, the tap that launched the app. Returns the unsubscribe function. */
  subscribeToTaps(listener: (target: NotificationTarget) => void): () => void;
}
