// Requests and replies of the sign-in routes.
import { z } from "zod";
import { timestampSchema } from "../runs/run";

export const SIGN_IN_CODE_LENGTH = 6;

export const SIGN_IN_LIMITS = {
  codeLifetimeMinutes: 10,
  maxFailuresPerCode: 5,
  /** The two hourly limits are per address; a new code resets neither. */
  maxCodesPerHour: 5,
  maxFailuresPerHour: 10,
  sessionLifetimeDays: 90,
} as const;

export const emailSchema = z
  .string()
  .overwrite((email) => email.replace(/\s/g, "").toLowerCase())
  .pipe(z.email({ pattern: z.regexes.email }).max(254));

export const signInCodeSchema = z
  .string()
  .overwrite((code) => code.normalize("NFKC").replace(/[\s-]/g, ""))
  .pipe(z.string().regex(/^\d+$/).length(SIGN_IN_CODE_LENGTH));

export const codeRequestSchema = z.object({ email: emailSchema });

export const verifyRequestSchema = z.object({ email: emailSchema, code: signInCodeSchema });

export const sessionSchema = z.object({ token: z.string(), userId: z.string(), expiresAt: timestampSchema });
export type Session = z.infer<typeof sessionSchema>;
