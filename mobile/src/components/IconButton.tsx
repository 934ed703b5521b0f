// An icon-only button with a full-size touch target.
import { StyleSheet } from "react-native";
import { sizes, type ColorName } from "../theme/tokens";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  color?: ColorName;
  fixedColor?: string;
  disabled?: boolean;
}

export function IconButton({ icon, label, onPress, color, fixedColor, disabled }: IconButtonProps) {
  return (
    <Touchable aria-label={label} disabled={disabled} onPress={() => onPress()} style={styles.button}>
      <Icon name={icon} size={24} color={color} fixedColor={fixedColor} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
  },
});
