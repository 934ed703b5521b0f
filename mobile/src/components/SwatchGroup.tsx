// A single choice among colours.
import { StyleSheet, View } from "react-native";
import { radii, sizes } from "../theme/tokens";
import { createThemedStyles } from "../theme/useTheme";
import { Touchable } from "./Touchable";

interface SwatchGroupProps<Value extends string> {
  /** The group's accessible name. */
  label: string;
  options: readonly { value: Value; label: string; color: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SwatchGroup<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SwatchGroupProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => (
        <Touchable
          key={option.value}
          role="radio"
          aria-label={option.label}
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
          style={styles.target}
        >
          <View style={[styles.ring, option.value === value && styles.selectedRing]}>
            <View style={[styles.swatch, { backgroundColor: option.color }]} />
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: { flexDirection: "row" },
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
  },
  ring: { padding: 2, borderRadius: radii.pill, borderWidth: 2, borderColor: "transparent" },
  selectedRing: { borderColor: colors.text },
  swatch: {
    width: 28,
    height: 28,
    borderRadius: radii.pill,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.muted,
  },
}));
