// The framed photo with its overlay, as large as the free space allows, under one gesture.
import type { Size } from "@kilosnap/core/math";
import type { CompositionChanges } from "@kilosnap/core/photo/composition";
import { fitInside, getAspectRatio } from "@kilosnap/core/photo/frame";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { useCanvasGesture } from "../../../hooks/photo/useCanvasGesture";
import { useOverlayScene } from "../../../hooks/photo/useOverlayScene";
import { useAdapters } from "../../../hooks/useAdapters";
import { useLayoutSize } from "../../../hooks/useLayoutSize";
import { getPhotoPath } from "../../../services/photo/photo-draft.service";
import type { PhotoProject } from "../../../store/project.types";
import { fixedColors, radii, spacing } from "../../../theme/tokens";
import { getCanvasAccessibilityProps } from "../getCanvasAccessibilityProps";
import { OverlayLayer } from "./OverlayLayer";
import { PhotoLayer } from "./PhotoLayer";
import { SnapGuides } from "./SnapGuides";
import { StoryZones } from "./StoryZones";

interface EditorCanvasProps {
  project: PhotoProject;
  onChange: (changes: CompositionChanges) => void;
}

function CanvasFrame({ project, onChange, frameSize }: EditorCanvasProps & { frameSize: Size }) {
  const { files } = useAdapters();
  const { edit } = project;
  const scene = useOverlayScene(project.runs[0], edit.overlay);
  // Worklets copy what they capture to the UI thread, so they get the scene's size without its paths.
  const geometry = {
    frameSize,
    sceneSize: { width: scene.width, height: scene.height },
    photoSize: edit.photo,
  };
  const { gesture, transform, isSelected, activeAnchor } = useCanvasGesture(edit, geometry, onChange);

  return (
    <GestureDetector gesture={gesture}>
      <View
        {...getCanvasAccessibilityProps(scene, edit, onChange)}
        collapsable={false}
        style={[styles.frame, frameSize]}
      >
        <View aria-hidden style={styles.layers}>
          <PhotoLayer
            uri={files.getUri(getPhotoPath(project))}
            geometry={geometry}
            transform={transform}
            isZoomed={edit.crop.zoom > 1}
          />
          <OverlayLayer
            scene={scene}
            placement={edit.placement}
            geometry={geometry}
            transform={transform}
            isSelected={isSelected}
          />
          {edit.frame === "9:16" && <StoryZones />}
          <SnapGuides frameSize={frameSize} transform={transform} activeAnchor={activeAnchor} />
        </View>
      </View>
    </GestureDetector>
  );
}

export function EditorCanvas({ project, onChange }: EditorCanvasProps) {
  const { size, handleLayout } = useLayoutSize();
  const aspectRatio = getAspectRatio(project.edit.frame, project.edit.photo);
  return (
    <View style={styles.area} onLayout={handleLayout}>
      {size && <CanvasFrame project={project} onChange={onChange} frameSize={fitInside(aspectRatio, size)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    marginHorizontal: spacing.lg,
    marginBottom: spacing.sm,
  },
  frame: { borderRadius: radii.thumbnail, overflow: "hidden", backgroundColor: fixedColors.ink },
  layers: { flex: 1, pointerEvents: "none" },
});
