// Tracks touches on the canvas in shared values. React hears of a gesture once, when it ends.
import type { CompositionChanges } from "@kilosnap/core/photo/composition";
import {
  applyGesture,
  exceedsTapTolerance,
  findGestureTarget,
  type CanvasTransform,
  type GestureAnchor,
} from "@kilosnap/core/photo/gesture";
import type { CanvasGeometry } from "@kilosnap/core/photo/hit-test";
import { useLayoutEffect } from "react";
import { Gesture, type TouchData } from "react-native-gesture-handler";
import { useDerivedValue, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

function selectTouches(touchList: TouchData[]) {
  "worklet";
  const [first, second] = [...touchList].sort((left, right) => left.id - right.id);
  return first && { first, second };
}

export function useCanvasGesture(
  { placement, crop }: CanvasTransform,
  geometry: CanvasGeometry,
  onChange: (changes: CompositionChanges) => void,
) {
  const transform = useSharedValue<CanvasTransform>({ placement, crop });
  const anchor = useSharedValue<GestureAnchor | null>(null);
  const isMoving = useSharedValue(false);
  const isSelected = useSharedValue(true);
  const activeAnchor = useDerivedValue(() => (isMoving.get() ? anchor.get() : null));

  useLayoutEffect(() => transform.set({ placement, crop }), [transform, placement, crop]);

  function resetAnchor(touchList: TouchData[]): void {
    "worklet";
    const touches = selectTouches(touchList);
    if (!touches) return;
    const current = transform.get();
    const heldTarget = isMoving.get() ? anchor.get()?.target : undefined;
    const target = heldTarget ?? findGestureTarget(touches, current.placement, geometry, isSelected.get());
    anchor.set({ target, touches, transform: current });
    isSelected.set(target !== "photo");
  }

  function finishGesture(): void {
    "worklet";
    const current = transform.get();
    const changes =
      anchor.get()?.target === "photo" ? { crop: current.crop } : { placement: current.placement };
    if (isMoving.get()) scheduleOnRN(onChange, changes);
    isMoving.set(false);
    anchor.set(null);
  }

  // Raw touches have no activation threshold, and give position, scale and angle from the same two points.
  const gesture = Gesture.Manual()
    .onTouchesDown(({ allTouches }) => resetAnchor(allTouches))
    .onTouchesMove(({ allTouches }, manager) => {
      const start = anchor.get();
      const touches = selectTouches(allTouches);
      if (!start || !touches) return;
      if (!isMoving.get()) {
        if (!exceedsTapTolerance(start, touches)) return;
        isMoving.set(true);
        manager.activate();
      }
      transform.set(applyGesture(start, touches, geometry));
    })
    .onTouchesUp(({ allTouches, changedTouches }, manager) => {
      // `allTouches` still lists the fingers that were just lifted.
      const remaining = allTouches.filter(({ id }) => !changedTouches.some((lifted) => lifted.id === id));
      if (remaining.length > 0) {
        resetAnchor(remaining);
      } else {
        finishGesture();
        manager.end();
      }
    })
    .onTouchesCancelled(() => finishGesture());

  return { gesture, transform, isSelected, activeAnchor };
}
