// Editing a photo: gestures, controls, undo and saving.
import type { Page } from "@playwright/test";
import type { Point } from "../../core/src/math";
import {
  chooseFrame,
  chooseOption,
  getCanvas,
  getCenter,
  installWithPhoto,
  moveFingers,
  offsetPoint,
  openEditor,
  performGesture,
  readProject,
  reopenDraft,
  waitForSave,
} from "./photo/editor-actions";
import { drawTestPhoto } from "./photo/pixels";
import { getButton, getVisibleText, openTab, tapButton } from "./support/actions";
import { expect, test } from "./support/fixtures";

function getOverlayCenter(page: Page): Promise<Point> {
  return getCenter(page.getByTestId("overlay"));
}

async function expectOverlayAt(page: Page, expected: Point): Promise<void> {
  await expect
    .poll(async () => {
      const { x, y } = await getOverlayCenter(page);
      return Math.hypot(x - expected.x, y - expected.y);
    })
    .toBeLessThan(1);
}

test.beforeEach(async ({ page, phone }) => {
  await installWithPhoto(phone, await drawTestPhoto().toBuffer());
  await openEditor(page);
});

test("acceptance 3: a dragged ticket is in the same position after a restart", async ({ page, phone }) => {
  await waitForSave(phone, () => chooseOption(page, "Ticket"));
  const start = await getOverlayCenter(page);
  const end = offsetPoint(start, 30, 200);
  await performGesture(page, phone, [start], [end]);
  await expectOverlayAt(page, end);
  await tapButton(page, "Save");
  await expect(page.getByRole("heading", { name: "My projects" })).toBeVisible();

  await phone.restartApp();
  await openTab(page, "My projects");
  await reopenDraft(page);

  await expect(page.getByRole("radio", { name: "Ticket" })).toBeChecked();
  await expectOverlayAt(page, end);
});

test("two fingers drag, pinch and rotate the overlay at once", async ({ page, phone }) => {
  const { scale } = (await readProject(phone)).edit.placement;
  const start = await getOverlayCenter(page);
  const end = offsetPoint(start, 90, 210);

  await performGesture(
    page,
    phone,
    [offsetPoint(start, -40, 0), offsetPoint(start, 40, 0)],
    [offsetPoint(end, -40, -30), offsetPoint(end, 40, 30)],
  );

  await expectOverlayAt(page, end);
  const { placement } = (await readProject(phone)).edit;
  expect(placement.scale / scale).toBeCloseTo(50 / 40);
  expect(placement.rotation).toBeCloseTo((Math.atan2(30, 40) * 180) / Math.PI, 1);
});

test("the corner handle resizes and rotates with a mouse", async ({ page, phone }) => {
  const { x, y, scale } = (await readProject(phone)).edit.placement;
  const center = await getOverlayCenter(page);
  const handle = await getCenter(page.getByTestId("overlay-handle"));
  const turnedAndHalved = offsetPoint(center, (center.y - handle.y) / 2, (handle.x - center.x) / 2);

  await page.mouse.move(handle.x, handle.y);
  await page.mouse.down();
  await page.mouse.move(turnedAndHalved.x, turnedAndHalved.y, { steps: 5 });
  await waitForSave(phone, () => page.mouse.up());

  expect((await readProject(phone)).edit.placement).toEqual({
    x: expect.closeTo(x),
    y: expect.closeTo(y),
    scale: expect.closeTo(scale / 2, 1),
    rotation: 90,
  });
});

test("a drag near the centre line snaps to it and shows a guide until the finger lifts", async ({ page }) => {
  const start = await getOverlayCenter(page);
  const onCenterLine = { x: (await getCenter(getCanvas(page))).x, y: start.y };
  const guide = page.getByTestId("vertical-guide");

  const liftFinger = await moveFingers(page, [start], [offsetPoint(onCenterLine, 4, 0)]);
  await expectOverlayAt(page, onCenterLine);
  await expect(guide).toHaveCSS("opacity", "1");

  await liftFinger();
  await expect(guide).toHaveCSS("opacity", "0");
});

test("a drag reaches React only when the finger lifts", async ({ page }) => {
  const renderedLabel = await getCanvas(page).getAttribute("aria-label");
  const start = await getOverlayCenter(page);

  const liftFinger = await moveFingers(page, [start], [offsetPoint(start, 0, 100)]);
  await expectOverlayAt(page, offsetPoint(start, 0, 100));
  await expect(getCanvas(page)).toHaveAccessibleName(renderedLabel);

  await liftFinger();
  await expect(getCanvas(page)).not.toHaveAccessibleName(renderedLabel);
});

test("undo and redo each take a whole gesture", async ({ page, phone }) => {
  const start = await getOverlayCenter(page);
  const end = offsetPoint(start, 0, 100);
  await performGesture(page, phone, [start], [end]);

  await tapButton(page, "Undo");
  await expectOverlayAt(page, start);
  await expect(getButton(page, "Undo")).toBeDisabled();

  await tapButton(page, "Redo");
  await expectOverlayAt(page, end);
});

test("a field toggle removes its figure", async ({ page }) => {
  await expect(getCanvas(page)).toHaveAccessibleName(/52:30/);
  await page.getByRole("checkbox", { name: "Time" }).click();
  await expect(getCanvas(page)).not.toHaveAccessibleName(/52:30/);
});

test("miles convert the distance and the pace", async ({ page }) => {
  await chooseOption(page, "mi");
  await expect(getCanvas(page)).toHaveAccessibleName(/6\.21 MI.*8:27\/mi/);
});

test("the 9:16 frame shows the zones that Instagram covers", async ({ page }) => {
  await chooseFrame(page, "9:16");
  await expect(page.getByText("Covered by Instagram")).toHaveCount(2);
});

test("the next photo starts with the last style", async ({ page, phone }) => {
  await waitForSave(phone, () => chooseOption(page, "Badge"));
  await phone.restartApp();
  await openEditor(page);
  await expect(page.getByRole("radio", { name: "Badge" })).toBeChecked();
});

test("a failed write reads Not saved until a retry stores the change", async ({ page, phone }) => {
  const restoreStorage = await page.evaluateHandle(() => {
    const { setItem } = Storage.prototype;
    Storage.prototype.setItem = () => {
      throw new DOMException("The storage is full", "QuotaExceededError");
    };
    return () => void Object.assign(Storage.prototype, { setItem });
  });
  await chooseOption(page, "Bubble");
  await expect(getButton(page, "Not saved. Retry")).toBeVisible();

  await restoreStorage.evaluate((restore) => restore());
  await tapButton(page, "Not saved. Retry");

  await expect(getVisibleText(page, /^Saved$/)).toBeVisible();
  expect((await readProject(phone)).edit.overlay.style).toBe("bubble");
});
