// A row of a sheet or a settings card. It is a button when it has `onPress`.
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { sizes, spacing } from "../theme/tokens";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Row } from "./Row";
import { Touchable } from "./Touchable";

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  color?: "text" | "danger";
  trailing?: ReactNode;
  disabled?: boolean;
  onPress?: () => void;
}

export function ListRow({ title, subtitle, icon, color, trailing, disabled, onPress }: ListRowProps) {
  const content = (
    <Row gap="md" style={styles.row}>
      {icon && <Icon name={icon} color={color} />}
      <View style={styles.text}>
        <AppText variant="strong" color={color}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color="muted">
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing}
    </Row>
  );

  if (!onPress) return content;
  return (
    <Touchable disabled={disabled} onPress={() => onPress()}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.row, paddingVertical: spacing.xs },
  text: { flex: 1 },
});
