// In-memory sign-in. Codes are random and go to the development mailbox, as with the real server.
import { randomUUID } from "node:crypto";
import { SIGN_IN_LIMITS, type Session } from "@kilosnap/core/api/auth";
import { createInvalidCodeError, type AuthService } from "@kilosnap/server/auth/auth.service";
import { generateCode, generateToken } from "@kilosnap/server/auth/credentials";
import { composeSignInMail } from "@kilosnap/server/auth/sign-in-mail";
import type { Mailer } from "@kilosnap/server/mail/mailer";
import { addDays } from "date-fns/addDays";
import { addMinutes } from "date-fns/addMinutes";
import { isFuture } from "date-fns/isFuture";

interface IssuedCode {
  code: string;
  expiresAt: Date;
  failureCount: number;
}

export function createFakeAuthService(mailer: Mailer): AuthService & { deleteUser(userId: string): void } {
  const codesByEmail = new Map<string, IssuedCode>();
  let users: { userId: string; email: string }[] = [];
  let sessions: Session[] = [];

  function findOrCreateUserId(email: string): string {
    const existingUser = users.find((user) => user.email === email);
    if (existingUser) return existingUser.userId;
    const userId = randomUUID();
    users.push({ userId, email });
    return userId;
  }

  return {
    async sendCode(email) {
      const code = generateCode();
      await mailer.sendMail(composeSignInMail(email, code));
      const expiresAt = addMinutes(new Date(), SIGN_IN_LIMITS.codeLifetimeMinutes);
      codesByEmail.set(email, { code, expiresAt, failureCount: 0 });
    },

    async verifyCode(email, code) {
      const issued = codesByEmail.get(email);
      if (!issued || !isFuture(issued.expiresAt)) throw createInvalidCodeError();
      if (issued.code !== code) {
        issued.failureCount += 1;
        if (issued.failureCount >= SIGN_IN_LIMITS.maxFailuresPerCode) codesByEmail.delete(email);
        throw createInvalidCodeError();
      }

      codesByEmail.delete(email);
      const expiresAt = addDays(new Date(), SIGN_IN_LIMITS.sessionLifetimeDays).toISOString();
      const session = { token: generateToken(), userId: findOrCreateUserId(email), expiresAt };
      sessions.push(session);
      return session;
    },

    async findUserId(token) {
      return sessions.find((session) => session.token === token && isFuture(session.expiresAt))?.userId;
    },

    async revokeToken(token) {
      sessions = sessions.filter((session) => session.token !== token);
    },

    deleteUser(userId) {
      users = users.filter((user) => user.userId !== userId);
      sessions = sessions.filter((session) => session.userId !== userId);
    },
  };
}
