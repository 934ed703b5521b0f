// Request and reply of the best cuts route.
import { z } from "zod";
import { timestampSchema } from "../runs/run";
import { assetIdSchema } from "./jobs";

export const BEST_CUTS_LIMITS = {
  maxPhotoCount: 200,
  maxSuggestionCount: 5,
  /** Long side, in pixels, of the JPEGs that the app sends. */
  uploadLongSide: 768,
} as const;

export const bestCutsPhotosSchema = z
  .array(z.object({ assetId: assetIdSchema, takenAt: timestampSchema }))
  .min(1)
  .max(BEST_CUTS_LIMITS.maxPhotoCount);
export type BestCutsPhoto = z.infer<typeof bestCutsPhotosSchema>[number];

export const suggestionSchema = z.object({ assetId: assetIdSchema, score: z.number(), groupId: z.string() });
export type Suggestion = z.infer<typeof suggestionSchema>;
