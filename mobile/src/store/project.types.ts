// The stored project record.
import { runSchema, timestampSchema } from "@kilosnap/core/runs/run";
import { z } from "zod";
import { fileNameSchema } from "./file-name.types";
import { listPhotoEditFileNames, photoEditSchema } from "./photo-edit.types";
import { listReelEditFileNames, reelEditSchema } from "./reel-edit.types";

export const MAX_TITLE_LENGTH = 60;

const projectBaseSchema = z.object({
  /** Also the project's `remoteId` in a backup. */
  id: z.uuid(),
  title: z.string().min(1),
  status: z.enum(["draft", "rendering", "ready", "failed"]),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  thumbnailFileName: fileNameSchema.optional(),
  outputFileName: fileNameSchema.optional(),
});

// A project holds its own copy of its runs, so deleting a run does not harm it.
const photoProjectSchema = projectBaseSchema.extend({
  type: z.literal("photo"),
  runs: z.tuple([runSchema]),
  edit: photoEditSchema,
});
export type PhotoProject = z.infer<typeof photoProjectSchema>;

const reelProjectSchema = projectBaseSchema.extend({
  type: z.enum(["reel", "recap"]),
  /** A reel has at most one run; a recap has all of its month's. */
  runs: z.array(runSchema),
  /** Recap only: YYYY-MM. */
  month: z.string().optional(),
  edit: reelEditSchema,
});
export type ReelProject = z.infer<typeof reelProjectSchema>;

export const projectSchema = z.discriminatedUnion("type", [photoProjectSchema, reelProjectSchema]);
export type Project = z.infer<typeof projectSchema>;

/** Every file that the project refers to, each once. */
export function listProjectFileNames(project: Project): string[] {
  const editFileNames =
    project.type === "photo" ? listPhotoEditFileNames(project.edit) : listReelEditFileNames(project.edit);
  const fileNames = [...editFileNames, project.thumbnailFileName, project.outputFileName];
  return [...new Set(fileNames.filter((fileName) => fileName !== undefined))];
}
