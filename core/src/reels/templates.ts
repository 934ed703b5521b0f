// The template catalogue: what each kind of reel is called and how many clips it takes.
import { z } from "zod";
import { REEL_LIMITS } from "./limits";

export const templateIdSchema = z.enum([
  "kmsplits",
  "aura",
  "cutedit",
  "spider",
  "freeze",
  "webshooter",
  "autoedit",
  "free",
  "recap",
]);
export type TemplateId = z.infer<typeof templateIdSchema>;

export interface Template {
  name: string;
  minClips: number;
  maxClips: number;
}

export const TEMPLATES: Record<TemplateId, Template> = {
  kmsplits: { name: "KM Splits", minClips: 1, maxClips: REEL_LIMITS.maxKmSlots },
  aura: { name: "Shoe Aura", minClips: 1, maxClips: 1 },
  cutedit: { name: "Cut Edit", minClips: 1, maxClips: 10 },
  spider: { name: "Spider Shot", minClips: 1, maxClips: 1 },
  freeze: { name: "Running Man Freeze", minClips: 1, maxClips: 1 },
  webshooter: { name: "Web Shooter", minClips: 1, maxClips: 1 },
  autoedit: { name: "Auto Edit", minClips: 1, maxClips: REEL_LIMITS.maxKmSlots + 5 },
  free: { name: "Free Edit", minClips: 1, maxClips: 30 },
  // 45 scenes of the minimum 2 s fill the 90 s limit.
  recap: { name: "Monthly Recap", minClips: 2, maxClips: 45 },
};
