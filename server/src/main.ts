// Entry point of `npm start`: the HTTP API, periodic maintenance and one supervised worker process.
import { createAccountService } from "./account/account.service";
import { createAuthService } from "./auth/auth.service";
import { createBackupService } from "./backup/backup.service";
import { bestCutsRoutes } from "./bestcuts/best-cuts.routes";
import { readServerConfig } from "./config";
import { pingDatabase } from "./db/database";
import { createApi } from "./http/api";
import { listenForJobEnds } from "./jobs/job-events";
import { createJobService } from "./jobs/jobs.service";
import { createSmtpMailer } from "./mail/smtp-mailer";
import { startMaintenance } from "./process/maintenance";
import { openResources } from "./process/resources";
import { runService } from "./process/run-service";
import { startSupervisedWorker } from "./process/worker-supervisor";
import { assertFfmpegAvailable } from "./render/ffmpeg";

await runService("The Kilosnap server", async () => {
  const config = readServerConfig(process.env);
  const hasWorker = config.WORKER_CONCURRENCY > 0;
  if (hasWorker) await assertFfmpegAvailable();

  const resources = await openResources(config);
  const { database, logger } = resources;
  const jobEnds = listenForJobEnds(resources);
  const mailer = createSmtpMailer(config.SMTP_URL, config.MAIL_FROM);
  const api = await createApi(config, logger, {
    auth: createAuthService(resources, mailer, config.AUTH_SECRET),
    account: createAccountService(resources, config.AUTH_SECRET),
    jobs: createJobService(resources, jobEnds),
    backup: createBackupService(resources, config.BACKUP_QUOTA_BYTES),
    bestCutsRoutes,
    checkHealth: () => pingDatabase(database),
  });

  const stopWorker = hasWorker ? await startSupervisedWorker(config.WORKER_NICENESS, logger) : undefined;
  const stopMaintenance = startMaintenance(resources);
  const url = await api.listen({ port: config.PORT, host: config.HOST });
  logger.info({ url }, "API ready");

  return async () => {
    await Promise.all([api.close(), stopWorker?.(), stopMaintenance()]);
    await jobEnds.stop();
    await database.destroy();
  };
});
