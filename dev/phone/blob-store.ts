// The simulated phone's disk: blobs in IndexedDB, each with a `blob:` URL that also works offline.
import { createStore, delMany, entries, set } from "idb-keyval";

const database = createStore("phone-disk", "blobs");
const storedBlobs = new Map<string, { blob: Blob; url?: string }>();

export async function loadBlobs(): Promise<void> {
  for (const [key, blob] of await entries<string, Blob>(database)) storedBlobs.set(key, { blob });
}

export async function writeBlob(key: string, blob: Blob): Promise<void> {
  await set(key, blob, database);
  storedBlobs.set(key, { blob });
}

export function getBlob(key: string): Blob {
  const stored = storedBlobs.get(key);
  if (!stored) throw new Error(`No blob with key=${key}`);
  return stored.blob;
}

/** A missing key yields a URL that fails to load, as a missing file does on a phone. */
export function getBlobUrl(key: string): string {
  const stored = storedBlobs.get(key);
  if (!stored) return `blob:${location.origin}/missing`;
  stored.url ??= URL.createObjectURL(stored.blob);
  return stored.url;
}

export function listBlobKeys(prefix: string): string[] {
  return [...storedBlobs.keys()].filter((key) => key.startsWith(prefix));
}

export async function deleteBlobs(keys: string[]): Promise<void> {
  await delMany(keys, database);
  for (const key of keys) {
    URL.revokeObjectURL(getBlobUrl(key));
    storedBlobs.delete(key);
  }
}

export function revokeTemporaryUrl(url: string): void {
  const isStored = [...storedBlobs.values()].some((stored) => stored.url === url);
  if (!isStored) URL.revokeObjectURL(url);
}

export async function fetchBlob(url: string): Promise<Blob> {
  const response = await fetch(url);
  if (!response.ok) throw new Error(`GET ${url} returned ${response.status}`);
  return response.blob();
}
