// Paints a scene's shapes inside an <Svg>.
import { mergeTextShapes, type Shape } from "@kilosnap/core/overlay/scene";
import { memo } from "react";
import { Path } from "react-native-svg";

function ShapePath({ shape: { path, color, opacity, strokeWidth } }: { shape: Shape }) {
  // The `opacity` prop would allocate an offscreen layer per path; fill and stroke opacity do not.
  if (strokeWidth === undefined) return <Path d={path} fill={color} fillOpacity={opacity} />;
  return (
    <Path
      d={path}
      fill="none"
      stroke={color}
      strokeOpacity={opacity}
      strokeWidth={strokeWidth}
      strokeLinejoin="round"
    />
  );
}

export const SceneShapes = memo(function SceneShapes({ shapes }: { shapes: Shape[] }) {
  // Each <Path> is a native view.
  return mergeTextShapes(shapes).map((shape, index) => <ShapePath key={index} shape={shape} />);
});
