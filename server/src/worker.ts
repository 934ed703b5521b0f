// Entry point of `npm run worker`, and of the worker process that `npm start` supervises.
import { readWorkerConfig } from "./config";
import { startRenderQueue } from "./jobs/render-queue";
import { runRenderTask } from "./jobs/render-task";
import { openResources } from "./process/resources";
import { runService } from "./process/run-service";
import { assertFfmpegAvailable, setFfmpegStallTimeout } from "./render/ffmpeg";

await runService("The Kilosnap worker", async () => {
  const config = readWorkerConfig(process.env);
  await assertFfmpegAvailable();
  setFfmpegStallTimeout(config.FFMPEG_STALL_SECONDS * 1000);

  const resources = await openResources(config);
  const stopQueue = startRenderQueue(resources, config.WORKER_CONCURRENCY, (task, shutdownSignal) =>
    runRenderTask(resources, task, shutdownSignal),
  );
  resources.logger.info({ concurrency: config.WORKER_CONCURRENCY }, "Worker ready");
  if (process.connected) process.send?.("ready");

  return async () => {
    await stopQueue();
    await resources.database.destroy();
  };
});
