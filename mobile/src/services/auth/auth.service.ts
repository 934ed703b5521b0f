// Starts and ends the session.
import { accountStore } from "../../store/auth.store";
import type { Adapters } from "../adapters/adapters.types";
import type { TokenStore } from "../adapters/system.types";

type AuthAdapters = Pick<Adapters, "backend" | "tokenStore">;

export async function signIn(
  { backend, tokenStore }: AuthAdapters,
  email: string,
  code: string,
): Promise<void> {
  const session = await backend.verifyCode(email, code);
  await tokenStore.writeToken(session.token);
  await accountStore.saveValue({ userId: session.userId, email, isExpired: false });
}

export async function clearSession(tokenStore: TokenStore): Promise<void> {
  await accountStore.saveValue(null);
  await tokenStore.deleteToken();
}

export async function signOut({ backend, tokenStore }: AuthAdapters): Promise<void> {
  // Sign-out must work offline. An unrevoked token is deleted here and expires on the server.
  await backend.revokeToken().catch(console.warn);
  await clearSession(tokenStore);
}

/** The iOS keychain survives a reinstall and the account record does not, so it is the install marker. */
export async function deleteOrphanedToken(tokenStore: TokenStore): Promise<void> {
  if (accountStore.getValue() === null) await tokenStore.deleteToken();
}
