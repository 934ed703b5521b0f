// The contract of the job routes.
import { randomUUID } from "node:crypto";
import { MAX_OPEN_JOBS_PER_USER } from "@kilosnap/core/api/jobs";
import { beforeEach, describe, expect, it } from "vitest";
import { signIn, type ApiClient, type BackendAddress } from "../../dev/backend/api-client";
import { createJobInput, createKmSplitsInput, getOutcome, getOutcomes } from "../server/support/fixtures";
import { renderTestJob, testClip } from "../server/support/test-clip";

export function describeJobsContract(backend: BackendAddress): void {
  describe("jobs", () => {
    let client: ApiClient;
    beforeEach(async () => {
      client = await signIn(backend);
    });

    it("stays in uploading and lists the files that have not arrived", async () => {
      const jobId = await client.submitJob(createJobInput(["a", "b", "c"]), { b: testClip });
      expect(await client.getJob(jobId)).toMatchObject({
        kind: "free",
        state: "uploading",
        missing: ["a", "c"],
        errorCode: null,
        resultUrl: null,
      });
    });

    it("finishes once the last file has arrived", async () => {
      expect(await renderTestJob(client)).toMatchObject({
        state: "done",
        progress: 100,
        missing: [],
        scenes: [{ assetId: "clip", startMs: 0 }],
      });
    });

    it("orders KM Splits scenes by kmSlot", async () => {
      const request = createKmSplitsInput(2);
      const clips = request.clips.toReversed().map((clip, order) => ({ ...clip, order }));
      const jobId = await client.submitJob({ ...request, clips }, { km2: testClip, km1: testClip });
      const { scenes } = await client.waitForJob(jobId);
      expect(scenes.map((scene) => scene.assetId)).toEqual(["km1", "km2"]);
    });

    it("refuses KM Splits with an empty km, and names it", async () => {
      const request = createKmSplitsInput(3);
      const clips = request.clips.filter((clip) => clip.kmSlot !== 2);
      await expect(client.createJob({ ...request, clips })).rejects.toThrow(
        "400 invalid_request: Km 2 has no clip.",
      );
    });

    it("treats an asset id as text", async () => {
      const assetId = "ph://9F98-3DBA/L0/001 ../../$(x) 'é' %41&y=1";
      const jobId = await client.submitJob(createJobInput([assetId]), { [assetId]: testClip });
      expect(await client.waitForJob(jobId)).toMatchObject({ state: "done", scenes: [{ assetId }] });
    });

    it("accepts the same file several times at once", async () => {
      const jobId = await client.createJob(createJobInput());
      const outcomes = await getOutcomes(3, () => client.uploadJobMedia(jobId, "clip", testClip));
      expect(outcomes).toEqual(["ok", "ok", "ok"]);
      expect((await client.waitForJob(jobId)).scenes).toHaveLength(1);
    });

    it("accepts a file repeated after the job is done", async () => {
      const status = await renderTestJob(client);
      await client.uploadJobMedia(status.id, "clip", testClip);
      expect(await client.getJob(status.id)).toEqual(status);
    });

    it.each(["video/quicktime", "application/json"])("accepts a file sent as %s", async (contentType) => {
      const jobId = await client.createJob(createJobInput(["a", "b"]));
      const body = new Blob([new Uint8Array(testClip)], { type: contentType });
      await client.sendRequest("PUT", `/jobs/${jobId}/media?assetId=a`, { body });
      expect((await client.getJob(jobId)).missing).toEqual(["b"]);
    });

    it("refuses a file that the job does not list", async () => {
      const jobId = await client.createJob(createJobInput());
      expect(await getOutcome(client.uploadJobMedia(jobId, "other", testClip))).toBe("404 not_found");
    });

    it("returns the current status when the wait runs out", async () => {
      const jobId = await client.createJob(createJobInput());
      expect((await client.waitForJob(jobId, 0.2)).state).toBe("uploading");
    });

    it("serves a byte range of the MP4", async () => {
      const { resultUrl } = await renderTestJob(client);
      const response = await client.sendRequest("GET", String(resultUrl), {
        headers: { range: "bytes=4-7" },
      });
      expect([response.status, response.headers.get("content-type")]).toEqual([206, "video/mp4"]);
      expect(await response.text()).toBe("ftyp");
    });

    it("keeps the result when a finished job is deleted", async () => {
      const status = await renderTestJob(client);
      await client.sendRequest("DELETE", `/jobs/${status.id}`);
      expect(await client.getJob(status.id)).toEqual(status);
    });

    it("stays done, without a result, once the result is deleted", async () => {
      const { id } = await renderTestJob(client);
      await client.sendRequest("DELETE", `/jobs/${id}/result`);
      expect(await client.getJob(id)).toMatchObject({ state: "done", resultUrl: null });
      expect(await getOutcome(client.sendRequest("GET", `/jobs/${id}/result`))).toBe("404 not_found");
    });

    it("ends a held request when the job is cancelled", async () => {
      const jobId = await client.createJob(createJobInput());
      const [status] = await Promise.all([
        client.waitForJob(jobId),
        client.sendRequest("DELETE", `/jobs/${jobId}`),
      ]);
      expect(status).toMatchObject({ state: "failed", errorCode: "cancelled" });
    });

    it("refuses a file for a cancelled job", async () => {
      const jobId = await client.createJob(createJobInput());
      await client.sendRequest("DELETE", `/jobs/${jobId}`);
      expect(await getOutcome(client.uploadJobMedia(jobId, "clip", testClip))).toBe("409 conflict");
    });

    it("limits open jobs per user, even when they are created at once", async () => {
      const outcomes = await getOutcomes(MAX_OPEN_JOBS_PER_USER + 2, () =>
        client.createJob(createJobInput()),
      );
      expect(outcomes.filter((outcome) => outcome !== "ok")).toEqual([
        "429 too_many_jobs",
        "429 too_many_jobs",
      ]);
    });

    it("answers an unknown or malformed job id with 404", async () => {
      for (const jobId of [randomUUID(), "not-a-uuid"]) {
        expect(await getOutcome(client.getJob(jobId))).toBe("404 not_found");
      }
    });

    it("answers another user with 404 on every job route", async () => {
      const { id } = await renderTestJob(client);
      const otherUser = await signIn(backend);
      const operations = [
        ["GET", `/jobs/${id}`],
        ["GET", `/jobs/${id}?wait=5`],
        ["GET", `/jobs/${id}/result`],
        ["PUT", `/jobs/${id}/media?assetId=clip`],
        ["DELETE", `/jobs/${id}`],
        ["DELETE", `/jobs/${id}/result`],
      ] as const;
      for (const [method, route] of operations) {
        expect(await getOutcome(otherUser.sendRequest(method, route)), `${method} ${route}`).toBe(
          "404 not_found",
        );
      }
    });
  });
}
