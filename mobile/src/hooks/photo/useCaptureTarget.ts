// Fulfils a pending capture from a mounted view, once that view has been drawn.
import { useEffect, useEffectEvent, useRef, useState } from "react";
import type { PendingCapture } from "./usePhotoExport";

export function useCaptureTarget<Target>(
  capture: PendingCapture | null,
  writeTarget: (target: Target, path: string) => Promise<void>,
) {
  const targetRef = useRef<Target>(null);
  const [status, setStatus] = useState<"loading" | "ready" | "failed">("loading");

  const writeFile = useEffectEvent(async (path: string) => {
    if (status !== "ready" || !targetRef.current)
      throw new Error(`Cannot capture path=${path}: the target is unmounted or has status=${status}`);
    await writeTarget(targetRef.current, path);
  });

  // A load event can precede the render that shows the image. An effect runs after that render's commit.
  useEffect(() => {
    if (!capture || status === "loading") return;
    requestAnimationFrame(() => writeFile(capture.request.path).then(capture.resolve, capture.reject));
  }, [capture, status]);

  return { targetRef, handleReady: () => setStatus("ready"), handleError: () => setStatus("failed") };
}
