import { MAX_AREA_TILE_SPAN, MAX_MAP_ZOOM, modelIdSchema } from '@southerly/core'
import { z } from 'zod'
import { numberParameterSchema } from '../api/query-schemas'

const tileIndexSchema = numberParameterSchema.pipe(z.int().min(0))

export const areaQuerySchema = z
  .object({
    zoom: numberParameterSchema.pipe(z.int().min(0).max(MAX_MAP_ZOOM)),
    minX: tileIndexSchema,
    minY: tileIndexSchema,
    maxX: tileIndexSchema,
    maxY: tileIndexSchema,
  })
  .superRefine((area, context) => {
    for (const axis of ['X', 'Y'] as const) {
      const tileSpan = area[`max${axis}`] - area[`min${axis}`] + 1
      const path = [`max${axis}`]
      if (area[`max${axis}`] >= 2 ** area.zoom) {
        const message = `must be below ${2 ** area.zoom} at zoom ${area.zoom}`
        context.addIssue({ code: 'custom', path, message })
      } else if (tileSpan < 1 || tileSpan > MAX_AREA_TILE_SPAN) {
        const message = `must be from min${axis} to min${axis} + ${MAX_AREA_TILE_SPAN - 1}`
        context.addIssue({ code: 'custom', path, message })
      }
    }
  })

export const imageParamsSchema = z.object({
  model: modelIdSchema,
  run: z.string().regex(/^\d{12}$/, 'must be a UTC time as YYYYMMDDHHMM'),
  file: z.string().regex(/^\d{12}\.png$/, 'must be a UTC time as YYYYMMDDHHMM.png'),
})
export type ImageParams = z.infer<typeof imageParamsSchema>
