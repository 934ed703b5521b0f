// Drafts and steps that the browser tests of jobs and best cuts share.
import type { ReelProject } from "@kilosnap/mobile/src/store/project.types";
import type { Clip, ReelEdit } from "@kilosnap/mobile/src/store/reel-edit.types";
import type { Page } from "@playwright/test";
import sharp from "sharp";
import type { PhoneDriver } from "../../../dev/browser/phone-driver";
import { renderRunnerPhoto } from "../../../dev/samples/runner-media";
import { addRunClip, getSubmitButton } from "../reels/steps";
import { completeSignIn, createRun, openTab } from "../support/actions";

export const UPLOAD_URL = /\/jobs\/[\w-]+\/media/;
export const STATUS_URL = /\/jobs\/[\w-]+(\?wait=\d+)?$/;
export const RESULT_URL = /\/jobs\/[\w-]+\/result$/;

const DRAFT_TITLE = "Sunday run";

/** A short trim keeps the render cheap. */
export function createClip(libraryAssetId: string, overrides: Partial<Clip> = {}): Clip {
  const timing = { capturedAtMs: null, durationMs: 1000, trim: { startMs: 0, endMs: 300 } };
  return { id: crypto.randomUUID(), mediaType: "video", libraryAssetId, ...timing, ...overrides };
}

export async function addClip(phone: PhoneDriver): Promise<Clip> {
  return createClip(await addRunClip(phone, createRun(), { offsetS: 0, durationMs: 1000 }));
}

export async function saveDraft(phone: PhoneDriver, edit: Partial<ReelEdit>): Promise<void> {
  const now = new Date().toISOString();
  const project: ReelProject = {
    id: crypto.randomUUID(),
    type: "reel",
    title: DRAFT_TITLE,
    status: "draft",
    createdAt: now,
    updatedAt: now,
    runs: [createRun()],
    edit: { templateId: "free", clips: [], muted: false, ...edit },
  };
  await phone.writeRecords("project", { [project.id]: project });
  await phone.restartApp();
}

/** Installs the app with one Free Edit draft. */
export async function installWithDraft(phone: PhoneDriver, clipCount = 1): Promise<Clip[]> {
  await phone.installApp();
  const clips: Clip[] = [];
  while (clips.length < clipCount) clips.push(await addClip(phone));
  await saveDraft(phone, { clips });
  return clips;
}

export async function openProject(page: Page): Promise<void> {
  await openTab(page, "My projects");
  await page.getByRole("button", { name: new RegExp(`^${DRAFT_TITLE}`) }).click();
}

/** Submits as a guest, and resolves to the address that signed in. */
export async function submitDraft(page: Page): Promise<string> {
  await openProject(page);
  await getSubmitButton(page).click();
  return completeSignIn(page);
}

/** Leaves requests to `url` unanswered while `action` runs and until one has been made. */
export async function stallRequest(page: Page, url: RegExp, action: () => Promise<unknown>): Promise<void> {
  await page.route(url, () => undefined);
  await Promise.all([page.waitForRequest(url, { timeout: 0 }), action()]);
}

export async function renderLocatedPhoto(): Promise<Buffer> {
  const photo = await renderRunnerPhoto("day", { width: 300, height: 400 });
  return sharp(photo)
    .withExif({ IFD3: { GPSLatitudeRef: "N", GPSLatitude: "37/1 33/1 59/1" } })
    .toBuffer();
}

/** Records each file that the page sends from now on. Resolves to the function that reads them. */
export async function recordSentFiles(page: Page, phone: PhoneDriver): Promise<() => Promise<Buffer[]>> {
  // Playwright does not expose a request body that is a Blob.
  await page.evaluate(() => {
    const { send } = XMLHttpRequest.prototype;
    XMLHttpRequest.prototype.send = function (body) {
      for (const part of body instanceof FormData ? body.getAll("file") : [body]) {
        if (part instanceof Blob) void window.phone.writeBlob(`sent/${crypto.randomUUID()}`, part);
      }
      send.call(this, body);
    };
  });
  return async () => {
    const blobKeys = await page.evaluate(() => window.phone.listBlobKeys("sent/"));
    return Promise.all(blobKeys.map((blobKey) => phone.readBlob(blobKey)));
  };
}
