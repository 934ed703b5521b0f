// Filling and rearranging the slots of a KM Splits draft.
import { fillEmptySlots, swapSlots } from "../../src/services/reels/km-slot.service";
import type { Clip } from "../../src/store/reel-edit.types";
import { createKmClip, createRun, createVideo } from "./fixtures";

function getAssetIdsByKm(clips: Clip[]) {
  return Object.fromEntries(clips.map((clip) => [clip.kmSlot, clip.libraryAssetId]));
}

test("filling skips a video over 60 s in favour of one further from the marker", () => {
  const clips = fillEmptySlots(createRun(1), [], [createVideo(0.6), createVideo(0.9, 61)]);
  expect(getAssetIdsByKm(clips)).toEqual({ 1: "video-0.6" });
});

test("filling keeps a clip that the runner chose", () => {
  const clips = fillEmptySlots(
    createRun(2),
    [createKmClip(1, createVideo(9))],
    [createVideo(1), createVideo(2)],
  );
  expect(getAssetIdsByKm(clips)).toEqual({ 1: "video-9", 2: "video-2" });
});

test("filling does not put back a clip that the runner moved to another slot", () => {
  const clips = fillEmptySlots(createRun(2), [createKmClip(2, createVideo(1))], [createVideo(1)]);
  expect(getAssetIdsByKm(clips)).toEqual({ 2: "video-1" });
});

test("filling drops the slots that a corrected run no longer has", () => {
  const clips = fillEmptySlots(createRun(1), [createKmClip(1), createKmClip(2)], []);
  expect(getAssetIdsByKm(clips)).toEqual({ 1: "video-1" });
});

test("swapping two slots keeps playback order and each clip's trim", () => {
  const trim = { startMs: 1000, endMs: 2000 };
  expect(swapSlots([{ ...createKmClip(1), trim }, createKmClip(2)], 1, 2)).toMatchObject([
    { kmSlot: 1, libraryAssetId: "video-2" },
    { kmSlot: 2, libraryAssetId: "video-1", trim },
  ]);
});
