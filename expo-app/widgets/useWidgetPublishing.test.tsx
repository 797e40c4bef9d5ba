import { QueryClient, QueryClientProvider } from '@tanstack/react-query'
import { renderHook } from '@testing-library/react-native'
import { AppState } from 'react-native'
import { createResourceQuery } from '@/lib/api/queries'
import { createConditionsResource } from '@/lib/api/resources'
import { RuntimeContext } from '@/lib/contexts/RuntimeContext'
import { ServicesContext } from '@/lib/contexts/ServicesContext'
import { resetUserData, updatePlace } from '@/lib/storage/user-data-changes'
import { KATOOMBA, NOW, createWidgetPhone } from '@/test/widget-builders'
import { PUBLISH_DELAY_MS, useWidgetPublishing } from './useWidgetPublishing'

let phone
let queryClient

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW })
  AppState.currentState = 'active'
  phone = await createWidgetPhone()
  queryClient = new QueryClient()
  renderHook(useWidgetPublishing, {
    wrapper: ({ children }) => (
      <ServicesContext value={phone.services}>
        <RuntimeContext value={phone.runtime}>
          <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
        </RuntimeContext>
      </ServicesContext>
    ),
  })
})

function renamePlace(name) {
  return phone.runtime.userData.update((userData) =>
    updatePlace(userData, { ...KATOOMBA, name }, NOW),
  )
}

function fetchReading(pm25, radiusKm = 25) {
  phone.serveReading(pm25)
  return queryClient.fetchQuery(
    createResourceQuery(phone.runtime.api, createConditionsResource(KATOOMBA, radiusKm)),
  )
}

function moveToBackground() {
  AppState.currentState = 'background'
  const [, handleChange] = AppState.addEventListener.mock.lastCall
  handleChange('background')
}

test('nothing is written during the first render', () => {
  expect(phone.widgetHost.writeSnapshotText).not.toHaveBeenCalled()
})

test('several changes share one write and one reload', async () => {
  await renamePlace('Home')
  await fetchReading(150)
  jest.advanceTimersByTime(PUBLISH_DELAY_MS)
  expect(phone.widgetHost.writeSnapshotText).toHaveBeenCalledTimes(1)
  expect(phone.widgetHost.reloadWidgets).toHaveBeenCalledTimes(1)
})

test('concurrent responses in the background share one write', async () => {
  AppState.currentState = 'background'
  await Promise.all([fetchReading(150, 25), fetchReading(150, 50)])
  expect(phone.widgetHost.writeSnapshotText).toHaveBeenCalledTimes(1)
})

describe('after the first write', () => {
  beforeEach(() => jest.advanceTimersByTime(PUBLISH_DELAY_MS))

  test('a refresh is published', async () => {
    await fetchReading(150)
    jest.advanceTimersByTime(PUBLISH_DELAY_MS)
    expect(phone.widgetHost.readSnapshotText()).toContain('Very poor')
  })

  test('a reset removes every place from the snapshot', async () => {
    await phone.runtime.userData.update(resetUserData)
    jest.advanceTimersByTime(PUBLISH_DELAY_MS)
    expect(JSON.parse(phone.widgetHost.readSnapshotText()).places).toEqual([])
  })

  test('leaving the app publishes a pending edit at once', async () => {
    await renamePlace('Home')
    moveToBackground()
    expect(phone.widgetHost.readSnapshotText()).toContain('"name":"Home"')
  })

  test('a response in the background is published at once', async () => {
    moveToBackground()
    await fetchReading(150)
    expect(phone.widgetHost.readSnapshotText()).toContain('Very poor')
  })
})
