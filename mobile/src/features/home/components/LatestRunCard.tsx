// The newest run as it could look on a photo, with Home's main action.
import { ALL_OVERLAY_FIELDS } from "@kilosnap/core/overlay/options";
import type { Run } from "@kilosnap/core/runs/run";
import { useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "../../../components/Button";
import { useAppNavigation } from "../../../navigation/routes";
import { useSetting } from "../../../store/settings.store";
import { fixedColors, radii, spacing } from "../../../theme/tokens";
import { OverlayView } from "../../overlay/components/OverlayView";
import { PhotoScrim } from "./PhotoScrim";
import { RunCover } from "./RunCover";

export function LatestRunCard({ run }: { run: Run }) {
  const navigation = useAppNavigation();
  const unit = useSetting("unit");
  const options = useMemo(
    () => ({ style: "numbers", accent: "volt", ink: "light", fields: ALL_OVERLAY_FIELDS, unit }) as const,
    [unit],
  );

  return (
    <View style={styles.card}>
      <RunCover run={run} artworkViewBox="0 135 400 300" />
      <PhotoScrim />
      <View aria-hidden style={styles.overlay}>
        <OverlayView run={run} options={options} />
      </View>
      <Button
        variant="brand"
        icon="image-plus"
        label="Photo with stats"
        onPress={() => navigation.navigate("PhotoPicker", { runId: run.id })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.lg,
    padding: spacing.md,
    borderRadius: radii.card,
    overflow: "hidden",
    backgroundColor: fixedColors.ink,
  },
  overlay: { width: 200, height: 162 },
});
