import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import type { ErrorReporter } from '../../services';

const TASK_NAME = 'background-refresh';
const MINIMUM_INTERVAL_MINUTES = 6 * 60;

/** Call it while the entry module loads: the system runs the task without rendering the app. */
export function registerBackgroundTask(
  runTask: () => Promise<unknown>,
  errorReporter: ErrorReporter,
): void {
  defineTask(TASK_NAME, async () => {
    try {
      await runTask();
      return BackgroundTaskResult.Success;
    } catch (error) {
      errorReporter.reportError(error);
      return BackgroundTaskResult.Failed;
    }
  });
  registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }).catch(
    (error: unknown) => errorReporter.reportError(error),
  );
}
