// `FileStore` on expo-file-system.
import { Directory, File, FileMode, Paths, type FileHandle } from "expo-file-system";
import type { FileStore } from "../src/services/adapters/files.types";
import { deleteIfPresent, getDocumentFile, moveToDocuments, withScratchFile } from "./local-files";

function withHandle<Result>(
  path: string,
  mode: FileMode,
  offset: number,
  action: (handle: FileHandle) => Result,
) {
  const handle = getDocumentFile(path).open(mode);
  try {
    handle.offset = offset;
    return action(handle);
  } finally {
    handle.close();
  }
}

export const files: FileStore = {
  getUri: (path) => getDocumentFile(path).uri,
  hasFile: async (path) => getDocumentFile(path).exists,

  importFile: (sourceUri, path) =>
    withScratchFile(async (scratchUri) => {
      await new File(sourceUri).copy(new File(scratchUri));
      await moveToDocuments(scratchUri, path);
    }),

  async deletePath(path) {
    // `exists` is true only for the class that matches the entry's type.
    deleteIfPresent(getDocumentFile(path));
    deleteIfPresent(new Directory(Paths.document, path));
  },

  async deleteTemporaryFile(uri) {
    try {
      deleteIfPresent(new File(uri));
    } catch (error) {
      // The system clears its temporary directories by itself, so the caller's work need not fail.
      console.warn(error);
    }
  },

  async getByteCount(path) {
    const file = getDocumentFile(path);
    if (!file.exists) throw new Error(`No file at path=${path}`);
    return file.size;
  },

  readBytes: async (path, offset, length) =>
    withHandle(path, FileMode.ReadOnly, offset, (handle) => handle.readBytes(length)),

  overwriteBytes: async (path, offset, bytes) =>
    withHandle(path, FileMode.ReadWrite, offset, (handle) => handle.writeBytes(bytes)),
};
