// Adds and removes items of the simulated photo library.
import { deleteBlobs, getBlobUrl, writeBlob } from "./blob-store";
import { decodePhoto, decodeVideo } from "./media-decoder";
import { getPhoneState, updatePhoneState, type LibraryEntry } from "./phone.store";

export type EntryOptions = Pick<LibraryEntry, "capturedAtMs"> &
  Partial<Pick<LibraryEntry, "isSelected" | "isSavedByApp" | "textLines">>;

export function getLibraryEntry(id: string): LibraryEntry {
  const entry = getPhoneState().libraryEntries.find((candidate) => candidate.id === id);
  if (!entry) throw new Error(`No library entry with id=${id}`);
  return entry;
}

/** Resolves to the new entry's id. */
export async function addLibraryEntry(blob: Blob, options: EntryOptions): Promise<string> {
  const id = crypto.randomUUID();
  const blobKey = `library/${id}`;
  const previewBlobKey = `library/${id}-preview`;
  const mediaType = blob.type.startsWith("video/") ? "video" : "photo";

  await writeBlob(blobKey, blob);
  const decoding = mediaType === "video" ? decodeVideo(getBlobUrl(blobKey), 200) : decodePhoto(blob);
  const { preview, ...metadata } = await decoding;
  await writeBlob(previewBlobKey, preview);

  const defaults = { isSelected: false, isSavedByApp: false };
  const entry: LibraryEntry = {
    id,
    blobKey,
    previewBlobKey,
    mediaType,
    ...metadata,
    ...defaults,
    ...options,
  };
  await updatePhoneState({ libraryEntries: [...getPhoneState().libraryEntries, entry] });
  return id;
}

export async function deleteLibraryEntry(id: string): Promise<void> {
  const { blobKey, previewBlobKey } = getLibraryEntry(id);
  await updatePhoneState({
    libraryEntries: getPhoneState().libraryEntries.filter((entry) => entry.id !== id),
  });
  await deleteBlobs([blobKey, previewBlobKey]);
}
