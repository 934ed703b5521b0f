// The app's labelled button.
import { ActivityIndicator } from "react-native";
import { fixedColors, radii, sizes, spacing } from "../theme/tokens";
import { createThemedStyles, useTheme } from "../theme/useTheme";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

export interface ButtonProps {
  label: string;
  onPress: () => void;
  /** `brand` is volt in both schemes, for use over a photo. */
  variant?: "primary" | "secondary" | "plain" | "danger" | "brand";
  icon?: IconName;
  disabled?: boolean;
  isBusy?: boolean;
  /** Takes its share of the free width in a `Row`. */
  grow?: boolean;
}

export function Button({ label, onPress, variant = "primary", icon, disabled, isBusy, grow }: ButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const contentColor = {
    primary: colors.onAccent,
    secondary: colors.text,
    plain: colors.muted,
    danger: colors.onDanger,
    brand: fixedColors.ink,
  }[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], grow && styles.grow]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={contentColor} />}
      {!isBusy && icon && <Icon name={icon} fixedColor={contentColor} />}
      <AppText variant="strong" align="center" style={{ color: contentColor }}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    minHeight: sizes.button,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  grow: { flexGrow: 1, flexShrink: 1 },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  plain: {},
  danger: { backgroundColor: colors.danger },
  brand: { backgroundColor: fixedColors.volt },
}));
