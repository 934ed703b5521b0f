// A small, non-interactive status pill.
import { View } from "react-native";
import { radii, spacing } from "../theme/tokens";
import { createThemedStyles } from "../theme/useTheme";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";

const CONTENT_COLORS = { neutral: "text", accent: "onAccent", danger: "onDanger" } as const;

export interface BadgeProps {
  label: string;
  tone?: keyof typeof CONTENT_COLORS;
  icon?: IconName;
}

export function Badge({ label, tone = "neutral", icon }: BadgeProps) {
  const styles = useStyles();
  return (
    <View style={[styles.badge, styles[tone]]}>
      {icon && <Icon name={icon} size={14} color={CONTENT_COLORS[tone]} />}
      <AppText variant="label" color={CONTENT_COLORS[tone]}>
        {label}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    alignSelf: "flex-start",
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.pill,
  },
  neutral: { backgroundColor: colors.border },
  accent: { backgroundColor: colors.accent },
  danger: { backgroundColor: colors.danger },
}));
