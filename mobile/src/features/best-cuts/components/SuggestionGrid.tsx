// The suggested photos, best first, with manual choice one tap away.
import { ScrollView, StyleSheet, View } from "react-native";
import { AppText } from "../../../components/AppText";
import { Badge } from "../../../components/Badge";
import { Button } from "../../../components/Button";
import { MediaTile, TILE_MARGIN } from "../../../components/MediaTile";
import type { MediaAsset } from "../../../services/adapters/library.types";
import { spacing } from "../../../theme/tokens";

interface SuggestionGridProps {
  suggestions: readonly MediaAsset[];
  photoCount: number;
  onPick: (asset: MediaAsset) => void;
  onChooseManually: () => void;
}

export function SuggestionGrid({ suggestions, photoCount, onPick, onChooseManually }: SuggestionGridProps) {
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <AppText variant="caption" color="muted">
        {photoCount === 1
          ? "The only photo from this run."
          : `The best of ${photoCount} photos, with near-identical shots left out.`}
      </AppText>
      <View style={styles.grid}>
        {suggestions.map((asset, index) => (
          <View key={asset.id} style={index < 2 || suggestions.length === 4 ? styles.half : styles.third}>
            <MediaTile asset={asset} note={`suggestion ${index + 1}`} onPress={() => onPick(asset)}>
              {index === 0 && <Badge tone="accent" icon="creation" label="Top pick" />}
            </MediaTile>
          </View>
        ))}
      </View>
      <Button variant="secondary" label="Choose one myself" onPress={onChooseManually} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -TILE_MARGIN },
  half: { width: "50%" },
  third: { width: "33.33%" },
});
