import { hash } from 'node:crypto'
import { gzipSync } from 'node:zlib'

/** A serialised value. A handler that returns the same instance again pays for it once. */
export class JsonBody {
  readonly bytes: Buffer<ArrayBuffer>
  readonly digest: string
  private gzipBytes?: Buffer<ArrayBuffer>

  constructor(value: unknown) {
    this.bytes = Buffer.from(JSON.stringify(value))
    this.digest = hash('sha1', this.bytes, 'base64url')
  }

  getGzipBytes(): Buffer<ArrayBuffer> {
    return (this.gzipBytes ??= gzipSync(this.bytes))
  }
}
