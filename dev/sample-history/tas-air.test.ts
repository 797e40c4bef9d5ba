import { expect, test } from 'vitest'
import { selectActiveMonitors } from '@/lib/db/monitors'
import { setUpTestDatabase } from '../../test/support/database'
import { Scenario } from '../providers/scenario'
import { seedTasAirSamples } from './tas-air'

const LAST_HOUR = '2027-01-08T14:00:00.000Z'
const database = setUpTestDatabase()

async function seedAndSelectHobart(scenario) {
  await seedTasAirSamples(database.sql, scenario)
  const monitors = await selectActiveMonitors(database.sql, scenario.getNow())
  return monitors.find(({ name }) => name === 'Hobart')
}

test.each([LAST_HOUR, '2027-01-08T14:59:00Z'])(
  'Hobart has a reading for the last hour after a first start at %s',
  async (instant) => {
    const hobart = await seedAndSelectHobart(new Scenario({ getNow: () => new Date(instant) }))

    expect(hobart.latest.observedAt).toBe(LAST_HOUR)
  },
)

test('a reading that is scripted beforehand is the one published', async () => {
  const scenario = new Scenario({ getNow: () => new Date('2027-01-08T14:25:00Z') })
  scenario.addReading('Hobart', { observedAt: new Date(LAST_HOUR), pm25: 60 })

  expect((await seedAndSelectHobart(scenario)).latest.pm25).toBe(60)
})
