// The stored edit of a photo project.
import { overlayOptionsSchema } from "@kilosnap/core/overlay/options";
import { z } from "zod";
import { fileNameSchema } from "./file-name.types";

export const photoEditSchema = z.object({
  /** The draft's own upright, location-free copy of the photo. */
  photo: z.object({ fileName: fileNameSchema, width: z.int().positive(), height: z.int().positive() }),
  overlay: overlayOptionsSchema,
});
export type PhotoEdit = z.infer<typeof photoEditSchema>;

export function listPhotoEditFileNames(edit: PhotoEdit): string[] {
  return [edit.photo.fileName];
}
