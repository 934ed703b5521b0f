import {
  createBackedUpDraft,
  createDraft,
  fetchServerProjects,
  readServerTitles,
  readTitles,
  renameProject,
  test,
  toggleBackup,
  waitForBackup,
} from "./backup/steps";
import { chooseOption, reopenDraft } from "./photo/editor-actions";
import { getButton, getVisibleText, openTab, signIn, tapButton } from "./support/actions";
import { expect } from "./support/fixtures";

test.use({ hasBackend: true });

test("changing an overlay uploads no photo again", async ({ page, phone }) => {
  await createBackedUpDraft({ page, phone });
  const uploadUrls = [];
  page.on("request", (request) => request.method() === "PUT" && uploadUrls.push(request.url()));
  await openTab(page, "My projects");
  await reopenDraft(page);
  await chooseOption(page, "Ticket");
  await tapButton(page, "Save");
  await waitForBackup(page);

  expect(uploadUrls).not.toEqual([]);
  expect(uploadUrls.filter((url) => url.includes("/media/"))).toEqual([]);
});

test("the badge shows only while the server holds the current version", async ({ page, phone }) => {
  await createBackedUpDraft({ page, phone });
  await phone.updateState({ isOffline: true });
  await renameProject(page, "Edited offline");
  await expect(page.getByRole("button", { name: /^Edited offline.*Draft$/ })).toBeVisible();

  await phone.updateState({ isOffline: false });
  await expect(page.getByRole("button", { name: /^Edited offline.*Backed up$/ })).toBeVisible();
});

test("a backup whose connection was cut carries on after a restart", async ({ page, phone }) => {
  await createDraft({ page, phone });
  await signIn(page);
  await page.route("**/media/*", (route) => route.abort("connectionreset"));
  await toggleBackup(page);
  await expect(getVisibleText(page, "couldn’t be backed up")).toBeVisible();
  expect(await readServerTitles({ page, phone })).toEqual([]);

  await page.unrouteAll();
  await phone.restartApp();
  await waitForBackup(page);
  expect(await readServerTitles({ page, phone })).toHaveLength(1);
});

test("a full quota is explained", async ({ page, phone }) => {
  await createDraft({ page, phone });
  await signIn(page);
  await page.route("**/media/*", (route) =>
    route.fulfill({ status: 413, json: { code: "quota_exceeded", message: "" } }),
  );
  await toggleBackup(page);

  await expect(getVisibleText(page, "Your backup is full")).toBeVisible();
});

test("turning backup off deletes the server's copies and keeps the phone's", async ({ page, phone }) => {
  await createBackedUpDraft({ page, phone });
  await toggleBackup(page);
  await tapButton(page, "Turn off and delete backup");
  await expect(getButton(page, "Keep backup on")).toBeHidden();

  expect(await readServerTitles({ page, phone })).toEqual([]);
  expect(await readTitles(phone)).toHaveLength(1);
});

test("turning backup off counts server-only projects and offers Restore first", async ({
  page,
  phone,
  otherDevice,
}) => {
  const { email } = await createBackedUpDraft({ page, phone });
  await signIn(otherDevice.page, email);
  await toggleBackup(otherDevice.page);
  await waitForBackup(otherDevice.page);
  await toggleBackup(otherDevice.page);
  await expect(getVisibleText(otherDevice.page, "You would lose 1 project")).toBeVisible();
  await tapButton(otherDevice.page, "Restore first");

  await expect(getVisibleText(otherDevice.page, "1 project restored.")).toBeVisible();
});

test("a second account uploads none of the first account's projects", async ({ page, phone }) => {
  await createDraft({ page, phone });
  await signIn(page);
  await tapButton(page, "Sign out");
  await signIn(page);
  await toggleBackup(page);
  await waitForBackup(page);

  expect(await readServerTitles({ page, phone })).toEqual([]);
  expect(await readTitles(phone)).toHaveLength(1);
});

test("deleting the account ends its token and keeps local projects without a badge", async ({
  page,
  phone,
}) => {
  await createBackedUpDraft({ page, phone });
  const { keychainToken } = await phone.getState();
  await tapButton(page, "Delete account");
  await tapButton(page, "Delete my account");
  await expect(getButton(page, "Sign in")).toBeVisible();

  expect((await fetchServerProjects(page, keychainToken)).status()).toBe(401);
  await openTab(page, "My projects");
  await expect(page.getByRole("button", { name: /Draft$/ })).toBeVisible();
});
