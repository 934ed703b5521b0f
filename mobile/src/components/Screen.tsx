// The frame of every screen: safe areas, header, scrolling body, and a footer that stays above the keyboard.
import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { use, type ReactNode } from "react";
import { KeyboardAvoidingView, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { spacing } from "../theme/tokens";
import { createThemedStyles } from "../theme/useTheme";
import { Header } from "./Header";

interface ScreenProps {
  title: ReactNode;
  actions?: ReactNode;
  footer?: ReactNode;
  /** `scroll` pads and scrolls the children; `fill` gives them the bare area, for lists and canvases. */
  layout?: "scroll" | "fill";
  /** Default: true, except in a tab. */
  hasBackButton?: boolean;
  children: ReactNode;
}

export function Screen({ title, actions, footer, layout = "scroll", hasBackButton, children }: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isInTab = use(BottomTabBarHeightContext) !== undefined;

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View style={[styles.fill, { paddingTop: insets.top, paddingBottom: isInTab ? 0 : insets.bottom }]}>
        <Header title={title} actions={actions} hasBackButton={hasBackButton ?? !isInTab} />
        {layout === "scroll" ? (
          // Focusable, so that a hardware keyboard can scroll a screen without controls.
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.scrollContent}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  scrollContent: { flexGrow: 1, gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
}));
