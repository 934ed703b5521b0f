// The photo on the canvas, panned and zoomed on the UI thread.
import { CENTERED_CROP, getPhotoRectangle } from "@kilosnap/core/photo/frame";
import type { CanvasTransform } from "@kilosnap/core/photo/gesture";
import type { CanvasGeometry } from "@kilosnap/core/photo/hit-test";
import Animated, { useAnimatedStyle, type SharedValue } from "react-native-reanimated";
import { CoverImage } from "../../../components/CoverImage";
import { getRectangleStyle } from "../getRectangleStyle";

interface PhotoLayerProps {
  uri: string;
  geometry: CanvasGeometry;
  transform: SharedValue<CanvasTransform>;
  isZoomed: boolean;
}

export function PhotoLayer({
  uri,
  geometry: { photoSize, frameSize },
  transform,
  isZoomed,
}: PhotoLayerProps) {
  const unzoomed = getPhotoRectangle(CENTERED_CROP, photoSize, frameSize);
  const animatedStyle = useAnimatedStyle(() => {
    const { crop } = transform.get();
    const { x, y, width, height } = getPhotoRectangle(crop, photoSize, frameSize);
    return {
      transform: [
        { translateX: x + (width - frameSize.width) / 2 },
        { translateY: y + (height - frameSize.height) / 2 },
        { scale: crop.zoom },
      ],
    };
  });

  return (
    <Animated.View style={[getRectangleStyle(unzoomed), animatedStyle]}>
      <CoverImage uri={uri} allowDownscaling={!isZoomed} cachePolicy="none" />
    </Animated.View>
  );
}
