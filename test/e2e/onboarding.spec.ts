import { getButton, tapButton } from "./support/actions";
import { expect, test } from "./support/fixtures";

test.beforeEach(async ({ page, phone }) => {
  await phone.installApp({ isOnboarded: false });
  await tapButton(page, "Get started");
});

test("onboarding asks for health, photos and notifications one at a time", async ({ page, phone }) => {
  await tapButton(page, "Allow Health access");
  await tapButton(page, "Allow photo access");
  await tapButton(page, "Allow notifications");

  await expect(getButton(page, "Import from Health")).toBeVisible();
  expect((await phone.getState()).promptedPermissions).toEqual(["health", "library", "notifier"]);
});

test("skipped permissions are not asked for, also after a restart", async ({ page, phone }) => {
  for (const label of ["Allow Health access", "Allow photo access", "Allow notifications"]) {
    await expect(getButton(page, label)).toBeVisible();
    await tapButton(page, "Skip");
  }
  await expect(getButton(page, "Import screenshot")).toBeVisible();
  await phone.restartApp();

  await expect(getButton(page, "Import screenshot")).toBeVisible();
  expect((await phone.getState()).promptedPermissions).toEqual([]);
});
