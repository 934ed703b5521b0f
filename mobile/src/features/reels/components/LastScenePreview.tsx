// The reel's last scene, with the stats exactly where the server draws them.
import type { Rectangle } from "@kilosnap/core/math";
import { buildOverlayScene } from "@kilosnap/core/overlay/build-scene";
import type { OverlayOptions } from "@kilosnap/core/overlay/options";
import { REEL_FORMAT } from "@kilosnap/core/reels/limits";
import { getStatsRectangle } from "@kilosnap/core/reels/stats-placement";
import type { Run } from "@kilosnap/core/runs/run";
import { useMemo } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { RunnerArtwork } from "../../../components/Artwork";
import { FittedFrame } from "../../../components/FittedFrame";
import { useStatsInk } from "../../../hooks/reels/useStatsInk";
import type { ReelProject } from "../../../store/project.types";
import type { Clip } from "../../../store/reel-edit.types";
import { OverlayView } from "../../overlay/components/OverlayView";
import { ClipThumbnail } from "./ClipThumbnail";

const WINDOW_HEIGHT_FRACTION = 0.4;

/** In fractions of the reel. */
function getStatsArea(run: Run, overlay: OverlayOptions): Rectangle {
  const { x, y, width, height } = getStatsRectangle(buildOverlayScene(run, overlay), {
    position: overlay.position,
  });
  return {
    x: x / REEL_FORMAT.width,
    y: y / REEL_FORMAT.height,
    width: width / REEL_FORMAT.width,
    height: height / REEL_FORMAT.height,
  };
}

interface ClipOverlayProps {
  projectId: string;
  clip: Clip;
  area: Rectangle;
  run: Run;
  options: OverlayOptions;
}

function ClipOverlay({ projectId, clip, area, run, options }: ClipOverlayProps) {
  const ink = useStatsInk(projectId, clip, area);
  const inkedOptions = useMemo(() => ({ ...options, ink }), [options, ink]);
  return <OverlayView run={run} options={inkedOptions} />;
}

/** Its parent must have the aspect ratio of a reel. */
export function ReelStats({ project }: { project: ReelProject }) {
  const [run] = project.runs;
  const { overlay, clips } = project.edit;
  const area = useMemo(() => run && overlay && getStatsArea(run, overlay), [run, overlay]);
  if (!run || !overlay || !area) return null;

  const lastClip = clips.at(-1);
  const bounds = {
    left: `${area.x * 100}%`,
    top: `${area.y * 100}%`,
    width: `${area.width * 100}%`,
    height: `${area.height * 100}%`,
  } as const;
  return (
    <View style={[styles.stats, bounds]}>
      {lastClip ? (
        <ClipOverlay projectId={project.id} clip={lastClip} area={area} run={run} options={overlay} />
      ) : (
        <OverlayView run={run} options={overlay} />
      )}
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

const styles = StyleSheet.create({ stats: { position: "absolute", pointerEvents: "none" } });
