// The canvas can be operated from a screen reader, without gestures.
import { expect, jest, test } from "@jest/globals";
import { CENTERED_CROP } from "@kilosnap/core/photo/frame";
import type { AccessibilityActionEvent } from "react-native";
import { getCanvasAccessibilityProps } from "../../src/features/photo-editor/getCanvasAccessibilityProps";

const SCENE = { width: 100, height: 50, shapes: [{ path: "", color: "#FFFFFF", text: "10.00 KM" }] };
const TRANSFORM = { placement: { x: 0.25, y: 0.5, scale: 1, rotation: 10 }, crop: CENTERED_CROP };

test("the label reads the placement and the overlay's text", () => {
  expect(getCanvasAccessibilityProps(SCENE, TRANSFORM, jest.fn())["aria-label"]).toBe(
    "Your photo with stats 25% across, 50% down, size 100%, turned 10 degrees: 10.00 KM",
  );
});

test.each([
  ["Move stats up", { y: 0.45 }],
  ["Move stats right", { x: 0.3 }],
  ["Make stats bigger", { scale: 1.15 }],
  ["Rotate stats left", { rotation: 5 }],
  ["Centre and level stats", { x: 0.5, rotation: 0 }],
])("the action %s changes the placement", (actionName, expectedChanges) => {
  const onChange = jest.fn();
  const { onAccessibilityAction } = getCanvasAccessibilityProps(SCENE, TRANSFORM, onChange);
  onAccessibilityAction?.({ nativeEvent: { actionName } } as AccessibilityActionEvent);
  expect(onChange).toHaveBeenCalledWith({ placement: { ...TRANSFORM.placement, ...expectedChanges } });
});
