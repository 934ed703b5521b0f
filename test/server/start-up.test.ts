// Start-up of the real processes: a missing prerequisite stops them with one line.
import { afterAll, expect, it } from "vitest";
import { createTemporaryDatabase } from "../../dev/backend/postgres";
import {
  createLocalSettings,
  startServerProcess,
  type ServerSettings,
} from "../../dev/backend/server-process";
import { startMailbox } from "../../dev/mailbox/mailbox";
import { createTestDirectory } from "../../server/test/support/directory";
import { WITHOUT_WORKER } from "./support/backend";

const database = await createTemporaryDatabase();
const mailbox = await startMailbox();
const mediaDirectory = createTestDirectory();
afterAll(() => Promise.all([database.drop(), mailbox.stop()]));

const validSettings = {
  ...createLocalSettings(mailbox.smtpUrl),
  DATABASE_URL: database.url,
  MEDIA_DIR: mediaDirectory,
};

it.each<[string, ServerSettings, string]>([
  ["a missing setting", { SMTP_URL: "" }, "SMTP_URL is not set"],
  ["a missing ffmpeg", { PATH: mediaDirectory }, "ffmpeg and ffprobe must be on PATH"],
  [
    "a missing database",
    { DATABASE_URL: database.url.replace(database.name, `${database.name}_x`) },
    "DATABASE_URL",
  ],
  ["a MEDIA_DIR that is a file", { MEDIA_DIR: import.meta.filename }, "is not a writable directory"],
])("stops with one line on %s", async (_name, settings, expectedText) => {
  const output = await startServerProcess("main", { ...validSettings, ...settings }).then(
    (server) => server.stop().then(() => "started"),
    (error: Error) => error.message,
  );
  expect(output.split("\n")).toEqual([expect.stringContaining(expectedText)]);
});

it("migrates a new database when the server and a worker start at once", async () => {
  const processes = await Promise.all([
    startServerProcess("main", { ...validSettings, ...WITHOUT_WORKER }),
    startServerProcess("worker", validSettings),
  ]);
  expect(await Promise.all(processes.map((serverProcess) => serverProcess.stop()))).toEqual([0, 0]);
});
