// The planner of each kind of reel.
import type { TemplateId } from "@kilosnap/core/reels/templates";
import { planAutoEditClip } from "./auto-edit";
import { planCutEditClip } from "./cut-edit";
import { planFreeEditClip } from "./free-edit";
import { planKmSplitsClip } from "./km-splits";
import { planRecapClip } from "./recap";
import type { ClipPlanner } from "./template";

export const CLIP_PLANNERS: Partial<Record<TemplateId, ClipPlanner>> = {
  kmsplits: planKmSplitsClip,
  cutedit: planCutEditClip,
  autoedit: planAutoEditClip,
  free: planFreeEditClip,
  recap: planRecapClip,
};
