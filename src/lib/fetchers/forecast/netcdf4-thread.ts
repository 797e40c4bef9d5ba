// The entry point of the thread that `readNetcdf4Variables` starts.
import { parentPort, workerData } from 'node:worker_threads'
import h5wasm, { Dataset, type File as Hdf5File } from 'h5wasm'
import type { Netcdf4Request, Netcdf4Variable } from './netcdf4'

/** A path in the thread's own in-memory file system. */
const MEMORY_PATH = 'input.nc'

function readVariable(file: Hdf5File, name: string, maxByteCount: number): Netcdf4Variable {
  const dataset = file.keys().includes(name) ? file.get(name) : null
  if (!(dataset instanceof Dataset)) {
    throw new Error(`Expected the variable ${name}, received ${file.keys().join(', ')}`)
  }
  const shape = dataset.shape ?? []
  const byteCount = shape.reduce((product, length) => product * length, dataset.metadata.size)
  if (byteCount > maxByteCount) {
    throw new Error(`The variable ${name} of ${byteCount} bytes exceeds the size limit`)
  }
  return {
    shape,
    dimensions: shape.map((_, index) => dataset.get_attached_scales(index).join().replace('/', '')),
    units: String(dataset.attrs.units?.value ?? ''),
    isPacked: 'scale_factor' in dataset.attrs,
    values: dataset.value as Netcdf4Variable['values'],
  }
}

const { bytes, names, maxByteCount } = workerData as Netcdf4Request
const hdf5 = await h5wasm.ready
// By default HDF5 only prints its errors.
hdf5.activate_throwing_error_handler()
hdf5.FS.writeFile(MEMORY_PATH, bytes)
const file = new h5wasm.File(MEMORY_PATH, 'r')
parentPort?.postMessage(names.map((name) => readVariable(file, name, maxByteCount)))
