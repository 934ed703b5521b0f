// The in-memory backend: the real routes over services that need no database, worker or models.
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { readHttpConfig } from "@kilosnap/server/config";
import { createApi } from "@kilosnap/server/http/api";
import { createSmtpMailer } from "@kilosnap/server/mail/smtp-mailer";
import { createLogger } from "@kilosnap/server/process/logger";
import type { Mailbox } from "../../mailbox/mailbox";
import { createLocalSettings } from "../server-process";
import { createFakeAuthService } from "./fake-auth";
import { createFakeBackupService } from "./fake-backup";
import { fakeBestCutsRoutes } from "./fake-best-cuts";
import { createFakeJobService } from "./fake-jobs";
import { generateSampleReel } from "./sample-reel";

export async function startFakeBackend(mailbox: Mailbox): Promise<{ url: string; stop(): Promise<void> }> {
  const sampleDirectory = await mkdtemp(path.join(tmpdir(), "kilosnap-fake-"));
  const sampleReelPath = path.join(sampleDirectory, "sample.mp4");
  await generateSampleReel(sampleReelPath);

  const settings = createLocalSettings(mailbox.smtpUrl);
  const config = readHttpConfig(settings);
  const auth = createFakeAuthService(createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM));
  const jobs = createFakeJobService(sampleReelPath);
  const backup = createFakeBackupService();
  const deleteAccount = async (userId: string) => {
    auth.deleteUser(userId);
    jobs.deleteAllJobs(userId);
    await backup.deleteAllProjects(userId);
  };

  const api = await createApi(config, createLogger("error"), {
    auth,
    jobs,
    backup,
    account: { deleteAccount },
    bestCutsRoutes: fakeBestCutsRoutes,
    checkHealth: () => Promise.resolve(),
  });
  return {
    url: await api.listen({ port: config.PORT, host: config.HOST }),
    async stop() {
      await api.close();
      await rm(sampleDirectory, { recursive: true, force: true });
    },
  };
}
