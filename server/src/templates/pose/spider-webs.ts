// Spider Shot's webs: one from each hand in view, growing along the forearm.
import type { SceneLayer } from "../../render/plan";
import { mapToOutput } from "../../render/framing";
import type { MediaSource } from "../../render/probe";
import { listVisibleHands } from "../../vision/pose/hands";
import { createEffectLayer, getEntranceProgress } from "./effect-layer";
import type { Moment } from "./find-people";
import { getFrozenCrop } from "./frozen-moment";
import { drawWeb, listWebExtents, type Web, WEB_MARGIN } from "./web";

const GROWTH_FRAME_COUNT = 14;
const WEB_SHAPE = { spread: 1.5, strandCount: 7 };

export function listSpiderWebs(source: MediaSource, moment: Moment): Web[] {
  const crop = getFrozenCrop(source, moment);
  return listVisibleHands(moment.sample.pose, crop).map(({ fingertip, angle }) => ({
    ...WEB_SHAPE,
    origin: mapToOutput(fingertip, crop),
    angle,
  }));
}

export function createSpiderWebLayer(web: Web): SceneLayer {
  return createEffectLayer(listWebExtents(web), WEB_MARGIN, {
    staticFromFrameIndex: GROWTH_FRAME_COUNT - 1,
    drawFrame: (context, frameIndex) =>
      drawWeb(context, web, getEntranceProgress(frameIndex, GROWTH_FRAME_COUNT)),
  });
}
