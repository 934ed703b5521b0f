// The photo library and the system picker, over the simulated phone's entries.
import type {
  AssetQuery,
  MediaAsset,
  MediaLibrary,
} from "@kilosnap/mobile/src/services/adapters/library.types";
import { fetchBlob, getBlob, getBlobUrl } from "../phone/blob-store";
import { addLibraryEntry, getLibraryEntry } from "../phone/library-entries";
import { getPhoneState, updatePhoneState, usePhoneStore, type LibraryEntry } from "../phone/phone.store";
import { createPermissionGate, getPermissionState } from "./permissions";
import { PickerDialog } from "./PickerDialog";
import { showSystemDialog } from "./SystemDialog";

function getMetadata({ mediaType, width, height, capturedAtMs, durationMs }: LibraryEntry) {
  return { mediaType, width, height, capturedAtMs, durationMs };
}

function listVisibleEntries(): LibraryEntry[] {
  const permission = getPermissionState("library");
  const { libraryEntries } = getPhoneState();
  if (permission === "granted") return libraryEntries;
  if (permission === "limited") return libraryEntries.filter((entry) => entry.isSelected);
  throw new Error(`Cannot read the library with permission=${permission}`);
}

async function listAssets({ mediaType, window, order, offset, limit }: AssetQuery): Promise<MediaAsset[]> {
  const direction = order === "oldest-first" ? 1 : -1;
  const isInWindow = ({ capturedAtMs }: LibraryEntry) =>
    !window || (capturedAtMs !== null && capturedAtMs >= window.fromMs && capturedAtMs <= window.toMs);

  return listVisibleEntries()
    .filter((entry) => entry.mediaType === mediaType && isInWindow(entry))
    .sort((first, second) => direction * ((first.capturedAtMs ?? 0) - (second.capturedAtMs ?? 0)))
    .slice(offset, offset + limit)
    .map((entry) => ({ ...getMetadata(entry), id: entry.id, previewUri: getBlobUrl(entry.previewBlobKey) }));
}

export const library: MediaLibrary = {
  ...createPermissionGate("library"),
  listAssets,
  getFileUri: async (assetId) => getBlobUrl(getLibraryEntry(assetId).blobKey),

  async pickFiles(mediaType, limit) {
    const entryIds = await showSystemDialog<string[] | null>((onClose) => (
      <PickerDialog mediaType={mediaType} limit={limit} initialIds={[]} onClose={onClose} />
    ));
    return (entryIds ?? []).map(getLibraryEntry).map((entry) => ({
      ...getMetadata(entry),
      uri: URL.createObjectURL(getBlob(entry.blobKey)),
    }));
  },

  async saveFile(uri, mimeType) {
    if (getPhoneState().permissionAnswers.library === "denied") return "denied";
    const blob = new Blob([await fetchBlob(uri)], { type: mimeType });
    await addLibraryEntry(blob, { capturedAtMs: Date.now(), isSelected: true, isSavedByApp: true });
    return "saved";
  },

  async manageSelection() {
    const initialIds = listVisibleEntries().map((entry) => entry.id);
    const entryIds = await showSystemDialog<string[] | null>((onClose) => (
      <PickerDialog limit={Infinity} initialIds={initialIds} onClose={onClose} />
    ));
    if (entryIds === null) return;
    const { libraryEntries } = getPhoneState();
    await updatePhoneState({
      libraryEntries: libraryEntries.map((entry) => ({ ...entry, isSelected: entryIds.includes(entry.id) })),
    });
  },

  subscribe: (listener) =>
    usePhoneStore.subscribe((state, previousState) => {
      if (state.libraryEntries !== previousState.libraryEntries) listener();
    }),
};
