import { fireEvent, screen } from 'expo-router/testing-library'
import { resetUserData } from '@/lib/storage/user-data-changes'
import { launchApp, waitForRenders } from './native-app'

/** Each route, with a text that appears only once its data has rendered. */
const SCREENS = [
  ['/', /PM2.5 at Penrith/],
  ['/alerts', 'Advice near Mum’s'],
  ['/search', 'Capital cities'],
  ['/browse', 'Western Australia'],
  ['/browse/WA', 'All WA monitors'],
  ['/browse/WA/all', 'Caversham'],
  ['/place/new', 'No pin yet'],
  ['/place/new?name=Perth&lat=-31.95&lon=115.86', 'Perth, WA'],
  ['/place/mum', 'Bushfire, Megalong'],
  ['/place/mum/edit', 'Delete place'],
  ['/place/mum/forecast', /^Mean error 4/],
  ['/place/mum/notifications', 'Watch active'],
  ['/place/current-location/edit', 'Last known position'],
  ['/fire/fire-1?placeId=mum', 'First recorded'],
  ['/map', /^Forecast for now/],
  ['/fires', 'Bushfire, Megalong'],
  ['/places', 'Mum’s 🏠'],
  ['/settings', '1 of 1 up to date'],
  ['/settings/about', 'Privacy policy'],
  ['/settings/categories', 'Labels on readings'],
  ['/settings/sources', 'Sample fire feed'],
  ['/settings/widgets', 'What to expect'],
]

/** The test renderer computes no layout, and a chart draws only once it has a width. */
async function reportLayouts() {
  const layout = { x: 0, y: 0, width: 300, height: 50 }
  const views = screen.root.findAll(({ type, props }) => type === 'View' && props.onLayout)
  for (const view of views) fireEvent(view, 'layout', { nativeEvent: { layout }, persist() {} })
  await waitForRenders()
}

/** Lists the strings outside a `Text`, which a browser displays and a phone does not. */
function listBareStrings(node) {
  if (typeof node === 'string') return [node]
  return node.type === 'Text' ? [] : node.children.flatMap(listBareStrings)
}

let consoleError

beforeEach(() => {
  consoleError = jest.spyOn(console, 'error').mockClear()
})

afterEach(() => expect(consoleError).not.toHaveBeenCalled())

test.each(SCREENS)('%s renders', async (url, expectedText) => {
  await launchApp(url)
  await reportLayouts()

  expect(screen.queryAllByText(expectedText)).not.toHaveLength(0)
  expect(listBareStrings(screen.root)).toEqual([])
})

test('a fresh install opens First run', async () => {
  await launchApp('/', { changeUserData: resetUserData })
  expect(screen.getByText('I understand')).toBeOnTheScreen()
})

test('the push that launched the app opens its fire', async () => {
  await launchApp('/', { tappedPush: { id: 'push-1', eventId: 'fire-1', placeIds: ['mum'] } })
  expect(screen.getByText('First recorded')).toBeOnTheScreen()
})

test.each([
  ['/map', 'Legend', 'Marked finished'],
  ['/settings', 'Reset all data', 'Reset all data?'],
])('on %s, "%s" opens its overlay', async (url, buttonLabel, expectedText) => {
  await launchApp(url)

  fireEvent.press(screen.getByLabelText(buttonLabel))
  await waitForRenders()

  expect(screen.getByText(expectedText)).toBeOnTheScreen()
})
