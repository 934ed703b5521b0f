// The scene of a run's overlay, rebuilt only when one of its options changes.
import { buildOverlayScene } from "@kilosnap/core/overlay/build-scene";
import type { OverlayOptions } from "@kilosnap/core/overlay/options";
import type { Scene } from "@kilosnap/core/overlay/scene";
import type { RunStats } from "@kilosnap/core/runs/run";
import { useMemo } from "react";

export function useOverlayScene(run: RunStats, options: OverlayOptions, { isThumbnail = false } = {}): Scene {
  const { style, unit, fields, accent, ink } = options;
  return useMemo(() => {
    const scene = buildOverlayScene(run, { style, unit, fields, accent, ink });
    return isThumbnail ? { ...scene, shapes: scene.shapes.filter(({ isShadow }) => !isShadow) } : scene;
  }, [run, style, unit, fields, accent, ink, isThumbnail]);
}
