// The steps from clips to a finished reel, with the progress of the current one.
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { AppText } from "../../../components/AppText";
import { Card } from "../../../components/Card";
import { Icon } from "../../../components/Icon";
import { ProgressBar } from "../../../components/ProgressBar";
import { Row } from "../../../components/Row";
import type { ActiveStageName } from "../../../store/jobs.store";
import { spacing } from "../../../theme/tokens";
import { useTheme } from "../../../theme/useTheme";

const STEPS: { label: string; stageNames: ActiveStageName[] }[] = [
  { label: "Preparing your clips", stageNames: ["preparing"] },
  { label: "Uploading", stageNames: ["uploading"] },
  { label: "Making your reel", stageNames: ["queued", "rendering"] },
  { label: "Saving to your phone", stageNames: ["downloading"] },
];

function StepMarker({ isDone, isCurrent }: { isDone: boolean; isCurrent: boolean }) {
  const { colors } = useTheme();
  if (isCurrent) return <ActivityIndicator aria-hidden color={colors.accent} style={styles.spinner} />;
  return isDone ? (
    <Icon name="check-circle" color="success" />
  ) : (
    <Icon name="circle-outline" color="border" />
  );
}

export function JobSteps({ stageName, fraction }: { stageName: ActiveStageName; fraction: number }) {
  const currentIndex = STEPS.findIndex((step) => step.stageNames.includes(stageName));
  return (
    <Card style={styles.card}>
      {STEPS.map(({ label }, index) => {
        const isCurrent = index === currentIndex;
        return (
          <View key={label} style={styles.step}>
            <Row gap="md">
              <StepMarker isDone={index < currentIndex} isCurrent={isCurrent} />
              <AppText
                variant={isCurrent ? "strong" : "body"}
                color={isCurrent ? "text" : "muted"}
                style={styles.label}
              >
                {label}
              </AppText>
              {isCurrent && (
                <AppText variant="strong">
                  {stageName === "queued" ? "In line" : `${Math.round(fraction * 100)}%`}
                </AppText>
              )}
            </Row>
            {isCurrent && <ProgressBar label={label} fraction={fraction} />}
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg },
  step: { gap: spacing.sm },
  spinner: { width: 22, height: 22 },
  label: { flex: 1 },
});
