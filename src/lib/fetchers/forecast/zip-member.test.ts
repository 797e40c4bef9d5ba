import { zipSync } from 'fflate'
import { expect, test } from 'vitest'
import { extractZipMember } from './zip-member'

const CONTENT = Buffer.from('made-up content')

test('extracts the member and ignores other files', async () => {
  const zip = zipSync({ 'data.nc': CONTENT, 'licence.txt': Buffer.from('terms') })

  expect(await extractZipMember(zip, '.nc')).toEqual(CONTENT)
})

test.each([
  ['an HTML page', Buffer.from('<html>Busy</html>'), 'Expected a zip archive, received "<html>'],
  ['no matching member', zipSync({ 'data.grib': CONTENT }), 'received 0'],
  ['two matching members', zipSync({ 'a.nc': CONTENT, 'b.nc': CONTENT }), 'received 2'],
])('rejects %s', async (_name, bytes, message) => {
  await expect(extractZipMember(bytes, '.nc')).rejects.toThrow(message)
})

test('rejects a member with a changed byte', async () => {
  const zip = Buffer.from(zipSync({ 'data.nc': CONTENT }, { level: 0 }))
  zip[zip.indexOf(CONTENT)] += 1

  await expect(extractZipMember(zip, '.nc')).rejects.toThrow('CRC-32 does not match')
})

test('rejects a member that exceeds 64 MB once inflated', async () => {
  const zip = zipSync({ 'data.nc': new Uint8Array(65 * 1024 * 1024) }, { level: 1 })

  await expect(extractZipMember(zip, '.nc')).rejects.toThrow('exceeds the size limit')
})
