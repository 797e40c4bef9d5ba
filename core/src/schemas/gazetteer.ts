import { z } from 'zod'
import { monitorSchema } from './air'
import { coordinatesSchema, stateCodeSchema } from './common'

const namedLocationSchema = coordinatesSchema.extend({ name: z.string(), state: stateCodeSchema })

/** A council area, located at its most populous locality. */
const regionSchema = namedLocationSchema.extend({ id: z.string() })
export type Region = z.infer<typeof regionSchema>

const localitySchema = namedLocationSchema.extend({
  regionId: z.string().nullable(),
  /** For ranking only. */
  population: z.number().int(),
})
export type Locality = z.infer<typeof localitySchema>

/** The response of `GET /gazetteer`. */
export const gazetteerSchema = z.object({
  places: z.array(localitySchema),
  regions: z.array(regionSchema),
  monitors: z.array(monitorSchema.extend({ regionId: z.string().nullable() })),
})
export type Gazetteer = z.infer<typeof gazetteerSchema>
