// The length shown for a draft, and what blocks its submission.
import type { TemplateId } from "@kilosnap/core/reels/templates";
import { createReelDraft } from "../../src/services/reels/reel-draft.service";
import { findSubmitProblem, listSceneLengths } from "../../src/services/reels/reel-length.service";
import type { ReelProject } from "../../src/store/project.types";
import { createKmClip, createRun, createVideo } from "./fixtures";

function createProject(
  templateId: TemplateId,
  durationsS: number[],
  kmCount = durationsS.length,
): ReelProject {
  const draft = createReelDraft(templateId, createRun(kmCount));
  const clips = durationsS.map((durationS, index) =>
    createKmClip(index + 1, createVideo(index + 1, durationS)),
  );
  return { ...draft, edit: { ...draft.edit, clips } };
}

test("a short KM Splits clip plays whole, and the last one is held for its stats", () => {
  expect(listSceneLengths(createProject("kmsplits", [8, 1.5, 1]).edit)).toEqual([3000, 1500, 2000]);
});

test("an untrimmed marathon fits in a reel", () => {
  expect(findSubmitProblem(createProject("kmsplits", Array<number>(42).fill(10)))).toBeUndefined();
});

test("a missing kilometre blocks KM Splits", () => {
  expect(findSubmitProblem(createProject("kmsplits", [8, 8], 3))).toBe("Km 3 has no clip.");
});

test("a Free Edit of exactly 90 s can be submitted", () => {
  expect(findSubmitProblem(createProject("free", [45, 45]))).toBeUndefined();
});

test("a Free Edit over 90 s says how much to trim", () => {
  expect(findSubmitProblem(createProject("free", [45, 47.5]))).toBe(
    "A reel can be up to 90 s. Trim 2.5 s to continue.",
  );
});
