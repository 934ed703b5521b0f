// Describes the canvas to a screen reader, with actions that replace its gestures.
import type { Scene } from "@kilosnap/core/overlay/scene";
import type { CompositionChanges } from "@kilosnap/core/photo/composition";
import type { CanvasTransform } from "@kilosnap/core/photo/gesture";
import type { ViewProps } from "react-native";

const MOVE_STEP = 0.05;
const SCALE_STEP = 1.15;
const ROTATION_STEP_DEGREES = 5;

function listActions({ placement, crop }: CanvasTransform): Record<string, CompositionChanges> {
  const { x, y, scale, rotation } = placement;
  return {
    "Move stats up": { placement: { ...placement, y: y - MOVE_STEP } },
    "Move stats down": { placement: { ...placement, y: y + MOVE_STEP } },
    "Move stats left": { placement: { ...placement, x: x - MOVE_STEP } },
    "Move stats right": { placement: { ...placement, x: x + MOVE_STEP } },
    "Make stats bigger": { placement: { ...placement, scale: scale * SCALE_STEP } },
    "Make stats smaller": { placement: { ...placement, scale: scale / SCALE_STEP } },
    "Rotate stats left": { placement: { ...placement, rotation: rotation - ROTATION_STEP_DEGREES } },
    "Rotate stats right": { placement: { ...placement, rotation: rotation + ROTATION_STEP_DEGREES } },
    "Centre and level stats": { placement: { ...placement, x: 0.5, rotation: 0 } },
    "Move photo up": { crop: { ...crop, y: crop.y + MOVE_STEP } },
    "Move photo down": { crop: { ...crop, y: crop.y - MOVE_STEP } },
    "Move photo left": { crop: { ...crop, x: crop.x + MOVE_STEP } },
    "Move photo right": { crop: { ...crop, x: crop.x - MOVE_STEP } },
  };
}

function formatPercent(fraction: number): string {
  return `${Math.round(fraction * 100)}%`;
}

export function getCanvasAccessibilityProps(
  scene: Scene,
  transform: CanvasTransform,
  onChange: (changes: CompositionChanges) => void,
): ViewProps {
  const { x, y, scale, rotation } = transform.placement;
  const actions = listActions(transform);
  const position = `${formatPercent(x)} across, ${formatPercent(y)} down`;
  const shape = `size ${formatPercent(scale)}, turned ${Math.round(rotation)} degrees`;
  const sceneText = scene.shapes.flatMap(({ text }) => text ?? []).join(", ");

  return {
    accessible: true,
    role: "img",
    "aria-label": `Your photo with stats ${position}, ${shape}: ${sceneText}`,
    accessibilityActions: Object.keys(actions).map((name) => ({ name, label: name })),
    onAccessibilityAction({ nativeEvent }) {
      const changes = actions[nativeEvent.actionName];
      if (changes) onChange(changes);
    },
  };
}
