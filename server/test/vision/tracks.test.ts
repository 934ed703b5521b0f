// Linking poses into tracks, and finding jumps in them.
import { describe, expect, test } from "vitest";
import type { BodySide } from "../../src/vision/models/pose-landmarker";
import { findJumps } from "../../src/vision/pose/jump";
import { linkTracks, type PoseSample } from "../../src/vision/pose/track";

/** A person 100 pixels tall, reduced to a column of joints. */
function createSample(timeMs: number, x: number, hipY: number, footY = hipY + 50): PoseSample {
  const hip = { x, y: hipY, visibility: 1, confidence: 1 };
  const foot = { ...hip, y: footY };
  const arm = { shoulder: hip, elbow: hip, wrist: hip, knuckle: hip };
  const side: BodySide = { ...arm, hip, knee: hip, ankle: foot, heel: foot, toe: foot };
  const region = { center: hip, width: 135, height: 135, rotation: 0 };
  return { timeMs, pose: { nose: hip, left: side, right: side, region } };
}

describe("linkTracks", () => {
  test("keeps two people apart when their order in the frame's list changes", () => {
    const [first, second] = [createSample(0, 100, 200), createSample(0, 170, 200)];
    const [firstLater, secondLater] = [createSample(250, 120, 200), createSample(250, 190, 200)];

    const tracks = linkTracks([
      [first, second],
      [secondLater, firstLater],
    ]);

    expect(tracks).toEqual([
      [first, firstLater],
      [second, secondLater],
    ]);
  });

  test("bridges a frame in which the person is missed", () => {
    expect(linkTracks([[createSample(0, 100, 200)], [], [createSample(500, 150, 200)]])).toHaveLength(1);
  });

  test("does not hand a track over to someone out of reach", () => {
    expect(linkTracks([[createSample(0, 100, 200)], [createSample(250, 400, 200)]])).toHaveLength(2);
  });
});

describe("findJumps", () => {
  const createTrack = (hipRows: number[], footY?: number) =>
    hipRows.map((hipY, index) => createSample(index * 166, 100, hipY, footY));

  test("finds the apex of each jump", () => {
    const jumps = findJumps(createTrack([200, 180, 170, 185, 200, 200, 188, 200]));

    expect(jumps.map(({ apex }) => apex.timeMs)).toEqual([332, 996]);
  });

  test("standing up between two squats is not a jump", () => {
    expect(findJumps(createTrack([230, 210, 200, 210, 230], 250))).toEqual([]);
  });

  test("climbing is not a jump", () => {
    expect(findJumps(createTrack([200, 185, 170, 155, 155]))).toEqual([]);
  });
});
