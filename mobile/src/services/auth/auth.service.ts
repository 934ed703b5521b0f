// Starts and ends the session.
import { accountStore, type Account } from "../../store/auth.store";
import { claimProjects } from "../../store/backup.store";
import type { Adapters } from "../adapters/adapters.types";
import type { TokenStore } from "../adapters/system.types";
import { recordRemoteVersions } from "../backup/remote-state.service";

type AuthAdapters = Pick<Adapters, "backend" | "tokenStore">;

/** Local projects stay, and remain the outgoing account's. */
async function clearSession(tokenStore: TokenStore): Promise<void> {
  const account = accountStore.getValue();
  if (account) await claimProjects(account);
  await accountStore.saveValue(null);
  await tokenStore.deleteToken();
}

export async function signIn(
  { backend, tokenStore }: AuthAdapters,
  email: string,
  code: string,
): Promise<void> {
  const session = await backend.verifyCode(email, code);
  await clearSession(tokenStore);
  await tokenStore.writeToken(session.token);
  await accountStore.saveValue({ userId: session.userId, email, isExpired: false });
}

export async function signOut({ backend, tokenStore }: AuthAdapters): Promise<void> {
  // Sign-out must work offline. An unrevoked token is deleted here and expires on the server.
  await backend.revokeToken().catch(console.warn);
  await clearSession(tokenStore);
}

/** `account` is the one that the runner confirmed; an expired session may have been replaced by another's. */
export async function deleteAccount({ backend, tokenStore }: AuthAdapters, account: Account): Promise<void> {
  if (accountStore.getValue()?.userId !== account.userId)
    throw new Error(`userId=${account.userId} is not signed in`);
  await backend.deleteAccount();
  await clearSession(tokenStore);
  await recordRemoteVersions(account, []);
}

/** The iOS keychain survives a reinstall and the account record does not, so it is the install marker. */
export async function deleteOrphanedToken(tokenStore: TokenStore): Promise<void> {
  if (accountStore.getValue() === null) await tokenStore.deleteToken();
}
