// The planner of each kind of reel.
import type { TemplateId } from "@kilosnap/core/reels/templates";
import { planAuraClip } from "./aura/aura";
import { planAutoEditClip } from "./auto-edit";
import { planCutEditClip } from "./cut-edit";
import { planFreeEditClip } from "./free-edit";
import { planFreezeClip } from "./freeze";
import { planKmSplitsClip } from "./km-splits";
import { planRecapClip } from "./recap";
import { planSpiderClip } from "./spider";
import type { ClipPlanner } from "./template";
import { planWebShooterClip } from "./web-shooter";

export const CLIP_PLANNERS: Record<TemplateId, ClipPlanner> = {
  kmsplits: planKmSplitsClip,
  aura: planAuraClip,
  cutedit: planCutEditClip,
  spider: planSpiderClip,
  freeze: planFreezeClip,
  webshooter: planWebShooterClip,
  autoedit: planAutoEditClip,
  free: planFreeEditClip,
  recap: planRecapClip,
};
