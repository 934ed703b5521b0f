// The files that the photo editor exports, inspected pixel by pixel.
import sharp from "sharp";
import {
  chooseFrame,
  chooseOption,
  getCanvas,
  getCenter,
  installWithPhoto,
  offsetPoint,
  openEditor,
  performGesture,
  readProject,
  reopenDraft,
  saveToPhotos,
} from "./photo/editor-actions";
import { COLORS, drawTestPhoto, findColorEdges, getMaxEdgeError, MARKER_EDGES } from "./photo/pixels";
import { createRun, getButton, getVisibleText, openTab, tapButton } from "./support/actions";
import { expect, test } from "./support/fixtures";

const MAX_EDGE_ERROR = 0.005;

async function expectUprightTestPhoto(file: Buffer): Promise<void> {
  expect(getMaxEdgeError(await findColorEdges(file, COLORS.marker), MARKER_EDGES)).toBeLessThan(
    MAX_EDGE_ERROR,
  );
}

test("four taps from Home save the newest run's photo with its stats", async ({ page, phone }) => {
  await installWithPhoto(phone, await drawTestPhoto().toBuffer());

  await tapButton(page, "Photo with stats");
  await page.getByRole("button", { name: /^Photo from/ }).click();
  await tapButton(page, "Export");
  await tapButton(page, "Save to Photos");

  await expect.poll(async () => (await readProject(phone)).status).toBe("ready");
  const [file] = await phone.readSavedFiles();
  expect(await findColorEdges(file, COLORS.accent)).not.toBeNull();
});

test.describe("in the editor", () => {
  let assetId: string;

  test.beforeEach(async ({ page, phone }) => {
    assetId = await installWithPhoto(phone, await drawTestPhoto().toBuffer());
    await openEditor(page);
  });

  test("acceptance 9: offline, export to Photos works and AI buttons show Offline", async ({
    page,
    phone,
    context,
  }) => {
    await context.setOffline(true);

    const file = await saveToPhotos(page, phone);
    expect(await sharp(file).metadata()).toMatchObject({ format: "jpeg", width: 900, height: 1200 });
    await expectUprightTestPhoto(file);
    expect(await findColorEdges(file, COLORS.accent)).not.toBeNull();

    await tapButton(page, "Back");
    await openTab(page, "Best cuts");
    await expect(getButton(page, "Offline")).toBeDisabled();
  });

  test("a draft exports after its original has been deleted", async ({ page, phone }) => {
    await phone.deleteMedia(assetId);
    await phone.restartApp();
    await openTab(page, "My projects");
    await reopenDraft(page);
    await expectUprightTestPhoto(await saveToPhotos(page, phone));
  });

  test("the sticker is the overlay alone on a transparent background", async ({ page, phone }) => {
    await chooseOption(page, "Badge");
    const file = await saveToPhotos(page, phone, "Sticker");

    expect(await sharp(file).metadata()).toMatchObject({ format: "png", width: 816, height: 816 });
    const readPixel = async (left: number, top: number) => [
      ...(await sharp(file).extract({ left, top, width: 1, height: 1 }).raw().toBuffer()),
    ];
    expect(await readPixel(60, 60)).toEqual([0, 0, 0, 0]);
    expect(await readPixel(408, 240)).toEqual([...COLORS.accent, 255]);
  });

  test("Share hands the picture to the share sheet", async ({ page, phone }) => {
    await tapButton(page, "Export");
    await tapButton(page, "Share");
    await expect.poll(() => phone.readSharedFiles()).toHaveLength(1);
    await expectUprightTestPhoto((await phone.readSharedFiles())[0]);
  });

  test("a denied save is explained and leaves the project a draft", async ({ page, phone }) => {
    const { permissionAnswers } = await phone.getState();
    await phone.updateState({ permissionAnswers: { ...permissionAnswers, library: "denied" } });
    await tapButton(page, "Export");
    await tapButton(page, "Save to Photos");

    await expect(getVisibleText(page, /isn’t allowed to add to Photos/)).toBeVisible();
    await expect(getButton(page, "Settings")).toBeVisible();
    expect((await readProject(phone)).status).toBe("draft");
  });
});

