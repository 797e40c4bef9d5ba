import {
  CATEGORY_COLORS,
  CATEGORY_LABELS,
  HOUR_MS,
  MINUTE_MS,
  summarizeConditions,
} from '@southerly/core'
import fc from 'fast-check'
import { COLORS } from '@/constants/theme'
import {
  KATOOMBA,
  LAST_HOUR,
  NOW,
  buildConditions,
  buildForecast,
  buildMonitor,
  buildSourceHealth,
  getHourInstant,
} from '@/test/widget-builders'
import { buildSnapshot } from './build-snapshot'
import { snapshotSchema } from './schema'
import { selectContent } from './select-content'

const DEVICE_TIME = { now: NOW, deviceTimeZone: 'Australia/Sydney' }
const WARNING_FIRES = {
  counts: { warning: 1, incident: 1, smokeNotice: 0, plannedBurn: 0 },
  highestLevel: 'emergency',
}

function buildKatoombaSnapshot(conditions, deviceTime = DEVICE_TIME) {
  return snapshotSchema.parse(buildSnapshot([{ place: KATOOMBA, conditions }], deviceTime))
}

function selectAfterHours(hourCount, conditions = buildConditions()) {
  const displayTime = new Date(NOW.getTime() + hourCount * HOUR_MS)
  return selectContent(buildKatoombaSnapshot(conditions), KATOOMBA.id, displayTime)
}

function selectPeakAfterHours(hourCount, values) {
  return selectAfterHours(hourCount, buildConditions({ forecasts: [buildForecast(values)] }))
    .peaks[0]
}

test('a widget never calls the stored position current', () => {
  const place = { ...KATOOMBA, name: 'Current location', isCurrentLocation: true }
  const { places } = buildSnapshot([{ place, conditions: null }], DEVICE_TIME)
  expect(places[0].name).toBe('Last known location')
})

describe('air', () => {
  test('a fresh reading has its category colour', () => {
    expect(selectAfterHours(0).air.reading).toMatchObject({
      value: { text: '60' },
      category: { label: 'Poor', fillColor: CATEGORY_COLORS.poor },
    })
  })

  test('a reading is dated by weekday and time, not by age', () => {
    expect(selectAfterHours(0).air.spokenLabel).toBe(
      'Poor, 60 µg/m³ at Penrith, 35 km away, Thu 21:00',
    )
  })

  test("the time has the place's zone when the phone is in another", () => {
    const snapshot = buildKatoombaSnapshot(buildConditions(), {
      now: NOW,
      deviceTimeZone: 'Australia/Perth',
    })
    expect(selectContent(snapshot, KATOOMBA.id, NOW).air.captions[0].text).toBe('Thu 21:00 AEDT')
  })

  test('after 4 h the reading is grey and stale', () => {
    const { air } = selectAfterHours(4)
    expect(air.captions[0].text).toBe('stale, Thu 21:00')
    expect(JSON.stringify(air)).not.toContain(CATEGORY_COLORS.poor)
  })

  test('after 25 h there is no recent reading', () => {
    expect(selectAfterHours(25).air).toMatchObject({
      reading: null,
      headline: 'No recent reading',
      chart: null,
    })
  })

  test("a far monitor's colour stays on its own line", () => {
    const conditions = buildConditions({
      air: { monitors: [buildMonitor({ pm25: 4, distanceKm: 300 })] },
    })
    const { air } = selectAfterHours(0, conditions)
    expect(air).toMatchObject({ reading: null, headline: 'No monitor within 50 km', chart: null })
    expect(air.captions[0]).toEqual({ text: 'Good, 4 µg/m³', color: CATEGORY_COLORS.good })
  })

  test('the chart tells a missing hour from a value of 0', () => {
    const history = [
      { observedAt: getHourInstant(-2), pm25: 0 },
      { observedAt: LAST_HOUR, pm25: 60 },
    ]
    const { chart } = selectAfterHours(0, buildConditions({ air: { history } })).air
    expect(chart.bars.map((bar) => bar.heightPercent)).toEqual([...Array(9).fill(0), 4, 0, 100])
  })
})

describe('forecast', () => {
  test('a peak is dropped once its hour has passed', () => {
    const values = [8, 120, ...Array(70).fill(8)]
    expect(selectPeakAfterHours(0, values).peak.text).toBe('Very poor, 120')
    expect(selectPeakAfterHours(4, values).peak.text).toBe('Good, 8')
  })

  test('a run that ends within 48 h says when', () => {
    expect(selectPeakAfterHours(0, Array(31).fill(8)).modelLabel).toBe('CAMS to Sat 04:00')
  })

  test('a run with missing hours says so', () => {
    expect(selectPeakAfterHours(0, [null, ...Array(71).fill(8)]).modelLabel).toBe('CAMS, with gaps')
  })

  test('a model without values is unavailable', () => {
    expect(selectPeakAfterHours(0, []).peak).toEqual({ text: 'Unavailable', color: COLORS.muted })
  })
})

