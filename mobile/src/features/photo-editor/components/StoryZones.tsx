// Shades the parts of a 9:16 frame that Instagram's story controls cover. They are not exported.
import { STORY_COVERED_ZONES } from "@kilosnap/core/photo/frame";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../components/AppText";
import { fixedColors } from "../../../theme/tokens";

function CoveredZone({ edge }: { edge: keyof typeof STORY_COVERED_ZONES }) {
  return (
    <View style={[styles.zone, { [edge]: 0, height: `${STORY_COVERED_ZONES[edge] * 100}%` }]}>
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
  zone: {
    position: "absolute",
    left: 0,
    right: 0,
    justifyContent: "center",
    backgroundColor: fixedColors.scrim,
  },
  label: { color: fixedColors.white },
});
