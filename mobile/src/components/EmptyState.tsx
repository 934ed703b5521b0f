// The centred card for empty, blocked and error states: a title, one sentence and what to do next.
import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { describeError } from "../services/errors";
import { spacing } from "../theme/tokens";
import { AppText } from "./AppText";
import { Button } from "./Button";
import { Card } from "./Card";
import { Icon, type IconName } from "./Icon";

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  /** The action buttons. */
  children?: ReactNode;
}

/** Fills a `Screen` or `Sheet` whose layout is `fill`. */
export function EmptyState({ icon, title, message, children }: EmptyStateProps) {
  return (
    <ScrollView contentContainerStyle={styles.container}>
      <Card style={styles.card}>
        <Icon name={icon} size={36} color="accent" />
        <AppText role="heading" variant="title" align="center">
          {title}
        </AppText>
        <AppText color="muted" align="center">
          {message}
        </AppText>
        {children ? <View style={styles.actions}>{children}</View> : null}
      </Card>
    </ScrollView>
  );
}

export function ErrorState({
  title,
  error,
  onRetry,
}: {
  title: string;
  error: unknown;
  onRetry: () => void;
}) {
  return (
    <EmptyState icon="alert-circle-outline" title={title} message={describeError(error)}>
      <Button label="Retry" icon="refresh" onPress={onRetry} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: "center", padding: spacing.lg },
  card: { alignItems: "center", gap: spacing.sm, padding: spacing.xl },
  actions: { alignSelf: "stretch", gap: spacing.sm, marginTop: spacing.sm },
});
