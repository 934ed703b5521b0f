// KM Splits, from the gallery to the decoded reel.
import type { Page } from "@playwright/test";
import type { PhoneDriver } from "../../dev/browser/phone-driver";
import { getItem } from "../../server/test/support/decode";
import {
  addRunClip,
  getSubmitButton,
  getTemplateCard,
  getVideoTile,
  identifyClip,
  listScenes,
  measureDrawnFraction,
  openTemplate,
  readProject,
  renderAndDecode,
  type ClipColour,
} from "./reels/steps";
import { createRun, getButton, getVisibleText, openTab, tapButton } from "./support/actions";
import { expect, test } from "./support/fixtures";

test.use({ hasBackend: true });

const COLOURS: ClipColour[] = ["red", "green", "blue", "amber", "purple"];

/** A run from 07:00 at 5:00 per km, with a one-second clip at each of `filmedKms`. */
async function installRun(phone: PhoneDriver, kmCount: number, filmedKms: number[], hasSplits = true) {
  const run = createRun({ distanceM: kmCount * 1000, durationS: kmCount * 300, hasSplits });
  await phone.installApp({ runs: [run] });
  const assetIds = [];
  for (const km of filmedKms)
    assetIds.push(await addRunClip(phone, run, { offsetS: km * 300, colour: COLOURS[km - 1] }));
  return { run, assetIds };
}

function getSlot(page: Page, km: number) {
  return page.getByRole("button", { name: new RegExp(`^(Trim|Choose a clip for) km ${km},`) });
}

test("acceptance 7: KM Splits with 5 clips shows the overlay only on the final scene", async ({
  page,
  phone,
}) => {
  await installRun(phone, 5, [4, 2, 5, 1, 3]);
  await openTemplate(page, "KM Splits");
  await expect(getVisibleText(page, "5 of 5 matched by time")).toBeVisible();

  const frames = await renderAndDecode(page, phone);

  expect(listScenes(frames)).toEqual(COLOURS);
  const earlierFrames = frames.filter((frame) => identifyClip(frame) !== "purple");
  expect(Math.max(...earlierFrames.map((frame) => measureDrawnFraction(frame)))).toBe(0);
  expect(measureDrawnFraction(getItem(frames, -1))).toBeGreaterThan(0.1);
});

test("stats moved to the middle leave the top third of the last scene clear", async ({ page, phone }) => {
  await installRun(phone, 1, [1]);
  await openTemplate(page, "KM Splits");
  await page.getByRole("button", { name: /^Last scene/ }).click();
  await page.getByRole("radio", { name: "Middle" }).click();
  await tapButton(page, "Close");

  const lastFrame = getItem(await renderAndDecode(page, phone), -1);

  expect(measureDrawnFraction(lastFrame, { heightFraction: 1 / 3 })).toBe(0);
  expect(measureDrawnFraction(lastFrame)).toBeGreaterThan(0.1);
});

test("a missing kilometre blocks the reel until another clip is chosen for it", async ({ page, phone }) => {
  const { run } = await installRun(phone, 3, [1, 3]);
  await addRunClip(phone, run, { offsetS: 3000 });
  await openTemplate(page, "KM Splits");

  await expect(getSlot(page, 2)).toContainText("No clip near 07:10");
  await expect(getSlot(page, 3)).toContainText("Filmed 07:15");
  await expect(getButton(page, "Auto Edit")).toBeVisible();
  await expect(getSubmitButton(page)).toBeHidden();

  await tapButton(page, "Add a clip for km 2");
  await getVideoTile(page, "07:50").click();
  await expect(getSubmitButton(page)).toBeEnabled();
});

test("a clip over 60 s is skipped, labelled and refused", async ({ page, phone }) => {
  const { run } = await installRun(phone, 1, []);
  await addRunClip(phone, run, { offsetS: 270, durationMs: 62_000, framesPerSecond: 1 });
  await openTemplate(page, "KM Splits");

  await expect(getSlot(page, 1)).toContainText("too long");
  await getSlot(page, 1).click();
  await getVideoTile(page, "Too long").click();
  await expect(page.getByRole("alert")).toContainText("longer than 60 seconds");
});

test("two slots swap their clips", async ({ page, phone }) => {
  await installRun(phone, 2, [1, 2]);
  await openTemplate(page, "KM Splits");

  await tapButton(page, "Change the clip for km 1");
  await getVideoTile(page, "07:10").click();
  await tapButton(page, "Swap them");

  await expect(getSlot(page, 1)).toContainText("Filmed 07:10");
  await expect(getSlot(page, 2)).toContainText("Filmed 07:05");
});

test("a run without splits shows no split time and no Splits style", async ({ page, phone }) => {
  await installRun(phone, 2, [1, 2], false);
  await openTemplate(page, "KM Splits");

  await expect(getSlot(page, 1)).toContainText("Around 07:05");
  await expect(getSlot(page, 1)).not.toContainText("5:00");
  await page.getByRole("button", { name: /^Last scene/ }).click();
  await expect(page.getByRole("radio", { name: "Ticket" })).toBeVisible();
  await expect(page.getByRole("radio", { name: "Splits" })).toHaveCount(0);
});

test("a run under 1 km explains why it is blocked", async ({ page, phone }) => {
  await installRun(phone, 0.8, []);
  await openTemplate(page, "KM Splits");
  await expect(getVisibleText(page, /each full kilometre, and this run is 0\.80 km/)).toBeVisible();
});

test("opening KM Splits again resumes the run's draft", async ({ page, phone }) => {
  await installRun(phone, 1, [1]);
  await openTemplate(page, "KM Splits");
  await page.getByRole("button", { name: /^Last scene/ }).click();
  await page.getByRole("radio", { name: "Ticket" }).click();
  await page.getByRole("switch", { name: "Sound" }).click();
  await tapButton(page, "Close");

  await tapButton(page, "Back");
  await getTemplateCard(page, "KM Splits").click();

  await expect(getVisibleText(page, "Ticket · sound off")).toBeVisible();
  expect(await phone.readRecords("project")).toHaveLength(1);
});

test("a draft reopens offline from its own copy once the library's video is gone", async ({
  page,
  phone,
}) => {
  const { assetIds } = await installRun(phone, 1, [1]);
  await openTemplate(page, "KM Splits");
  await getSlot(page, 1).click();
  await tapButton(page, "Start one frame later");
  await expect.poll(async () => (await readProject(phone)).edit.clips[0]?.fileName).toBeDefined();

  await phone.deleteMedia(getItem(assetIds, 0));
  await phone.restartApp();
  await openTab(page, "My projects");
  await page.context().setOffline(true);
  await page.getByRole("button", { name: /^KM Splits · / }).click();

  await expect(getButton(page, "Offline")).toBeDisabled();
  await getSlot(page, 1).click();
  await expect(page.getByRole("slider", { name: "Trim start" })).toHaveAttribute("aria-valuenow", "33");
  await expect(page.getByRole("dialog").locator("video")).toHaveJSProperty("duration", 1);
});
