// One run of Home's list.
import type { Run } from "@kilosnap/core/runs/run";
import { StyleSheet, View } from "react-native";
import { Card } from "../../../components/Card";
import { RunSummary } from "../../../components/RunSummary";
import { radii, spacing } from "../../../theme/tokens";
import { RunCover } from "./RunCover";

export function RunRow({ run, onPress }: { run: Run; onPress: () => void }) {
  return (
    <Card onPress={onPress} style={styles.card}>
      <View style={styles.cover}>
        <RunCover run={run} artworkViewBox="180 190 210 210" />
      </View>
      <RunSummary run={run} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: spacing.md, marginBottom: spacing.sm },
  cover: { width: 52, height: 52, borderRadius: radii.thumbnail, overflow: "hidden" },
});
