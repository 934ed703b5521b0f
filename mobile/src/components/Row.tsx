// Lays out its children side by side, vertically centred.
import { View, type ViewProps } from "react-native";
import { spacing } from "../theme/tokens";

interface RowProps extends ViewProps {
  gap?: keyof typeof spacing;
  justify?: "center" | "space-between";
  wrap?: boolean;
}

export function Row({ gap = "sm", justify, wrap = false, style, ...viewProps }: RowProps) {
  const layout = {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing[gap],
    justifyContent: justify,
    flexWrap: wrap ? "wrap" : "nowrap",
  } as const;
  return <View style={[layout, style]} {...viewProps} />;
}
