// The app's documents directory, on the simulated phone's disk.
import type { FileStore } from "@kilosnap/mobile/src/services/adapters/files.types";
import {
  deleteBlobs,
  fetchBlob,
  getBlob,
  getBlobUrl,
  listBlobKeys,
  revokeTemporaryUrl,
  writeBlob,
} from "../phone/blob-store";

export const DOCUMENTS_PREFIX = "documents/";

export function getDocumentKey(path: string): string {
  return DOCUMENTS_PREFIX + path;
}

export const files: FileStore = {
  getUri: (path) => getBlobUrl(getDocumentKey(path)),
  hasFile: async (path) => listBlobKeys(DOCUMENTS_PREFIX).includes(getDocumentKey(path)),
  importFile: async (sourceUri, path) => writeBlob(getDocumentKey(path), await fetchBlob(sourceUri)),
  deletePath: (path) => deleteBlobs([getDocumentKey(path), ...listBlobKeys(getDocumentKey(`${path}/`))]),
  deleteTemporaryFile: async (uri) => revokeTemporaryUrl(uri),
  getByteCount: async (path) => getBlob(getDocumentKey(path)).size,
  async readBytes(path, offset, length) {
    const slice = getBlob(getDocumentKey(path)).slice(offset, offset + length);
    return new Uint8Array(await slice.arrayBuffer());
  },
  async overwriteBytes(path, offset, bytes) {
    const blob = getBlob(getDocumentKey(path));
    const content = new Uint8Array(await blob.arrayBuffer());
    content.set(bytes, offset);
    await writeBlob(getDocumentKey(path), new Blob([content], { type: blob.type }));
  },
};
