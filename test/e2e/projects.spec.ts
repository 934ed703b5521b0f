import { createDraft, deleteProject, readTitles, renameProject } from "./backup/steps";
import { getVisibleText, openTab, tapButton } from "./support/actions";
import { expect, test } from "./support/fixtures";

test("a renamed project keeps its name after a restart", async ({ page, phone }) => {
  await createDraft({ page, phone });
  await renameProject(page, "  Sunday <long> run 🏃  ");
  await phone.restartApp();
  await openTab(page, "My projects");

  await expect(getVisibleText(page, "Sunday <long> run 🏃")).toBeVisible();
});

test("a blank name is refused beside the field", async ({ page, phone }) => {
  await createDraft({ page, phone });
  await page.getByRole("button", { name: /^Options for/ }).click();
  await tapButton(page, "Rename");
  await page.getByRole("textbox", { name: "Name" }).fill("   ");
  await tapButton(page, "Save");

  await expect(page.getByRole("alert")).toHaveText("Give the project a name.");
});

test("deleting a project removes its record and its files", async ({ page, phone }) => {
  await createDraft({ page, phone });
  await deleteProject(page);

  expect(await readTitles(phone)).toEqual([]);
  await expect.poll(() => phone.listAppFiles()).toEqual([]);
});

test("an unreadable project is reported and hides no other", async ({ page, phone }) => {
  await createDraft({ page, phone });
  await phone.writeRecords("project", { [crypto.randomUUID()]: { title: "Damaged" } });
  await phone.restartApp();
  await openTab(page, "My projects");

  await expect(getVisibleText(page, "1 project couldn’t be opened")).toBeVisible();
  await expect(page.getByRole("button", { name: /Draft/ })).toHaveCount(1);
});
