// Opens the sign-in screen when an action is waiting for a session.
import { useEffect } from "react";
import { navigationRef } from "../../navigation/routes";
import { useSignInGateStore } from "../../services/auth/sign-in-gate.service";

export function useSignInPrompt(): void {
  const isRequested = useSignInGateStore((state) => state.resolvers.length > 0);
  useEffect(() => {
    if (isRequested) navigationRef.navigate("SignIn");
  }, [isRequested]);
}
