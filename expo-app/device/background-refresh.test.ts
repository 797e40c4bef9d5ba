import { BackgroundTaskResult } from 'expo-background-task'
import { defineTask } from 'expo-task-manager'
import { NOW, createWidgetPhone } from '@/test/widget-builders'
import { registerBackgroundRefresh } from './background-refresh'

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }))
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: async () => {},
}))

let phone

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW })
  phone = await createWidgetPhone()
})

function runBackgroundTask() {
  registerBackgroundRefresh(phone.services)
  const [, executeTask] = defineTask.mock.lastCall
  return executeTask()
}

test("the task writes the server's new reading to the snapshot", async () => {
  phone.serveReading(150)
  await runBackgroundTask()
  expect(phone.widgetHost.readSnapshotText()).toContain('Very poor')
})

test('the task reloads the widgets while offline', async () => {
  await runBackgroundTask()
  expect(phone.widgetHost.reloadWidgets).toHaveBeenCalledTimes(1)
})

test('the task syncs the watches', async () => {
  const revalidate = jest.spyOn(phone.runtime.syncEngine, 'revalidate')
  await runBackgroundTask()
  expect(revalidate).toHaveBeenCalledTimes(1)
})

test('the task reports a failed reload to the system', async () => {
  jest.spyOn(console, 'warn').mockImplementation()
  phone.widgetHost.reloadWidgets.mockRejectedValue(new Error('Reload failed'))
  expect(await runBackgroundTask()).toBe(BackgroundTaskResult.Failed)
})
