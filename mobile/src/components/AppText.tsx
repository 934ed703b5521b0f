// Text in one of the theme's type styles.
import { Text, type TextProps } from "react-native";
import { typography, type ColorName, type TextVariant } from "../theme/tokens";
import { useTheme } from "../theme/useTheme";

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: "center" | "right";
}

export function AppText({ variant = "body", color = "text", align, style, ...textProps }: AppTextProps) {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={2}
      style={[typography[variant], { color: colors[color], textAlign: align, flexShrink: 1 }, style]}
      {...textProps}
    />
  );
}
