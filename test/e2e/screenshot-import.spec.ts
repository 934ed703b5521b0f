// Creating a run from a screenshot, and correcting or deleting a run.
import type { Page } from "@playwright/test";
import { renderScreenshot } from "../../bench/screenshots/render";
import type { PhoneDriver } from "../../dev/browser/phone-driver";
import { SCREENSHOT_LINES, SCREENSHOT_SIZE } from "../../dev/samples/catalogue";
import { addRunPhoto, createRun, getButton, getVisibleText, tapButton } from "./support/actions";
import { expect, test } from "./support/fixtures";

/** Without canned `textLines`, the stand-in reads the picture with tesseract.js. */
async function importScreenshot(page: Page, phone: PhoneDriver, textLines?: typeof SCREENSHOT_LINES) {
  const picture = await renderScreenshot({ ...SCREENSHOT_SIZE, lines: SCREENSHOT_LINES, seed: 0 });
  await phone.installApp();
  await phone.addMedia(picture, "image/jpeg", { capturedAtMs: Date.now(), textLines });
  await tapButton(page, "Import screenshot");
  await page.getByRole("button", { name: /^(screenshot|photo), / }).click();
}

async function openRunEdit(page: Page) {
  await page.getByRole("button", { name: /10\.00\s?km/ }).click();
  await tapButton(page, "Edit or delete run");
}

function getField(page: Page, name: string) {
  return page.getByRole("textbox", { name, exact: true });
}

test("acceptance 2: a screenshot of 10.00 km in 52:30 shows 5:15/km and saves a run", async ({
  page,
  phone,
}) => {
  await importScreenshot(page, phone);

  await expect(getField(page, "Distance")).toHaveValue("10.00", { timeout: 120_000 });
  await expect(getField(page, "Time")).toHaveValue("52:30");
  await expect(getVisibleText(page, "5:15/km")).toBeVisible();
  await expect(page.getByTestId("screenshot-mark")).toHaveCount(3);
  await expect(getButton(page, "Confirm 1 field to save")).toBeDisabled();
  await tapButton(page, "Confirm Started");
  await tapButton(page, "Save run");

  await expect(getButton(page, "Photo with stats")).toBeVisible();
  expect(await phone.readRecords("run")).toMatchObject([
    { source: "screenshot", distanceM: 10_000, durationS: 3150 },
  ]);
});

test("unreadable fields are typed in, within the limits", async ({ page, phone }) => {
  await importScreenshot(page, phone, []);
  await expect(getButton(page, "Confirm 3 fields to save")).toBeDisabled();

  await getField(page, "Distance").fill("501");
  await getField(page, "Time").fill("1h 2m");
  await page.getByRole("button", { name: /^Change the start/ }).click();
  await page.getByLabel("Date and time").fill("2025-03-02T07:00");
  await tapButton(page, "Done");
  await tapButton(page, "Save run");
  await expect(getVisibleText(page, "The distance must be between 0.1 and 500 km.")).toBeVisible();

  await getField(page, "Distance").fill("7,5");
  await page.getByRole("radio", { name: "mi" }).click();
  await expect(getVisibleText(page, "8:16/mi")).toBeVisible();
  await tapButton(page, "Save run");
  await expect
    .poll(() => phone.readRecords("run"))
    .toMatchObject([
      { distanceM: 12_070.08, durationS: 3720, startAt: expect.stringContaining("2025-03-02T07:00") },
    ]);
});

test("leaving a correction asks first, and keeps it for saving", async ({ page, phone }) => {
  await phone.installApp({ runs: [createRun({ distanceM: 10_004 })] });
  await openRunEdit(page);
  await getField(page, "Time").fill("50:00");

  await tapButton(page, "Back");
  await tapButton(page, "Keep editing");
  await tapButton(page, "Save run");

  await expect(page.getByRole("button", { name: /50:00/ })).toBeVisible();
  expect(await phone.readRecords("run")).toMatchObject([{ distanceM: 10_004, durationS: 3000 }]);
});

test("deleting a run keeps its project", async ({ page, phone }) => {
  const run = createRun();
  await phone.installApp({ runs: [run] });
  await addRunPhoto(phone, run);
  await tapButton(page, "Photo with stats");
  await page.getByRole("button", { name: /^Photo from/ }).click();
  await expect.poll(() => phone.readRecords("project")).toHaveLength(1);
  await phone.restartApp();

  await openRunEdit(page);
  await tapButton(page, "Delete run");
  await tapButton(page, "Delete");

  await expect(getButton(page, "Import from Health")).toBeVisible();
  expect(await phone.readRecords("project")).toMatchObject([{ runs: [{ id: run.id, distanceM: 10_000 }] }]);
});
