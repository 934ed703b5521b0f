// Every screen, small and light with large text and large and dark: no serious axe violation, no clipped text.
import { renderScreenshot } from "../../bench/screenshots/render";
import { SCREENSHOT_LINES, SCREENSHOT_SIZE } from "../../dev/samples/catalogue";
import { createBackedUpDraft, toggleBackup } from "./backup/steps";
import { getCanvas } from "./photo/editor-actions";
import {
  addRunClip,
  getSubmitButton,
  getTemplateCard,
  getVideoTile,
  openTemplate,
  RENDER_TIMEOUT_MS,
  waitForPreview,
} from "./reels/steps";
import { auditScreen } from "./screens/audit";
import {
  addRunPhoto,
  createEmail,
  createRun,
  getButton,
  openTab,
  signIn,
  tapButton,
} from "./support/actions";
import { test } from "./support/fixtures";

test.use({ hasBackend: true });

async function installWithClips(phone, filmedKms) {
  const run = createRun({ distanceM: 3020, durationS: 906, hasSplits: true });
  await phone.installApp({ runs: [run] });
  for (const km of filmedKms)
    await addRunClip(phone, run, { offsetS: km * 300, colour: km === 1 ? "green" : "blue" });
}

test("first launch with every permission denied", async ({ page, phone }) => {
  await phone.installApp({
    isOnboarded: false,
    permissions: { health: "denied", library: "denied", notifier: "denied", camera: "denied" },
  });
  await getButton(page, "Get started").waitFor();
  await auditScreen(page, "onboarding");
  await tapButton(page, "Get started");
  await auditScreen(page, "onboarding-health");
  for (const label of ["Allow Health access", "Allow photo access", "Allow notifications"])
    await tapButton(page, label);
  await auditScreen(page, "home-empty");
  await tapButton(page, "Import from Health");
  await auditScreen(page, "health-denied");
  await tapButton(page, "Back");
  await openTab(page, "My projects");
  await auditScreen(page, "projects-empty");
  await openTab(page, "Account");
  await auditScreen(page, "account-guest");
  await tapButton(page, "Privacy");
  await auditScreen(page, "privacy");
  await tapButton(page, "Back");
  await openTab(page, "Reels");
  await tapButton(page, "Filming guide for Shoe Aura");
  await tapButton(page, "Record");
  await tapButton(page, "Allow camera");
  await auditScreen(page, "camera-denied");
});

test("run import screens", async ({ page, phone }) => {
  await phone.installApp({ permissions: { library: "denied" } });
  await phone.addHealthRun({ startMs: Date.now() - 3 * 86_400_000, distanceM: 161_000, durationS: 100_000 });
  const screenshot = await renderScreenshot({ ...SCREENSHOT_SIZE, lines: SCREENSHOT_LINES, seed: 0 });
  await phone.addMedia(screenshot, "image/jpeg", { capturedAtMs: Date.now(), textLines: SCREENSHOT_LINES });

  await tapButton(page, "Import from Health");
  await auditScreen(page, "health-import");
  await tapButton(page, "Import 1 run");
  await tapButton(page, "Import");
  await tapButton(page, "Import screenshot");
  await page.getByRole("button", { name: /^screenshot, / }).click();
  await getButton(page, "Confirm Started").waitFor();
  await auditScreen(page, "screenshot-import");
  await tapButton(page, "Confirm Started");
  await tapButton(page, "Save run");
  await auditScreen(page, "home");
  await page.getByRole("button", { name: /161\.00/ }).click();
  await auditScreen(page, "run-actions");
  await tapButton(page, "Edit or delete run");
  await auditScreen(page, "run-edit");
  await tapButton(page, "Back");
  await tapButton(page, "Photo with stats");
  await auditScreen(page, "photo-picker-denied");
});

