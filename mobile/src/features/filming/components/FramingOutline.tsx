// Drawn over the viewfinder: the frame's corners and where the runner should stand.
import { drawFigure } from "@kilosnap/core/art/figure";
import { drawFrameCorners, fadeArt } from "@kilosnap/core/art/props";
import { Artwork } from "../../../components/Artwork";
import { fixedColors } from "../../../theme/tokens";
import type { FilmingGuide } from "../filming-guides";

const VIEW_SIZE = { width: 360, height: 640 };
const CORNERS = drawFrameCorners({ x: 18, y: 18, width: 324, height: 604 });

export function FramingOutline({ framing }: Pick<FilmingGuide, "framing">) {
  const figure = framing
    ? drawFigure({
        pose: framing.pose,
        hip: { x: framing.x * VIEW_SIZE.width, y: 450 },
        scale: 1.5,
        color: fixedColors.volt,
      })
    : "";
  return (
    <Artwork
      content={CORNERS + fadeArt(figure, 0.45)}
      viewBox={`0 0 ${VIEW_SIZE.width} ${VIEW_SIZE.height}`}
    />
  );
}
