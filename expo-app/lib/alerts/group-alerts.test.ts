import { groupAlertsByDay } from './group-alerts'

const NOW = new Date('2027-01-08T00:10')

/** `localTimes` have no offset, so they are in the phone's zone. */
function summarizeDays(...localTimes) {
  const alerts = localTimes.map((time) => ({ createdAt: new Date(time).toISOString() }))
  return groupAlertsByDay(alerts, NOW).map((day) => `${day.title}: ${day.alerts.length}`)
}

test('days change at the phone’s midnight', () => {
  expect(
    summarizeDays('2027-01-08T00:00', '2027-01-07T23:59', '2027-01-07T00:00', '2027-01-06T23:59'),
  ).toEqual(['Today: 1', 'Yesterday: 2', 'Wednesday 6 January: 1'])
})

test('a day appears once although its alerts are not adjacent', () => {
  expect(summarizeDays('2027-01-08T00:01', '2027-01-07T23:59', '2027-01-08T00:00')).toEqual([
    'Today: 2',
    'Yesterday: 1',
  ])
})

test('an alert ahead of a slow clock is listed under today', () => {
  expect(summarizeDays('2027-01-09T08:00')).toEqual(['Today: 1'])
})
