import {
  createBackedUpDraft,
  deleteProject,
  readServerTitles,
  readTitles,
  renameProject,
  restoreBackup,
  test,
  toggleBackup,
  waitForBackup,
} from "./backup/steps";
import {
  chooseOption,
  getCenter,
  offsetPoint,
  openEditor,
  performGesture,
  reopenDraft,
  saveToPhotos,
} from "./photo/editor-actions";
import { addRunClip, getSubmitButton, getTemplateCard, waitForPreview } from "./reels/steps";
import { addRunPhoto, createRun, openTab, signIn, tapButton } from "./support/actions";
import { expect } from "./support/fixtures";

test.use({ hasBackend: true });

async function readPhotoEdit(phone) {
  return (await phone.readRecords("project")).find((project) => project.type === "photo").edit;
}

test("acceptance 11: after a reinstall, Restore brings back a photo draft and a reel", async ({
  page,
  phone,
  otherDevice,
}) => {
  const run = createRun({ distanceM: 1000, durationS: 300 });
  await phone.installApp({ runs: [run] });
  await addRunPhoto(phone, run);
  await addRunClip(phone, run, { offsetS: 290 });
  const email = await signIn(page);
  await toggleBackup(page);

  await openTab(page, "Home");
  await openEditor(page);
  await chooseOption(page, "Ticket");
  const overlayCenter = await getCenter(page.getByTestId("overlay"));
  await performGesture(page, phone, [overlayCenter], [offsetPoint(overlayCenter, 20, 40)]);
  const expectedPicture = await saveToPhotos(page, phone);
  await tapButton(page, "Save");

  await openTab(page, "Reels");
  await getTemplateCard(page, "KM Splits").click();
  await getSubmitButton(page).click();
  await waitForPreview(page);
  await phone.restartApp();
  await waitForBackup(page);

  await signIn(otherDevice.page, email);
  await restoreBackup(otherDevice.page, "2 projects restored.");
  expect(await readPhotoEdit(otherDevice.phone)).toEqual(await readPhotoEdit(phone));

  await openTab(otherDevice.page, "My projects");
  await otherDevice.page.getByRole("button", { name: /Photo ·/ }).click();
  const restoredPicture = await saveToPhotos(otherDevice.page, otherDevice.phone);
  expect(restoredPicture.equals(expectedPicture)).toBe(true);

  await tapButton(otherDevice.page, "Save");
  await otherDevice.page.getByRole("button", { name: /Reel ·/ }).click();
  await expect
    .poll(() => otherDevice.page.locator("video").evaluate((video) => video.currentTime))
    .toBeGreaterThan(0);
});

test("Restore adds no second copy of a run that the new phone has imported", async ({
  page,
  phone,
  otherDevice,
}) => {
  const { run, email } = await createBackedUpDraft({ page, phone });
  const reimportedRun = { ...run, id: crypto.randomUUID() };
  await otherDevice.phone.writeRecords("run", { [reimportedRun.id]: reimportedRun });
  await otherDevice.phone.restartApp();
  await signIn(otherDevice.page, email);
  await restoreBackup(otherDevice.page);

  expect(await otherDevice.phone.readRecords("run")).toEqual([reimportedRun]);
});

const INTERRUPTIONS = {
  async "a cut connection"({ page }, route) {
    await route.abort("connectionreset");
    await expect(page.getByRole("alert")).toContainText("can’t be reached");
  },
  async "the Stop button"({ page }) {
    await tapButton(page, "Stop");
    await expect(page.getByText("Stopped.")).toBeVisible();
  },
  "closing the app": ({ phone }) => phone.restartApp(),
};

for (const [name, interruptRestore] of Object.entries(INTERRUPTIONS)) {
  test(`a restore interrupted by ${name} completes when repeated`, async ({ page, phone, otherDevice }) => {
    const { email } = await createBackedUpDraft({ page, phone });
    await signIn(otherDevice.page, email);
    const heldRoutes = [];
    await otherDevice.page.route("**/media/*", (route) => void heldRoutes.push(route), { times: 1 });
    await tapButton(otherDevice.page, "Restore");
    await expect.poll(() => heldRoutes.length).toBe(1);
    await interruptRestore(otherDevice, heldRoutes[0]);
    expect(await readTitles(otherDevice.phone)).toEqual([]);

    await restoreBackup(otherDevice.page);
    await openTab(otherDevice.page, "My projects");
    await reopenDraft(otherDevice.page);
  });
}

test.describe("with one project on two devices", () => {
  test.beforeEach(async ({ page, phone, otherDevice }) => {
    const { email } = await createBackedUpDraft({ page, phone });
    await signIn(otherDevice.page, email);
    await restoreBackup(otherDevice.page);
  });

  test("a second Restore duplicates nothing", async ({ otherDevice }) => {
    await restoreBackup(otherDevice.page, "Nothing new to restore.");

    expect(await readTitles(otherDevice.phone)).toHaveLength(1);
    expect(await otherDevice.phone.readRecords("run")).toHaveLength(1);
  });

  test("Restore replaces an unedited project without making a copy", async ({ page, otherDevice }) => {
    await renameProject(page, "Newer");
    await waitForBackup(page);
    await restoreBackup(otherDevice.page);

    expect(await readTitles(otherDevice.phone)).toEqual(["Newer"]);
  });

  test("Restore leaves a newer local edit alone", async ({ otherDevice }) => {
    await renameProject(otherDevice.page, "Newer");
    await restoreBackup(otherDevice.page, "Nothing new to restore.");

    expect(await readTitles(otherDevice.phone)).toEqual(["Newer"]);
  });

  test("Restore keeps an older edit that was never backed up as a copy", async ({ page, otherDevice }) => {
    await renameProject(otherDevice.page, "Older");
    await renameProject(page, "Newer");
    await waitForBackup(page);
    await restoreBackup(otherDevice.page);

    expect(await readTitles(otherDevice.phone)).toEqual(["Newer", "Older (copy)"]);
  });

  test("a 409 keeps the older edit as a copy and backs that up", async ({ page, otherDevice }) => {
    await renameProject(otherDevice.page, "Older");
    await renameProject(page, "Newer");
    await waitForBackup(page);
    await openTab(otherDevice.page, "Account");
    await toggleBackup(otherDevice.page);
    await waitForBackup(otherDevice.page);

    expect(await readTitles(otherDevice.phone)).toEqual(["Newer", "Older (copy)"]);
    expect(await readServerTitles(otherDevice)).toEqual(["Newer", "Older (copy)"]);
  });

  test("a project deleted offline does not come back on Restore", async ({ otherDevice }) => {
    await otherDevice.phone.updateState({ isOffline: true });
    expect(await deleteProject(otherDevice.page)).toContain("its backup goes too");
    await otherDevice.phone.restartApp();
    await otherDevice.phone.updateState({ isOffline: false });
    await restoreBackup(otherDevice.page, "Nothing new to restore.");

    expect(await readTitles(otherDevice.phone)).toEqual([]);
    expect(await readServerTitles(otherDevice)).toEqual([]);
  });
});
