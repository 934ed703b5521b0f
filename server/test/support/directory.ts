// A scratch directory for one test file.
import { mkdtempSync } from "node:fs";
import { rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { afterAll } from "vitest";

/** Call at the top of a test file. The directory is removed after the file's last test. */
export function createTestDirectory(): string {
  const directory = mkdtempSync(path.join(tmpdir(), "kilosnap-test-"));
  afterAll(() => rm(directory, { recursive: true, force: true }));
  return directory;
}
