// Lets the system run the app's background work now and then.
import { BackgroundTaskResult, registerTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";

const TASK_NAME = "kilosnap-background-work";
/** The shortest interval that Android allows; iOS treats it as a lower bound. */
const MINIMUM_INTERVAL_MINUTES = 15;

/** Call it while the entry module loads: a background launch mounts no component. */
export function registerBackgroundTask(runWork: () => Promise<void>): void {
  defineTask(TASK_NAME, async () => {
    try {
      await runWork();
      return BackgroundTaskResult.Success;
    } catch (error) {
      console.warn(error);
      return BackgroundTaskResult.Failed;
    }
  });
  registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }).catch(console.warn);
}
