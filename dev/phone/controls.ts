// What the phone panel and the browser tests can do to the simulated phone.
import { runBackgroundWork } from "@kilosnap/mobile/src/services/background.service";
import { adapters } from "../stand-ins/adapters";
import { DOCUMENTS_PREFIX } from "../stand-ins/files";
import { deleteBlobs, fetchBlob, getBlob, listBlobKeys, writeBlob } from "./blob-store";
import { addHealthRun } from "./health-runs";
import { addLibraryEntry, deleteLibraryEntry } from "./library-entries";
import { loadSamples } from "./load-samples";
import { getPhoneState, updatePhoneState } from "./phone.store";

/** With `isColdStart`, the app is closed first and the tap launches it. */
async function tapNotification(id: string, isColdStart = false): Promise<void> {
  const { notifications } = getPhoneState();
  const notification = notifications.find((candidate) => candidate.id === id);
  if (!notification) throw new Error(`No notification with id=${id}`);

  await updatePhoneState({
    notifications: notifications.filter((other) => other !== notification),
    pendingTap: notification.target,
    isInBackground: false,
  });
  if (isColdStart) location.reload();
  else window.dispatchEvent(new Event("notificationtap"));
}

/** Deletes the app's data. The keychain, the photo library and the health store stay, as on iOS. */
async function reinstallApp(): Promise<void> {
  await deleteBlobs(listBlobKeys(DOCUMENTS_PREFIX));
  await updatePhoneState({ promptedPermissions: [], notifications: [], pendingTap: null });
  localStorage.clear();
  location.reload();
}

export const phoneControls = {
  addHealthRun,
  addLibraryEntry,
  deleteLibraryEntry,
  fetchBlob,
  getBlob,
  getPhoneState,
  listBlobKeys,
  loadSamples,
  reinstallApp,
  runBackgroundTask: () => runBackgroundWork(adapters),
  tapNotification,
  updatePhoneState,
  writeBlob,
};

declare global {
  interface Window {
    phone: typeof phoneControls;
  }
}
