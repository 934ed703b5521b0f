// Queries on users, sessions and sign-ins.
import { SIGN_IN_LIMITS } from "@kilosnap/core/api/auth";
import { millisecondsInDay, millisecondsInHour } from "date-fns/constants";
import type { UpdateObject } from "kysely";
import { getDatabaseTime, type Database, type Transaction } from "../db/database";
import type { Tables } from "../db/tables";
import { createUnauthorizedError } from "../http/api-error";
import type { Resources } from "../process/resources";

/** Starts an hourly window for `emailHash`, unless one is running. */
export async function openSignInWindow(database: Database, emailHash: string): Promise<void> {
  const newWindow = {
    window_ends_at: getDatabaseTime(millisecondsInHour),
    window_code_count: 0,
    window_failure_count: 0,
  };
  await database
    .insertInto("sign_ins")
    .values({ email_hash: emailHash, ...newWindow })
    .onConflict((conflict) =>
      conflict
        .column("email_hash")
        .doUpdateSet(newWindow)
        .where("sign_ins.window_ends_at", "<", getDatabaseTime()),
    )
    .execute();
}

/** The row lock makes simultaneous attempts on one address count one after another. */
export function lockSignIn(transaction: Transaction, emailHash: string) {
  return transaction
    .selectFrom("sign_ins")
    .selectAll()
    .select((row) => row("code_expires_at", "<=", getDatabaseTime()).as("is_code_expired"))
    .where("email_hash", "=", emailHash)
    .forUpdate()
    .executeTakeFirst();
}

export async function updateSignIn(
  database: Database,
  emailHash: string,
  changes: UpdateObject<Tables, "sign_ins">,
): Promise<void> {
  await database.updateTable("sign_ins").set(changes).where("email_hash", "=", emailHash).execute();
}

export async function deleteSignIn(database: Database, emailHash: string): Promise<void> {
  await database.deleteFrom("sign_ins").where("email_hash", "=", emailHash).execute();
}

/** Creates the user too, on a first sign-in. */
export async function insertSession(transaction: Transaction, email: string, tokenHash: string) {
  const user = await transaction
    .insertInto("users")
    .values({ email })
    .onConflict((conflict) => conflict.column("email").doUpdateSet({ email }))
    .returning("id")
    .executeTakeFirstOrThrow();
  const expiresAt = getDatabaseTime(SIGN_IN_LIMITS.sessionLifetimeDays * millisecondsInDay);
  return transaction
    .insertInto("sessions")
    .values({ token_hash: tokenHash, user_id: user.id, expires_at: expiresAt })
    .returning(["user_id", "expires_at"])
    .executeTakeFirstOrThrow();
}

/** Serialises the transactions that check a per-user limit or delete the account. */
export async function lockUser(transaction: Transaction, userId: string): Promise<{ email: string }> {
  return transaction
    .selectFrom("users")
    .select("email")
    .where("id", "=", userId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(createUnauthorizedError);
}

export async function deleteExpiredCredentials({ database }: Resources): Promise<void> {
  await database.deleteFrom("sessions").where("expires_at", "<", getDatabaseTime()).execute();
  await database
    .deleteFrom("sign_ins")
    .where("window_ends_at", "<", getDatabaseTime())
    .where("code_expires_at", "<", getDatabaseTime())
    .execute();
}
