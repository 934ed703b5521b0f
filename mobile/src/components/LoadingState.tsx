// A centred spinner that says what is being waited for.
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { spacing } from "../theme/tokens";
import { useTheme } from "../theme/useTheme";
import { AppText } from "./AppText";

export function LoadingState({ message }: { message: string }) {
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <ActivityIndicator aria-hidden size="large" color={colors.accent} />
      <AppText aria-live="polite" color="muted" align="center">
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.md,
    padding: spacing.xl,
  },
});
