// The contract of the backup routes.
import { beforeEach, describe, expect, it } from "vitest";
import { signIn, type ApiClient, type BackendAddress } from "../../dev/backend/api-client";
import {
  backUpProject,
  createMediaFile,
  createVersion,
  getOutcome,
  listRevisions,
} from "../server/support/fixtures";

const photo = createMediaFile();
const output = createMediaFile();

export function describeBackupContract(backend: BackendAddress): void {
  describe("backup", () => {
    let client: ApiClient;
    beforeEach(async () => {
      client = await signIn(backend);
      await backUpProject(client, "project", 5, [photo]);
    });

    it("lists a complete version", async () => {
      expect(await client.listProjects()).toEqual([{ remoteId: "project", ...createVersion(5, [photo]) }]);
    });

    it("returns media byte for byte", async () => {
      expect(await client.downloadProjectMedia("project", photo.sha256)).toEqual(photo.content);
    });

    it("returns any document and time offset unchanged", async () => {
      const document = {
        title: "한강 🏃 '); drop table users; -- \u0000 \ud83c",
        nested: [{ x: 0.1 }, null],
      };
      const version = { updatedAt: "2027-02-01T07:00:00+09:00", document, media: [] };
      await client.putProject("project", version);
      expect(await client.listProjects()).toEqual([{ remoteId: "project", ...version }]);
    });

    it("asks only for media that the account lacks, once each", async () => {
      expect(await client.putProject("other", createVersion(1, [photo, output, output]))).toEqual([
        output.sha256,
      ]);
    });

    it("does not list a new project until its media has arrived", async () => {
      await client.putProject("other", createVersion(1, [output]));
      expect(await listRevisions(client)).toEqual([5]);
    });

    it("keeps the previous version and its media while a newer one is incomplete", async () => {
      await client.putProject("project", createVersion(6, [output]));
      expect(await listRevisions(client)).toEqual([5]);
      expect(await getOutcome(client.downloadProjectMedia("project", photo.sha256))).toBe("ok");
    });

    it("replaces the previous version and its media once the newer one is complete", async () => {
      await backUpProject(client, "project", 6, [output]);
      expect(await listRevisions(client)).toEqual([6]);
      expect(await client.putProject("other", createVersion(1, [photo]))).toEqual([photo.sha256]);
    });

    it("completes every project that waits for the same file", async () => {
      await client.putProject("other", createVersion(1, [output]));
      await backUpProject(client, "project", 6, [output]);
      expect(await listRevisions(client)).toEqual([6, 1]);
    });

    it("refuses an older version with a conflict", async () => {
      expect(await getOutcome(client.putProject("project", createVersion(4)))).toBe("409 conflict");
      expect(await listRevisions(client)).toEqual([5]);
    });

    it("compares updatedAt as an instant, whatever its offset", async () => {
      const earlierVersion = { ...createVersion(6), updatedAt: "2027-01-03T15:00:00+09:00" };
      expect(await getOutcome(client.putProject("project", earlierVersion))).toBe("409 conflict");
    });

    it("accepts a repeated version with an equal updatedAt", async () => {
      expect(await client.putProject("project", createVersion(5, [photo]))).toEqual([]);
      expect(await listRevisions(client)).toEqual([5]);
    });

    it("lets the newest version win when two devices upload at once", async () => {
      await client.putProject("project", createVersion(7, [output]));
      await backUpProject(client, "project", 6, [photo]);
      expect(await listRevisions(client)).toEqual([6]);
      await client.uploadProjectMedia("project", output.sha256, output.content);
      expect(await listRevisions(client)).toEqual([7]);
    });

    it("refuses a file that does not match its checksum", async () => {
      await client.putProject("project", createVersion(6, [output]));
      const upload = client.uploadProjectMedia("project", output.sha256, output.content.subarray(1));
      expect(await getOutcome(upload)).toBe("400 checksum_mismatch");
      expect(await listRevisions(client)).toEqual([5]);
    });

    it("accepts a repeated file", async () => {
      expect(await getOutcome(client.uploadProjectMedia("project", photo.sha256, photo.content))).toBe("ok");
    });

    it("refuses a file that no version lists", async () => {
      const upload = client.uploadProjectMedia("project", output.sha256, output.content);
      expect(await getOutcome(upload)).toBe("404 not_found");
    });

    it("keeps a shared file when one of its projects is deleted", async () => {
      await backUpProject(client, "other", 1, [photo]);
      await client.sendRequest("DELETE", "/projects/project");
      expect(await listRevisions(client)).toEqual([1]);
      expect(await client.downloadProjectMedia("other", photo.sha256)).toEqual(photo.content);
    });

    it("deletes every project at once", async () => {
      await client.sendRequest("DELETE", "/projects");
      expect(await client.listProjects()).toEqual([]);
    });

    it.each([
      ["GET", `/projects/project/media/${photo.sha256}`],
      ["PUT", `/projects/project/media/${photo.sha256}`],
      ["DELETE", "/projects/project"],
    ])("answers another user's %s with 404", async (method, route) => {
      const otherUser = await signIn(backend);
      expect(await getOutcome(otherUser.sendRequest(method, route))).toBe("404 not_found");
    });

    it("does not hand a file to another user who lists its checksum", async () => {
      const otherUser = await signIn(backend);
      expect(await otherUser.putProject("project", createVersion(9, [photo]))).toEqual([photo.sha256]);
      expect(await getOutcome(otherUser.downloadProjectMedia("project", photo.sha256))).toBe("404 not_found");
    });

    it("is unaffected by another user's writes to the same remoteId", async () => {
      const otherUser = await signIn(backend);
      await otherUser.putProject("project", createVersion(9));
      await otherUser.sendRequest("DELETE", "/projects");
      expect(await listRevisions(client)).toEqual([5]);
    });
  });
}
