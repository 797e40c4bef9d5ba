import type { Gazetteer, Locality, StateCode } from '@southerly/core'

function buildLocality(
  name: string,
  state: StateCode,
  population: number,
  overrides: Partial<Locality> = {},
): Locality {
  return { name, state, population, lat: -25, lon: 135, regionId: null, ...overrides }
}

function buildMonitor(name: string, lat: number, lon: number, regionId: string | null) {
  const id = `wa-${name.toLowerCase()}`
  return {
    id,
    name,
    lat,
    lon,
    regionId,
    state: 'WA',
    source: 'wa-air',
    isIndicative: false,
  } as const
}

/** Real names with made-up populations. Only the Western Australian entries have distinct coordinates. */
export const SAMPLE_GAZETTEER: Gazetteer = {
  places: [
    buildLocality('Perth', 'TAS', 3000),
    buildLocality('Perth', 'WA', 2_000_000, { lat: -31.95, lon: 115.86, regionId: 'perth' }),
    buildLocality('South Perth', 'WA', 30_000, { lat: -31.98, lon: 115.87, regionId: 'perth' }),
    buildLocality('Bunbury', 'WA', 70_000, { lat: -33.33, lon: 115.64 }),
    buildLocality('Mundaring', 'WA', 3000, { lat: -31.9, lon: 116.17, regionId: 'mundaring' }),
    buildLocality('Broome', 'WA', 14_000, { lat: -17.96, lon: 122.24 }),
    buildLocality('Perthville', 'NSW', 600),
    buildLocality('Katoomba', 'NSW', 8000),
    buildLocality('Mount Victoria', 'NSW', 900),
    buildLocality('Mount Waverley', 'VIC', 35_000),
    buildLocality('Mount Isa', 'QLD', 18_000),
    buildLocality('Saint Kilda', 'VIC', 19_000),
    buildLocality('St Marys', 'NSW', 13_000),
    buildLocality('Stanthorpe', 'QLD', 5000),
    buildLocality('Bromelton', 'QLD', 500),
    buildLocality('Koo-Wee-Rup', 'VIC', 4000),
    buildLocality('O’Halloran Hill', 'SA', 2800),
    buildLocality('Port Augusta', 'SA', 13_000),
    buildLocality('Wagga Wagga', 'NSW', 56_000),
  ],
  regions: [
    { id: 'perth', name: 'Perth', state: 'WA', lat: -31.95, lon: 115.86 },
    { id: 'mundaring', name: 'Mundaring', state: 'WA', lat: -31.9, lon: 116.17 },
    { id: 'east-gippsland', name: 'East Gippsland', state: 'VIC', lat: -37.8, lon: 147.6 },
  ],
  monitors: [
    buildMonitor('Caversham', -31.88, 115.97, 'mundaring'),
    buildMonitor('Bunbury', -33.34, 115.64, null),
  ],
}
