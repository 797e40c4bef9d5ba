import { expect, test } from 'vitest'
import {
  formatCapParameters,
  POINT,
  POLYGON,
  POLYGON_TEXT,
  readFireFeed,
  summarizeOutcome,
} from '../../../../test/support/fire-feed'
import { fetchSaFires } from './sa-fires'

function formatInfo(overrides = {}, shape = '<circle>-36,146 0.0</circle>') {
  const parameters = {
    Location: 'WATTLE, HILLEND',
    WarningLevel: 'Incident',
    Category: 'Fire',
    SubCategory: 'Grass Fire',
    ...overrides,
  }
  return `<info><description>Not Available</description>${formatCapParameters(parameters)}
    <area><areaDesc>42 WATTLE RD</areaDesc>${shape}</area></info>`
}

function readAlert(content: string) {
  return readFireFeed(
    fetchSaFires,
    `<feed><entry><content type="text/xml"><alert>
      <identifier>F2701080001-2027-01-08T12:00:00+10:30</identifier>
      <sent>2027-01-08T12:00:00+10:30</sent>${content}
    </alert></content></entry></feed>`,
  )
}

test.each([
  [{ SubCategory: 'Stubble Fire', IncidentLevel: '3' }, 'incident/none'],
  [{ WarningLevel: 'WATCH &amp; ACT' }, 'warning/watchAndAct'],
  [{ 'AustralianWarningSystem:WarningLevel': 'Emergency Warning' }, 'warning/emergency'],
  [{ WarningLevel: 'Public Notice' }, 'incident/none'],
  [{ Category: 'Burn off', SubCategory: 'Burn Off Prescribed' }, 'plannedBurn/none'],
  [{ SubCategory: 'Structure Fire' }, 'otherFire'],
  [{ SubCategory: 'Structure Fire', WarningLevel: 'Advice' }, 'warning/advice'],
  [{ Category: 'Hazmat', SubCategory: 'Gas Leak', WarningLevel: 'Emergency Warning' }, 'ignored'],
])('maps %j to %s', async (parameters, expected) => {
  expect(summarizeOutcome(await readAlert(formatInfo(parameters)))).toBe(expected)
})

test('keys on the incident code without the issue time', async () => {
  expect((await readAlert(formatInfo())).events[0].feedKey).toBe('F2701080001')
})

test('names the location without the house number', async () => {
  expect((await readAlert(formatInfo())).events[0].title).toBe('Grass Fire – WATTLE, HILLEND')
})

test('omits a placeholder description', async () => {
  expect((await readAlert(formatInfo())).events[0].description).toBeNull()
})

test('keeps each info block with its own level and area', async () => {
  const emergency = formatInfo(
    { WarningLevel: 'Emergency Warning' },
    `<polygon>${POLYGON_TEXT}</polygon>`,
  )
  const { events } = await readAlert(formatInfo({ WarningLevel: 'Advice' }) + emergency)
  expect(events).toMatchObject([
    { warningLevel: 'emergency', geometry: POLYGON },
    { warningLevel: 'advice', geometry: POINT },
  ])
})

test.each(['<msgType>Cancel</msgType>', '<status>Exercise</status>'])(
  'ignores %s',
  async (element) => {
    expect(summarizeOutcome(await readAlert(element + formatInfo()))).toBe('ignored')
  },
)

test('rejects an alert without an info block under its key', async () => {
  expect((await readAlert('')).rejected).toMatchObject([
    { feedKey: 'F2701080001', isWarning: true },
  ])
})

test('fails on a retirement notice', async () => {
  const body = '<feed><entry><title>Feed Retirement Notice</title></entry></feed>'
  await expect(readFireFeed(fetchSaFires, body)).rejects.toThrow('The feed is retired')
})
