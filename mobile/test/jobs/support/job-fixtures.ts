// A signed-in app with one reel project, a scripted backend, and files in expo-file-system's memory mock.
import type { JobRequest, JobStatus } from "@kilosnap/core/api/jobs";
import type { Run } from "@kilosnap/core/runs/run";
import { jest } from "@jest/globals";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { createStore } from "zustand";
import { files } from "../../../native/files.adapter";
import { createScratchFile } from "../../../native/local-files";
import type { Backend } from "../../../src/services/adapters/backend.types";
import type { LocalNotification } from "../../../src/services/adapters/notifications.types";
import type { VideoProcessor } from "../../../src/services/adapters/video.types";
import { createId } from "../../../src/services/id.service";
import { abortAttempt } from "../../../src/services/jobs/job-attempt";
import type { JobAdapters } from "../../../src/services/jobs/job-sync.service";
import { createDraftFields } from "../../../src/services/project.service";
import { accountStore } from "../../../src/store/auth.store";
import { jobStore } from "../../../src/store/jobs.store";
import type { ReelProject } from "../../../src/store/project.types";
import { projectStore } from "../../../src/store/projects.store";
import { loadStores } from "../../../src/store/record-store";
import type { Clip } from "../../../src/store/reel-edit.types";

export const ACCOUNT = { userId: "user", email: "runner@example.com", isExpired: false };
const EMPTY_MOOV_BOX = Uint8Array.from(Buffer.from("\0\0\0\x08moov", "latin1"));

export function writeTemporaryFile(content: Uint8Array | string = EMPTY_MOOV_BOX): string {
  const file = createScratchFile();
  file.write(content);
  return file.uri;
}

export function createHealthRun(distanceM = 3020): Run {
  const [startAt, endAt] = ["2027-01-03T07:00:00+09:00", "2027-01-03T07:16:00+09:00"];
  const identity = { id: createId(), source: "health", healthUuid: createId(), createdAt: endAt } as const;
  return { ...identity, startAt, endAt, distanceM, durationS: 960, splits: [] };
}

export function createLibraryClip(overrides: Partial<Clip> = {}): Clip {
  const libraryAssetId = `ph://${createId()}`;
  return {
    id: createId(),
    mediaType: "video",
    libraryAssetId,
    capturedAtMs: null,
    durationMs: 5000,
    ...overrides,
  };
}

/** KM Splits with three clips. */
export function createReelProject(): ReelProject {
  const clips = [1, 2, 3].map((kmSlot) => createLibraryClip({ kmSlot }));
  const edit = { templateId: "kmsplits", clips, muted: false } as const;
  return { ...createDraftFields("Sunday run"), type: "reel", runs: [createHealthRun()], edit };
}

function createScriptedBackend() {
  const statusStore = createStore(() => ({}) as JobStatus);
  const backend = {
    createJob: jest.fn(async ({ kind, clips }: JobRequest) => {
      const missing = clips.map((clip) => clip.assetId);
      const outcome = { errorCode: null, errorAssetId: null, resultUrl: null, scenes: [] };
      statusStore.setState({ id: createId(), kind, state: "uploading", progress: 0, missing, ...outcome });
      return statusStore.getState().id;
    }),
    uploadJobMedia: jest.fn<Backend["uploadJobMedia"]>(async (_jobId, assetId) => {
      const missing = statusStore.getState().missing.filter((otherId) => otherId !== assetId);
      statusStore.setState({ missing, state: missing.length === 0 ? "queued" : "uploading" });
    }),
    getJob: jest.fn(async () => statusStore.getState()),
    waitForJob: jest.fn<Backend["waitForJob"]>(neverSettle),
    downloadResult: jest.fn((_url: string, path: string) =>
      files.importFile(writeTemporaryFile("reel"), path),
    ),
    deleteJob: jest.fn<Backend["deleteJob"]>().mockResolvedValue(),
    deleteJobResult: jest.fn<Backend["deleteJobResult"]>().mockResolvedValue(),
  };
  return { backend, getStatus: statusStore.getState, setStatus: statusStore.setState };
}

function createFlag() {
  const { getState, setState, subscribe } = createStore(() => true);
  return { getValue: getState, setValue: setState, subscribe };
}

export function neverSettle(): Promise<never> {
  return new Promise(() => undefined);
}

/** Needs fake timers. */
export function flushPromises(): Promise<void> {
  return jest.advanceTimersByTimeAsync(0);
}

/** Drops all in-memory state, as the end of the process does. */
export async function restartApp(): Promise<void> {
  for (const job of jobStore.listRecords()) abortAttempt(job.request.projectId);
  await loadStores();
}

export async function createJobFixture(project = createReelProject()) {
  await AsyncStorage.clear();
  await restartApp();
  await accountStore.saveValue(ACCOUNT);
  await projectStore.saveRecord(project.id, project);

  const { backend, getStatus, setStatus } = createScriptedBackend();
  const mocks = {
    backend,
    files: { ...files },
    library: { getFileUri: jest.fn(async (assetId: string) => `file:///library/${assetId}`) },
    notifier: {
      scheduleNotification: jest.fn(async (_notification: LocalNotification) => undefined),
      cancelNotification: jest.fn(async (_id: string) => undefined),
    },
    system: { isForeground: createFlag(), isOnline: createFlag() },
    videoProcessor: {
      compressVideo: jest.fn<VideoProcessor["compressVideo"]>(async () => writeTemporaryFile()),
      extractFrame: jest.fn(async () => ({ uri: writeTemporaryFile("frame"), width: 1080, height: 1920 })),
    },
  };
  const finishRender = () => setStatus({ state: "done", progress: 100, resultUrl: "/result" });
  const adapters = mocks as unknown as JobAdapters;
  return { ...mocks, adapters, project, getStatus, setStatus, finishRender };
}
export type JobFixture = Awaited<ReturnType<typeof createJobFixture>>;
