// Design tokens: the only place that names colours, radii, spacing and type.
import type { TextStyle } from "react-native";

/** Colours that are the same in both schemes, for the brand and for anything drawn over a photo. */
export const fixedColors = {
  volt: "#D4FF3A",
  ink: "#111318",
  white: "#FFFFFF",
  black: "#000000",
  scrim: "rgba(0, 0, 0, 0.6)",
  /** Outlines recognised text; visible on white and on black. */
  textMark: "#5A9E0F",
  /** Behind overlay previews: both white and black shapes show on it. */
  overlayBackdrop: "#3F3A5A",
  checkerboard: "#7C828D",
} as const;

const lightColors = {
  background: "#FFFFFF",
  surface: "#F9FAFB",
  border: "#E5E7EB",
  text: "#111827",
  muted: "#6B7280",
  accent: "#111318",
  onAccent: "#D4FF3A",
  success: "#3F7A0C",
  warning: "#B45309",
  danger: "#C81E1E",
  onDanger: "#FFFFFF",
};
export type ThemeColors = typeof lightColors;
export type ColorName = keyof ThemeColors;

const darkColors: ThemeColors = {
  background: "#0A0A0B",
  surface: "#121214",
  border: "#232327",
  text: "#F8FAFC",
  muted: "#A1A1AA",
  accent: "#D4FF3A",
  onAccent: "#111318",
  success: "#A3E635",
  warning: "#FBBF24",
  danger: "#FF6B5E",
  onDanger: "#111318",
};

export const schemeColors = { light: lightColors, dark: darkColors };
export type ColorScheme = keyof typeof schemeColors;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const radii = { thumbnail: 10, control: 12, card: 16, sheet: 24, pill: 999 } as const;
export const sizes = { touchTarget: 44, button: 48, header: 52, tabBar: 58, row: 56 } as const;

export const fonts = {
  medium: "Inter_500Medium",
  semiBold: "Inter_600SemiBold",
  extraBold: "Inter_800ExtraBold",
  figure: "BarlowCondensed_700Bold",
  figureItalic: "BarlowCondensed_800ExtraBold_Italic",
} as const;

export const typography = {
  display: { fontFamily: fonts.figureItalic, fontSize: 44, lineHeight: 48 },
  figure: { fontFamily: fonts.figure, fontSize: 30, lineHeight: 36 },
  title: { fontFamily: fonts.extraBold, fontSize: 18, lineHeight: 24 },
  heading: { fontFamily: fonts.extraBold, fontSize: 16, lineHeight: 22 },
  strong: { fontFamily: fonts.extraBold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 22 },
  caption: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: fonts.extraBold, fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof typography;
