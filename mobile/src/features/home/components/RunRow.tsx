// One run of Home's list: date, distance, time and pace.
import {
  formatDistance,
  formatDuration,
  formatPaceWithUnit,
  formatRunStart,
} from "@kilosnap/core/runs/format";
import type { Run } from "@kilosnap/core/runs/run";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../components/AppText";
import { Card } from "../../../components/Card";
import { Row } from "../../../components/Row";
import { useSetting } from "../../../store/settings.store";
import { radii, spacing } from "../../../theme/tokens";
import { RunCover } from "./RunCover";

export function RunRow({ run, onPress }: { run: Run; onPress: () => void }) {
  const unit = useSetting("unit");
  return (
    <Card onPress={onPress} style={styles.card}>
      <View style={styles.cover}>
        <RunCover run={run} artworkViewBox="180 190 210 210" />
      </View>
      <Row wrap justify="space-between" style={styles.figures}>
        <View style={styles.column}>
          <AppText variant="caption" color="muted">
            {formatRunStart(run.startAt)}
          </AppText>
          <AppText variant="figure">
            {formatDistance(run.distanceM, unit)}
            <AppText variant="figure" style={styles.unit}>{` ${unit}`}</AppText>
          </AppText>
        </View>
        <View>
          <AppText variant="strong" align="right">
            {formatDuration(run.durationS)}
          </AppText>
          <AppText variant="caption" color="muted" align="right">
            {formatPaceWithUnit(run, unit)}
          </AppText>
        </View>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: spacing.md, marginBottom: spacing.sm },
  cover: { width: 52, height: 52, borderRadius: radii.thumbnail, overflow: "hidden" },
  figures: { flex: 1 },
  column: { flexShrink: 1 },
  unit: { fontSize: 17 },
});
