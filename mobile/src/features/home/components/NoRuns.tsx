// Home before the first import.
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../components/AppText";
import { RunnerArtwork } from "../../../components/Artwork";
import { Button } from "../../../components/Button";
import { useAppNavigation } from "../../../navigation/routes";
import { radii, spacing } from "../../../theme/tokens";

export function NoRuns() {
  const navigation = useAppNavigation();
  return (
    <>
      <View style={styles.artwork}>
        <RunnerArtwork landscape="day" viewBox="60 90 340 380" />
      </View>
      <View style={styles.text}>
        <AppText role="heading" variant="title">
          Bring in your first run
        </AppText>
        <AppText color="muted">
          Keep your running app. Kilosnap reads the numbers from Health or from a screenshot.
        </AppText>
      </View>
      <Button
        icon="heart-pulse"
        label="Import from Health"
        onPress={() => navigation.navigate("HealthImport")}
      />
      <Button
        variant="secondary"
        icon="cellphone-screenshot"
        label="Import screenshot"
        onPress={() => navigation.navigate("ScreenshotImport")}
      />
    </>
  );
}

const styles = StyleSheet.create({
  artwork: { flex: 1, minHeight: 160, borderRadius: radii.card, overflow: "hidden" },
  text: { gap: spacing.xs, paddingVertical: spacing.sm },
});
