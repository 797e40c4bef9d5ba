import { buildFire } from '@/test/fire-builders'
import { describeHiddenFires, partitionFires } from './fire-groups'

test('the warnings toggle also hides smoke notices', () => {
  const fires = ['warning', 'smokeNotice', 'incident', 'plannedBurn'].map((kind) =>
    buildFire({ kind }),
  )
  const { hiddenFires } = partitionFires(fires, ['warnings'])
  expect(hiddenFires.map(({ kind }) => kind)).toEqual(['warning', 'smokeNotice'])
})

test('the note names the highest hidden level', () => {
  expect(describeHiddenFires([buildFire({ warningLevel: 'emergency' }), buildFire()])).toBe(
    '2 reports hidden by the filters (highest: Emergency Warning)',
  )
})

test('a smoke notice has no level to name', () => {
  expect(describeHiddenFires([buildFire({ kind: 'smokeNotice' })])).toBe(
    '1 report hidden by the filters',
  )
})
