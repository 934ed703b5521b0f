// What holds for every route: health, the OpenAPI document, authentication and the error shape.
import { describe, expect, it } from "vitest";
import { z } from "zod";
import { sendRequest, signIn, type BackendAddress } from "../../dev/backend/api-client";
import { getOutcome } from "../server/support/fixtures";

const openApiSchema = z.object({ paths: z.record(z.string(), z.record(z.string(), z.unknown())) });
const JSON_HEADERS = { "content-type": "application/json" };

export function describeProtocolContract(backend: BackendAddress): void {
  async function listDocumentedOperations() {
    const response = await sendRequest(backend.url, "GET", "/openapi.json");
    return Object.entries(openApiSchema.parse(await response.json()).paths).flatMap(([route, methods]) =>
      Object.keys(methods).map((method) => ({ method: method.toUpperCase(), route })),
    );
  }

  describe("protocol", () => {
    it("answers the health check with 204", async () => {
      expect((await sendRequest(backend.url, "GET", "/health")).status).toBe(204);
    });

    it("describes the job routes in the OpenAPI document", async () => {
      expect(await listDocumentedOperations()).toContainEqual({ method: "PUT", route: "/jobs/{id}/media" });
    });

    it("requires a token on every documented route but health and sign-in", async () => {
      const openRoutes = [];
      for (const { method, route } of await listDocumentedOperations()) {
        const outcome = await getOutcome(sendRequest(backend.url, method, route));
        if (outcome !== "401 unauthorized") openRoutes.push(route);
      }
      expect(openRoutes).toEqual(["/health", "/auth/code", "/auth/verify"]);
    });

    it("answers an unknown route with not_found", async () => {
      expect(await getOutcome(sendRequest(backend.url, "GET", "/reels"))).toBe("404 not_found");
    });

    it("answers a malformed URL with invalid_request", async () => {
      expect(await getOutcome(sendRequest(backend.url, "GET", "/jobs/%E0%A4%A"))).toBe("400 invalid_request");
    });

    it("answers malformed JSON with invalid_request", async () => {
      const request = sendRequest(backend.url, "POST", "/auth/code", {
        headers: JSON_HEADERS,
        body: '{"email":',
      });
      expect(await getOutcome(request)).toBe("400 invalid_request");
    });

    it("accepts a JSON content type on a DELETE without a body", async () => {
      const client = await signIn(backend);
      expect((await client.sendRequest("DELETE", "/projects", { headers: JSON_HEADERS })).status).toBe(204);
    });
  });
}
