import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

/** The shortest interval that Android allows. iOS picks its own times. */
const INTERVAL_MINUTES = 15;

/** Call it while the module loads: the system may start the app for the task alone, with no screen. */
export function defineBackgroundTask(name: string, run: () => Promise<void>): (enabled: boolean) => Promise<void> {
  const { Success, Failed } = BackgroundTask.BackgroundTaskResult;
  TaskManager.defineTask(name, () => run().then(() => Success, () => Failed));
  return enabled => (enabled
    ? BackgroundTask.registerTaskAsync(name, { minimumInterval: INTERVAL_MINUTES })
    : BackgroundTask.unregisterTaskAsync(name));
}
