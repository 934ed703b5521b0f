// Who is signed in. The token itself is kept in the secure store only.
import { z } from "zod";
import { createValueStore } from "./record-store";

const accountSchema = z.object({
  userId: z.string(),
  email: z.string(),
  /** Set when the backend refuses the token. The address is kept to prefill the next sign-in. */
  isExpired: z.boolean(),
});
export type Account = z.infer<typeof accountSchema>;

export const accountStore = createValueStore<Account | null>(
  { name: "account", version: 1, schema: accountSchema.nullable() },
  null,
);

function selectSignedInAccount(account: Account | null): Account | null {
  return account?.isExpired === false ? account : null;
}

export function getSignedInAccount(): Account | null {
  return selectSignedInAccount(accountStore.getValue());
}

export function useSignedInAccount(): Account | null {
  return accountStore.useValue(selectSignedInAccount);
}
