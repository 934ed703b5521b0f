// Mounts the picture that an export asks for, without editing handles, and writes it to a file.
import type { Size } from "@kilosnap/core/math";
import type { Scene } from "@kilosnap/core/overlay/scene";
import { getPhotoRectangle } from "@kilosnap/core/photo/frame";
import { useRef } from "react";
import { Image, PixelRatio, StyleSheet, View } from "react-native";
import Svg from "react-native-svg";
import { useOverlayScene } from "../../../hooks/photo/useOverlayScene";
import type { PendingCapture } from "../../../hooks/photo/usePhotoExport";
import { useAdapters } from "../../../hooks/useAdapters";
import { captureSvgAsPng, captureViewAsJpeg } from "../../../services/photo/capture.service";
import { getPhotoPath } from "../../../services/photo/photo-draft.service";
import type { PhotoProject } from "../../../store/project.types";
import { fixedColors } from "../../../theme/tokens";
import { SceneShapes } from "../../overlay/components/SceneShapes";
import { getRectangleStyle } from "../getRectangleStyle";
import { PlacedOverlay } from "./PlacedOverlay";

const STICKER_PIXELS_PER_UNIT = 4;

interface ExportStageProps {
  project: PhotoProject;
  capture: PendingCapture;
}

/** Returns a ref and a handler that writes the referenced view once, on the frame after it reports ready. */
function useCaptureTarget<Target>(
  { resolve, reject }: PendingCapture,
  writeTarget: (target: Target) => Promise<void>,
) {
  const targetRef = useRef<Target>(null);
  const hasStartedRef = useRef(false);

  function handleReady(): void {
    if (hasStartedRef.current) return;
    hasStartedRef.current = true;
    requestAnimationFrame(() => {
      if (targetRef.current) writeTarget(targetRef.current).then(resolve, reject);
      else reject(new Error("The export stage was unmounted before its capture"));
    });
  }

  return { targetRef, handleReady };
}

function PhotoStage({ project, capture, scene, size }: ExportStageProps & { scene: Scene; size: Size }) {
  const { files } = useAdapters();
  const { targetRef, handleReady } = useCaptureTarget<View>(capture, (view) =>
    captureViewAsJpeg(files, view, capture.request.path),
  );
  const { photo, crop, placement } = project.edit;
  const pointsPerPixel = 1 / PixelRatio.get();
  const frameSize = { width: size.width * pointsPerPixel, height: size.height * pointsPerPixel };
  // A capture rounds a fractional size up and leaves a white edge, so the last partial point is trimmed.
  const captureSize = {
    width: Math.floor(size.width / PixelRatio.get()),
    height: Math.floor(size.height / PixelRatio.get()),
  };

  // Laid out at one point per pixel and a whole-pixel offset, the photo is neither downsampled nor resampled.
  const { x, y, width, height } = getPhotoRectangle(crop, photo, size);
  const photoStyle = getRectangleStyle({
    x: Math.round(x),
    y: Math.round(y),
    width: Math.round(width),
    height: Math.round(height),
  });
  const pixelGridStyle = { ...size, transform: [{ scaleX: pointsPerPixel }, { scaleY: pointsPerPixel }] };

  return (
    <View ref={targetRef} collapsable={false} style={[styles.frame, captureSize]}>
      <View style={[styles.pixelGrid, pixelGridStyle]}>
        {/* The core Image never decodes to a hardware bitmap, which Android cannot capture. */}
        <Image
          source={{ uri: files.getUri(getPhotoPath(project)) }}
          resizeMode="stretch"
          resizeMethod="none"
          fadeDuration={0}
          onLoad={handleReady}
          onError={() => capture.reject(new Error(`Failed to load photo fileName=${photo.fileName}`))}
          style={photoStyle}
        />
      </View>
      <PlacedOverlay scene={scene} placement={placement} frameSize={frameSize} />
    </View>
  );
}

function StickerStage({ capture, scene }: { capture: PendingCapture; scene: Scene }) {
  const { files } = useAdapters();
  const width = Math.ceil(scene.width);
  const height = Math.ceil(scene.height);
  const pixelSize = { width: width * STICKER_PIXELS_PER_UNIT, height: height * STICKER_PIXELS_PER_UNIT };
  const { targetRef, handleReady } = useCaptureTarget<Svg>(capture, (svg) =>
    captureSvgAsPng(files, svg, pixelSize, capture.request.path),
  );

  return (
    <View collapsable={false} onLayout={handleReady}>
      <Svg ref={targetRef} width={width} height={height} viewBox={`0 0 ${width} ${height}`}>
        <SceneShapes shapes={scene.shapes} />
      </Svg>
    </View>
  );
}

export function ExportStage({ project, capture }: ExportStageProps) {
  const scene = useOverlayScene(project.runs[0], project.edit.overlay);
  const { request } = capture;
  return (
    <View aria-hidden style={styles.stage}>
      {request.kind === "photo" ? (
        <PhotoStage project={project} capture={capture} scene={scene} size={request.size} />
      ) : (
        <StickerStage capture={capture} scene={scene} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { position: "absolute", left: 0, top: 0, pointerEvents: "none" },
  frame: { overflow: "hidden", backgroundColor: fixedColors.black },
  pixelGrid: { position: "absolute", transformOrigin: "top left" },
});
