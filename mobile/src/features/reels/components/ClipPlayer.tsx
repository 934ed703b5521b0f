// Plays the kept part of one of a draft's clips, and fills its parent. Give it the clip's id as `key`.
import { getPlayedRange } from "@kilosnap/core/reels/trim-range";
import { useState, type ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { AppText } from "../../../components/AppText";
import { useClipUri } from "../../../hooks/reels/useClipMedia";
import type { Playback } from "../../../hooks/reels/usePlayback";
import type { ReelDraft } from "../../../hooks/reels/useReelDraft";
import { describeClipProblem } from "../../../services/clips/clip-error";
import { patchClip } from "../../../services/reels/clip-list.service";
import type { Clip } from "../../../store/reel-edit.types";
import { fixedColors, radii, spacing } from "../../../theme/tokens";
import { ClipVideo } from "./ClipVideo";
import { PlayToggle } from "./PlayToggle";

/** The library states a slow-motion video's capture length, which is far shorter than what plays. */
const MAX_DURATION_ERROR_MS = 500;

interface ClipPlayerProps {
  draft: ReelDraft;
  clip: Clip;
  playback: Playback;
  contentFit?: "cover" | "contain";
  /** Default: rewinds and pauses. */
  onEnd?: () => void;
  /** Replaces the play button. */
  children?: ReactNode;
}

export function ClipPlayer({
  draft,
  clip,
  playback,
  contentFit = "contain",
  onEnd,
  children,
}: ClipPlayerProps) {
  const { id: projectId, edit } = draft.project;
  const { data: uri, isError: isMissing } = useClipUri(projectId, clip);
  const [isUnreadable, setIsUnreadable] = useState(false);
  const range = getPlayedRange(clip);

  function correctDuration(durationMs: number): void {
    const isKnown = Number.isFinite(durationMs) && durationMs > 0;
    if (!isKnown || Math.abs(durationMs - clip.durationMs) <= MAX_DURATION_ERROR_MS) return;
    draft.updateClips((clips) => patchClip(clips, clip.id, { durationMs }));
  }

  if (isMissing || isUnreadable) {
    return (
      <View style={styles.stage}>
        <AppText role="alert" variant="caption" align="center" style={styles.problem}>
          {describeClipProblem(isMissing ? "clip_missing" : "clip_unreadable", edit.clips, clip.id)}
        </AppText>
      </View>
    );
  }
  if (uri === undefined) {
    return <ActivityIndicator aria-label="Loading the clip" color={fixedColors.white} style={styles.stage} />;
  }
  return (
    <View style={styles.stage}>
      <ClipVideo
        uri={uri}
        playback={playback}
        endMs={range.endMs}
        isMuted={edit.muted}
        contentFit={contentFit}
        onEnd={onEnd ?? (() => playback.pauseAt(range.startMs))}
        onLoad={correctDuration}
        onError={() => setIsUnreadable(true)}
      />
      {children ?? <PlayToggle playback={playback} range={range} />}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {
    flex: 1,
    justifyContent: "center",
    borderRadius: radii.card,
    overflow: "hidden",
    backgroundColor: fixedColors.ink,
  },
  problem: { padding: spacing.md, color: fixedColors.white },
});
