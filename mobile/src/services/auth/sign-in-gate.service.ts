// Suspends an action until the runner has signed in, then resumes it.
import { create } from "zustand";
import { getSignedInAccount } from "../../store/auth.store";
import { UserFacingError } from "../errors";
import { hasErrorCode } from "../http/backend-error";

/** The navigator opens the sign-in screen while `resolvers` is not empty. */
export const useSignInGateStore = create<{ resolvers: ((isSignedIn: boolean) => void)[] }>(() => ({
  resolvers: [],
}));

/** Resolves to true at once when signed in; otherwise opens sign-in and resolves when that screen closes. */
export function requireSignIn(): Promise<boolean> {
  if (getSignedInAccount()) return Promise.resolve(true);
  return new Promise((resolve) => {
    useSignInGateStore.setState(({ resolvers }) => ({ resolvers: [...resolvers, resolve] }));
  });
}

export function resolveSignInRequests(): void {
  const { resolvers } = useSignInGateStore.getState();
  useSignInGateStore.setState({ resolvers: [] });
  for (const resolve of resolvers) resolve(getSignedInAccount() !== null);
}

export class SignInCancelledError extends UserFacingError {
  constructor() {
    super("The sign-in screen closed without a session", "Sign in to continue.");
  }
}

/** Runs `action` signed in. When it meets an expired token, opens sign-in and runs it once more. */
export async function runSignedIn<Result>(action: () => Promise<Result>): Promise<Result> {
  async function signInAndRun(): Promise<Result> {
    if (!(await requireSignIn())) throw new SignInCancelledError();
    return action();
  }

  try {
    return await signInAndRun();
  } catch (error) {
    if (!hasErrorCode(error, "unauthorized")) throw error;
    return signInAndRun();
  }
}
