// A thread does not inherit the main thread's TypeScript loader.
import { register } from 'tsx/esm/api'

register()
await import('./netcdf4-thread.ts')
