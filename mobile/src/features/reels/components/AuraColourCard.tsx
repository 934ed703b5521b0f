// Chooses the colour of Shoe Aura's glow, beside a shoe that wears it.
import { AURA_COLOUR_VALUES, auraColourSchema, type AuraColour } from "@kilosnap/core/api/jobs";
import { drawGlowingShoe, placeArt } from "@kilosnap/core/art/props";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../components/AppText";
import { Artwork } from "../../../components/Artwork";
import { Card } from "../../../components/Card";
import { SwatchGroup } from "../../../components/SwatchGroup";
import { fixedColors, spacing } from "../../../theme/tokens";

const COLOUR_NAMES: Record<AuraColour, string> = {
  cyan: "Ice",
  volt: "Volt",
  fire: "Fire",
  violet: "Violet",
  pink: "Pink",
};

const COLOUR_OPTIONS = auraColourSchema.options.map((value) => ({
  value,
  label: COLOUR_NAMES[value],
  color: AURA_COLOUR_VALUES[value],
}));

export function AuraColourCard({
  colour,
  onChange,
}: {
  colour: AuraColour;
  onChange: (colour: AuraColour) => void;
}) {
  const shoe = placeArt(drawGlowingShoe(AURA_COLOUR_VALUES[colour]), { x: 0, y: 0 }, 1, -20);
  return (
    <Card style={styles.card}>
      <View style={styles.choice}>
        <AppText variant="strong" style={styles.title}>
          {COLOUR_NAMES[colour]} aura
        </AppText>
        <SwatchGroup label="Aura colour" options={COLOUR_OPTIONS} value={colour} onChange={onChange} />
      </View>
      <View style={styles.preview}>
        <Artwork content={shoe} viewBox="-130 -75 260 150" />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", padding: 0, overflow: "hidden" },
  choice: { padding: spacing.xs },
  title: { paddingLeft: spacing.sm, paddingTop: spacing.sm },
  preview: { flex: 1, backgroundColor: fixedColors.ink },
});
