// Running Man Freeze: plays to the widest stride, freezes with the runner cut out and outlined, and plays on.
import { JobError } from "../jobs/job-error";
import { findWidestStride, getFacingSign } from "../vision/pose/stride";
import { cutOutPerson } from "./pose/cut-out";
import { createCutOutLayer } from "./pose/cut-out-layer";
import { findPeople, type Moment, refineMoment } from "./pose/find-people";
import { getFrozenCrop, planFrozenMoment } from "./pose/frozen-moment";
import type { ClipContext, ClipPlanner } from "./template";

/** A passing runner is wholly inside an upright frame for about 0.4 s, and inside a wide one for about 1 s. */
const SEARCH_FRAMES_PER_SECOND = { upright: 4, wide: 2 };
/** The sparse samples miss the peaks, so the steps before and after the best one are compared too. */
const STRIDE_REFINEMENT = { marginMs: 535, variant: "lite" } as const;
const BACKGROUND_GRADE = { brightness: 0.5, saturation: 0.15 };

async function findStrideMoment(context: ClipContext): Promise<Moment> {
  const { source } = context;
  const orientation = source.width > source.height ? "wide" : "upright";
  const tracks = await findPeople(context, SEARCH_FRAMES_PER_SECOND[orientation]);
  const coarseSample = findWidestStride(tracks.flat(), source);
  const track = coarseSample && tracks.find((samples) => samples.includes(coarseSample));
  if (!track) throw new JobError("no_person_found", "no pose has its head and both feet in view");

  const samples = await refineMoment(context, { track, sample: coarseSample }, STRIDE_REFINEMENT);
  return { track, sample: findWidestStride(samples, source) ?? coarseSample };
}

export const planFreezeClip: ClipPlanner = async (context) => {
  const moment = await findStrideMoment(context);
  const createLayers = async () => {
    const cutOut = await cutOutPerson(context, moment.sample, getFrozenCrop(context.source, moment));
    return [createCutOutLayer(cutOut, getFacingSign(moment.sample.pose))];
  };
  return planFrozenMoment(context, moment, { createLayers, grade: BACKGROUND_GRADE });
};
