// Maps the permission replies of Expo's modules to the app's permission state.
import { PermissionStatus, type PermissionResponse } from "expo";
import type { PermissionState } from "../src/services/adapters/permission.types";

export function mapPermission(response: PermissionResponse & { accessPrivileges?: string }): PermissionState {
  if (response.accessPrivileges === "limited") return "limited";
  if (response.status === PermissionStatus.GRANTED) return "granted";
  // Android reports notifications as denied before the first prompt, and allows a second prompt after a refusal.
  return response.canAskAgain ? "undetermined" : "denied";
}
