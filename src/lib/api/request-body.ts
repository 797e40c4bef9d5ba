import type { z } from 'zod'
import { ApiError, parseInput } from './errors'

const MAX_BODY_BYTES = 16_000

/** Stops reading at the limit, whatever the Content-Length header says. */
async function readBodyText(request: Request): Promise<string> {
  const chunks: Uint8Array[] = []
  let byteCount = 0
  for await (const chunk of request.body ?? []) {
    byteCount += chunk.length
    if (byteCount > MAX_BODY_BYTES) {
      throw new ApiError(413, 'body_too_large', `body: must be at most ${MAX_BODY_BYTES / 1000} kB`)
    }
    chunks.push(chunk)
  }
  return new TextDecoder().decode(Buffer.concat(chunks))
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text)
  } catch {
    throw new ApiError(400, 'invalid_input', 'body: must be JSON')
  }
}

/** Reads and validates a JSON body. Throws a 413, or a 400 that names the field. */
export async function parseBody<Body>(schema: z.ZodType<Body>, request: Request): Promise<Body> {
  return parseInput(schema, parseJson(await readBodyText(request)))
}
