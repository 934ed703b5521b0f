// Local notifications, listed in the phone panel.
import type { Notifier } from "@kilosnap/mobile/src/services/adapters/notifications.types";
import { getPhoneState, updatePhoneState } from "../phone/phone.store";
import { createPermissionGate, getPermissionState } from "./permissions";

function listOtherNotifications(id: string) {
  return getPhoneState().notifications.filter((notification) => notification.id !== id);
}

export const notifier: Notifier = {
  ...createPermissionGate("notifier"),

  async scheduleNotification(notification) {
    if (getPermissionState("notifier") !== "granted") return;
    const scheduled = { ...notification, dueAtMs: Date.now() + notification.delayS * 1000 };
    await updatePhoneState({ notifications: [...listOtherNotifications(notification.id), scheduled] });
  },

  cancelNotification: (id) => updatePhoneState({ notifications: listOtherNotifications(id) }),

  subscribeToTaps(listener) {
    function deliverPendingTap(): void {
      const { pendingTap } = getPhoneState();
      if (pendingTap === null) return;
      void updatePhoneState({ pendingTap: null });
      listener(pendingTap);
    }
    deliverPendingTap();
    window.addEventListener("notificationtap", deliverPendingTap);
    return () => window.removeEventListener("notificationtap", deliverPendingTap);
  },
};
