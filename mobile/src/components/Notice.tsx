// A one-sentence message inside a screen, with an optional action.
import { StyleSheet } from "react-native";
import { sizes, spacing } from "../theme/tokens";
import { AppText } from "./AppText";
import { Card } from "./Card";
import { Chip } from "./Chip";
import { Icon, type IconName } from "./Icon";

interface NoticeProps {
  icon: IconName;
  message: string;
  tone?: "muted" | "warning" | "danger";
  action?: { label: string; onPress: () => void };
}

export function Notice({ icon, message, tone = "muted", action }: NoticeProps) {
  return (
    <Card style={styles.card}>
      <Icon name={icon} size={20} color={tone} />
      <AppText variant="caption" color={tone} style={styles.message}>
        {message}
      </AppText>
      {action && <Chip label={action.label} onPress={action.onPress} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingVertical: 0,
  },
  message: { flex: 1, paddingVertical: spacing.sm },
});
