import { beforeEach, expect, jest, test } from "@jest/globals";
import { deleteOrphanedToken, signOut } from "../../src/services/auth/auth.service";
import { createHttpClient } from "../../src/services/http/http.client";
import { accountStore, getSignedInAccount } from "../../src/store/auth.store";

const ACCOUNT = { userId: "first", email: "first@example.com", isExpired: false };
const UNAUTHORIZED_REPLY = { status: 401, body: '{"code":"unauthorized","message":"Token expired"}' };

const tokenStore = {
  readToken: jest.fn(async () => "secret"),
  writeToken: jest.fn(),
  deleteToken: jest.fn(),
};
const { sendRequest } = createHttpClient("https://api.example.com/v1/", tokenStore);

beforeEach(async () => {
  tokenStore.deleteToken.mockClear();
  await accountStore.saveValue(ACCOUNT);
});

test("a request carries the bearer token and keeps the base URL's path", async () => {
  const transport = jest.fn(async () => ({ status: 204, body: "" }));
  await sendRequest("/projects", transport);

  expect(transport).toHaveBeenCalledWith({
    url: "https://api.example.com/v1/projects",
    headers: { Authorization: "Bearer secret" },
  });
});

test("a refused token ends the session", async () => {
  await expect(sendRequest("/projects", async () => UNAUTHORIZED_REPLY)).rejects.toMatchObject({
    code: "unauthorized",
  });

  expect(getSignedInAccount()).toBeNull();
});

test("a captive portal's 401 does not end the session", async () => {
  await sendRequest("/projects", async () => ({ status: 401, body: "<html>" })).catch(() => undefined);

  expect(getSignedInAccount()).toEqual(ACCOUNT);
});

test("a late 401 for an earlier session does not end the current one", async () => {
  const nextAccount = { ...ACCOUNT, userId: "second" };
  async function replyAfterNextSignIn() {
    await accountStore.saveValue(nextAccount);
    return UNAUTHORIZED_REPLY;
  }
  await sendRequest("/projects", replyAfterNextSignIn).catch(() => undefined);

  expect(getSignedInAccount()).toEqual(nextAccount);
});

test("sign-out deletes the token even when the backend is unreachable", async () => {
  jest.spyOn(console, "warn").mockImplementationOnce(() => undefined);
  await signOut({ backend: { revokeToken: () => Promise.reject(new Error("offline")) }, tokenStore });

  expect(getSignedInAccount()).toBeNull();
  expect(tokenStore.deleteToken).toHaveBeenCalledTimes(1);
});

test("a token that survived a reinstall is deleted", async () => {
  await accountStore.saveValue(null);
  await deleteOrphanedToken(tokenStore);

  expect(tokenStore.deleteToken).toHaveBeenCalledTimes(1);
});
