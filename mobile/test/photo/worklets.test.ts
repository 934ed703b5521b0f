// A browser runs worklets as plain functions, so it hides a missing directive or a late declaration.
import { expect, test } from "@jest/globals";
import { getPhotoRectangle } from "@kilosnap/core/photo/frame";
import * as gestureFunctions from "@kilosnap/core/photo/gesture";
import { getHandlePosition } from "@kilosnap/core/photo/hit-test";

/** Names of the captured values, at any depth, that the UI thread could not use. */
function listUnusableCaptures(name: string, value: unknown): string[] {
  if (value === undefined) return [name];
  if (typeof value !== "function") return [];
  if (!("__closure" in value)) return [name];
  return Object.entries(value.__closure as object).flatMap(([key, captured]) =>
    listUnusableCaptures(`${name}.${key}`, captured),
  );
}

test.each(Object.entries({ ...gestureFunctions, getHandlePosition, getPhotoRectangle }))(
  "%s compiles to a worklet that calls only worklets",
  (name, worklet) => {
    expect(listUnusableCaptures(name, worklet)).toEqual([]);
  },
);
