// What a job request holds, and what it leaves on the phone.
import { expect, test } from "@jest/globals";
import { createJobRequest } from "../../src/services/jobs/job-request.mapper";
import type { ReelEdit } from "../../src/store/reel-edit.types";
import { createHealthRun, createLibraryClip, createReelProject } from "./support/job-fixtures";

function createRequest(edit: Partial<ReelEdit>, runs = [createHealthRun()]) {
  const project = createReelProject();
  return createJobRequest({ ...project, runs, edit: { ...project.edit, ...edit } });
}

test("only a run's stats are sent", () => {
  expect(Object.keys(createRequest({}).run ?? {})).toEqual([
    "startAt",
    "endAt",
    "distanceM",
    "durationS",
    "splits",
  ]);
});

test("no library id is sent", () => {
  expect(JSON.stringify(createRequest({}))).not.toContain("ph://");
});

test("the run is not sent when the reel draws no stats", () => {
  expect(createRequest({ templateId: "cutedit" }).run).toBeUndefined();
});

test("clips carry their order and trims", () => {
  const clips = [createLibraryClip(), createLibraryClip({ trim: { startMs: 500, endMs: 1500 } })];
  expect(createRequest({ templateId: "free", clips }).clips).toEqual([
    { assetId: clips[0].id, order: 0, mediaType: "video" },
    { assetId: clips[1].id, order: 1, mediaType: "video", trimStartMs: 500, trimEndMs: 1500 },
  ]);
});

test("a recap gives each clip its run's stats and lists the other runs", () => {
  const runs = [1000, 2000, 3000].map((distanceM) => createHealthRun(distanceM));
  const clips = [runs[0], runs[2]].map((run) => createLibraryClip({ runId: run.id }));

  const request = createRequest({ templateId: "recap", clips }, runs);

  expect(request).toMatchObject({
    run: undefined,
    clips: [{ run: { distanceM: 1000 } }, { run: { distanceM: 3000 } }],
    otherRuns: [{ distanceM: 2000 }],
  });
  expect(JSON.stringify(request)).not.toContain("health");
});