test("photo screens", async ({ page, phone }) => {
  const run = createRun({ hasSplits: true });
  await phone.installApp({ runs: [run] });
  await addRunPhoto(phone, run);
  await tapButton(page, "Photo with stats");
  await openTab(page, "Best cuts");
  await auditScreen(page, "best-cuts-guest");
  await openTab(page, "This run");
  await auditScreen(page, "photo-picker");
  await page.getByRole("button", { name: /^Photo from/ }).click();
  await getCanvas(page).waitFor();
  await auditScreen(page, "photo-editor");
  await page.getByRole("button", { name: /^Frame:/ }).click();
  await auditScreen(page, "photo-frame");
  await tapButton(page, "Close");
  await tapButton(page, "Export");
  await auditScreen(page, "photo-export");
});

test("project and account screens", async ({ page, phone }) => {
  await createBackedUpDraft({ page, phone });
  await auditScreen(page, "account");
  await toggleBackup(page);
  await auditScreen(page, "backup-off");
  await tapButton(page, "Keep backup on");
  await openTab(page, "My projects");
  await auditScreen(page, "projects");
  await openTab(page, "Account");
  await tapButton(page, "Sign out");
  await tapButton(page, "Sign in");
  await auditScreen(page, "sign-in");
  await page.getByRole("textbox", { name: "E-mail" }).fill(createEmail());
  await tapButton(page, "Send code");
  await getButton(page, "Continue").waitFor();
  await auditScreen(page, "sign-in-code");
});

test("KM Splits screens, from the gallery to Preview", async ({ page, phone }) => {
  await installWithClips(phone, [1, 3]);
  await openTab(page, "Reels");
  await auditScreen(page, "gallery");
  await openTemplate(page, "KM Splits");
  await auditScreen(page, "km-splits");
  await tapButton(page, "Add a clip for km 2");
  await getVideoTile(page, "Km 3").click();
  await auditScreen(page, "km-clip-picker");
  await tapButton(page, "Use for both");
  await page.getByRole("button", { name: /^Trim km 1/ }).click();
  await auditScreen(page, "trim");
  await tapButton(page, "Done");
  await page.getByRole("button", { name: /^Last scene/ }).click();
  await auditScreen(page, "last-scene");
  await tapButton(page, "Close");

  const heldRoutes = [];
  await page.route(/\/jobs\/.*\/media/, (route) => void heldRoutes.push(route), { times: 1 });
  await Promise.all([page.waitForRequest(/\/media/), getSubmitButton(page).click()]);
  await auditScreen(page, "job-status");
  await heldRoutes[0].continue();
  await waitForPreview(page);
  await auditScreen(page, "preview");
});

test("Shoe Aura screens, through a failed job", async ({ page, phone }) => {
  await installWithClips(phone, [1]);
  await openTemplate(page, "Shoe Aura");
  await auditScreen(page, "clip-picker");
  await getVideoTile(page).click();
  await auditScreen(page, "shoe-aura");
  await getSubmitButton(page).click();
  await getButton(page, "Show us the shoe").waitFor({ timeout: RENDER_TIMEOUT_MS });
  await auditScreen(page, "job-failed");
  await tapButton(page, "Show us the shoe");
  await auditScreen(page, "shoe-hint");
  await phone.restartApp();
  await openTab(page, "Reels");
  await tapButton(page, "Filming guide for Shoe Aura");
  await auditScreen(page, "filming-guide");
  await tapButton(page, "Record");
  await tapButton(page, "Allow camera");
  await auditScreen(page, "recorder");
});

test("the other reel screens, and the gallery offline", async ({ page, phone }) => {
  await installWithClips(phone, [1, 2]);
  await signIn(page);
  await openTab(page, "Reels");
  await getTemplateCard(page, "Auto Edit").click();
  await auditScreen(page, "auto-edit");
  await tapButton(page, "Back");
  await getTemplateCard(page, "Monthly Recap").click();
  await auditScreen(page, "recap");
  for (const templateName of ["Free Edit", "Cut Edit"]) {
    await tapButton(page, "Back");
    await getTemplateCard(page, templateName).click();
    await getVideoTile(page).first().click();
    await getVideoTile(page).last().click();
    await tapButton(page, "Use 2 clips");
    await auditScreen(page, templateName);
  }
  await tapButton(page, "Back");
  await phone.updateState({ isOffline: true });
  await auditScreen(page, "gallery-offline");
});
