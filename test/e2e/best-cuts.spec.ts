// The Best cuts tab against the real backend.
import type { Suggestion } from "@kilosnap/core/api/best-cuts";
import type { Page } from "@playwright/test";
import sharp from "sharp";
import { renderRunnerPhoto } from "../../dev/samples/runner-media";
import { recordSentFiles, renderLocatedPhoto } from "./jobs/job-steps";
import {
  addRunPhoto,
  completeSignIn,
  createRun,
  getButton,
  getVisibleText,
  openTab,
  signIn,
  tapButton,
} from "./support/actions";
import { expect, test } from "./support/fixtures";

test.use({ hasBackend: true });

const run = createRun();
const PHOTO_SIZE = { width: 450, height: 600 };

const getSuggestions = (page: Page) => page.getByRole("button", { name: /suggestion \d$/ });

async function openBestCuts(page: Page): Promise<void> {
  await openTab(page, "Home");
  await tapButton(page, "Photo with stats");
  await openTab(page, "Best cuts");
}

async function requestBestCuts(page: Page): Promise<void> {
  await openBestCuts(page);
  await tapButton(page, "Sign in");
  await completeSignIn(page);
}

test.beforeEach(({ phone }) => phone.installApp({ runs: [run] }));

test("acceptance 4: a guest sees a sign-in prompt on Best cuts, and nothing is uploaded", async ({
  page,
  phone,
}) => {
  const apiUrls: string[] = [];
  page.on("request", (request) => request.url().includes("/api/") && apiUrls.push(request.url()));
  await addRunPhoto(phone, run, { size: PHOTO_SIZE });

  await openBestCuts(page);
  await expect(page.getByRole("heading", { name: "Sign in for best cuts" })).toBeVisible();
  await tapButton(page, "Choose one myself");
  await expect(page.getByRole("button", { name: /^Photo from/ })).toBeVisible();

  expect(apiUrls).toEqual([]);
});

test("acceptance 5: 10 burst photos and 3 distinct ones give 4 suggestions, one per group", async ({
  page,
  phone,
}) => {
  const scene = await renderRunnerPhoto("sunrise", { width: 470, height: 600 });
  for (let index = 0; index < 10; index++) {
    const shot = await sharp(scene)
      .extract({ ...PHOTO_SIZE, left: index * 2, top: 0 })
      .toBuffer();
    await phone.addMedia(shot, "image/jpeg", {
      capturedAtMs: Date.parse(run.startAt) + 60_000 + index * 400,
    });
  }
  for (const [index, landscape] of ["day", "dusk", "snow"].entries()) {
    await addRunPhoto(phone, run, { landscape, offsetS: 600 * (index + 1), size: PHOTO_SIZE });
  }

  const response = page.waitForResponse(/bestcuts$/, { timeout: 0 });
  await requestBestCuts(page);

  const suggestions: Suggestion[] = await (await response).json();
  expect(new Set(suggestions.map((suggestion) => suggestion.groupId)).size).toBe(4);
  await expect(getSuggestions(page)).toHaveCount(4);
  await expect(page.getByRole("button", { name: /07:01, suggestion/ })).toHaveCount(1);
});

test("acceptance 6: a 21:9 photo is suggested and opens in the editor", async ({ page, phone }) => {
  await addRunPhoto(phone, run, { size: { width: 2100, height: 900 } });
  await requestBestCuts(page);
  await getSuggestions(page).click();
  await expect(getButton(page, "Export")).toBeVisible();
});

test("a photo is sent only after the runner is told, and without its location", async ({ page, phone }) => {
  await phone.addMedia(await renderLocatedPhoto(), "image/jpeg", { capturedAtMs: Date.parse(run.startAt) });
  const readSentFiles = await recordSentFiles(page, phone);
  await signIn(page);
  await openBestCuts(page);
  await expect(getVisibleText(page, /photos are sent to our server/)).toBeVisible();
  expect(await readSentFiles()).toEqual([]);

  await tapButton(page, "Find best cuts");
  await expect(getSuggestions(page)).toHaveCount(1);

  const [sentPhoto] = await readSentFiles();
  expect((await sharp(sentPhoto).metadata()).exif).toBeUndefined();
});

test("a failed request offers Retry", async ({ page, phone }) => {
  await addRunPhoto(phone, run, { size: PHOTO_SIZE });
  await page.route(/bestcuts$/, (route) => route.abort(), { times: 1 });
  await requestBestCuts(page);
  await tapButton(page, "Retry");
  await expect(getSuggestions(page)).toHaveCount(1);
});

test("offline, a guest's button reads Offline", async ({ page, context }) => {
  await openBestCuts(page);
  await context.setOffline(true);
  await expect(getButton(page, "Offline")).toBeDisabled();
});
