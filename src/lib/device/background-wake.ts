import { BackgroundTaskResult, registerTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";

const TASK = "sync-reminders";
const EVERY_MINUTES = 15;

/** The system runs `work` now and then, when it chooses, and starts the app for it if need be. */
export function onBackgroundWake(work: () => Promise<void>) {
  defineTask(TASK, () => work().then(() => BackgroundTaskResult.Success));
  return registerTaskAsync(TASK, { minimumInterval: EVERY_MINUTES });
}
