import { expect, test, vi } from 'vitest'
import { coalesceCalls } from './coalesce-calls'

test('calls during a run share the next run', async () => {
  let runCount = 0
  const getRunNumber = coalesceCalls(async () => ++runCount)

  expect(await Promise.all([getRunNumber(), getRunNumber(), getRunNumber()])).toEqual([1, 2, 2])
})

test('a failed run rejects the waiting calls without another run', async () => {
  const runTask = vi.fn().mockRejectedValueOnce(new Error('failure')).mockResolvedValue('value')
  const getValue = coalesceCalls(runTask)

  const results = await Promise.allSettled([getValue(), getValue()])

  expect(results.map(({ status }) => status)).toEqual(['rejected', 'rejected'])
})

test('a call after a failed run starts a new run', async () => {
  const runTask = vi.fn().mockRejectedValueOnce(new Error('failure')).mockResolvedValue('value')
  const getValue = coalesceCalls(runTask)
  await Promise.allSettled([getValue(), getValue()])

  expect(await getValue()).toBe('value')
})
