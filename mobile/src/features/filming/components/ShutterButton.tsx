// Starts a take, or stops the countdown or the recording.
import { View } from "react-native";
import { Touchable } from "../../../components/Touchable";
import { radii } from "../../../theme/tokens";
import { createThemedStyles } from "../../../theme/useTheme";

export function ShutterButton({
  isActive,
  ...props
}: {
  isActive: boolean;
  disabled: boolean;
  onPress: () => void;
}) {
  const styles = useStyles();
  return (
    <Touchable aria-label={isActive ? "Stop" : "Start recording"} style={styles.ring} {...props}>
      <View style={isActive ? styles.square : styles.disc} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  ring: {
    width: 72,
    height: 72,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    borderWidth: 4,
    borderColor: colors.text,
  },
  disc: { width: 56, height: 56, borderRadius: radii.pill, backgroundColor: colors.danger },
  square: { width: 28, height: 28, borderRadius: 6, backgroundColor: colors.danger },
}));
