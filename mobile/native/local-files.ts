// Locations in the documents directory, and scratch files for writes that are not complete yet.
import { Directory, File, Paths } from "expo-file-system";
import { createId } from "../src/services/id.service";

function getScratchDirectory(): Directory {
  return new Directory(Paths.cache, "scratch");
}

export function getDocumentFile(path: string): File {
  return new File(Paths.document, path);
}

/** A unique location; the file itself is not created. */
export function createScratchFile(extension = "tmp"): File {
  const directory = getScratchDirectory();
  directory.create({ intermediates: true, idempotent: true });
  return new File(directory, `${createId()}.${extension}`);
}

export function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** Call it at launch only: it also removes files that are in use. */
export function deleteScratchFiles(): void {
  deleteIfPresent(getScratchDirectory());
}

/** Runs `action` with the URI of a scratch file, and deletes what it leaves there. */
export async function withScratchFile<Result>(action: (uri: string) => Promise<Result>): Promise<Result> {
  const file = createScratchFile();
  try {
    return await action(file.uri);
  } finally {
    deleteIfPresent(file);
  }
}

/** A rename within one volume, so `path` never holds a partial file. */
export async function moveToDocuments(scratchUri: string, path: string): Promise<void> {
  const destination = getDocumentFile(path);
  destination.parentDirectory.create({ intermediates: true, idempotent: true });
  await new File(scratchUri).move(destination, { overwrite: true });
}
