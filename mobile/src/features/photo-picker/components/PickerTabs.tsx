// The photo picker's three tabs.
import { View } from "react-native";
import { AppText } from "../../../components/AppText";
import { Touchable } from "../../../components/Touchable";
import { radii, sizes, spacing } from "../../../theme/tokens";
import { createThemedStyles } from "../../../theme/useTheme";

const TABS = [
  { value: "run", label: "This run" },
  { value: "best", label: "Best cuts" },
  { value: "all", label: "All photos" },
] as const;

export type PickerTab = (typeof TABS)[number]["value"];

export function PickerTabs({ tab, onChange }: { tab: PickerTab; onChange: (tab: PickerTab) => void }) {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.tabList}>
      {TABS.map(({ value, label }) => (
        <Touchable
          key={value}
          role="tab"
          aria-selected={value === tab}
          onPress={() => onChange(value)}
          style={[styles.tab, value === tab && styles.selected]}
        >
          <AppText variant="label" align="center" color={value === tab ? "onAccent" : "text"}>
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tabList: {
    flexDirection: "row",
    marginHorizontal: spacing.lg,
    marginBottom: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, minHeight: sizes.touchTarget, justifyContent: "center", borderRadius: radii.control - 1 },
  selected: { backgroundColor: colors.accent },
}));
