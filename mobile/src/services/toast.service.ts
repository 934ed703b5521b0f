// Short confirmations and errors at the bottom of the screen.
import { AccessibilityInfo } from "react-native";
import Toast from "react-native-toast-message";
import { describeError } from "./errors";

const VISIBILITY_MS = { success: 2500, error: 5000 };

function showToast(type: keyof typeof VISIBILITY_MS, message: string): void {
  Toast.show({ type, text1: message, visibilityTime: VISIBILITY_MS[type] });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showSuccess(message: string): void {
  showToast("success", message);
}

export function showError(error: unknown): void {
  console.warn(error);
  showToast("error", describeError(error));
}
