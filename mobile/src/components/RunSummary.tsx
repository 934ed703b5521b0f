// A run's date, distance, time and pace, filling the rest of a list row.
import {
  formatDistance,
  formatDuration,
  formatPaceWithUnit,
  formatRunStart,
} from "@kilosnap/core/runs/format";
import type { Run } from "@kilosnap/core/runs/run";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSetting } from "../store/settings.store";
import { AppText } from "./AppText";
import { Row } from "./Row";

/** `children` are shown under the distance. */
export function RunSummary({ run, children }: { run: Run; children?: ReactNode }) {
  const unit = useSetting("unit");
  return (
    <Row wrap justify="space-between" style={styles.figures}>
      <View style={styles.column}>
        <AppText variant="caption" color="muted">
          {formatRunStart(run.startAt)}
        </AppText>
        <AppText variant="figure">
          {formatDistance(run.distanceM, unit)}
          <AppText variant="figure" style={styles.unit}>{` ${unit}`}</AppText>
        </AppText>
        {children}
      </View>
      <View style={styles.totals}>
        <AppText variant="strong" align="right">
          {formatDuration(run.durationS)}
        </AppText>
        <AppText variant="caption" color="muted" align="right">
          {formatPaceWithUnit(run, unit)}
        </AppText>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  figures: { flex: 1 },
  column: { flexShrink: 1 },
  totals: { marginLeft: "auto" },
  unit: { fontSize: 17 },
});
