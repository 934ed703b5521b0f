// Runs, videos and clips for the reel service tests.
import type { Run } from "@kilosnap/core/runs/run";
import type { MediaAsset } from "../../src/services/adapters/library.types";
import { createClipFromAsset } from "../../src/services/clips/clip.service";
import type { Clip } from "../../src/store/reel-edit.types";

const START_MS = Date.parse("2027-01-03T07:00:00Z");
const PACE_S = 300;

export function createRun(kmCount: number): Run {
  const endAt = new Date(START_MS + kmCount * PACE_S * 1000).toISOString();
  return {
    id: "0b0f6c52-6f0e-4d56-9d1c-3f8f5a1e7c01",
    source: "screenshot",
    startAt: new Date(START_MS).toISOString(),
    endAt,
    createdAt: endAt,
    distanceM: kmCount * 1000,
    durationS: kmCount * PACE_S,
    splits: [],
  };
}

export function createVideo(atKm: number, durationS = 8): MediaAsset {
  const id = `video-${atKm}`;
  const capturedAtMs = START_MS + atKm * PACE_S * 1000;
  return {
    id,
    previewUri: id,
    mediaType: "video",
    width: 1080,
    height: 1920,
    capturedAtMs,
    durationMs: durationS * 1000,
  };
}

export function createKmClip(kmSlot: number, video = createVideo(kmSlot)): Clip {
  return { ...createClipFromAsset(video), kmSlot };
}
