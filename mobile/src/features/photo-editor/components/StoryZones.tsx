// Marks the parts of a 9:16 frame that Instagram's story controls cover. The marks are not exported.
import { STORY_COVERED_ZONES } from "@kilosnap/core/photo/frame";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../components/AppText";
import { fixedColors, radii, spacing } from "../../../theme/tokens";

const BORDER_WIDTH = 1;

function CoveredZone({ edge }: { edge: keyof typeof STORY_COVERED_ZONES }) {
  return (
    <View style={[styles.zone, { [edge]: -BORDER_WIDTH, height: `${STORY_COVERED_ZONES[edge] * 100}%` }]}>
      <View style={[StyleSheet.absoluteFill, styles.shade]} />
      <AppText variant="label" align="center" maxFontSizeMultiplier={1} style={styles.label}>
        Covered by Instagram
      </AppText>
    </View>
  );
}

export function StoryZones() {
  return (
    <>
      <CoveredZone edge="top" />
      <CoveredZone edge="bottom" />
    </>
  );
}

const styles = StyleSheet.create({
  // iOS dashes a border only on all four sides, so three of them lie outside the frame.
  zone: {
    position: "absolute",
    left: -BORDER_WIDTH,
    right: -BORDER_WIDTH,
    alignItems: "center",
    justifyContent: "center",
  },
  shade: {
    opacity: 0.5,
    borderWidth: BORDER_WIDTH,
    borderStyle: "dashed",
    borderColor: fixedColors.white,
    backgroundColor: fixedColors.scrim,
  },
  label: {
    fontSize: 11,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.thumbnail,
    overflow: "hidden",
    color: fixedColors.white,
    backgroundColor: fixedColors.scrim,
  },
});
