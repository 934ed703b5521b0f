// One-time initialisation, shared by the UI and the headless background task.
import { loadStores } from "../store/record-store";
import type { Adapters } from "./adapters/adapters.types";
import { deleteOrphanedToken } from "./auth/auth.service";

let initialization: Promise<void> | undefined;

async function loadState({ tokenStore }: Adapters): Promise<void> {
  await loadStores();
  // An orphaned token is never sent, so a locked keychain need not stop start-up.
  await deleteOrphanedToken(tokenStore).catch(console.warn);
}

export function initializeApp(adapters: Adapters): Promise<void> {
  initialization ??= loadState(adapters).catch((error: unknown) => {
    initialization = undefined;
    throw error;
  });
  return initialization;
}
