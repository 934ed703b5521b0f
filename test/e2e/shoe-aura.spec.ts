// Shoe Aura, from its filming guide to Preview, and the hint after no throw is found.
import type { JobRequest } from "@kilosnap/core/api/jobs";
import type { Page } from "@playwright/test";
import { writeThrowClip } from "../../dev/samples/throw/throw-clip";
import { getItem } from "../../server/test/support/decode";
import {
  addVideo,
  createOutputPath,
  dragHorizontally,
  getBox,
  getSubmitButton,
  getVideoTile,
  openTemplate,
  waitForPreview,
  RENDER_TIMEOUT_MS,
} from "./reels/steps";
import { completeSignIn, getButton, getVisibleText, openTab, tapButton } from "./support/actions";
import { expect, test } from "./support/fixtures";

test.use({ hasBackend: true });

async function openRecorder(page: Page): Promise<void> {
  await openTab(page, "Reels");
  await tapButton(page, "Filming guide for Shoe Aura");
  await tapButton(page, "Record");
  await tapButton(page, "Allow camera");
}

async function waitForJobRequest(page: Page): Promise<JobRequest> {
  const request = await page.waitForRequest(
    (sent) => sent.method() === "POST" && sent.url().endsWith("/jobs"),
    { timeout: RENDER_TIMEOUT_MS },
  );
  return request.postDataJSON();
}

test("a guest goes from the guide through a recording and sign-in to Preview", async ({ page, phone }) => {
  await phone.installApp();
  const clipPath = await createOutputPath();
  await writeThrowClip(clipPath);
  await phone.updateState({ cameraEntryId: await addVideo(phone, clipPath) });

  await openRecorder(page);
  await tapButton(page, "Start recording");
  await expect(page.getByRole("timer")).toBeVisible();
  await tapButton(page, "Use this clip");
  expect(await phone.readSavedFiles()).toHaveLength(1);

  await page.getByRole("radio", { name: "Fire" }).click();
  const jobRequest = waitForJobRequest(page);
  await getSubmitButton(page).click();
  await completeSignIn(page);

  expect(await jobRequest).toMatchObject({ kind: "aura", aura: { colour: "fire" } });
  await waitForPreview(page);
});

test("after no throw is found, Retry sends the tapped shoe and reaches Preview", async ({ page, phone }) => {
  await phone.installApp();
  const clipPath = await createOutputPath();
  const { flight } = await writeThrowClip(clipPath, { durationS: 3 });
  // The hint screen opens on the middle frame, at 1500 ms; the test steps one frame further.
  const shoe = getItem(
    flight.filter(({ timeMs }) => Math.round(timeMs) === 1533),
    0,
  );
  await addVideo(phone, clipPath);
  await openTemplate(page, "Shoe Aura");
  await getVideoTile(page).click();
  // Trimming the flight away makes the first attempt fail.
  await dragHorizontally(page.getByRole("slider", { name: "Trim end" }), -290);
  await getSubmitButton(page).click();
  await getButton(page, "Show us the shoe").click({ timeout: RENDER_TIMEOUT_MS });
  await expect(getButton(page, "Tap the shoe to retry")).toBeDisabled();

  await tapButton(page, "Time one frame later");
  const frame = page.getByRole("img", { name: "Video frame" });
  const { width, height } = await getBox(frame);
  await frame.click({ position: { x: width * shoe.x, y: height * shoe.y } });
  const jobRequest = waitForJobRequest(page);
  await tapButton(page, "Retry");

  expect(width / height).toBeCloseTo(16 / 9);
  expect((await jobRequest).aura?.hint).toEqual({
    timeMs: 1533,
    x: expect.closeTo(shoe.x, 1),
    y: expect.closeTo(shoe.y, 1),
  });
  await waitForPreview(page);
});

test("a refused camera leads to Settings", async ({ page, phone }) => {
  await phone.installApp({ permissions: { camera: "denied" } });
  await openRecorder(page);
  await expect(getVisibleText(page, "Camera access is off")).toBeVisible();
  await expect(getButton(page, "Open Settings")).toBeVisible();
});
