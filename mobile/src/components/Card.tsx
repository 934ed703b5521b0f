// The flat, bordered container. It is a button when it has `onPress`.
import { View, type ViewProps } from "react-native";
import { radii, spacing } from "../theme/tokens";
import { createThemedStyles } from "../theme/useTheme";
import { Touchable } from "./Touchable";

interface CardProps extends ViewProps {
  onPress?: () => void;
}

export function Card({ onPress, style, ...viewProps }: CardProps) {
  const styles = useStyles();
  if (!onPress) return <View style={[styles.card, style]} {...viewProps} />;
  return <Touchable onPress={() => onPress()} style={[styles.card, style]} {...viewProps} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    padding: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
