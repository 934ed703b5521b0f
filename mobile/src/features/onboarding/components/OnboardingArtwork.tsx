// An illustrated photo with an example overlay.
import { ALL_OVERLAY_FIELDS } from "@kilosnap/core/overlay/options";
import type { RunStats } from "@kilosnap/core/runs/run";
import { format } from "date-fns/format";
import { StyleSheet, View } from "react-native";
import { RunnerArtwork } from "../../../components/Artwork";
import { radii } from "../../../theme/tokens";
import { OverlayView } from "../../overlay/components/OverlayView";
import type { OnboardingStep } from "../steps";

const EXAMPLE_RUN: RunStats = {
  startAt: `${format(new Date(), "yyyy-MM-dd")}T07:00:00Z`,
  distanceM: 10_000,
  durationS: 3150,
  splits: [],
};

export function OnboardingArtwork({ step }: { step: OnboardingStep }) {
  return (
    <View aria-hidden style={styles.frame}>
      <RunnerArtwork landscape={step.landscape} viewBox="50 10 350 420" />
      <View style={styles.overlay}>
        <OverlayView
          run={EXAMPLE_RUN}
          options={{
            style: step.overlayStyle,
            unit: "km",
            accent: "volt",
            ink: "light",
            fields: ALL_OVERLAY_FIELDS,
          }}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, minHeight: 140, borderRadius: radii.sheet, overflow: "hidden" },
  overlay: { position: "absolute", top: "6%", left: "8%", width: "84%", height: "40%" },
});
