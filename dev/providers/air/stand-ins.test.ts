import { getFreshness } from '@southerly/core'
import { describe, expect, test } from 'vitest'
import { AIR_FETCHERS } from '@/lib/fetchers/air'
import { runFetcherOnStandIn } from '../../../test/support/stand-in'
import { Scenario } from '../scenario'
import { AIR_STAND_INS } from './index'
import { listSampleMonitors } from './sample-monitors'
import { listSampleReadings } from './sample-readings'

// 01:40 in Perth, so that a reading from five hours earlier falls on the previous day in every state.
const NOW = new Date('2027-01-07T17:40:00Z')

function createScenario() {
  return new Scenario({ getNow: () => NOW })
}

function fetchSource(sourceId, scenario = createScenario()) {
  return runFetcherOnStandIn(sourceId, AIR_FETCHERS[sourceId], AIR_STAND_INS, scenario)
}

function listMonitorReadings({ monitors, readings }, monitorName) {
  const { id } = monitors.find(({ name }) => name === monitorName)
  return readings
    .filter(({ monitorId }) => monitorId === id)
    .map(({ observedAt, pm25 }) => ({ observedAt: new Date(observedAt), pm25 }))
}

describe.each([
  ['nsw-air', 'NSW', 'Katoomba', '2027-01-07T12:00:00Z'],
  ['vic-air', 'VIC', 'Ballarat', '2027-01-07T12:00:00Z'],
  ['qld-air', 'QLD', 'Brisbane CBD', '2027-01-07T12:00:00Z'],
  ['sa-air', 'SA', 'Adelaide CBD', '2027-01-07T12:30:00Z'],
  ['wa-air', 'WA', 'Armadale', '2027-01-07T12:00:00Z'],
  ['nt-air', 'NT', 'Stokes Hill', '2027-01-07T12:30:00Z'],
  ['act-air', 'ACT', 'Civic', '2027-01-07T12:00:00Z'],
])('%s', (sourceId, state, monitorName, scriptedTime) => {
  test('the fetcher reads the latest sample value of every monitor', async () => {
    const result = await fetchSource(sourceId)

    expect(result.rejected).toEqual([])
    expect(result.monitors).toHaveLength(listSampleMonitors(state).length)
    for (const { key, ...monitor } of listSampleMonitors(state)) {
      expect(result.monitors).toContainEqual(expect.objectContaining(monitor))
      expect(listMonitorReadings(result, monitor.name).slice(-1)).toEqual(
        listSampleReadings(createScenario(), monitor, 1),
      )
    }
  })

  test.each([60, null])('a scripted reading of %s is the latest one', async (pm25) => {
    const scenario = createScenario()
    const reading = { observedAt: new Date(scriptedTime), pm25 }
    scenario.addReading(monitorName, reading)

    const result = await fetchSource(sourceId, scenario)

    expect(listMonitorReadings(result, monitorName).at(-1)).toEqual(reading)
  })
})

test('Bathurst is stale', async () => {
  const latest = listMonitorReadings(await fetchSource('nsw-air'), 'Bathurst').at(-1)

  expect(getFreshness(latest.observedAt.toISOString(), NOW)).toBe('stale')
})

test('Penrith has one gap in the last 24 hours', async () => {
  const readings = listMonitorReadings(await fetchSource('nsw-air'), 'Penrith').slice(-24)

  expect(readings.filter(({ pm25 }) => pm25 === null)).toHaveLength(1)
})

test('the Victorian stand-in refuses a wrong key', async () => {
  const fetchWithWrongKey = (context) =>
    AIR_FETCHERS['vic-air']({ ...context, credential: 'wrong' })

  await expect(runFetcherOnStandIn('vic-air', fetchWithWrongKey, AIR_STAND_INS)).rejects.toThrow(
    'HTTP 401',
  )
})

test('the NT stand-in refuses a request without the session cookie', async () => {
  const response = await AIR_STAND_INS['nt-air'](createScenario()).request(
    '/Services/AirQualityPima.asmx/GetAllStationIndexValuePerPollutant',
    { method: 'POST', headers: { 'Content-Type': 'application/json' }, body: '{}' },
  )

  expect(response.status).toBe(500)
})
