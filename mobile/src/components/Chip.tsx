// A pill-shaped button, checkbox or radio option inside a full-size touch target.
import { View } from "react-native";
import { radii, sizes, spacing } from "../theme/tokens";
import { createThemedStyles } from "../theme/useTheme";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

interface ChipProps {
  label: string;
  onPress: () => void;
  /** A checked radio is filled; a checked checkbox shows a tick. */
  role?: "button" | "checkbox" | "radio";
  isChecked?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  accessibilityLabel?: string;
  disabled?: boolean;
}

export function Chip(props: ChipProps) {
  const { label, role = "button", isChecked = false, icon, trailingIcon } = props;
  const styles = useStyles();
  const isFilled = role === "radio" && isChecked;
  const unfilledColor = role === "checkbox" && !isChecked ? "muted" : "text";
  const contentColor = isFilled ? "onAccent" : unfilledColor;

  return (
    <Touchable
      role={role}
      aria-label={props.accessibilityLabel ?? label}
      aria-checked={role === "button" ? undefined : isChecked}
      disabled={props.disabled}
      onPress={() => props.onPress()}
      style={styles.target}
    >
      <View style={[styles.pill, isFilled && styles.filled]}>
        {role === "checkbox" && (
          <Icon name={isChecked ? "check" : "plus"} size={15} color={isChecked ? "accent" : "muted"} />
        )}
        {icon && <Icon name={icon} size={15} color={contentColor} />}
        <AppText variant="label" color={contentColor}>
          {label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} size={15} color={contentColor} />}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: "center" },
  pill: {
    minHeight: 32,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
  },
  filled: { backgroundColor: colors.accent, borderColor: colors.accent },
}));
