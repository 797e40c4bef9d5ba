import { once } from 'node:events'
import { Worker } from 'node:worker_threads'
import { MAX_BODY_BYTES } from '../../http/attempt'
import { assertSignature } from './binary-checks'

const DEFAULT_TIMEOUT_MS = 30_000

export interface Netcdf4Request {
  bytes: Uint8Array
  names: string[]
  /** The limit for one variable after decompression. */
  maxByteCount: number
}

export interface Netcdf4Variable {
  dimensions: string[]
  shape: number[]
  units: string
  /** True if the variable has a `scale_factor`, which is not applied to `values`. */
  isPacked: boolean
  values: ArrayLike<number | bigint>
}

/**
 * Reads the named variables, in that order. HDF5 can loop forever on a malformed file, so it runs
 * in a disposable thread, where it cannot block fire polls or pushes.
 */
export async function readNetcdf4Variables(
  bytes: Uint8Array,
  names: string[],
  timeoutMs: number = DEFAULT_TIMEOUT_MS,
): Promise<Netcdf4Variable[]> {
  assertSignature(bytes, '\x89HDF', 'a netCDF-4 file')
  const request: Netcdf4Request = { bytes, names, maxByteCount: MAX_BODY_BYTES }
  const thread = new Worker(new URL('./netcdf4-thread-loader.js', import.meta.url), {
    workerData: request,
    execArgv: [],
  })
  const signal = AbortSignal.timeout(timeoutMs)
  try {
    const [variables] = await once(thread, 'message', { signal })
    return variables
  } catch (error) {
    if (signal.aborted) {
      throw new Error(`Reading the netCDF-4 file timed out after ${timeoutMs / 1000} s`)
    }
    // The message of an HDF5 error is a stack trace of its C source.
    if (String(error).includes('HDF5-DIAG')) {
      throw new Error('The netCDF-4 file is truncated or corrupt', { cause: error })
    }
    throw error
  } finally {
    await thread.terminate()
  }
}
