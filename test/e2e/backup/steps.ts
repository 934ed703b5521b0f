// Steps that the project and backup tests share. A device is a `{ page, phone }` pair.
import { PhoneDriver } from "../../../dev/browser/phone-driver";
import { openEditor } from "../photo/editor-actions";
import { addRunPhoto, createRun, getVisibleText, openTab, signIn, tapButton } from "../support/actions";
import { expect, test as baseTest } from "../support/fixtures";

export const test = baseTest.extend({
  /** A new browser profile with an empty photo library. */
  otherDevice: async ({ browser, gatewayUrl }, use) => {
    const context = await browser.newContext();
    const page = await context.newPage();
    const phone = new PhoneDriver(page, gatewayUrl);
    await phone.installApp();
    await use({ page, phone });
    await context.close();
  },
});

/** Installs the app, saves one photo draft and ends in My projects. */
export async function createDraft({ page, phone }) {
  const run = createRun();
  await phone.installApp({ runs: [run] });
  await addRunPhoto(phone, run, { size: { width: 600, height: 800 } });
  await openEditor(page);
  await tapButton(page, "Save");
  return run;
}

export async function renameProject(page, title) {
  await openTab(page, "My projects");
  await page.getByRole("button", { name: /^Options for/ }).click();
  await tapButton(page, "Rename");
  await page.getByRole("textbox", { name: "Name" }).fill(title);
  await tapButton(page, "Save");
  await expect(page.getByRole("textbox", { name: "Name" })).toBeHidden();
}

/** Resolves to the text of the confirmation. */
export async function deleteProject(page) {
  await openTab(page, "My projects");
  await page.getByRole("button", { name: /^Options for/ }).click();
  await tapButton(page, "Delete");
  const confirmation = await getVisibleText(page, "It leaves this phone").innerText();
  await tapButton(page, "Delete project");
  await expect(getVisibleText(page, "No projects yet")).toBeVisible();
  return confirmation;
}

export async function readTitles(phone) {
  return (await phone.readRecords("project")).map((project) => project.title).sort();
}

export function toggleBackup(page) {
  return page.getByRole("switch", { name: "Back up my projects" }).click();
}

export async function waitForBackup(page) {
  await openTab(page, "Account");
  await expect(getVisibleText(page, "Your backup is up to date.")).toBeVisible();
}

export async function createBackedUpDraft(device) {
  const run = await createDraft(device);
  const email = await signIn(device.page);
  await toggleBackup(device.page);
  await waitForBackup(device.page);
  return { run, email };
}

export async function restoreBackup(page, expectedMessage = "1 project restored.") {
  await openTab(page, "Account");
  await Promise.all([page.waitForResponse("**/api/projects"), tapButton(page, "Restore")]);
  await expect(getVisibleText(page, expectedMessage)).toBeVisible();
}

export async function fetchServerProjects(page, token) {
  const headers = { Authorization: `Bearer ${token}` };
  return page.request.get(new URL("/api/projects", page.url()).href, { headers });
}

export async function readServerTitles({ page, phone }) {
  const response = await fetchServerProjects(page, (await phone.getState()).keychainToken);
  return (await response.json()).map(({ document }) => document.project.title).sort();
}
