import { hash } from 'node:crypto'

/** A serialised value. A handler that returns the same instance again pays for it once. */
export class JsonBody {
  readonly bytes: Buffer<ArrayBuffer>
  readonly digest: string

  constructor(value: unknown) {
    this.bytes = Buffer.from(JSON.stringify(value))
    this.digest = hash('sha1', this.bytes, 'base64url')
  }
}
