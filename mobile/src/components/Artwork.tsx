// Draws decorative SVG artwork so that it covers its parent.
import { drawFigure, getRunningPose } from "@kilosnap/core/art/figure";
import {
  createArtDocument,
  drawLandscape,
  getFigureColor,
  type LandscapeName,
} from "@kilosnap/core/art/landscape";
import { useId } from "react";
import { StyleSheet, View } from "react-native";
import { SvgXml } from "react-native-svg";

interface ArtworkProps {
  /** SVG elements in the coordinate space of `core/art`. */
  content: string;
  viewBox?: string;
}

export function Artwork({ content, viewBox }: ArtworkProps) {
  // SVG ids must be unique among all mounted drawings.
  const idPrefix = useId().replace(/\W/g, "");
  const scopedContent = content.replace(/( id="|url\(#)/g, `$1${idPrefix}`);
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <SvgXml xml={createArtDocument(scopedContent, viewBox)} width="100%" height="100%" />
    </View>
  );
}

export function RunnerArtwork({ landscape, viewBox }: { landscape: LandscapeName; viewBox?: string }) {
  const runner = drawFigure({
    pose: getRunningPose(),
    hip: { x: 290, y: 305 },
    color: getFigureColor(landscape),
  });
  return <Artwork content={drawLandscape(landscape) + runner} viewBox={viewBox} />;
}
