// Requests and replies of the render job routes.
import { z } from "zod";
import { overlayOptionsSchema } from "../overlay/options";
import { templateIdSchema } from "../reels/templates";
import { runStatsSchema } from "../runs/run";

export const JOB_EXPIRY_MS = 30 * 60 * 1000;

/** How long the server keeps a finished job, and a result that the app has not deleted. */
export const JOB_RETENTION_DAYS = 7;

export const MAX_OPEN_JOBS_PER_USER = 5;

/** Any text but NUL, which PostgreSQL cannot store. */
export const identifierSchema = z.string().regex(/^[^\0]+$/);

export const assetIdSchema = identifierSchema.max(256);

export const jobClipSchema = z.object({
  assetId: assetIdSchema,
  order: z.int().nonnegative(),
  /** Only Auto Edit accepts photos. */
  mediaType: z.enum(["video", "photo"]).default("video"),
  kmSlot: z.int().positive().optional(),
  /** With neither trim, the server chooses the clip's part. */
  trimStartMs: z.int().nonnegative().optional(),
  trimEndMs: z.int().positive().optional(),
  /** Monthly Recap only: the run during which the clip was filmed. */
  run: runStatsSchema.optional(),
});
export type JobClip = z.infer<typeof jobClipSchema>;

/** A position at a source time, in fractions of the upright source frame. */
export const trackPointSchema = z.object({ timeMs: z.number().nonnegative(), x: z.number(), y: z.number() });
export type TrackPoint = z.infer<typeof trackPointSchema>;

export const auraColourSchema = z.enum(["cyan", "volt", "fire", "violet", "pink"]);
export type AuraColour = z.infer<typeof auraColourSchema>;

export const AURA_COLOUR_VALUES: Record<AuraColour, string> = {
  cyan: "#22D3EE",
  volt: "#D4FF3A",
  fire: "#FF7A1A",
  violet: "#A855F7",
  pink: "#FF4FA3",
};

const fractionSchema = z.number().min(0).max(1);

export const auraOptionsSchema = z.object({
  colour: auraColourSchema.default("cyan"),
  hint: trackPointSchema.extend({ x: fractionSchema, y: fractionSchema }).optional(),
});
export type AuraOptions = z.infer<typeof auraOptionsSchema>;

export const jobRequestSchema = z.object({
  kind: templateIdSchema,
  projectId: z.guid(),
  clips: z.array(jobClipSchema),
  run: runStatsSchema.optional(),
  overlay: overlayOptionsSchema.optional(),
  muted: z.boolean().default(false),
  aura: auraOptionsSchema.optional(),
  /** Monthly Recap only: the month's runs without a scene, which still count towards its totals. */
  otherRuns: z.array(runStatsSchema).optional(),
});
export type JobRequest = z.infer<typeof jobRequestSchema>;

export const jobCreatedSchema = z.object({ id: z.string() });

export const jobStateSchema = z.enum(["uploading", "queued", "processing", "done", "failed", "expired"]);
export type JobState = z.infer<typeof jobStateSchema>;

export function isFinalState(state: JobState): boolean {
  return state === "done" || state === "failed" || state === "expired";
}

/** A reversed scene has `sourceStartMs > sourceEndMs`. */
export const reelSceneSchema = z.object({
  assetId: assetIdSchema,
  startMs: z.number(),
  endMs: z.number(),
  sourceStartMs: z.number(),
  sourceEndMs: z.number(),
});
export type ReelScene = z.infer<typeof reelSceneSchema>;

export const jobStatusSchema = z.object({
  id: z.string(),
  kind: templateIdSchema,
  state: jobStateSchema,
  progress: z.number().min(0).max(100),
  /** A `JobErrorCode`; an open string, so that an installed app can parse the codes of a later server. */
  errorCode: z.string().nullable(),
  /** The clip that caused `errorCode`, when one did. */
  errorAssetId: assetIdSchema.nullish(),
  /** Relative to the API's base URL or absolute; needs the bearer token. */
  resultUrl: z.string().nullable(),
  missing: z.array(assetIdSchema),
  scenes: z.array(reelSceneSchema),
  track: z.array(trackPointSchema).optional(),
});
export type JobStatus = z.infer<typeof jobStatusSchema>;
