// A bottom sheet, shown while it is mounted. On iOS a system picker or share sheet cannot open while a
// Modal closes, so keep the sheet mounted until such a call resolves.
import type { ReactNode } from "react";
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { fixedColors, radii, spacing } from "../theme/tokens";
import { createThemedStyles } from "../theme/useTheme";
import { Header } from "./Header";
import { IconButton } from "./IconButton";

interface SheetProps {
  title: string;
  onClose: () => void;
  /** `scroll` fits the sheet to its padded children; `fill` gives them the full height, for lists. */
  layout?: "scroll" | "fill";
  children: ReactNode;
}

export function Sheet({ title, onClose, layout = "scroll", children }: SheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <Modal
      aria-label={title}
      animationType="fade"
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={styles.scrim}>
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <Pressable
            accessible={false}
            tabIndex={-1}
            onPress={onClose}
            style={[{ minHeight: insets.top + spacing.xl }, layout === "scroll" && styles.backdrop]}
          />
          <View style={[styles.sheet, layout === "fill" && styles.fill, { paddingBottom: insets.bottom }]}>
            <View style={styles.handle} />
            <Header
              title={title}
              hasBackButton={false}
              actions={<IconButton icon="close" label="Close" color="muted" onPress={onClose} />}
            />
            {layout === "scroll" ? (
              <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
                {children}
              </ScrollView>
            ) : (
              children
            )}
          </View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: { flex: 1, backgroundColor: fixedColors.scrim },
  fill: { flex: 1 },
  backdrop: { flexGrow: 1 },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  handle: {
    alignSelf: "center",
    width: 40,
    height: 4,
    marginTop: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
}));
