// Mounts the picture that an export asks for, without editing handles, and writes it to a file.
import type { Scene } from "@kilosnap/core/overlay/scene";
import { getExportSize, getPhotoRectangle } from "@kilosnap/core/photo/frame";
import { Image, PixelRatio, StyleSheet, View } from "react-native";
import Svg from "react-native-svg";
import { useCaptureTarget } from "../../../hooks/photo/useCaptureTarget";
import { useOverlayScene } from "../../../hooks/photo/useOverlayScene";
import type { PendingCapture } from "../../../hooks/photo/usePhotoExport";
import { useAdapters } from "../../../hooks/useAdapters";
import { captureSvgAsPng } from "../../../services/photo/capture.service";
import { getPhotoPath } from "../../../services/photo/photo-draft.service";
import type { PhotoProject } from "../../../store/project.types";
import { fixedColors } from "../../../theme/tokens";
import { SceneShapes } from "../../overlay/components/SceneShapes";
import { getRectangleStyle } from "../getRectangleStyle";
import { PlacedOverlay } from "./PlacedOverlay";

const JPEG_QUALITY = 0.92;
const STICKER_PIXELS_PER_UNIT = 4;

interface ExportStageProps {
  project: PhotoProject;
  capture: PendingCapture | null;
}

function PhotoStage({ project, capture, scene }: ExportStageProps & { scene: Scene }) {
  const { files, viewCapture } = useAdapters();
  const { targetRef, handleReady, handleError } = useCaptureTarget<View>(capture, (view, path) =>
    viewCapture.writeJpeg(view, path, JPEG_QUALITY),
  );
  const { photo, frame, crop, placement } = project.edit;
  const size = capture?.request.kind === "photo" ? capture.request.size : getExportSize(photo, frame, crop);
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
          onError={handleError}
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
  const { targetRef, handleReady } = useCaptureTarget<Svg>(capture, (svg, path) =>
    captureSvgAsPng(files, svg, pixelSize, path),
  );

  return (
    <View collapsable={false} onLayout={handleReady}>
      <Svg ref={targetRef} width={width} height={height} viewBox={`0 0 ${width} ${height}`}>
        <SceneShapes shapes={scene.shapes} />
      </Svg>
    </View>
  );
}

/** The photo is mounted before any capture is requested, so that it decodes while the user chooses. */
export function ExportStage({ project, capture }: ExportStageProps) {
  const scene = useOverlayScene(project.runs[0], project.edit.overlay);
  const isSticker = capture?.request.kind === "sticker";
  return (
    <View aria-hidden style={styles.stage}>
      {isSticker && <StickerStage capture={capture} scene={scene} />}
      <PhotoStage project={project} capture={isSticker ? null : capture} scene={scene} />
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { position: "absolute", left: 0, top: 0, pointerEvents: "none" },
  frame: { overflow: "hidden", backgroundColor: fixedColors.black },
  pixelGrid: { position: "absolute", transformOrigin: "top left" },
});
