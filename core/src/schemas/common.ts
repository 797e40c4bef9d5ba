import { z } from 'zod'

export const instantSchema = z.iso.datetime({ offset: true })

export const coordinatesSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
})
export type Coordinates = z.infer<typeof coordinatesSchema>

export const STATE_CODES = ['NSW', 'VIC', 'QLD', 'SA', 'WA', 'TAS', 'NT', 'ACT'] as const
export const stateCodeSchema = z.enum(STATE_CODES)
export type StateCode = z.infer<typeof stateCodeSchema>

export const RADII_KM = [10, 25, 50, 100] as const
export const radiusKmSchema = z.literal(RADII_KM)
export type RadiusKm = z.infer<typeof radiusKmSchema>

export const apiErrorSchema = z.object({
  error: z.object({ code: z.string(), message: z.string() }),
})
export type ApiErrorBody = z.infer<typeof apiErrorSchema>
