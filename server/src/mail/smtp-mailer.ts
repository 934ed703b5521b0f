// Sends mail through the SMTP server at SMTP_URL.
import { createTransport } from "nodemailer";
import type { Mailer } from "./mailer";

// Below the app's 15 s request timeout, so that the runner sees the cause.
const SMTP_TIMEOUT_MS = 10_000;

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  // nodemailer ignores other options beside a URL, so defaults go into its query.
  const url = new URL(smtpUrl);
  for (const option of ["dnsTimeout", "connectionTimeout", "greetingTimeout", "socketTimeout"]) {
    if (!url.searchParams.has(option)) url.searchParams.set(option, String(SMTP_TIMEOUT_MS));
  }
  const transport = createTransport(url.href, { from });
  return {
    async sendMail(message) {
      await transport.sendMail(message);
    },
  };
}
