import { readFileSync } from 'node:fs'
import { expect, test } from 'vitest'
import { readDatabaseUrl, readProviderSettings } from './config'
import { getSource, SOURCES } from './sources/catalog'

test('names a missing DATABASE_URL', () => {
  expect(() => readDatabaseUrl({})).toThrow('DATABASE_URL is required')
})

test('omits an invalid value from the error', () => {
  expect(() => readDatabaseUrl({ DATABASE_URL: 'mysql://user:secret@host/name' })).toThrow(
    /^Invalid configuration: DATABASE_URL must be a postgres:\/\/ URL\. See \.env\.example\.$/,
  )
})

test.each([
  [{}, 'https://emergency.vic.gov.au'],
  [{ PROVIDER_BASE_URL: 'http://shared.example/' }, 'http://shared.example/vic-fires'],
  [
    { PROVIDER_BASE_URL: 'http://shared.example', VIC_FIRES_URL: ' http://own.example/ ' },
    'http://own.example',
  ],
])('resolves the address from %j', (environment, expected) => {
  expect(readProviderSettings(environment, getSource('vic-fires')).baseUrl).toBe(expected)
})

test('names an invalid address variable', () => {
  expect(() =>
    readProviderSettings({ VIC_FIRES_URL: 'own.example' }, getSource('vic-fires')),
  ).toThrow('VIC_FIRES_URL must be an http or https URL')
})

test('treats a blank credential as not configured', () => {
  expect(readProviderSettings({ VIC_AIR_API_KEY: ' ' }, getSource('vic-air')).isConfigured).toBe(
    false,
  )
})

test('lists every credential variable in .env.example', () => {
  const example = readFileSync('.env.example', 'utf8')
  for (const variable of SOURCES.flatMap((source) => source.credentialVariable ?? [])) {
    expect(example).toContain(`${variable}=`)
  }
})
