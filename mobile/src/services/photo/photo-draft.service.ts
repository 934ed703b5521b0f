// Creates photo projects and saves the changes made to them.
import { ALL_OVERLAY_FIELDS, type OverlayOptions } from "@kilosnap/core/overlay/options";
import { createComposition, type Composition } from "@kilosnap/core/photo/composition";
import { MAX_PHOTO_LONG_SIDE } from "@kilosnap/core/photo/frame";
import { formatDistanceWithUnit, formatTimestamp } from "@kilosnap/core/runs/format";
import type { Run } from "@kilosnap/core/runs/run";
import type { PhotoProject } from "../../store/project.types";
import { getPhotoProject } from "../../store/projects.store";
import { getSettings, updateSettings } from "../../store/settings.store";
import type { Adapters } from "../adapters/adapters.types";
import type { FileStore } from "../adapters/files.types";
import { UserFacingError } from "../errors";
import { encodeJpeg } from "../image.service";
import {
  createDraftFields,
  deleteLocalProject,
  getProjectFilePath,
  moveFileIntoProject,
  saveProject,
} from "../project.service";
import { readPhotoSample } from "./photo-sample.service";

const PHOTO_OPTIONS = { maxLongSide: MAX_PHOTO_LONG_SIDE, quality: 0.95 };
const THUMBNAIL_OPTIONS = { maxLongSide: 720, quality: 0.8 };
const COPY_FAILED_MESSAGE =
  "That photo couldn’t be opened. Try another one, or free up some space on your phone.";

/** The overlay that a new project starts with: the last style and accent, in the runner's unit. */
export function getDefaultOverlayOptions(): OverlayOptions {
  const { lastOverlayStyle, lastOverlayAccent, unit } = getSettings();
  return { style: lastOverlayStyle, accent: lastOverlayAccent, unit, fields: ALL_OVERLAY_FIELDS };
}

export function getPhotoPath({ id, edit }: PhotoProject): string {
  return getProjectFilePath(id, edit.photo.fileName);
}

export function getThumbnailPath({ id, edit, thumbnailFileName }: PhotoProject): string {
  return getProjectFilePath(id, thumbnailFileName ?? edit.photo.fileName);
}

async function copyImage(
  files: FileStore,
  projectId: string,
  sourceUri: string,
  options: typeof PHOTO_OPTIONS,
) {
  const { uri, width, height } = await encodeJpeg(sourceUri, options);
  const fileName = await moveFileIntoProject(files, projectId, uri, "jpg");
  return { fileName, width, height, uri: files.getUri(getProjectFilePath(projectId, fileName)) };
}

/** Resolves to the id of a draft that has its own copy of the photo, with the overlay already placed. */
export async function createPhotoDraft(
  { files }: Pick<Adapters, "files">,
  run: Run,
  sourceUri: string,
): Promise<string> {
  const overlay = getDefaultOverlayOptions();
  const title = `${formatDistanceWithUnit(run.distanceM, overlay.unit)} · ${formatTimestamp(run.startAt, "d MMM")}`;
  const draft = createDraftFields(title);
  try {
    const { uri, ...photo } = await copyImage(files, draft.id, sourceUri, PHOTO_OPTIONS);
    const thumbnail = await copyImage(files, draft.id, uri, THUMBNAIL_OPTIONS);
    const sample = await readPhotoSample(files, thumbnail.uri);
    const edit = { ...createComposition({ run, photo, sample }, overlay), photo };
    await saveProject({ ...draft, type: "photo", runs: [run], thumbnailFileName: thumbnail.fileName, edit });
    return draft.id;
  } catch (cause) {
    await deleteLocalProject(files, draft.id);
    throw new UserFacingError(`Failed to create photo draft id=${draft.id}`, COPY_FAILED_MESSAGE, { cause });
  }
}

/** A changed project no longer matches its last export, so it becomes a draft again. */
export async function saveComposition(projectId: string, composition: Composition): Promise<void> {
  const project = getPhotoProject(projectId);
  if (!project) return;
  await saveProject({ ...project, status: "draft", edit: { ...project.edit, ...composition } });

  const { style, accent } = composition.overlay;
  if (style !== project.edit.overlay.style || accent !== project.edit.overlay.accent) {
    await updateSettings({ lastOverlayStyle: style, lastOverlayAccent: accent });
  }
}

export async function markPhotoReady(projectId: string): Promise<void> {
  const project = getPhotoProject(projectId);
  if (project && project.status !== "ready") await saveProject({ ...project, status: "ready" });
}
