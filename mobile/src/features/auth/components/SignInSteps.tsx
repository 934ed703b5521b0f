// The address form and the code form.
import { signInCodeSchema } from "@kilosnap/core/api/auth";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "../../../components/AppText";
import { Button } from "../../../components/Button";
import { OnlineButton } from "../../../components/OnlineButton";
import { Row } from "../../../components/Row";
import { TextField } from "../../../components/TextField";
import { useRequestCode, useVerifyCode } from "../../../hooks/auth/useSignInForm";
import { describeOptionalError } from "../../../services/errors";
import { hasErrorCode } from "../../../services/http/backend-error";
import { showSuccess } from "../../../services/toast.service";
import { fonts } from "../../../theme/tokens";

function getSubmitLabel(error: Error | null, defaultLabel: string): string {
  const isTransient = hasErrorCode(error, "timeout", "network", "service_unavailable", "mail_unavailable");
  return isTransient ? "Retry" : defaultLabel;
}

interface EmailStepProps {
  typedEmail: string;
  onChange: (typedEmail: string) => void;
  onCodeSent: (email: string) => void;
}

export function EmailStep({ typedEmail, onChange, onCodeSent }: EmailStepProps) {
  const request = useRequestCode();
  const submitEmail = () => request.mutate(typedEmail, { onSuccess: (email) => onCodeSent(email) });
  return (
    <>
      <AppText color="muted">
        Reels, best cuts and backup need an account. We e-mail you a code, so there’s no password.
      </AppText>
      <TextField
        label="E-mail"
        value={typedEmail}
        onChangeText={onChange}
        onSubmitEditing={submitEmail}
        errorMessage={describeOptionalError(request.error)}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        autoFocus
      />
      <OnlineButton
        label={getSubmitLabel(request.error, "Send code")}
        isBusy={request.isPending}
        onPress={submitEmail}
      />
    </>
  );
}

interface CodeStepProps {
  email: string;
  onChangeEmail: () => void;
  onSignedIn: () => void;
}

export function CodeStep({ email, onChangeEmail, onSignedIn }: CodeStepProps) {
  const [code, setCode] = useState("");
  const verification = useVerifyCode(email);
  const resend = useRequestCode();

  function submitCode(typedCode: string): void {
    resend.reset();
    if (!verification.isPending) verification.mutate(typedCode, { onSuccess: onSignedIn });
  }

  function changeCode(typedCode: string): void {
    setCode(typedCode);
    if (signInCodeSchema.safeParse(typedCode).success) submitCode(typedCode);
  }

  function resendCode(): void {
    setCode("");
    verification.reset();
    resend.mutate(email, { onSuccess: () => showSuccess("A new code is on its way.") });
  }

  return (
    <>
      <AppText color="muted">
        We sent a six-digit code to <AppText variant="strong">{email}</AppText>. It works for 10 minutes.
      </AppText>
      <TextField
        label="Code"
        value={code}
        onChangeText={changeCode}
        errorMessage={describeOptionalError(verification.error ?? resend.error)}
        inputMode="numeric"
        autoComplete="one-time-code"
        style={styles.code}
        autoFocus
      />
      <OnlineButton
        label={getSubmitLabel(verification.error, "Continue")}
        isBusy={verification.isPending}
        onPress={() => submitCode(code)}
      />
      <Row wrap justify="center">
        <Button variant="plain" label="Send a new code" isBusy={resend.isPending} onPress={resendCode} />
        <Button variant="plain" label="Change e-mail" onPress={onChangeEmail} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  code: { minHeight: 64, fontFamily: fonts.figure, fontSize: 34, letterSpacing: 10, textAlign: "center" },
});
