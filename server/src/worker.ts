// Entry point of `npm run worker`, and of the worker process that `npm start` supervises.
import { readWorkerConfig } from "./config";
import { startRenderPool } from "./jobs/render-pool";
import { openResources } from "./process/resources";
import { runService } from "./process/run-service";
import { assertFfmpegAvailable, setFfmpegStallTimeout } from "./render/ffmpeg";

await runService("The Kilosnap worker", async () => {
  const config = readWorkerConfig(process.env);
  await assertFfmpegAvailable();
  setFfmpegStallTimeout(config.FFMPEG_STALL_SECONDS * 1000);

  const resources = await openResources(config);
  const stopRenderPool = startRenderPool(resources, config.WORKER_CONCURRENCY);
  resources.logger.info({ concurrency: config.WORKER_CONCURRENCY }, "Worker ready");
  if (process.connected) process.send?.("ready");

  return async () => {
    await stopRenderPool();
    await resources.database.destroy();
  };
});
