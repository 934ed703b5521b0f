// The clips of a Free Edit in playback order, with their running total against the reel's limit.
import { REEL_LIMITS } from "@kilosnap/core/reels/limits";
import { formatLength } from "@kilosnap/core/reels/trim-range";
import { useEffect, useRef } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { AppText } from "../../../components/AppText";
import { Card } from "../../../components/Card";
import { Icon } from "../../../components/Icon";
import { ProgressBar } from "../../../components/ProgressBar";
import { Row } from "../../../components/Row";
import type { ReelDraft } from "../../../hooks/reels/useReelDraft";
import { moveClip } from "../../../services/reels/clip-list.service";
import { getReelLength, listSceneLengths } from "../../../services/reels/reel-length.service";
import type { Clip } from "../../../store/reel-edit.types";
import { radii, spacing } from "../../../theme/tokens";
import { TILE_GAP, TILE_SIZE, TimelineTile } from "./TimelineTile";

interface TimelineProps {
  draft: ReelDraft;
  selectedIndex: number;
  onSelect: (clip: Clip) => void;
  onAdd: () => void;
}

export function Timeline({ draft, selectedIndex, onSelect, onAdd }: TimelineProps) {
  const { id: projectId, edit } = draft.project;
  const scrollRef = useRef<ScrollView>(null);
  const sceneLengths = listSceneLengths(edit);
  const lengthMs = getReelLength(edit);
  const { maxReelDurationMs } = REEL_LIMITS;

  useEffect(() => {
    scrollRef.current?.scrollTo({ x: Math.max(0, selectedIndex - 1.5) * (TILE_SIZE + TILE_GAP) });
  }, [selectedIndex]);

  return (
    <View>
      <Row gap="md">
        <View style={styles.bar}>
          <ProgressBar label="Reel length" fraction={lengthMs / maxReelDurationMs} />
        </View>
        <AppText variant="label" color={lengthMs > maxReelDurationMs ? "danger" : "muted"}>
          {formatLength(lengthMs)} of {formatLength(maxReelDurationMs)}
        </AppText>
      </Row>
      <Row>
        <ScrollView ref={scrollRef} horizontal showsHorizontalScrollIndicator={false}>
          <View role="radiogroup" aria-label="Timeline" style={styles.tiles}>
            {edit.clips.map((clip, index) => (
              <TimelineTile
                key={clip.id}
                projectId={projectId}
                clip={clip}
                index={index}
                lengthMs={sceneLengths[index] ?? 0}
                isSelected={index === selectedIndex}
                onSelect={() => onSelect(clip)}
                onMove={(targetIndex) => draft.updateClips((clips) => moveClip(clips, clip.id, targetIndex))}
              />
            ))}
          </View>
        </ScrollView>
        <Card aria-label="Add clips" onPress={onAdd} style={styles.addButton}>
          <Icon name="plus" />
        </Card>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flex: 1 },
  tiles: { flexDirection: "row", gap: TILE_GAP, paddingVertical: spacing.xs },
  addButton: { paddingVertical: spacing.lg, borderRadius: radii.control },
});
