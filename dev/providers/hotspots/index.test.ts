import { computeDistanceKm } from '@southerly/core'
import { expect, test } from 'vitest'
import { fetchHotspots } from '@/lib/fetchers/hotspots/firms'
import { HOTSPOT_STAND_INS } from '.'
import { runFetcherOnStandIn } from '../../../test/support/stand-in'
import { listSampleFires } from '../fire/sample-fires'
import { Scenario } from '../scenario'

const NOW = new Date('2027-01-08T12:20:00Z')

async function fetchSampleHotspots(now) {
  const scenario = new Scenario({ getNow: () => now })
  const result = await runFetcherOnStandIn('hotspots', fetchHotspots, HOTSPOT_STAND_INS, scenario)
  return result.hotspots
}

test('every sample warning has a hotspot within 10 km', async () => {
  const hotspots = await fetchSampleHotspots(NOW)
  const warnings = listSampleFires(NOW).filter(({ kind }) => kind === 'warning')

  const detectedWarnings = warnings.filter((warning) =>
    hotspots.some((hotspot) => computeDistanceKm(warning, hotspot) < 10),
  )

  expect(detectedWarnings).toEqual(warnings)
})

test('the detections do not change between passes', async () => {
  const laterHotspots = await fetchSampleHotspots(new Date('2027-01-08T13:50:00Z'))

  expect(laterHotspots).toEqual(await fetchSampleHotspots(NOW))
})
