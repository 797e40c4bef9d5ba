jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }))

// The router's test library forces a mock of Reanimated, which the sortable list cannot use.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'))
