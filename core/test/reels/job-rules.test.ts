// The rules of a render request.
import { describe, expect, it } from "vitest";
import type { z } from "zod";
import { jobRequestSchema } from "../../src/api/jobs";
import { findJobRuleViolation, sortClipsForPlayback, type JobRuleCode } from "../../src/reels/job-rules";

type RequestFields = Omit<z.input<typeof jobRequestSchema>, "projectId">;
type ClipFields = RequestFields["clips"][number];

const createRun = (distanceM: number) => ({ startAt: "2027-01-03T07:00:00Z", distanceM, durationS: 1800 });

function createClips(count: number, fields: Partial<ClipFields> = {}): ClipFields[] {
  return Array.from({ length: count }, (_, order) => ({
    assetId: `clip-${order}`,
    order,
    kmSlot: order + 1,
    ...fields,
  }));
}

function parseRequest(fields: RequestFields) {
  return jobRequestSchema.parse({ projectId: "7d444840-9dc0-41d1-b245-5ffdce74fad2", ...fields });
}

describe("findJobRuleViolation", () => {
  it.each<[string, RequestFields]>([
    ["one clip per completed km", { kind: "kmsplits", run: createRun(5990), clips: createClips(5) }],
    [
      "a km that only the displayed distance completes",
      { kind: "kmsplits", run: createRun(4999.6), clips: createClips(5) },
    ],
    ["42 clips for an ultramarathon", { kind: "kmsplits", run: createRun(50_000), clips: createClips(42) }],
    [
      "trims of exactly 90 s",
      { kind: "free", clips: createClips(2, { trimStartMs: 15_000, trimEndMs: 60_000 }) },
    ],
    [
      "Cut Edit trims over 90 s, from which it picks highlights",
      { kind: "cutedit", clips: createClips(2, { trimEndMs: 60_000 }) },
    ],
    ["photos in Auto Edit", { kind: "autoedit", clips: createClips(2, { mediaType: "photo" }) }],
    [
      "a recap overlay without a run of its own",
      { kind: "recap", overlay: { style: "numbers" }, clips: createClips(2, { run: createRun(0) }) },
    ],
  ])("accepts %s", (_name, fields) => {
    expect(findJobRuleViolation(parseRequest(fields))).toBeUndefined();
  });

  it.each<[string, RequestFields, JobRuleCode]>([
    ["no clips", { kind: "free", clips: [] }, "clip_count"],
    ["two clips for Shoe Aura", { kind: "aura", clips: createClips(2) }, "clip_count"],
    ["a repeated asset id", { kind: "free", clips: createClips(2, { assetId: "same" }) }, "duplicate_clip"],
    [
      "a photo in Free Edit",
      { kind: "free", clips: createClips(1, { mediaType: "photo" }) },
      "photo_not_allowed",
    ],
    ["KM Splits without a run", { kind: "kmsplits", clips: createClips(1) }, "run_required"],
    [
      "an overlay without a run",
      { kind: "free", overlay: { style: "ticket" }, clips: createClips(1) },
      "run_required",
    ],
    ["recap clips without runs", { kind: "recap", clips: createClips(2) }, "run_required"],
    [
      "a run over 500 km",
      { kind: "free", run: createRun(500_001), clips: createClips(1) },
      "run_out_of_range",
    ],
    [
      "an other run over 500 km",
      { kind: "recap", otherRuns: [createRun(1e21)], clips: createClips(2, { run: createRun(5000) }) },
      "run_out_of_range",
    ],
    ["a run under 1 km", { kind: "kmsplits", run: createRun(900), clips: createClips(1) }, "km_slots"],
    [
      "two clips in one km",
      { kind: "kmsplits", run: createRun(2000), clips: createClips(2, { kmSlot: 1 }) },
      "km_slots",
    ],
    [
      "a clip for an unfinished km",
      { kind: "kmsplits", run: createRun(2500), clips: createClips(3) },
      "km_slots",
    ],
    [
      "a trim that ends before it starts",
      { kind: "free", clips: createClips(1, { trimStartMs: 2000, trimEndMs: 1000 }) },
      "invalid_trim",
    ],
    ["a trim under 0.2 s", { kind: "free", clips: createClips(1, { trimEndMs: 199 }) }, "invalid_trim"],
    ["a trim past 60 s", { kind: "free", clips: createClips(1, { trimStartMs: 61_000 }) }, "invalid_trim"],
    ["trims over 90 s", { kind: "free", clips: createClips(2, { trimEndMs: 45_001 }) }, "reel_too_long"],
  ])("refuses %s", (_name, fields, expectedCode) => {
    expect(findJobRuleViolation(parseRequest(fields))?.code).toBe(expectedCode);
  });

  it("names the empty km", () => {
    const clips = createClips(5).filter((clip) => clip.kmSlot !== 3);
    const request = parseRequest({ kind: "kmsplits", run: createRun(5000), clips });
    expect(findJobRuleViolation(request)?.message).toBe("Km 3 has no clip.");
  });
});

describe("sortClipsForPlayback", () => {
  const clips = [
    { assetId: "a", order: 2, kmSlot: 2 },
    { assetId: "b", order: 0, kmSlot: 3 },
    { assetId: "c", order: 1, kmSlot: 1 },
  ];

  it.each([
    ["kmsplits", "cab"],
    ["free", "bca"],
  ] as const)("orders %s clips as %s", (kind, expectedOrder) => {
    const sortedClips = sortClipsForPlayback(parseRequest({ kind, clips }));
    expect(sortedClips.map((clip) => clip.assetId).join("")).toBe(expectedOrder);
  });
});
