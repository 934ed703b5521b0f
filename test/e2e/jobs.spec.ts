// A render job from submit to Preview, against the real backend.
import path from "node:path";
import type { PhoneDriver } from "../../dev/browser/phone-driver";
import { convertClip, writeClip } from "../../server/test/support/clips";
import {
  createClip,
  installWithDraft,
  recordSentFiles,
  renderLocatedPhoto,
  RESULT_URL,
  saveDraft,
  stallRequest,
  STATUS_URL,
  submitDraft,
  UPLOAD_URL,
} from "./jobs/job-steps";
import {
  addVideo,
  createOutputPath,
  getSubmitButton,
  readProject,
  RENDER_TIMEOUT_MS,
  waitForPreview,
} from "./reels/steps";
import { getButton, getVisibleText, tapButton } from "./support/actions";
import { expect, test } from "./support/fixtures";

test.use({ hasBackend: true });

/** Resolves to its id, once it is the only notification, shown or pending. */
async function waitForReadyNotification(phone: PhoneDriver): Promise<string> {
  const listNotifications = async () => (await phone.getState()).notifications;
  await expect
    .poll(listNotifications, { timeout: RENDER_TIMEOUT_MS })
    .toMatchObject([{ title: "Your reel is ready", delayS: 0 }]);
  return (await listNotifications())[0].id;
}

test("acceptance 12: after leaving the app, a ready notification arrives and opens Preview", async ({
  page,
  phone,
}) => {
  await installWithDraft(phone);
  await stallRequest(page, UPLOAD_URL, () => submitDraft(page));
  await tapButton(page, "Back");
  await phone.updateState({ isInBackground: true });
  await page.unrouteAll();

  const notificationId = await waitForReadyNotification(phone);
  await expect(getButton(page, "Save to Photos")).toBeHidden();
  await phone.tapNotification(notificationId);

  await waitForPreview(page);
  await expect
    .poll(() => page.locator("video").evaluate((video: HTMLVideoElement) => video.played.length))
    .toBeGreaterThan(0);
});

test("the background task finds a finished reel, and its notification opens Preview from a cold start", async ({
  page,
  phone,
}) => {
  await installWithDraft(phone);
  await page.route(STATUS_URL, (route) => route.abort());
  await submitDraft(page);
  await expect(getVisibleText(page, /Still trying/)).toBeVisible();
  await phone.updateState({ isInBackground: true });
  await page.unrouteAll();

  await expect(async () => {
    await phone.runBackgroundTask();
    expect((await readProject(phone)).status).toBe("ready");
  }).toPass({ timeout: RENDER_TIMEOUT_MS });
  await phone.launchFromNotification(await waitForReadyNotification(phone));

  await waitForPreview(page);
});

test("Preview saves, shares and names the reel without a connection", async ({ page, phone, context }) => {
  await installWithDraft(phone);
  const resultDeletion = page.waitForResponse(
    (response) => RESULT_URL.test(response.url()) && response.status() === 204,
    { timeout: 0 },
  );
  await submitDraft(page);
  await resultDeletion;
  await context.setOffline(true);

  await tapButton(page, "Share");
  await tapButton(page, "Save to Photos");
  await expect.poll(() => phone.readSavedFiles()).toHaveLength(1);
  expect(await phone.readSharedFiles()).toEqual(await phone.readSavedFiles());

  await tapButton(page, "Turn sound off");
  await expect(page.locator("video")).toHaveJSProperty("muted", true);

  await tapButton(page, "Add to project");
  await page.getByRole("textbox", { name: "Name" }).fill("Hill repeats");
  await tapButton(page, "Save");
  await expect(page.getByRole("button", { name: /^Hill repeats.*Ready/ })).toBeVisible();
});

test("no location leaves the phone in a reel's clips or photos", async ({ page, phone }) => {
  await phone.installApp();
  const clipPath = await writeClip(path.dirname(await createOutputPath()), { durationMs: 1000 });
  const videoId = await addVideo(
    phone,
    await convertClip(clipPath, ["-c", "copy", "-metadata", "location=+37.5665+126.9780/"], "mov"),
  );
  const photoId = await phone.addMedia(await renderLocatedPhoto(), "image/jpeg", { capturedAtMs: null });
  const hasLocation = (file: Buffer) => /\+37\.5665|Exif\0/.test(file.toString("latin1"));
  const originals = await Promise.all([videoId, photoId].map((id) => phone.readBlob(`library/${id}`)));
  expect(originals.map(hasLocation)).toEqual([true, true]);

  const clips = [
    createClip(videoId),
    createClip(photoId, { mediaType: "photo", durationMs: 0, trim: undefined }),
  ];
  await saveDraft(phone, { templateId: "autoedit", clips });
  const readSentFiles = await recordSentFiles(page, phone);
  await submitDraft(page);

  await expect.poll(async () => (await readSentFiles()).map(hasLocation)).toEqual([false, false]);
});

test("cancelling deletes the server's job and returns to the editor", async ({ page, phone }) => {
  await installWithDraft(phone);
  await stallRequest(page, UPLOAD_URL, () => submitDraft(page));
  const deletion = page.waitForResponse((response) => response.request().method() === "DELETE");

  await tapButton(page, "Cancel reel");
  await tapButton(page, "Stop");

  expect((await deletion).status()).toBe(204);
  await expect(getSubmitButton(page)).toBeEnabled();
});
