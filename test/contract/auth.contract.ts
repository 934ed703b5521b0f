// The contract of sign-in, sign-out and account deletion.
import { describe, expect, it } from "vitest";
import {
  createTestEmail,
  requestCode,
  sendRequest,
  signIn,
  verifyCode,
  type BackendAddress,
} from "../../dev/backend/api-client";
import { createVersion, getOutcome, getOutcomes, getWrongCode } from "../server/support/fixtures";

export function describeAuthContract(backend: BackendAddress): void {
  async function startSignIn() {
    const email = createTestEmail();
    return { email, code: await requestCode(backend, email) };
  }

  describe("sign-in", () => {
    it("exchanges the mailed code for a working token", async () => {
      const client = await signIn(backend);
      expect(await client.listProjects()).toEqual([]);
    });

    it("ignores case and spaces in the address", async () => {
      const email = createTestEmail();
      const firstDevice = await signIn(backend, email);
      const secondDevice = await verifyCode(
        backend,
        ` ${email.toUpperCase()} `,
        await requestCode(backend, email),
      );
      expect(secondDevice.session.userId).toBe(firstDevice.session.userId);
    });

    it("accepts a code pasted with spaces", async () => {
      const { email, code } = await startSignIn();
      expect(await getOutcome(verifyCode(backend, email, `${code.slice(0, 3)} ${code.slice(3)}\n`))).toBe(
        "ok",
      );
    });

    it.each(["runner", "a@example.com, b@example.com", "a@example.com\r\nBcc: b@example.com"])(
      "refuses %j as an address",
      async (email) => {
        const request = sendRequest(backend.url, "POST", "/auth/code", { json: { email } });
        expect(await getOutcome(request)).toBe("400 invalid_request");
      },
    );

    it("refuses a code for an address that asked for none", async () => {
      const { code } = await startSignIn();
      expect(await getOutcome(verifyCode(backend, createTestEmail(), code))).toBe("400 invalid_code");
    });

    it("accepts a code once, even when it arrives several times at once", async () => {
      const { email, code } = await startSignIn();
      const outcomes = await getOutcomes(5, () => verifyCode(backend, email, code));
      expect(outcomes.filter((outcome) => outcome === "ok")).toHaveLength(1);
    });

    it.each([
      [4, "ok"],
      [5, "400 invalid_code"],
    ])("after %i wrong tries at once, answers the right code with %s", async (wrongCount, expected) => {
      const { email, code } = await startSignIn();
      await getOutcomes(wrongCount, () => verifyCode(backend, email, getWrongCode(code)));
      expect(await getOutcome(verifyCode(backend, email, code))).toBe(expected);
    });

    it("ends only the signed-out device's token", async () => {
      const email = createTestEmail();
      const [phone, tablet] = [await signIn(backend, email), await signIn(backend, email)];
      await phone.sendRequest("DELETE", "/auth/token");
      expect(await getOutcome(phone.listProjects())).toBe("401 unauthorized");
      expect(await getOutcome(tablet.listProjects())).toBe("ok");
    });
  });

  describe("account deletion", () => {
    it("ends the tokens of the account's other devices", async () => {
      const email = createTestEmail();
      const otherDevice = await signIn(backend, email);
      await (await signIn(backend, email)).sendRequest("DELETE", "/account");
      expect(await getOutcome(otherDevice.listProjects())).toBe("401 unauthorized");
    });

    it("gives the same address an empty account afterwards", async () => {
      const email = createTestEmail();
      const client = await signIn(backend, email);
      await client.putProject("project", createVersion(1));
      await client.sendRequest("DELETE", "/account");
      expect(await (await signIn(backend, email)).listProjects()).toEqual([]);
    });
  });
}