describe('fires', () => {
  test('an absence of fires is dated', () => {
    expect(selectAfterHours(1).fires.headline.text).toBe(
      'No fires reported within 25 km as of Thu 7 Jan 21:40 AEDT',
    )
  })

  test('after 3 h an absence of fires becomes unavailable', () => {
    expect(selectAfterHours(3).fires.headline.text).toBe(
      'NSW fire data unavailable since Thu 7 Jan 21:40 AEDT',
    )
  })

  test('a fire count is dated from the first entry', () => {
    const { fires } = selectAfterHours(0, buildConditions({ fires: WARNING_FIRES }))
    expect(fires.headline.text).toBe('2 fires within 25 km as of Thu 7 Jan 21:40 AEDT')
  })

  test('an old warning stays, with a notice', () => {
    expect(selectAfterHours(3, buildConditions({ fires: WARNING_FIRES })).fires).toMatchObject({
      warning: { label: 'Emergency Warning' },
      notes: ['NSW fire data unavailable since Thu 7 Jan 21:40 AEDT'],
    })
  })
})

describe('messages', () => {
  test.each([
    ['Data unavailable', null, KATOOMBA.id],
    ['No places yet', buildSnapshot([], DEVICE_TIME), undefined],
    ['Choose a place', buildKatoombaSnapshot(null), undefined],
    ['Place removed', buildSnapshot([], DEVICE_TIME), KATOOMBA.id],
    ['No data yet', buildKatoombaSnapshot(null), KATOOMBA.id],
    ['Outside coverage', buildKatoombaSnapshot({ isCovered: false }), KATOOMBA.id],
  ])('%s', (expectedTitle, snapshot, placeId) => {
    expect(selectContent(snapshot, placeId, NOW).message.title).toBe(expectedTitle)
  })
})

test('places of the same name get their coordinates as a subtitle', () => {
  const places = [
    KATOOMBA,
    { ...KATOOMBA, id: 'second', lat: -33.8 },
    { ...KATOOMBA, id: 'third', name: 'Leura' },
  ]
  const snapshot = buildSnapshot(
    places.map((place) => ({ place, conditions: null })),
    DEVICE_TIME,
  )
  expect(snapshot.places.map(({ subtitle }) => subtitle)).toEqual([
    '33.7200° S, 150.3100° E',
    '33.8000° S, 150.3100° E',
    null,
  ])
})

test('at any later time a widget agrees with a card that has the same response', () => {
  const conditionsArbitrary = fc
    .record({
      readingHourOffset: fc.integer({ min: -26, max: 0 }),
      forecastHourOffset: fc.integer({ min: -30, max: 2 }),
      values: fc.array(fc.option(fc.nat(400)), { maxLength: 72, size: 'max' }),
      cadenceMinutes: fc.constantFrom(1, 10, 30),
    })
    .map(({ readingHourOffset, forecastHourOffset, values, cadenceMinutes }) =>
      buildConditions({
        air: { monitors: [buildMonitor({ observedAt: getHourInstant(readingHourOffset) })] },
        forecasts: [buildForecast(values, getHourInstant(forecastHourOffset))],
        fires: { sources: [buildSourceHealth({ cadenceMinutes })] },
      }),
    )
  const elapsedMinutesArbitrary = fc.oneof(fc.nat(4 * 60), fc.nat(80 * 60))

  fc.assert(
    fc.property(conditionsArbitrary, elapsedMinutesArbitrary, (conditions, elapsedMinutes) => {
      const now = new Date(NOW.getTime() + elapsedMinutes * MINUTE_MS)
      const time = { ...DEVICE_TIME, now, timeZone: conditions.timeZone, isAbsolute: true }
      const card = summarizeConditions(conditions, time, 2 * HOUR_MS)
      const widget = selectContent(buildKatoombaSnapshot(conditions), KATOOMBA.id, now)
      const { peak } = card.forecasts[0]

      expect(widget.air.reading !== null).toBe(card.air.status === 'reading')
      expect(widget.air.spokenLabel.includes('stale')).toBe(card.air.primary?.isStale ?? false)
      expect(widget.peaks[0].peak.text).toBe(
        peak ? `${CATEGORY_LABELS[peak.category]}, ${peak.pm25}` : 'Unavailable',
      )
      expect(widget.fires.headline.text).toBe(card.fires.headline)
    }),
    { seed: 10, numRuns: 300 },
  )
})
