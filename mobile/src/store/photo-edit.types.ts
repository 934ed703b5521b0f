// The stored edit of a photo project.
import { compositionSchema } from "@kilosnap/core/photo/composition";
import { z } from "zod";
import { fileNameSchema } from "./file-name.types";

export const photoEditSchema = compositionSchema.extend({
  /** The draft's own upright, location-free copy of the photo. */
  photo: z.object({ fileName: fileNameSchema, width: z.int().positive(), height: z.int().positive() }),
});
export type PhotoEdit = z.infer<typeof photoEditSchema>;

export function listPhotoEditFileNames(edit: PhotoEdit): string[] {
  return [edit.photo.fileName];
}
