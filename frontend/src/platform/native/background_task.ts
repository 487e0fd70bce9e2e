import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task'
import { defineTask } from 'expo-task-manager'

const TASK_NAME = 'refresh-reminders'

/** The systems' minimum. They decide the actual interval, which on iOS is often a night. */
const MINIMUM_INTERVAL_MINUTES = 15

/** Call it at module scope: the system runs the task without mounting any component. */
export function registerBackgroundTask(runRefresh: () => Promise<void>): Promise<void> {
  defineTask(TASK_NAME, () =>
    runRefresh().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed
    )
  )
  return registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES })
}
