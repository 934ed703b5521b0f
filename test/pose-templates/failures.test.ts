// A clip without what a pose template needs fails with a code, in place of a guessed effect.
import { planFreezeClip } from "@kilosnap/server/templates/freeze";
import { planSpiderClip } from "@kilosnap/server/templates/spider";
import { planWebShooterClip } from "@kilosnap/server/templates/web-shooter";
import { expect, test } from "vitest";
import { createTestDirectory } from "../../server/test/support/directory";
import { createClipContext } from "../../server/test/support/reels";
import { createClip } from "./support";

const directory = createTestDirectory();
const emptyClip = await createClip(directory, { motion: "stand", hasAthlete: false, durationMs: 600 });

test.each([
  { kind: "freeze", planClip: planFreezeClip },
  { kind: "spider", planClip: planSpiderClip },
  { kind: "webshooter", planClip: planWebShooterClip },
] as const)("$kind fails with no_person_found on an empty park", async ({ kind, planClip }) => {
  const context = await createClipContext({ kind, clips: [emptyClip] });

  await expect(planClip(context)).rejects.toMatchObject({ code: "no_person_found" });
});

test.each(["stand", "run"] as const)("spider fails with no_jump_found on the motion %s", async (motion) => {
  const clip = await createClip(directory, { motion, durationMs: 800 });
  const context = await createClipContext({ kind: "spider", clips: [clip] });

  await expect(planSpiderClip(context)).rejects.toMatchObject({ code: "no_jump_found" });
});

test("spider fails with no_jump_found when the trims leave the jump out", async () => {
  const clip = await createClip(directory, { motion: "jump", durationMs: 1600, keyTimeMs: 450 });
  const context = await createClipContext({ kind: "spider", clips: [{ ...clip, trimStartMs: 800 }] });

  await expect(planSpiderClip(context)).rejects.toMatchObject({ code: "no_jump_found" });
});
