// The HTTP contract, run against the real server and against the in-memory backend.
import { afterAll, describe } from "vitest";
import { startFakeBackend } from "../../dev/backend/fake/fake-backend";
import { startSharedBackend } from "../server/support/backend";
import { describeAuthContract } from "./auth.contract";
import { describeBackupContract } from "./backup.contract";
import { describeBestCutsContract } from "./best-cuts.contract";
import { describeJobsContract } from "./jobs.contract";
import { describeProtocolContract } from "./protocol.contract";

const realBackend = await startSharedBackend();
const fakeBackend = await startFakeBackend(realBackend.mailbox);
afterAll(() => fakeBackend.stop());

describe.each([
  ["real server", realBackend.url],
  ["in-memory backend", fakeBackend.url],
])("%s", (_name, url) => {
  const backend = { url, mailbox: realBackend.mailbox };
  describeProtocolContract(backend);
  describeAuthContract(backend);
  describeJobsContract(backend);
  describeBestCutsContract(backend);
  describeBackupContract(backend);
});
