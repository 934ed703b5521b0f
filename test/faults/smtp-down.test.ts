// Sign-in while the mail server is down.
import { SIGN_IN_LIMITS } from "@kilosnap/core/api/auth";
import { expect, it, onTestFinished } from "vitest";
import { createTestEmail, requestCode, signIn, verifyCode } from "../../dev/backend/api-client";
import { startMailbox } from "../../dev/mailbox/mailbox";
import { startSharedBackend, waitUntil, WITHOUT_WORKER } from "../server/support/backend";
import { getOutcome, getOutcomes } from "../server/support/fixtures";

const backend = await startSharedBackend(WITHOUT_WORKER);
const earlierEmail = createTestEmail();
const earlierCode = await requestCode(backend, earlierEmail);
await backend.mailbox.stop();

it("answers mail_unavailable, and logs the failure without the address", async () => {
  expect(await getOutcome(requestCode(backend, createTestEmail()))).toBe("503 mail_unavailable");
  await waitUntil(() => expect(backend.server.getOutput()).toContain("mail_unavailable"));
  expect(backend.server.getOutput()).not.toContain("@example.com");
});

it("keeps an earlier code valid when a resend fails", async () => {
  await getOutcome(requestCode(backend, earlierEmail));
  expect(await getOutcome(verifyCode(backend, earlierEmail, earlierCode))).toBe("ok");
});

it("signs in once mail is back, without counting the failed requests", async () => {
  const email = createTestEmail();
  await getOutcomes(SIGN_IN_LIMITS.maxCodesPerHour, () => requestCode(backend, email));

  const mailbox = await startMailbox(Number(new URL(backend.mailbox.smtpUrl).port));
  onTestFinished(() => mailbox.stop());
  expect(await getOutcome(signIn({ url: backend.url, mailbox }, email))).toBe("ok");
});
