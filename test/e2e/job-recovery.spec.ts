// A render job across restarts, lost connections, an expired token and a bad clip, against the real backend.
import {
  addClip,
  createClip,
  installWithDraft,
  openProject,
  RESULT_URL,
  saveDraft,
  stallRequest,
  STATUS_URL,
  submitDraft,
  UPLOAD_URL,
} from "./jobs/job-steps";
import { getSubmitButton, readProject, RENDER_TIMEOUT_MS, waitForPreview } from "./reels/steps";
import { completeSignIn, getButton, getVisibleText, tapButton } from "./support/actions";
import { expect, test } from "./support/fixtures";

test.use({ hasBackend: true });

test("a job survives a restart during its upload, its render and its download", async ({
  page,
  phone,
  gatewayUrl,
}) => {
  /** Closes the app first, so that the stalled request never completes. */
  async function closeApp(): Promise<void> {
    await page.goto(`${gatewayUrl}/dev/mailbox`);
    await page.unrouteAll();
  }
  await installWithDraft(phone);

  await stallRequest(page, UPLOAD_URL, () => submitDraft(page));
  await closeApp();

  await page.route(RESULT_URL, () => undefined);
  await Promise.all([page.waitForResponse(UPLOAD_URL, { timeout: 0 }), page.goto(gatewayUrl)]);
  await closeApp();

  await stallRequest(page, RESULT_URL, () => page.goto(gatewayUrl));
  await closeApp();
  expect((await readProject(phone)).status).toBe("rendering");

  await page.goto(gatewayUrl);
  await openProject(page);
  await waitForPreview(page);
});

test("Retry reads Offline without a connection, then sends only the missing clip", async ({
  page,
  phone,
  context,
}) => {
  const [lastUploadedClip] = await installWithDraft(phone, 2);
  await page.route(new RegExp(lastUploadedClip.id), (route) => route.abort(), { times: 1 });
  await submitDraft(page);
  await expect(getButton(page, "Retry")).toBeVisible();
  await context.setOffline(true);
  await expect(getButton(page, "Offline")).toBeDisabled();
  await context.setOffline(false);

  const uploadUrls: string[] = [];
  page.on("request", (request) => UPLOAD_URL.test(request.url()) && uploadUrls.push(request.url()));
  await tapButton(page, "Retry");
  await waitForPreview(page);

  expect(uploadUrls).toEqual([expect.stringContaining(lastUploadedClip.id)]);
});

test.describe("during the render", () => {
  let email: string;

  test.beforeEach(async ({ page, phone }) => {
    await installWithDraft(phone);
    await page.route(STATUS_URL, (route) => route.abort());
    email = await submitDraft(page);
    await expect(page.getByRole("progressbar", { name: "Making your reel" })).toBeVisible();
  });

  test("going offline pauses the job, which continues by itself", async ({ page, context }) => {
    await context.setOffline(true);
    await page.unrouteAll();
    await expect(getVisibleText(page, /^Offline\./)).toBeVisible();
    await context.setOffline(false);
    await waitForPreview(page);
  });

  test("an expired token opens sign-in, and the job then resumes", async ({ page, phone, gatewayUrl }) => {
    const headers = { Authorization: `Bearer ${(await phone.getState()).keychainToken}` };
    await page.request.delete(`${gatewayUrl}/api/auth/token`, { headers });
    await page.unrouteAll();
    await completeSignIn(page, email);
    await waitForPreview(page);
  });
});

test("a clip that was deleted from the library is named", async ({ page, phone }) => {
  await phone.installApp();
  await saveDraft(phone, { clips: [await addClip(phone), createClip("deleted-asset")] });
  await submitDraft(page);
  await expect(getVisibleText(page, /^Clip 2 is no longer in your library/)).toBeVisible();
});

test("a clip that the server cannot read is named, and the editor is one tap away", async ({
  page,
  phone,
}) => {
  const [, secondClip] = await installWithDraft(phone, 2);
  // An empty index: a well-formed container that holds no video.
  await page.evaluate(
    (id) => window.phone.writeBlob(`library/${id}`, new Blob(["\0\0\0\x08moov"])),
    secondClip.libraryAssetId,
  );
  await submitDraft(page);

  await expect(getVisibleText(page, /^Clip 2 can’t be played/)).toBeVisible({ timeout: RENDER_TIMEOUT_MS });
  await tapButton(page, "Edit reel");
  await expect(getSubmitButton(page)).toBeVisible();
});
