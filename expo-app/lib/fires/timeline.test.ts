import { buildFire, getInstantBeforeNow } from '@/test/fire-builders'
import { buildTimeline, isTimelineOutdated } from './timeline'

const FIRST_REVISION = {
  kind: 'warning',
  warningLevel: 'advice',
  status: 'Not contained',
  action: null,
  recordedAt: getInstantBeforeNow(60),
}

test.each([
  [{ warningLevel: 'emergency', status: 'Out of control' }, 'Level raised'],
  [{ warningLevel: 'none' }, 'Level lowered'],
  [{ kind: 'incident' }, 'Report type changed'],
  [{ action: 'Stay Informed' }, 'Action changed'],
  [{ status: 'Contained' }, 'Status changed'],
])('the change %j is titled "%s", above the first entry', (change, expectedTitle) => {
  const entries = buildTimeline([FIRST_REVISION, { ...FIRST_REVISION, ...change }], buildFire())
  expect(entries.map(({ title }) => title)).toEqual([expectedTitle, 'First recorded'])
})

test('the newest entry of a retired event is its removal from the feed', () => {
  const fire = buildFire({
    missingSince: getInstantBeforeNow(6),
    retiredAt: getInstantBeforeNow(5),
  })
  expect(buildTimeline([FIRST_REVISION], fire)[0]).toMatchObject({
    title: 'No longer listed by the agency',
    recordedAt: fire.missingSince,
  })
})

test.each([
  ['advice', false],
  ['emergency', true],
])('a timeline that ends at Advice beside level %s is outdated: %s', (warningLevel, expected) => {
  expect(isTimelineOutdated([FIRST_REVISION], buildFire({ warningLevel }))).toBe(expected)
})
