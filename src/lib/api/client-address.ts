import { subscribe } from 'node:diagnostics_channel'
import type { IncomingMessage } from 'node:http'
import ipaddr from 'ipaddr.js'
import { z } from 'zod'
import { readVariable, type Environment } from '../config'

const HEADER_NAME = 'x-forwarded-for'
const INTERNAL_RANGES = ['loopback', 'private', 'linkLocal', 'uniqueLocal', 'carrierGradeNat']

type Address = ipaddr.IPv4 | ipaddr.IPv6

const hopCountSchema = z
  .string()
  .regex(/^\d$/, 'must be a whole number from 0 to 9')
  .transform(Number)

export function readTrustedProxyHops(environment: Environment): number | undefined {
  return readVariable(environment, 'TRUSTED_PROXY_HOPS', hopCountSchema.optional())
}

/**
 * Makes the last X-Forwarded-For entry of every request the socket's peer. Route handlers cannot see the
 * socket, and Next.js sets the header only if the client sent none.
 */
export function appendPeerAddressToRequests(): void {
  subscribe('http.server.request.start', (message) => {
    const { headers, socket } = (message as { request: IncomingMessage }).request
    headers[HEADER_NAME] = [headers[HEADER_NAME], socket.remoteAddress].filter(Boolean).join(', ')
  })
}

/** Accepts the forms with a port that some proxies write: `1.2.3.4:5678` and `[::1]:5678`. */
function parseAddress(entry: string): Address | null {
  const host = entry.trim().replace(/^\[(.+)\](?::\d+)?$|^([\d.]+):\d+$/, '$1$2')
  return ipaddr.isValid(host) ? ipaddr.process(host) : null
}

/**
 * Returns the client's IPv4 address or IPv6 /64, or null if only internal addresses are known.
 * The header is read from the right, because the client controls its left. `trustedHops` is the number
 * of proxies; if it is undefined, the entries with internal addresses are taken to be the proxies.
 */
export function findClientNetwork(
  headers: Headers,
  trustedHops: number | undefined,
): string | null {
  const addresses = (headers.get(HEADER_NAME) ?? '').split(',').map(parseAddress)
  const client =
    trustedHops === undefined
      ? addresses.findLast((address) => !address || !INTERNAL_RANGES.includes(address.range()))
      : addresses[Math.max(0, addresses.length - 1 - trustedHops)]
  if (!client) return null
  return client.kind() === 'ipv4'
    ? client.toString()
    : `${ipaddr.IPv6.networkAddressFromCIDR(`${client}/64`)}/64`
}
