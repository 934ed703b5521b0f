// Effects that run for as long as the app does. Stores are loaded and `navigationRef` is ready.
import { useSignInPrompt } from "../hooks/auth/useSignInPrompt";
import { useHealthSync } from "../hooks/run-import/useHealthSync";
import { useQueryInvalidation } from "../hooks/useQueryInvalidation";

export function AppEffects() {
  useQueryInvalidation();
  useSignInPrompt();
  useHealthSync();
  return null;
}
