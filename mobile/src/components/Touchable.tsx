// A Pressable with the app's pressed and disabled feedback.
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from "react-native";

export interface TouchableProps extends Omit<PressableProps, "style"> {
  style?: StyleProp<ViewStyle>;
}

export function Touchable({ style, role = "button", disabled, ...pressableProps }: TouchableProps) {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.4 },
});
