// Says whether the last change has been written, and offers to repeat a failed write.
import { StyleSheet } from "react-native";
import { AppText } from "../../../components/AppText";
import { Touchable } from "../../../components/Touchable";
import type { SaveState } from "../../../hooks/photo/usePhotoEditor";
import { sizes } from "../../../theme/tokens";

const LABELS: Record<SaveState, string> = { saving: "Saving…", saved: "Saved", failed: "Not saved. Retry" };

export function SaveStatus({ state, onRetry }: { state: SaveState; onRetry: () => void }) {
  const label = (
    <AppText variant="caption" color={state === "failed" ? "danger" : "muted"} maxFontSizeMultiplier={1.2}>
      {LABELS[state]}
    </AppText>
  );
  if (state !== "failed") return label;
  return (
    <Touchable onPress={() => onRetry()} style={styles.retryButton}>
      {label}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  retryButton: { minHeight: sizes.touchTarget, justifyContent: "center" },
});
