// Explains the app, then asks for each permission in turn. Each can be skipped.
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../components/AppText";
import { Button } from "../../../components/Button";
import { ProgressBar } from "../../../components/ProgressBar";
import { Screen } from "../../../components/Screen";
import { Wordmark } from "../../../components/Wordmark";
import { usePermission } from "../../../hooks/usePermission";
import { useAppNavigation } from "../../../navigation/routes";
import { showError } from "../../../services/toast.service";
import { updateSettings } from "../../../store/settings.store";
import { spacing } from "../../../theme/tokens";
import { OnboardingArtwork } from "../components/OnboardingArtwork";
import { ONBOARDING_STEPS, type OnboardingStep } from "../steps";

interface PermissionActionsProps {
  permission: NonNullable<OnboardingStep["permission"]>;
  onDone: (isGranted: boolean) => void;
}

function PermissionActions({ permission, onDone }: PermissionActionsProps) {
  const { request } = usePermission(permission.name);
  return (
    <>
      <Button
        icon={permission.icon}
        label={permission.label}
        isBusy={request.isPending}
        onPress={() => request.mutate(undefined, { onSettled: (state) => onDone(state === "granted") })}
      />
      <Button variant="plain" label="Skip" onPress={() => onDone(false)} />
    </>
  );
}

export function OnboardingScreen() {
  const navigation = useAppNavigation();
  const [step, setStep] = useState(ONBOARDING_STEPS[0]);
  const stepNumber = ONBOARDING_STEPS.indexOf(step) + 1;

  function completeStep(isGranted = false): void {
    const nextStep = ONBOARDING_STEPS[stepNumber];
    if (isGranted && step.permission?.name === "notifier")
      updateSettings({ remindersOn: true }).catch(showError);
    if (nextStep) setStep(nextStep);
    else updateSettings({ hasCompletedOnboarding: true }).catch(showError);
  }

  return (
    <Screen
      title={<Wordmark />}
      hasBackButton={false}
      actions={
        <View style={styles.progress}>
          <ProgressBar
            label={`Step ${stepNumber} of ${ONBOARDING_STEPS.length}`}
            fraction={stepNumber / ONBOARDING_STEPS.length}
          />
        </View>
      }
      footer={
        step.permission ? (
          <PermissionActions key={step.permission.name} permission={step.permission} onDone={completeStep} />
        ) : (
          <>
            <Button label="Get started" onPress={completeStep} />
            <Button variant="plain" label="Your privacy" onPress={() => navigation.navigate("Privacy")} />
          </>
        )
      }
    >
      <OnboardingArtwork step={step} />
      <AppText role="heading" variant="display" maxFontSizeMultiplier={1.2} style={styles.title}>
        {step.title}
      </AppText>
      <AppText color="muted">{step.message}</AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { width: 72 },
  title: { marginTop: spacing.sm, fontSize: 36, lineHeight: 40, textTransform: "uppercase" },
});
