import { setImmediate as yieldToEventLoop } from 'node:timers/promises'
import { crc32 } from 'node:zlib'
import { Unzip, UnzipInflate } from 'fflate'
import { MAX_BODY_BYTES } from '../../http/attempt'
import { assertSignature } from './binary-checks'

/** The compressed bytes that are inflated between two yields to the event loop. */
const CHUNK_BYTE_COUNT = 32 * 1024

/** In a central directory entry, the CRC-32 starts this many bytes before the member's name. */
const CRC_TO_NAME_BYTE_COUNT = 30

/** fflate does not verify checksums, so a corrupt archive would otherwise give wrong values. */
function assertChecksum(zip: Uint8Array, name: string, member: Uint8Array): void {
  const archive = Buffer.from(zip.buffer, zip.byteOffset, zip.byteLength)
  const crcOffset = archive.lastIndexOf(name) - CRC_TO_NAME_BYTE_COUNT
  if (crcOffset < 0 || archive.readUInt32LE(crcOffset) !== crc32(member)) {
    throw new Error('The zip archive is truncated or corrupt: its CRC-32 does not match')
  }
}

/** Extracts the only member whose name ends with `extension`. */
export async function extractZipMember(zip: Uint8Array, extension: string): Promise<Uint8Array> {
  assertSignature(zip, 'PK', 'a zip archive')
  const names: string[] = []
  const chunks: Uint8Array[] = []
  let byteCount = 0
  const unzip = new Unzip((file) => {
    if (!file.name.endsWith(extension)) return
    names.push(file.name)
    file.ondata = (error, chunk): void => {
      if (error) throw new Error('The zip archive is truncated or corrupt', { cause: error })
      chunks.push(chunk)
      byteCount += chunk.byteLength
    }
    file.start()
  })
  unzip.register(UnzipInflate)

  for (let offset = 0; offset < zip.byteLength; offset += CHUNK_BYTE_COUNT) {
    const end = offset + CHUNK_BYTE_COUNT
    unzip.push(zip.subarray(offset, end), end >= zip.byteLength)
    if (byteCount > MAX_BODY_BYTES) throw new Error('The zip member exceeds the size limit')
    await yieldToEventLoop()
  }
  if (names.length !== 1) {
    throw new Error(`Expected one ${extension} file in the zip archive, received ${names.length}`)
  }
  const member = Buffer.concat(chunks)
  assertChecksum(zip, names[0], member)
  return member
}
