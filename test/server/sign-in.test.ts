// Sign-in on the real server: expiry, limits per address, and what is stored and logged.
import { SIGN_IN_LIMITS } from "@kilosnap/core/api/auth";
import { beforeEach, expect, it } from "vitest";
import { createTestEmail, requestCode, signIn, verifyCode } from "../../dev/backend/api-client";
import { runQuery } from "../../dev/backend/postgres";
import { dumpRows, startSharedBackend, waitUntil, WITHOUT_WORKER } from "./support/backend";
import { getOutcome, getOutcomes, getWrongCode } from "./support/fixtures";

const backend = await startSharedBackend(WITHOUT_WORKER);

let email: string;
beforeEach(() => {
  email = createTestEmail();
});

/** Moves every sign-in deadline back by the PostgreSQL interval `duration`. */
async function advanceTime(duration: string): Promise<void> {
  const statements = [
    "update sign_ins set code_expires_at = code_expires_at - $1::interval, window_ends_at = window_ends_at - $1::interval",
    "update sessions set expires_at = expires_at - $1::interval",
  ];
  for (const statement of statements) await runQuery(backend.databaseUrl, statement, [duration]);
}

/** Asks for a code, enters a wrong one `failureCount` times, and resolves to the right code. */
async function failSignIn(failureCount: number): Promise<string> {
  const code = await requestCode(backend, email);
  await getOutcomes(failureCount, () => verifyCode(backend, email, getWrongCode(code)));
  return code;
}

it.each([
  ["9 minutes", "ok"],
  ["10 minutes", "400 invalid_code"],
])("answers a code that is %s old with %s", async (age, expected) => {
  const code = await requestCode(backend, email);
  await advanceTime(age);
  expect(await getOutcome(verifyCode(backend, email, code))).toBe(expected);
});

it("refuses a token after the session's lifetime", async () => {
  const client = await signIn(backend);
  await advanceTime(`${SIGN_IN_LIMITS.sessionLifetimeDays * 24} hours`);
  expect(await getOutcome(client.listProjects())).toBe("401 unauthorized");
});

it("gives a new code tries of its own", async () => {
  await failSignIn(SIGN_IN_LIMITS.maxFailuresPerCode);
  expect(await getOutcome(verifyCode(backend, email, await failSignIn(1)))).toBe("ok");
});

it("counts wrong tries per address across resends", async () => {
  await failSignIn(4);
  await failSignIn(4);
  const code = await failSignIn(SIGN_IN_LIMITS.maxFailuresPerHour - 8);
  expect(await getOutcome(verifyCode(backend, email, code))).toBe("400 invalid_code");
  expect(await getOutcome(requestCode(backend, email))).toBe("429 rate_limited");
});

it("limits the mails to one address, even when the requests arrive at once", async () => {
  await getOutcomes(SIGN_IN_LIMITS.maxCodesPerHour + 3, () => requestCode(backend, email));
  const messages = backend.mailbox.listMessages().filter((message) => message.to === email);
  expect(messages).toHaveLength(SIGN_IN_LIMITS.maxCodesPerHour);
});

it("lifts an address's limit after an hour", async () => {
  await getOutcomes(SIGN_IN_LIMITS.maxCodesPerHour, () => requestCode(backend, email));
  await advanceTime("1 hour");
  expect(await getOutcome(signIn(backend, email))).toBe("ok");
});

it("stores neither the code nor the address of a sign-in under way", async () => {
  const code = await requestCode(backend, email);
  const fields = (await dumpRows(backend)).flatMap((row) => row.split(/[(,)]/));
  expect(fields).not.toContain(code);
  expect(fields).not.toContain(email);
});

it("does not store the token", async () => {
  const { session } = await signIn(backend);
  expect((await dumpRows(backend)).join()).not.toContain(session.token);
});

it("deletes expired sign-ins and sessions", async () => {
  await signIn(backend);
  await requestCode(backend, email);
  await advanceTime("1 year");
  await waitUntil(async () => expect((await dumpRows(backend)).join()).not.toMatch(/sessions|sign_ins/));
});

it("logs no code, token or address", async () => {
  const code = await requestCode(backend, email);
  const client = await verifyCode(backend, email, code);
  await client.sendRequest("DELETE", "/auth/token");
  await waitUntil(() => expect(backend.server.getOutput()).toContain("/auth/token"));

  const requestLog = backend.server.getOutput().split("API ready")[1];
  expect(requestLog).not.toMatch(new RegExp(`(?<![\\d.]|"pid":)${code}(?!\\d)`));
  for (const secret of [client.session.token, "@example.com", "127.0.0.1"]) {
    expect(requestLog).not.toContain(secret);
  }
});
