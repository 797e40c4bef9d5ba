const [packagePattern, ...otherPatterns] = require('jest-expo/jest-preset').transformIgnorePatterns

const ESM_ONLY_PACKAGES = 'supercluster|kdbush'

module.exports = {
  preset: 'jest-expo',
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['./test/setup.ts'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  transformIgnorePatterns: [
    packagePattern.replace('(?!(', `(?!(${ESM_ONLY_PACKAGES}|`),
    ...otherPatterns,
  ],
  // Modules are compiled during the first test that imports them.
  testTimeout: 60_000,
}
