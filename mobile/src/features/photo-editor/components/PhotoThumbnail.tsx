// A small picture of a photo project that covers its parent, cropped around the overlay.
import type { Size } from "@kilosnap/core/math";
import { getAspectRatio, getPhotoRectangle } from "@kilosnap/core/photo/frame";
import { StyleSheet, View } from "react-native";
import { CoverImage } from "../../../components/CoverImage";
import { useOverlayScene } from "../../../hooks/photo/useOverlayScene";
import { useAdapters } from "../../../hooks/useAdapters";
import { useLayoutSize } from "../../../hooks/useLayoutSize";
import { getThumbnailPath } from "../../../services/photo/photo-draft.service";
import type { PhotoProject } from "../../../store/project.types";
import { getRectangleStyle } from "../getRectangleStyle";
import { PlacedOverlay } from "./PlacedOverlay";

function FramedPicture({ project, parentSize }: { project: PhotoProject; parentSize: Size }) {
  const { files } = useAdapters();
  const { photo, frame, crop, overlay, placement } = project.edit;
  const scene = useOverlayScene(project.runs[0], overlay, { isThumbnail: true });
  const frameShape = { width: getAspectRatio(frame, photo), height: 1 };
  const frameRectangle = getPhotoRectangle(
    { x: placement.x, y: placement.y, zoom: 1 },
    frameShape,
    parentSize,
  );

  return (
    <View style={getRectangleStyle(frameRectangle)}>
      <CoverImage
        uri={files.getUri(getThumbnailPath(project))}
        style={getRectangleStyle(getPhotoRectangle(crop, photo, frameRectangle))}
      />
      <PlacedOverlay scene={scene} placement={placement} frameSize={frameRectangle} />
    </View>
  );
}

export function PhotoThumbnail({ project }: { project: PhotoProject }) {
  const { size, handleLayout } = useLayoutSize();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.container]} onLayout={handleLayout}>
      {size && <FramedPicture project={project} parentSize={size} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: "hidden", pointerEvents: "none" },
});
