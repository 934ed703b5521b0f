import { getCanvas } from "./photo/editor-actions";
import { addRunPhoto, createRun, getVisibleText, openTab, tapButton } from "./support/actions";
import { expect, test } from "./support/fixtures";

const TWO_HOURS_S = 7200;

/** Adds a photo on and just outside each end of the run's window. */
async function openPicker(page, phone, libraryPermission = "granted") {
  const run = createRun();
  await phone.installApp({ runs: [run], permissions: { library: libraryPermission } });
  for (const offsetS of [-1, 0, run.durationS + TWO_HOURS_S, run.durationS + TWO_HOURS_S + 1]) {
    await addRunPhoto(phone, run, { offsetS, size: { width: 300, height: 400 } });
  }
  await tapButton(page, "Photo with stats");
}

function getTiles(page) {
  return page.getByRole("button", { name: /^Photo from/ });
}

function getSystemPicker(page) {
  return page.getByRole("dialog", { name: "System picker" });
}

test("the picker shows photos from the start to two hours after the finish", async ({ page, phone }) => {
  await openPicker(page, phone);

  await expect(getTiles(page)).toHaveCount(2);
});

test("All photos shows the whole library", async ({ page, phone }) => {
  await openPicker(page, phone);
  await openTab(page, "All photos");

  await expect(getTiles(page)).toHaveCount(4);
});

test("under limited access, a photo selected through Manage appears", async ({ page, phone }) => {
  await openPicker(page, phone, "limited");
  await expect(getVisibleText(page, "No photos from this run")).toBeVisible();
  await tapButton(page, "Manage");
  await getSystemPicker(page).getByRole("img").nth(1).click();
  await tapButton(page, "Done");

  await expect(getTiles(page)).toHaveCount(1);
});

test("with access denied, the system picker leads to the editor", async ({ page, phone }) => {
  await openPicker(page, phone, "denied");
  await tapButton(page, "Choose a photo");
  await getSystemPicker(page).getByRole("img").first().click();

  await expect(getCanvas(page)).toBeVisible();
});
