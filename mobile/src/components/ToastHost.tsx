// Draws the bottom toasts that `toast.service` shows.
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig } from "react-native-toast-message";
import { radii, sizes, spacing } from "../theme/tokens";
import { createThemedStyles } from "../theme/useTheme";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";

/** Clears the tab bar and a screen's footer button. */
const BOTTOM_CLEARANCE = sizes.tabBar + spacing.xl;

function ToastBody({ icon, message }: { icon: IconName; message: string | undefined }) {
  const styles = useStyles();
  return (
    <View role="status" style={styles.toast}>
      <Icon name={icon} size={20} color="background" />
      <AppText variant="caption" color="background">
        {message}
      </AppText>
    </View>
  );
}

const toastConfig: ToastConfig = {
  success: ({ text1, isVisible }) => isVisible && <ToastBody icon="check-circle" message={text1} />,
  error: ({ text1, isVisible }) => isVisible && <ToastBody icon="alert-circle" message={text1} />,
};

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return <Toast config={toastConfig} position="bottom" bottomOffset={insets.bottom + BOTTOM_CLEARANCE} />;
}

const useStyles = createThemedStyles((colors) => ({
  toast: {
    maxWidth: "92%",
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.text,
  },
}));
