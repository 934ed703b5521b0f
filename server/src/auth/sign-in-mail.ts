// The mail that carries a sign-in code.
import { SIGN_IN_LIMITS } from "@kilosnap/core/api/auth";
import type { MailMessage } from "../mail/mailer";

export function composeSignInMail(email: string, code: string): MailMessage {
  const paragraphs = [
    `Your Kilosnap code is ${code}.`,
    `Enter it in the app within ${SIGN_IN_LIMITS.codeLifetimeMinutes} minutes. It works once.`,
    "If you didn't ask for a code, you can ignore this e-mail.",
  ];
  return { to: email, subject: "Your Kilosnap sign-in code", text: paragraphs.join("\n\n") };
}