test.describe("on a 3x screen", () => {
  test.use({ deviceScaleFactor: 3 });

  test("the export matches the editor to within 0.5% of the frame", async ({ page, phone }) => {
    await installWithPhoto(phone, await drawTestPhoto().toBuffer());
    await openEditor(page);
    await chooseOption(page, "Ticket");
    await chooseFrame(page, "1:1");
    const overlay = await getCenter(page.getByTestId("overlay"));
    await performGesture(
      page,
      phone,
      [offsetPoint(overlay, -50, 0), offsetPoint(overlay, 50, 0)],
      [offsetPoint(overlay, -50, 20), offsetPoint(overlay, 25, 45)],
    );
    const onPhoto = offsetPoint(await getCenter(getCanvas(page)), -120, 140);
    await performGesture(page, phone, [onPhoto], [offsetPoint(onPhoto, 0, -35)]);

    const screenshot = await getCanvas(page).screenshot();
    const file = await saveToPhotos(page, phone);

    for (const color of [COLORS.marker, COLORS.accent]) {
      const error = getMaxEdgeError(
        await findColorEdges(file, color),
        await findColorEdges(screenshot, color),
      );
      expect(error).toBeLessThan(MAX_EDGE_ERROR);
    }
  });

  test("the export has no white handle, outline or edge", async ({ page, phone }) => {
    await installWithPhoto(phone, await drawTestPhoto({ width: 700, height: 1000 }).toBuffer());
    await openEditor(page);
    await page.getByRole("checkbox", { name: "Dark text" }).click();
    expect(await findColorEdges(await saveToPhotos(page, phone), [255, 255, 255])).toBeNull();
  });
});

test.describe("on a 2x screen", () => {
  test.use({ deviceScaleFactor: 2 });

  test("the export keeps the photo's single-pixel detail", async ({ page, phone }) => {
    const raw = { width: 1200, height: 1500, channels: 1 } as const;
    const stripes = Uint8Array.from({ length: raw.width * raw.height }, (_, index) => 64 + (index % 2) * 128);
    await installWithPhoto(phone, await sharp(stripes, { raw }).jpeg({ quality: 95 }).toBuffer());
    await openEditor(page);

    const file = await saveToPhotos(page, phone);

    const bottomEdge = await sharp(file)
      .extract({ left: 0, top: 1480, width: 1200, height: 20 })
      .png()
      .toBuffer();
    expect((await sharp(bottomEdge).stats()).channels[0].stdev).toBeGreaterThan(60);
  });
});

test("the export has no location", async ({ page, phone }) => {
  const gps = {
    GPSLatitudeRef: "N",
    GPSLatitude: "51/1 30/1 0/1",
    GPSLongitudeRef: "W",
    GPSLongitude: "0/1 7/1 0/1",
  };
  const photo = await drawTestPhoto().withExif({ IFD3: gps }).toBuffer();
  expect((await sharp(photo).metadata()).exif).toBeDefined();
  await installWithPhoto(phone, photo);
  await openEditor(page);

  const { exif, xmp } = await sharp(await saveToPhotos(page, phone)).metadata();

  expect({ exif, xmp }).toEqual({ exif: undefined, xmp: undefined });
});

test("a photo of each EXIF orientation exports upright", async ({ page, phone }) => {
  const size = { width: 600, height: 800 };
  const run = createRun();
  await phone.installApp({ runs: [run] });
  // Orientations 6 and 8 undo each other; every other one undoes itself.
  const inverseOrientations = [1, 2, 3, 4, 5, 8, 7, 6];
  for (const [index, inverse] of inverseOrientations.entries()) {
    const tagged = await drawTestPhoto(size).withMetadata({ orientation: inverse }).toBuffer();
    const sensorPixels = await sharp(tagged).autoOrient().png().toBuffer();
    const photo = await sharp(sensorPixels)
      .withMetadata({ orientation: index + 1 })
      .jpeg({ quality: 95 })
      .toBuffer();
    await phone.addMedia(photo, "image/jpeg", { capturedAtMs: Date.parse(run.endAt) + index * 60_000 });
  }
  await tapButton(page, "Photo with stats");

  for (const index of inverseOrientations.keys()) {
    await test.step(`orientation ${index + 1}`, async () => {
      await page.getByRole("button", { name: `07:${52 + index}` }).click();
      const file = await saveToPhotos(page, phone);
      expect(await sharp(file).metadata()).toMatchObject(size);
      await expectUprightTestPhoto(file);
      await tapButton(page, "Back");
    });
  }
});
