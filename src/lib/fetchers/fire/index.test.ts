import { describe, expect, test } from 'vitest'
import { readFireFeed } from '../../../../test/support/fire-feed'
import { FIRE_SOURCES } from '../../sources/fire'
import { FIRE_FETCHERS } from '.'

describe.each(FIRE_SOURCES)('$id', ({ id }) => {
  test.each(['', '{}', '[]', 'null', '<error><code>503</code></error>'])(
    'fails on the body "%s"',
    async (body) => {
      await expect(readFireFeed(FIRE_FETCHERS[id], body, body, body)).rejects.toThrow(/expected/i)
    },
  )
})
