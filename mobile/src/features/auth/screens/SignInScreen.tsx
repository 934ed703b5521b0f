// Sign-in by e-mail code. When it closes, the action that opened it resumes.
import { useEffect, useState } from "react";
import { AppText } from "../../../components/AppText";
import { Screen } from "../../../components/Screen";
import type { ScreenProps } from "../../../navigation/routes";
import { resolveSignInRequests } from "../../../services/auth/sign-in-gate.service";
import { accountStore } from "../../../store/auth.store";
import { CodeStep, EmailStep } from "../components/SignInSteps";

export function SignInScreen({ navigation }: ScreenProps<"SignIn">) {
  const [typedEmail, setTypedEmail] = useState(accountStore.getValue()?.email ?? "");
  const [codeRecipient, setCodeRecipient] = useState<string | null>(null);

  useEffect(() => resolveSignInRequests, []);

  return (
    <Screen title="Sign in">
      <AppText variant="display" maxFontSizeMultiplier={1.2}>
        {codeRecipient === null ? "GO FURTHER" : "CHECK YOUR INBOX"}
      </AppText>
      {codeRecipient === null ? (
        <EmailStep typedEmail={typedEmail} onChange={setTypedEmail} onCodeSent={setCodeRecipient} />
      ) : (
        <CodeStep
          email={codeRecipient}
          onChangeEmail={() => setCodeRecipient(null)}
          onSignedIn={() => navigation.goBack()}
        />
      )}
    </Screen>
  );
}
