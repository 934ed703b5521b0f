// The wording of job failures.
import { expect, test } from "@jest/globals";
import { apiErrorCodeSchema, jobErrorCodeSchema } from "@kilosnap/core/api/errors";
import { describeJobFailure } from "../../src/services/jobs/job-failure.mapper";
import { createLibraryClip } from "./support/job-fixtures";

test("no failure shows its code, whether or not this version knows it", () => {
  const codes = [...jobErrorCodeSchema.options, ...apiErrorCodeSchema.options, "code_of_a_later_server"];
  for (const code of codes) expect(describeJobFailure({ code }, []).message).toMatch(/^[A-Z][^_]+\.$/);
});

test.each([
  ["no_throw_found", "mark-shoe"],
  ["no_person_found", "film-again"],
  ["no_jump_found", "film-again"],
  ["clip_unreadable", "edit"],
  ["network", "retry"],
  ["expired", "retry"],
])("%s suggests %s", (code, remedy) => {
  expect(describeJobFailure({ code }, []).remedy).toBe(remedy);
});

test.each([
  [{ kmSlot: 7 }, "The clip for km 7 "],
  [{}, "Clip 2 "],
  [{ mediaType: "photo" as const }, "Photo 2 "],
  [{ capturedAtMs: new Date(2027, 0, 3, 7, 12).getTime() }, "Clip 2 (3 Jan, 07:12) "],
])("a clip with %j is named %j", (overrides, expectedName) => {
  const clip = createLibraryClip(overrides);
  const { message } = describeJobFailure({ code: "clip_unreadable", clipId: clip.id }, [
    createLibraryClip(),
    clip,
  ]);
  expect(message).toContain(`${expectedName}can’t be played`);
});
