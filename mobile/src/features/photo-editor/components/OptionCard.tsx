// A single choice among cards, each with a picture, a title and a caption.
import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "../../../components/AppText";
import { Touchable } from "../../../components/Touchable";
import { radii, spacing } from "../../../theme/tokens";
import { createThemedStyles } from "../../../theme/useTheme";

interface OptionCardProps {
  title: string;
  caption: string;
  isChecked: boolean;
  onPress: () => void;
  children: ReactNode;
}

export function OptionCardGroup({ label, children }: { label: string; children: ReactNode }) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {children}
    </View>
  );
}

export function OptionCard({ title, caption, isChecked, onPress, children }: OptionCardProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isChecked}
      onPress={() => onPress()}
      style={[styles.card, isChecked && styles.checkedCard]}
    >
      <View style={styles.picture}>{children}</View>
      <AppText variant="label" align="center">
        {title}
      </AppText>
      <AppText variant="caption" color="muted" align="center">
        {caption}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: { flexDirection: "row", gap: spacing.xs },
  card: {
    flex: 1,
    alignItems: "center",
    paddingBottom: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  checkedCard: { borderColor: colors.accent },
  picture: { alignSelf: "stretch", alignItems: "center", padding: spacing.sm },
}));
