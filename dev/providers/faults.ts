import type { ServerResponse } from 'node:http'
import { gzipSync } from 'node:zlib'
import type { ProviderFault } from './scenario'

const MEBIBYTE = 1024 * 1024
const OVERSIZED_MEBIBYTE_COUNT = 70

/** Writes the faulty response directly to the socket. */
export function writeFault(fault: ProviderFault, response: ServerResponse): void {
  switch (fault) {
    case 'htmlPage':
      response.writeHead(200, { 'Content-Type': 'text/html' })
      response.end('<!DOCTYPE html><html><body><h1>File Unavailable</h1></body></html>')
      return
    case 'brokenTransfer':
      response.writeHead(200, { 'Content-Length': 4096 })
      response.write('{"type":"FeatureColl', () => response.destroy())
      return
    case 'serverError':
      response.writeHead(500).end('Internal Server Error')
      return
    case 'oversizedBody': {
      // Concatenated gzip members: small on the wire and over the limit once decompressed.
      const member = gzipSync(Buffer.alloc(MEBIBYTE, ' '))
      response.writeHead(200, { 'Content-Encoding': 'gzip' })
      response.end(Buffer.concat(Array.from({ length: OVERSIZED_MEBIBYTE_COUNT }, () => member)))
      return
    }
    case 'hang':
      return
  }
}
