// A decorative icon; the control that holds it carries the accessible name.
import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import type { ComponentProps } from "react";
import type { ColorName } from "../theme/tokens";
import { useTheme } from "../theme/useTheme";

export type IconName = ComponentProps<typeof MaterialCommunityIcons>["name"];

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** Overrides `color`, for icons drawn over a photo. */
  fixedColor?: string;
}

export function Icon({ name, size = 22, color = "text", fixedColor }: IconProps) {
  const { colors } = useTheme();
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={fixedColor ?? colors[color]} />;
}
