// Importing runs from the health store, by hand and automatically.
import { addRunPhoto, createRun, getButton, getVisibleText, tapButton } from "./support/actions";
import { expect, test } from "./support/fixtures";

const HOUR_MS = 3600_000;

function createWorkout(hoursAgo: number, distanceM: number) {
  return { startMs: Date.now() - hoursAgo * HOUR_MS, distanceM, durationS: 2400 };
}

test("acceptance 1: with health access denied, import offers Settings and a screenshot", async ({
  page,
  phone,
}) => {
  await phone.installApp({ permissions: { health: "denied" } });
  await tapButton(page, "Import from Health");

  await tapButton(page, "Open Settings");
  await expect.poll(async () => (await phone.getState()).settingsOpenCount).toBe(1);
  await tapButton(page, "Import screenshot");
  await expect(page.getByText("System picker")).toBeVisible();
});

test("acceptance 10: a 0 km run shows its 8 km total after a health read, in its draft too", async ({
  page,
  phone,
}) => {
  const run = createRun({ source: "health", healthUuid: "total-only", distanceM: 0, durationS: 2400 });
  await phone.installApp({ runs: [run] });
  await addRunPhoto(phone, run);
  await expect(page.getByRole("button", { name: /0\.00\s?km/ })).toBeVisible();
  await tapButton(page, "Photo with stats");
  await page.getByRole("button", { name: /^Photo from/ }).click();
  await expect.poll(() => phone.readRecords("project")).toMatchObject([{ runs: [{ distanceM: 0 }] }]);

  const startMs = Date.parse(run.startAt);
  await phone.addHealthRun({
    healthUuid: "total-only",
    startMs,
    distanceM: 8000,
    durationS: 2400,
    hasSamples: false,
  });
  await phone.restartApp();

  await expect(page.getByRole("button", { name: /8\.00\s?km/ })).toBeVisible();
  await expect.poll(() => phone.readRecords("project")).toMatchObject([{ runs: [{ distanceM: 8000 }] }]);
});

test("an empty read offers Settings, and the runs appear on returning from there", async ({
  page,
  phone,
}) => {
  await phone.installApp();
  await tapButton(page, "Import from Health");
  await expect(getVisibleText(page, "No runs found, or Health access is off")).toBeVisible();
  await tapButton(page, "Open Settings");

  await phone.updateState({ isInBackground: true });
  await phone.addHealthRun(createWorkout(72, 7000));
  await phone.updateState({ isInBackground: false });

  await expect(getButton(page, "Import 1 run")).toBeVisible();
});

test("only ticked runs are imported, and a run that two apps wrote is ticked once", async ({
  page,
  phone,
}) => {
  await phone.installApp();
  await phone.addHealthRun(createWorkout(48, 7000));
  await phone.addHealthRun({ ...createWorkout(48, 7040), sourceId: "com.example.phone", hasSamples: false });
  await phone.addHealthRun(createWorkout(96, 6000));
  await phone.restartApp();
  await tapButton(page, "Review");

  await expect(page.getByRole("checkbox", { name: /7\.04 km Recorded twice/ })).not.toBeChecked();
  await page.getByRole("checkbox", { name: /6\.00 km/ }).uncheck();
  await tapButton(page, "Import 1 run");

  await expect(getButton(page, "Photo with stats")).toBeVisible();
  await expect(getButton(page, "Review")).toBeHidden();
  expect(await phone.readRecords("run")).toMatchObject([{ source: "health", distanceM: 7000 }]);
});

test("a run found in the background gets a reminder that opens its photos", async ({ page, phone }) => {
  await phone.installApp({ settings: { remindersOn: true } });
  await expect.poll(() => phone.readRecords("health-sync")).toHaveLength(1);
  await phone.updateState({ isInBackground: true });
  await phone.addHealthRun(createWorkout(1, 7000));
  await phone.runBackgroundTask();
  const [run] = await phone.readRecords("run");
  await addRunPhoto(phone, run);

  const { notifications } = await phone.getState();
  expect(notifications).toMatchObject([{ title: "Nice 7.00 km!", delayS: 1800 }]);
  await phone.tapNotification(notifications[0].id);
  await expect(page.getByRole("button", { name: /^Photo from/ })).toBeVisible();
});
