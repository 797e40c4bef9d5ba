import { expect, onTestFinished, test } from 'vitest'
import { listenOnLoopback } from '../../../dev/listen'
import {
  appendPeerAddressToRequests,
  findClientNetwork,
  readTrustedProxyHops,
} from './client-address'

test.each([
  ['203.0.113.7', undefined, '203.0.113.7'],
  ['198.51.100.1, ::ffff:203.0.113.7', undefined, '203.0.113.7'],
  ['forged, 203.0.113.7:50000, 192.168.0.2, ::1', undefined, '203.0.113.7'],
  ['[2001:db8:1:2:3:4:5:6]:443, 10.0.0.1', undefined, '2001:db8:1:2::/64'],
  ['10.0.0.1', undefined, null],
  ['198.51.100.1, unknown, 10.0.0.1', undefined, null],
  ['198.51.100.1, 10.0.0.1', 0, '10.0.0.1'],
  ['198.51.100.1, 203.0.113.7, 192.0.2.1, 10.0.0.1', 2, '203.0.113.7'],
  ['203.0.113.7', 2, '203.0.113.7'],
])('X-Forwarded-For "%s" with %s trusted hops is client %s', (forwardedFor, hops, expected) => {
  expect(findClientNetwork(new Headers({ 'X-Forwarded-For': forwardedFor }), hops)).toBe(expected)
})

test('an invalid TRUSTED_PROXY_HOPS is refused by name', () => {
  expect(() => readTrustedProxyHops({ TRUSTED_PROXY_HOPS: 'true' })).toThrow(/TRUSTED_PROXY_HOPS/)
})

test('the socket address follows any entry that the client sent', async () => {
  appendPeerAddressToRequests()
  const server = await listenOnLoopback((request, response) =>
    response.end(request.headers['x-forwarded-for']),
  )
  onTestFinished(server.close)

  const response = await fetch(server.url, { headers: { 'X-Forwarded-For': '198.51.100.1' } })

  expect(await response.text()).toBe('198.51.100.1, 127.0.0.1')
})
