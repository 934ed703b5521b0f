// Draws a scene at its placement in a frame. The rotation is inside the SVG, so the edges stay sharp.
import type { Size } from "@kilosnap/core/math";
import type { Scene } from "@kilosnap/core/overlay/scene";
import {
  getOverlayBounds,
  getOverlayCenter,
  getSceneScale,
  type Placement,
} from "@kilosnap/core/photo/placement";
import { View } from "react-native";
import Svg, { G } from "react-native-svg";
import { SceneShapes } from "../../overlay/components/SceneShapes";
import { getRectangleStyle } from "../getRectangleStyle";

interface PlacedOverlayProps {
  scene: Scene;
  placement: Placement;
  frameSize: Size;
}

export function PlacedOverlay({ scene, placement, frameSize }: PlacedOverlayProps) {
  // An SVG view allocates a bitmap of its own size, so it spans only the overlay's part of the frame.
  const bounds = getOverlayBounds(placement, scene, frameSize);
  const x = Math.max(0, Math.floor(bounds.x));
  const y = Math.max(0, Math.floor(bounds.y));
  const width = Math.ceil(Math.min(frameSize.width, bounds.x + bounds.width)) - x;
  const height = Math.ceil(Math.min(frameSize.height, bounds.y + bounds.height)) - y;

  const center = getOverlayCenter(placement, frameSize);
  const transform = [
    `translate(${center.x} ${center.y})`,
    `rotate(${placement.rotation.toFixed(3)})`,
    `scale(${getSceneScale(placement, frameSize)})`,
    `translate(${-scene.width / 2} ${-scene.height / 2})`,
  ].join(" ");

  return (
    <View style={getRectangleStyle({ x, y, width, height })}>
      <Svg width="100%" height="100%" viewBox={`${x} ${y} ${width} ${height}`}>
        <G transform={transform}>
          <SceneShapes shapes={scene.shapes} />
        </G>
      </Svg>
    </View>
  );
}
