// The stored edit of a reel or recap project.
import { auraOptionsSchema } from "@kilosnap/core/api/jobs";
import { overlayOptionsSchema } from "@kilosnap/core/overlay/options";
import { templateIdSchema } from "@kilosnap/core/reels/templates";
import { z } from "zod";
import { fileNameSchema } from "./file-name.types";

export const clipSchema = z.object({
  /** Sent to the server as `assetId`, so that no library id leaves the phone in a job. */
  id: z.uuid(),
  mediaType: z.enum(["video", "photo"]),
  /** Absent for files from the system picker or the camera. */
  libraryAssetId: z.string().optional(),
  /** The project's own compressed, location-free copy. Once set, the library asset is not needed. */
  fileName: fileNameSchema.optional(),
  capturedAtMs: z.number().nullable(),
  durationMs: z.number().nonnegative(),
  kmSlot: z.int().positive().optional(),
  trim: z.object({ startMs: z.int().nonnegative(), endMs: z.int().positive() }).optional(),
  /** Monthly Recap only: which of the project's runs the clip belongs to. */
  runId: z.uuid().optional(),
});
export type Clip = z.infer<typeof clipSchema>;

export const reelEditSchema = z.object({
  templateId: templateIdSchema,
  /** In playback order. */
  clips: z.array(clipSchema),
  /** Absent draws no stats. */
  overlay: overlayOptionsSchema.optional(),
  muted: z.boolean(),
  aura: auraOptionsSchema.optional(),
});
export type ReelEdit = z.infer<typeof reelEditSchema>;

export function listReelEditFileNames(edit: ReelEdit): string[] {
  return edit.clips.flatMap((clip) => clip.fileName ?? []);
}
