// The reel's last scene, with the stats exactly where the server draws them.
import { buildOverlayScene } from "@kilosnap/core/overlay/build-scene";
import type { OverlayOptions } from "@kilosnap/core/overlay/options";
import { REEL_FORMAT } from "@kilosnap/core/reels/limits";
import { getStatsRectangle } from "@kilosnap/core/reels/stats-placement";
import type { Run } from "@kilosnap/core/runs/run";
import { StyleSheet, useWindowDimensions, View, type ViewStyle } from "react-native";
import { RunnerArtwork } from "../../../components/Artwork";
import { FittedFrame } from "../../../components/FittedFrame";
import type { ReelProject } from "../../../store/project.types";
import { OverlayView } from "../../overlay/components/OverlayView";
import { ClipThumbnail } from "./ClipThumbnail";

const WINDOW_HEIGHT_FRACTION = 0.36;

function getStatsStyle(run: Run, overlay: OverlayOptions): ViewStyle {
  const { x, y, width, height } = getStatsRectangle(buildOverlayScene(run, overlay));
  return {
    position: "absolute",
    pointerEvents: "none",
    left: `${(100 * x) / REEL_FORMAT.width}%`,
    top: `${(100 * y) / REEL_FORMAT.height}%`,
    width: `${(100 * width) / REEL_FORMAT.width}%`,
    height: `${(100 * height) / REEL_FORMAT.height}%`,
  };
}

/** Its parent must have the aspect ratio of a reel. */
export function ReelStats({ project }: { project: ReelProject }) {
  const [run] = project.runs;
  const { overlay } = project.edit;
  if (!run || !overlay) return null;
  return (
    <View style={getStatsStyle(run, overlay)}>
      <OverlayView run={run} options={overlay} />
    </View>
  );
}

export function LastScenePreview({ project }: { project: ReelProject }) {
  const height = useWindowDimensions().height * WINDOW_HEIGHT_FRACTION;
  const lastClip = project.edit.clips.at(-1);
  return (
    <View style={{ height }}>
      <FittedFrame>
        {lastClip ? (
          <ClipThumbnail projectId={project.id} clip={lastClip} style={StyleSheet.absoluteFill} />
        ) : (
          <RunnerArtwork landscape="dusk" />
        )}
        <ReelStats project={project} />
      </FittedFrame>
    </View>
  );
}
