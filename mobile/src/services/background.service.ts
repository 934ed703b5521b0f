// What the system's periodic background task does. It may run without any screen.
import type { Adapters } from "./adapters/adapters.types";
import { syncBackup } from "./backup/backup.service";
import { syncHealthRuns } from "./health/health-sync.service";
import { reconcileJobs } from "./jobs/job.service";
import { initializeApp } from "./startup.service";

export async function runBackgroundWork(adapters: Adapters): Promise<void> {
  await initializeApp(adapters);
  // A locked phone refuses health reads, which must not stop the other tasks.
  const tasks = [reconcileJobs(adapters), syncHealthRuns(adapters), syncBackup(adapters)];
  await Promise.all(tasks.map((task) => task.catch(console.warn)));
}
