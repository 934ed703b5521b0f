// The app's own files. A `path` is relative to the documents directory, which moves on an iOS update,
// so records store paths and never URIs.
export interface FileStore {
  /** The current URI of `path`. Call it again after the file is written. */
  getUri(path: string): string;
  hasFile(path: string): Promise<boolean>;
  /** Copies a readable file to `path`, creating directories. A partial copy never appears at `path`. */
  importFile(sourceUri: string, path: string): Promise<void>;
  /** Removes a file or a whole directory; a missing path is not an error. */
  deletePath(path: string): Promise<void>;
  /** Removes a cache file that a picker, the camera, a capture or the compressor produced. */
  deleteTemporaryFile(uri: string): Promise<void>;
  getByteCount(path: string): Promise<number>;
  /** Returns fewer than `length` bytes at the end of the file. */
  readBytes(path: string, offset: number, length: number): Promise<Uint8Array>;
  /** Replaces bytes in place; the file's size does not change. */
  overwriteBytes(path: string, offset: number, bytes: Uint8Array): Promise<void>;
}
