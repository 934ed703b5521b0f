// Running Man Freeze: plays to the widest stride, freezes with the runner cut out and outlined, and plays on.
import { JobError } from "../jobs/job-error";
import { findWidestStride, getFacingSign } from "../vision/pose/stride";
import { cutOutPerson } from "./pose/cut-out";
import { createCutOutLayer } from "./pose/cut-out-layer";
import { findPeople, refineMoment } from "./pose/find-people";
import { getFrozenCrop, type Moment, planFrozenMoment } from "./pose/frozen-moment";
import type { ClipContext, ClipPlanner } from "./template";

/** Not 3: at a runner's three steps a second, every sample would show the same phase of the stride. */
const SEARCH_FRAMES_PER_SECOND = 4;
const HALF_STEP_MS = 200;
const BACKGROUND_GRADE = { brightness: 0.5, saturation: 0.15 };

async function findStrideMoment(context: ClipContext): Promise<Moment> {
  const tracks = await findPeople(context, SEARCH_FRAMES_PER_SECOND);
  const coarseSample = findWidestStride(tracks.flat(), context.source);
  const track = coarseSample && tracks.find((samples) => samples.includes(coarseSample));
  if (!track) throw new JobError("no_person_found", "no pose has its head and both feet in view");

  const samples = await refineMoment(context, track, coarseSample, HALF_STEP_MS);
  return { track, sample: findWidestStride(samples, context.source) ?? coarseSample };
}

export const planFreezeClip: ClipPlanner = async (context) => {
  const moment = await findStrideMoment(context);
  const cutOut = await cutOutPerson(context, moment.sample, getFrozenCrop(context.source, moment));
  const layer = createCutOutLayer(cutOut, getFacingSign(moment.sample.pose));
  return planFrozenMoment(context, moment, { layers: [layer], grade: BACKGROUND_GRADE });
};
