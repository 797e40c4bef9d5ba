import { act, screen } from 'expo-router/testing-library'
import { AppState } from 'react-native'
import { updateWatch } from '@/lib/storage/user-data-changes'
import { launchApp, waitForRenders } from './native-app'

const Location = jest.requireMock('expo-location')

async function changeAppState(appState) {
  AppState.currentState = appState
  act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(appState)))
  await waitForRenders()
}

function holdNextPosition() {
  Location.getCurrentPositionAsync.mockReturnValueOnce(new Promise(() => {}))
}

beforeEach(() => {
  jest.clearAllMocks()
  AppState.currentState = 'active'
})

test('the card is the current location once the position has been read', async () => {
  await launchApp('/')
  expect(screen.getByText('Current location')).toBeOnTheScreen()
})

test('the stored position is the last known location until it has been read', async () => {
  holdNextPosition()
  await launchApp('/')
  expect(screen.getByText('Last known location')).toBeOnTheScreen()
})

test('after an hour in the background, the position is the last known location', async () => {
  await launchApp('/')
  await changeAppState('background')
  jest.setSystemTime(Date.now() + 60 * 60_000)
  holdNextPosition()

  await changeAppState('active')

  expect(screen.getByText('Last known location')).toBeOnTheScreen()
})

test('a launch in the background does not read the position', async () => {
  AppState.currentState = 'background'
  await launchApp('/')
  expect(Location.getCurrentPositionAsync).not.toHaveBeenCalled()
})

test('a launch in the background reads the position when the app is opened', async () => {
  AppState.currentState = 'background'
  await launchApp('/')

  await changeAppState('active')

  expect(screen.getByText('Current location')).toBeOnTheScreen()
})

test('the user is told when an expired permission ends the current location’s watch', async () => {
  Location.getForegroundPermissionsAsync.mockResolvedValueOnce({ granted: false })
  await launchApp('/', {
    changeUserData: (userData) =>
      updateWatch(userData, 'current-location', { enabled: true }, new Date()),
  })
  expect(screen.getByText(/alerts for your current location have stopped/)).toBeOnTheScreen()
})

test('a file error while the app enters the background is not fatal', async () => {
  const { cacheFiles } = await launchApp('/')
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {})
  cacheFiles.listFiles = () => {
    throw new Error('Permission denied')
  }
  await expect(changeAppState('background')).resolves.toBeUndefined()
})
