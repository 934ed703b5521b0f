// The bar at the top of a screen: back button, title and actions.
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { sizes, spacing } from "../theme/tokens";
import { AppText } from "./AppText";
import { IconButton } from "./IconButton";
import { Row } from "./Row";

export interface HeaderProps {
  title: ReactNode;
  actions?: ReactNode;
  hasBackButton: boolean;
}

export function Header({ title, actions, hasBackButton }: HeaderProps) {
  const navigation = useNavigation();
  return (
    <Row gap="xs" style={[styles.header, hasBackButton && styles.withBackButton]}>
      {hasBackButton && <IconButton icon="chevron-left" label="Back" onPress={navigation.goBack} />}
      <View style={styles.title}>
        {typeof title === "string" ? (
          <AppText role="heading" variant="title" maxFontSizeMultiplier={1.4}>
            {title}
          </AppText>
        ) : (
          title
        )}
      </View>
      {actions}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: sizes.header, paddingHorizontal: spacing.lg },
  withBackButton: { paddingLeft: spacing.xs },
  title: { flex: 1 },
});
