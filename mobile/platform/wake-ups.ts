import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

const TASK = 'lorrybook-send-outbox';
/** The shortest that either system allows. Both wait for a connection as well. */
const EVERY_MINUTES = 15;

/** Must run as the bundle loads: the system can start the app for this task alone. */
export function onWakeUp(work: () => Promise<void>): void {
  TaskManager.defineTask(TASK, () =>
    work().then(
      () => BackgroundTask.BackgroundTaskResult.Success,
      () => BackgroundTask.BackgroundTaskResult.Failed
    )
  );
}

/** Whether the system should wake the app now and then. It holds across restarts. */
export function wantWakeUps(wanted: boolean): Promise<void> {
  return wanted
    ? BackgroundTask.registerTaskAsync(TASK, { minimumInterval: EVERY_MINUTES })
    : BackgroundTask.unregisterTaskAsync(TASK);
}
