// Frames, cropping and the exported size.
import fc from "fast-check";
import { expect, test } from "vitest";
import {
  CENTERED_CROP,
  constrainCrop,
  frameSchema,
  getAspectRatio,
  getExportSize,
  getPhotoRectangle,
} from "../../src/photo/frame";
import { PROPERTY_OPTIONS } from "../overlay/support/fixtures";

const PHOTO = { width: 3024, height: 4032 };

test.each([
  ["original", 3024, 4032],
  ["9:16", 2268, 4032],
  ["4:5", 3024, 3780],
  ["1:1", 3024, 3024],
] as const)("the %s frame exports the photo's own %i×%i pixels", (frame, width, height) => {
  expect(getExportSize(PHOTO, frame, CENTERED_CROP)).toEqual({ width, height });
});

test("the exported long side is at most 4096", () => {
  expect(getExportSize({ width: 8064, height: 6048 }, "original", CENTERED_CROP)).toEqual({
    width: 4096,
    height: 3072,
  });
});

test("zoom stops at an exported short side of 720", () => {
  const photo = { width: 1080, height: 1920 };
  const crop = constrainCrop({ ...CENTERED_CROP, zoom: 10 }, photo, 1);
  expect(getExportSize(photo, "1:1", crop)).toEqual({ width: 720, height: 720 });
});

test("the photo covers the frame for any crop", () => {
  const side = fc.integer({ min: 100, max: 4096 });
  const value = fc.double({ min: -10, max: 10, noNaN: true });
  const property = fc.property(
    fc.record({ width: side, height: side }),
    fc.constantFrom(...frameSchema.options),
    fc.record({ x: value, y: value, zoom: value }),
    (photo, frame, crop) => {
      const aspectRatio = getAspectRatio(frame, photo);
      const frameSize = { width: aspectRatio, height: 1 };
      const { x, y, width, height } = getPhotoRectangle(
        constrainCrop(crop, photo, aspectRatio),
        photo,
        frameSize,
      );
      expect(Math.max(x, y, frameSize.width - x - width, frameSize.height - y - height)).toBeLessThan(1e-9);
    },
  );
  fc.assert(property, PROPERTY_OPTIONS);
});
