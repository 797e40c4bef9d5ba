import { z } from 'zod'

/** The values are the widgets' names in app.config.ts. Renaming one removes it from users' home screens. */
export const widgetSizeSchema = z.enum(['Small', 'Medium', 'Large'])
export type WidgetSize = z.infer<typeof widgetSizeSchema>
