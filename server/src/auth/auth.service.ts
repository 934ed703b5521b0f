// Sign-in by e-mail code, and sessions.
import { SIGN_IN_LIMITS, type Session } from "@kilosnap/core/api/auth";
import { millisecondsInMinute } from "date-fns/constants";
import { getDatabaseTime, type Transaction } from "../db/database";
import { ApiError } from "../http/api-error";
import type { Mailer } from "../mail/mailer";
import type { Resources } from "../process/resources";
import { deleteSignIn, insertSession, lockSignIn, openSignInWindow, updateSignIn } from "./auth.queries";
import { generateCode, generateToken, hashCode, hashEmail, hashToken } from "./credentials";
import { composeSignInMail } from "./sign-in-mail";

export interface AuthService {
  sendCode(email: string): Promise<void>;
  verifyCode(email: string, code: string): Promise<Session>;
  /** Undefined when `token` is unknown, expired or revoked. */
  findUserId(token: string): Promise<string | undefined>;
  revokeToken(token: string): Promise<void>;
}

export function createInvalidCodeError(): ApiError {
  return new ApiError("invalid_code", "The code is wrong, expired or already used.");
}

/** Counts one more code for the address, or throws `rate_limited`. */
async function reserveCode(transaction: Transaction, emailHash: string): Promise<void> {
  await openSignInWindow(transaction, emailHash);
  const { numUpdatedRows } = await transaction
    .updateTable("sign_ins")
    .set((row) => ({ window_code_count: row("window_code_count", "+", 1) }))
    .where("email_hash", "=", emailHash)
    .where("window_code_count", "<", SIGN_IN_LIMITS.maxCodesPerHour)
    .where("window_failure_count", "<", SIGN_IN_LIMITS.maxFailuresPerHour)
    .executeTakeFirst();
  if (numUpdatedRows === 0n) {
    throw new ApiError("rate_limited", "Too many sign-in attempts for this address. Try again in an hour.");
  }
}

/** Uses up a matching code, or counts the failure. Returns instead of throwing, so that the count commits. */
async function consumeCode(transaction: Transaction, emailHash: string, codeHash: string): Promise<boolean> {
  const signIn = await lockSignIn(transaction, emailHash);
  if (!signIn?.code_hash || signIn.is_code_expired) return false;
  // The hashes are keyed, so the timing of this comparison reveals nothing about the code.
  if (signIn.code_hash === codeHash) {
    await deleteSignIn(transaction, emailHash);
    return true;
  }

  const codeFailureCount = signIn.code_failure_count + 1;
  const windowFailureCount = signIn.window_failure_count + 1;
  const isExhausted =
    codeFailureCount >= SIGN_IN_LIMITS.maxFailuresPerCode ||
    windowFailureCount >= SIGN_IN_LIMITS.maxFailuresPerHour;
  await updateSignIn(transaction, emailHash, {
    code_hash: isExhausted ? null : signIn.code_hash,
    code_failure_count: codeFailureCount,
    window_failure_count: windowFailureCount,
  });
  return false;
}

export function createAuthService({ database }: Resources, mailer: Mailer, secret: string): AuthService {
  return {
    async sendCode(email) {
      const emailHash = hashEmail(secret, email);
      await database.transaction().execute((transaction) => reserveCode(transaction, emailHash));

      const code = generateCode();
      await mailer.sendMail(composeSignInMail(email, code)).catch(async (error: NodeJS.ErrnoException) => {
        await updateSignIn(database, emailHash, {
          window_code_count: (row) => row("window_code_count", "-", 1),
        });
        // Only the error's code is kept: SMTP replies quote the recipient.
        throw new ApiError("mail_unavailable", `The code could not be mailed (${error.code}).`);
      });

      // Stored after the mail is accepted, so that a failed resend leaves the previous code valid.
      await updateSignIn(database, emailHash, {
        code_hash: hashCode(secret, email, code),
        code_expires_at: getDatabaseTime(SIGN_IN_LIMITS.codeLifetimeMinutes * millisecondsInMinute),
        code_failure_count: 0,
      });
    },

    async verifyCode(email, code) {
      const token = generateToken();
      const session = await database.transaction().execute(async (transaction) => {
        const isValid = await consumeCode(
          transaction,
          hashEmail(secret, email),
          hashCode(secret, email, code),
        );
        return isValid ? insertSession(transaction, email, hashToken(token)) : undefined;
      });
      if (!session) throw createInvalidCodeError();
      return { token, userId: session.user_id, expiresAt: session.expires_at.toISOString() };
    },

    async findUserId(token) {
      const session = await database
        .selectFrom("sessions")
        .select("user_id")
        .where("token_hash", "=", hashToken(token))
        .where("expires_at", ">", getDatabaseTime())
        .executeTakeFirst();
      return session?.user_id;
    },

    async revokeToken(token) {
      await database.deleteFrom("sessions").where("token_hash", "=", hashToken(token)).execute();
    },
  };
}
