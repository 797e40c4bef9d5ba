import { expect, test } from 'vitest'
import { createContext, listValues } from '../../../../test/support/air-fetcher'
import { createMemoryCheckpoint } from '../saved-responses'
import { fetchTasAir } from './tas'

// The fixtures are made up. The format has not been checked against a real response.
/** `clock` is the local time of the file and of the poll, as hh:mm on 8 January. */
function pollFile(checkpoint, clock, pm25, rowClock = `${clock.replace(':', '')}07`) {
  const text = [
    '# Made-up data',
    ` # File production initiated at YYYYMMDD:20270108, HHMMSS: ${clock.replace(':', '')}30`,
    ` HT, ${rowClock},  ${pm25}, 80, -42.85, 147.31, 30, HOBART`,
    '',
  ].join('\r\n')
  const now = new Date(`2027-01-08T${clock}:40+10:00`)
  return fetchTasAir({ ...createContext([text], now), checkpoint })
}

/** Polls once per entry of [clock, pm25, rowClock?], and returns the last result. */
async function pollFiles(entries, checkpoint = createMemoryCheckpoint()) {
  let result
  for (const entry of entries) result = await pollFile(checkpoint, ...entry)
  return result
}

const THREE_SAMPLES = [
  ['14:30', 10],
  ['14:40', 20],
  ['14:50', 30],
]

test('an hour with four samples is published as their mean', async () => {
  const result = await pollFiles([...THREE_SAMPLES, ['15:00', 41]])

  expect(listValues(result)).toEqual([['tas-ht', '2027-01-08T05:00Z', 25.3]])
})

test('a single file lists its indicative monitors but gives no reading', async () => {
  expect(await pollFiles([['15:00', 10]])).toMatchObject({
    monitors: [{ id: 'tas-ht', name: 'Hobart', isIndicative: true }],
    readings: [],
    rejected: [],
  })
})

test('an unfinished hour is not published', async () => {
  expect((await pollFiles([['14:20', 5], ...THREE_SAMPLES])).readings).toEqual([])
})

test.each([
  ['a repeated sample', ['15:00', 30, '145007']],
  ['the value -99', ['15:00', -99]],
  ['the time 999999', ['15:00', 40, '999999']],
])('%s does not count towards the four samples', async (_description, entry) => {
  expect(await pollFiles([...THREE_SAMPLES, entry])).toMatchObject({ readings: [], rejected: [] })
})

test("a row later than the file's time belongs to the previous day", async () => {
  const result = await pollFiles([
    ['00:01', 8, '233000'],
    ['00:11', 8, '234000'],
    ['00:21', 8, '235000'],
    ['00:31', 8, '000000'],
  ])

  expect(listValues(result)).toEqual([['tas-ht', '2027-01-07T14:00Z', 8]])
})

test('the checkpoint drops samples after three hours', async () => {
  const checkpoint = createMemoryCheckpoint()

  await pollFiles([...THREE_SAMPLES, ['18:10', 5]], checkpoint)

  expect(checkpoint.value.samples).toHaveLength(1)
})

test('an unreadable checkpoint is replaced', async () => {
  const checkpoint = createMemoryCheckpoint()
  await checkpoint.save({ samples: 'unreadable' })

  await pollFiles([['15:00', 5]], checkpoint)

  expect(checkpoint.value.samples).toHaveLength(1)
})

function buildFile(date) {
  return `# YYYYMMDD:${date}, HHMMSS: 100000\nHT, 100000, 5, 80, -42.85, 147.31, 30`
}

test('a frozen file reports its own time as builtAt', async () => {
  const { builtAt } = await fetchTasAir(createContext([buildFile('20251126')]))

  expect(builtAt).toEqual(new Date('2025-11-26T00:00:00Z'))
})

test('a file from the future fails the poll', async () => {
  await expect(fetchTasAir(createContext([buildFile('20270109')]))).rejects.toThrow('in the future')
})
