import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task'
import { defineTask } from 'expo-task-manager'
import { loadRuntime } from '@/lib/runtime'
import type { DataServices } from '@/lib/services'
import { refreshWidgets } from '@/widgets/publish'

const TASK_NAME = 'southerly.backgroundRefresh'

/** A lower bound. The system decides when the task runs, and iOS often defers it to the night. */
const MINIMUM_INTERVAL_MINUTES = 30

/**
 * Refreshes the widgets and sends queued watch changes while the app is closed. Call it at the top
 * level of the entry point, because the system runs the task without rendering the app.
 */
export function registerBackgroundRefresh(services: DataServices): void {
  defineTask(TASK_NAME, async () => {
    try {
      const runtime = await loadRuntime(services)
      await Promise.all([
        runtime.syncEngine.revalidate(),
        refreshWidgets(runtime, services.widgetHost),
      ])
      return BackgroundTaskResult.Success
    } catch (error) {
      console.warn(`Task ${TASK_NAME} failed`, error)
      return BackgroundTaskResult.Failed
    }
  })
  registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }).catch((error) =>
    console.warn(`Failed to register task ${TASK_NAME}`, error),
  )
}
