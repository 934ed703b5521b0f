// The gallery, and Cut Edit, the pose templates and Auto Edit from their screens to Preview.
import { writeAthleteClip } from "../../dev/samples/athlete-clip";
import {
  addRunClip,
  addVideo,
  createOutputPath,
  getSubmitButton,
  getTemplateCard,
  getVideoTile,
  listScenes,
  openTemplate,
  readProject,
  renderAndDecode,
  waitForPreview,
} from "./reels/steps";
import { addRunPhoto, createRun, getButton, getVisibleText, openTab, tapButton } from "./support/actions";
import { expect, test } from "./support/fixtures";

test.use({ hasBackend: true });

test("offline, templates say so and their guides stay open", async ({ page, phone }) => {
  await phone.installApp();
  await openTab(page, "Reels");
  await page.context().setOffline(true);
  await expect(getButton(page, "Shoe Aura, 1 clip, Offline")).toBeDisabled();
  await expect(getButton(page, "Filming guide for Shoe Aura")).toBeEnabled();
});

test("the KM Splits card counts the clips that the chosen run needs", async ({ page, phone }) => {
  await phone.installApp({ runs: [createRun(), createRun({ daysAgo: 2, distanceM: 5020 })] });
  await openTab(page, "Reels");
  await page.getByRole("button", { name: /^Change run/ }).click();
  await page
    .getByRole("dialog")
    .getByRole("button", { name: /^5\.02 km/ })
    .click();
  await expect(getTemplateCard(page, "KM Splits")).toContainText("5 clips, one per km");
});

test("a reel is a draft in My projects from the first pick", async ({ page, phone }) => {
  const run = createRun();
  await phone.installApp({ runs: [run] });
  await addRunClip(phone, run, { offsetS: 60 });
  await openTemplate(page, "Cut Edit");
  await getVideoTile(page).click();

  await tapButton(page, "Back");
  await openTab(page, "My projects");
  await expect(page.getByRole("button", { name: /^Cut Edit · / })).toBeVisible();
});

test("Cut Edit joins its clips in time order, whatever order they were picked in", async ({
  page,
  phone,
}) => {
  const run = createRun();
  await phone.installApp({ runs: [run] });
  await addRunClip(phone, run, { offsetS: 60, colour: "green" });
  await addRunClip(phone, run, { offsetS: 120, colour: "amber" });
  await openTemplate(page, "Cut Edit");
  await getVideoTile(page, "07:02").click();
  await getVideoTile(page, "07:01").click();
  await tapButton(page, "Use 2 clips");

  expect(listScenes(await renderAndDecode(page, phone))).toEqual(["green", "amber"]);
});

const POSE_TEMPLATES = [
  { name: "Running Man Freeze", motion: "run" },
  { name: "Spider Shot", motion: "jump" },
  { name: "Web Shooter", motion: "web-shooter" },
] as const;

for (const { name, motion } of POSE_TEMPLATES) {
  test(`${name} goes from a library clip to Preview`, async ({ page, phone }) => {
    await phone.installApp();
    const clipPath = await createOutputPath();
    await writeAthleteClip(clipPath, { motion });
    await addVideo(phone, clipPath);
    await openTemplate(page, name);
    await getVideoTile(page).click();

    await getSubmitButton(page).click();
    await waitForPreview(page);
    expect(await readProject(phone)).toMatchObject({ status: "ready", title: expect.stringContaining(name) });
  });
}

test("Auto Edit puts a run's photo between its clips, in time order", async ({ page, phone }) => {
  const run = createRun({ distanceM: 3000, durationS: 900 });
  await phone.installApp({ runs: [run] });
  await addRunClip(phone, run, { offsetS: 900, colour: "amber" });
  await addRunClip(phone, run, { offsetS: 300, colour: "green" });
  await addRunPhoto(phone, run, { offsetS: 500 });
  await openTemplate(page, "Auto Edit");

  // The photo has none of the clip colours.
  expect(listScenes(await renderAndDecode(page, phone))).toEqual(["green", undefined, "amber"]);
});

test("Auto Edit works with only a photo", async ({ page, phone }) => {
  const run = createRun();
  await phone.installApp({ runs: [run] });
  await addRunPhoto(phone, run);
  await openTemplate(page, "Auto Edit");

  await getSubmitButton(page).click();
  await waitForPreview(page);
  expect((await readProject(phone)).edit.clips).toMatchObject([{ mediaType: "photo" }]);
});

test("Auto Edit works with only a clip, even on a run under 1 km", async ({ page, phone }) => {
  const run = createRun({ distanceM: 800, durationS: 240 });
  await phone.installApp({ runs: [run] });
  await addRunClip(phone, run, { offsetS: 100, colour: "blue" });
  await openTemplate(page, "Auto Edit");

  expect(listScenes(await renderAndDecode(page, phone))).toEqual(["blue"]);
});

test("Auto Edit says when a run has no photos or clips", async ({ page, phone }) => {
  await phone.installApp({ runs: [createRun()] });
  await openTemplate(page, "Auto Edit");
  await expect(getVisibleText(page, "Nothing from this run")).toBeVisible();
});
