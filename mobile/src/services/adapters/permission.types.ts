// The permission contract that the health, photo library and notification adapters share.
export type PermissionState = "undetermined" | "granted" | "limited" | "denied";

export interface PermissionGate {
  getPermission(): Promise<PermissionState>;
  /** Shows the system prompt if the system still allows one. */
  requestPermission(): Promise<PermissionState>;
}
