import { expect, test } from 'vitest'
import { buildIncidentRecord } from '../../../test/support/fire-records'
import { buildFireSnapshot } from './fire-snapshot'

const incident = buildIncidentRecord('a')
const rejectedIncident = { feedKey: 'b', isWarning: false, reason: 'No geometry' }
const rejectedWarning = { ...rejectedIncident, isWarning: true }

test.each([
  ['an empty feed', [], [], false],
  ['a rejected incident', [incident], [rejectedIncident], false],
  ['a rejected warning', [incident], [rejectedWarning], true],
  ['only rejected records', [], [rejectedIncident], true],
])('sets isIncomplete for %s', (_name, events, rejected, expected) => {
  expect(buildFireSnapshot({ events, rejected, otherFireKeys: [] }).isIncomplete).toBe(expected)
})
