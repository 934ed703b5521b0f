// What a runner chooses about an overlay. Drafts store it and job requests carry it.
import { z } from "zod";
import { unitSchema } from "../runs/run";

export const overlayStyleSchema = z.enum(["numbers", "bubble", "ticket", "badge", "bib", "splits"]);
export type OverlayStyle = z.infer<typeof overlayStyleSchema>;

export const overlayAccentSchema = z.enum(["volt", "white", "black", "red", "blue"]);
export type OverlayAccent = z.infer<typeof overlayAccentSchema>;

export const overlayInkSchema = z.enum(["light", "dark"]);
export type OverlayInk = z.infer<typeof overlayInkSchema>;

export const statsPositionSchema = z.enum(["top", "middle"]);
export type StatsPosition = z.infer<typeof statsPositionSchema>;

export const overlayFieldsSchema = z.object({
  distance: z.boolean(),
  time: z.boolean(),
  pace: z.boolean(),
  date: z.boolean().default(true),
});
export type OverlayFields = z.infer<typeof overlayFieldsSchema>;

export const ALL_OVERLAY_FIELDS: OverlayFields = { distance: true, time: true, pace: true, date: true };

export const overlayOptionsSchema = z.object({
  style: overlayStyleSchema,
  unit: unitSchema.default("km"),
  fields: overlayFieldsSchema.default(ALL_OVERLAY_FIELDS),
  accent: overlayAccentSchema.default("volt"),
  /** Colour of text drawn straight on the picture. In a job request, absent lets the server choose. */
  ink: overlayInkSchema.optional(),
  /** Reels only. Absent is the top, unless the server finds the runner's face there. */
  position: statsPositionSchema.optional(),
});
export type OverlayOptions = z.infer<typeof overlayOptionsSchema>;
