// How many kilometres have a clip, with one segment for each.
import { matchClipsToSlots, type KmSlot } from "@kilosnap/core/runs/km-slots";
import { countCompletedKm, type Run } from "@kilosnap/core/runs/run";
import { useMemo } from "react";
import { View } from "react-native";
import { AppText } from "../../../components/AppText";
import { Card } from "../../../components/Card";
import { Icon } from "../../../components/Icon";
import { Row } from "../../../components/Row";
import type { Clip } from "../../../store/reel-edit.types";
import { radii, spacing } from "../../../theme/tokens";
import { createThemedStyles } from "../../../theme/useTheme";

export function KmMatchSummary({ run, slots, clips }: { run: Run; slots: KmSlot[]; clips: Clip[] }) {
  const styles = useStyles();
  const isMatchedByTime = useMemo(() => {
    const matches = matchClipsToSlots(run, clips);
    return clips.every((clip) => matches.get(clip.kmSlot ?? 0) === clip);
  }, [run, clips]);

  return (
    <Card style={styles.card}>
      <Row justify="space-between">
        <AppText variant="strong" aria-live="polite">
          {clips.length} of {slots.length} {isMatchedByTime ? "matched by time" : "chosen"}
        </AppText>
        <Icon name="clock-check-outline" color="accent" />
      </Row>
      <Row aria-hidden style={styles.segments}>
        {slots.map(({ km }) => (
          <View
            key={km}
            style={[styles.segment, clips.some((clip) => clip.kmSlot === km) && styles.filled]}
          />
        ))}
      </Row>
      {slots.some((slot) => slot.splitS === null) && (
        <AppText variant="caption" color="muted">
          This run has no km splits, so each km is estimated from an even pace.
        </AppText>
      )}
      {countCompletedKm(run.distanceM) > slots.length && (
        <AppText variant="caption" color="muted">
          The reel has room for the first {slots.length} km. Its stats cover the whole run.
        </AppText>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: spacing.sm },
  segments: { gap: 3 },
  segment: { flex: 1, height: 6, borderRadius: radii.pill, backgroundColor: colors.border },
  filled: { backgroundColor: colors.accent },
}));
