import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK = 'secops.check';
const INTERVAL_MINUTES = 15;

/** The system's periodic task. The interval is a minimum: iOS often waits far longer. */
export const scheduler = {
  available: true,
  define: (work) =>
    defineTask(TASK, () =>
      work().then(
        () => BackgroundTaskResult.Success,
        () => BackgroundTaskResult.Failed,
      ),
    ),
  schedule: () => registerTaskAsync(TASK, { minimumInterval: INTERVAL_MINUTES }),
  cancel: () => unregisterTaskAsync(TASK),
};
