// Spider Shot: freezes at the top of a jump while webs grow from the fingertips, along the arms.
import { JobError } from "../jobs/job-error";
import { getHipCenter, getStature } from "../vision/pose/body";
import { findJumps, type Jump } from "../vision/pose/jump";
import { selectBest } from "../vision/pose/select-best";
import { findPeople, type Moment, refineMoment } from "./pose/find-people";
import { planFrozenMoment } from "./pose/frozen-moment";
import { createSpiderWebLayer, listSpiderWebs } from "./pose/spider-webs";
import { measureDistanceToEdge } from "./pose/web";
import type { ClipContext, ClipPlanner } from "./template";

/** Even a low jump is in the air for two samples. */
const SEARCH_FRAMES_PER_SECOND = 6;
const APEX_REFINEMENT = { marginMs: 135, variant: "full" } as const;
const MAX_JUMP_ATTEMPTS = 3;
/** A web with this much room, in output pixels, is worth `WEB_BONUS` statures of height. */
const FULL_WEB_LENGTH = 300;
const WEB_BONUS = 0.04;
const FOOTAGE_GRADE = { brightness: 0.82, saturation: 1.15 };

/** The highest frame of the jump, favouring one whose hands have room for webs; none without a hand in view. */
async function findApexMoment(context: ClipContext, { track, apex }: Jump): Promise<Moment | undefined> {
  const samples = await refineMoment(context, { track, sample: apex }, APEX_REFINEMENT);
  const candidates = samples
    .map((sample) => ({ track, sample, webs: listSpiderWebs(context.source, { track, sample }) }))
    .filter(({ webs }) => webs.length > 0);

  return selectBest(candidates, ({ sample, webs }) =>
    webs.reduce(
      (score, { origin, angle }) =>
        score + WEB_BONUS * Math.min(1, measureDistanceToEdge(origin, angle) / FULL_WEB_LENGTH),
      -getHipCenter(sample.pose).y / getStature(apex.pose),
    ),
  );
}

export const planSpiderClip: ClipPlanner = async (context) => {
  const tracks = await findPeople(context, SEARCH_FRAMES_PER_SECOND);
  const jumps = tracks.flatMap(findJumps).toSorted((first, second) => second.hipRise - first.hipRise);

  for (const jump of jumps.slice(0, MAX_JUMP_ATTEMPTS)) {
    const moment = await findApexMoment(context, jump);
    if (!moment) continue;
    const createLayers = async () => listSpiderWebs(context.source, moment).map(createSpiderWebLayer);
    return planFrozenMoment(context, moment, { createLayers, grade: FOOTAGE_GRADE });
  }
  throw new JobError("no_jump_found", `none of ${jumps.length} jumps has a hand in view`);
};
