import { registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { registerBackgroundTask } from './background-task';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 'success', Failed: 'failed' },
  registerTaskAsync: jest.fn(async () => undefined),
}));

function registerTask(runTask) {
  const reportError = jest.fn();
  registerBackgroundTask(runTask, { reportError });
  const [taskName, executeTask] = defineTask.mock.lastCall;
  return { taskName, executeTask, reportError };
}

test('registers the task that it defines', () => {
  const { taskName } = registerTask(jest.fn());

  expect(registerTaskAsync).toHaveBeenLastCalledWith(taskName, { minimumInterval: 360 });
});

test('reports a failed run to the system and to the error reporter', async () => {
  const error = new Error('scheduling failed');
  const { executeTask, reportError } = registerTask(() => Promise.reject(error));

  expect(await executeTask()).toBe('failed');
  expect(reportError).toHaveBeenCalledWith(error);
});
