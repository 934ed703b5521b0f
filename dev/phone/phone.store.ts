// The simulated phone's state. It lives in IndexedDB, so it survives a reload and a reinstall of the app.
import type { TextLine } from "@kilosnap/core/screenshot/text-line";
import type { PermissionName } from "@kilosnap/mobile/src/hooks/usePermission";
import type { HealthRun } from "@kilosnap/mobile/src/services/adapters/health.types";
import type { MediaAsset, MediaMimeType } from "@kilosnap/mobile/src/services/adapters/library.types";
import type {
  LocalNotification,
  NotificationTarget,
} from "@kilosnap/mobile/src/services/adapters/notifications.types";
import type { PermissionState } from "@kilosnap/mobile/src/services/adapters/permission.types";
import { get, set } from "idb-keyval";
import { create } from "zustand";

const STATE_KEY = "phone-state";

export type PermissionAnswer = Exclude<PermissionState, "undetermined">;

export interface LibraryEntry extends Omit<MediaAsset, "previewUri"> {
  /** Keys into the blob store. */
  blobKey: string;
  previewBlobKey: string;
  /** Whether the app sees it under limited access. */
  isSelected: boolean;
  isSavedByApp: boolean;
  /** Canned recognition result of a sample screenshot. */
  textLines?: TextLine[];
}

export interface PhoneState {
  isNew: boolean;
  isOffline: boolean;
  isInBackground: boolean;
  /** What the runner answers, or has answered, to each prompt. */
  permissionAnswers: Record<PermissionName, PermissionAnswer>;
  promptedPermissions: PermissionName[];
  settingsOpenCount: number;
  healthRuns: HealthRun[];
  libraryEntries: LibraryEntry[];
  /** The library video that the camera "sees". */
  cameraEntryId: string | null;
  sharedFiles: { blobKey: string; mimeType: MediaMimeType }[];
  notifications: (LocalNotification & { dueAtMs: number })[];
  /** A tap that the app has not received yet. */
  pendingTap: NotificationTarget | null;
  keychainToken: string | null;
}

export const usePhoneStore = create<PhoneState>(() => ({
  isNew: true,
  isOffline: false,
  isInBackground: false,
  permissionAnswers: { health: "granted", library: "granted", notifier: "granted", camera: "granted" },
  promptedPermissions: [],
  settingsOpenCount: 0,
  healthRuns: [],
  libraryEntries: [],
  cameraEntryId: null,
  sharedFiles: [],
  notifications: [],
  pendingTap: null,
  keychainToken: null,
}));

export const getPhoneState = usePhoneStore.getState;

/** A browser test presets a new phone through sessionStorage. */
export async function loadPhoneState(): Promise<void> {
  const initialState = JSON.parse(
    sessionStorage.getItem("initial-phone-state") ?? "{}",
  ) as Partial<PhoneState>;
  await updatePhoneState((await get<PhoneState>(STATE_KEY)) ?? initialState);
}

export function updatePhoneState(changes: Partial<PhoneState>): Promise<void> {
  usePhoneStore.setState(changes);
  return set(STATE_KEY, getPhoneState());
}
