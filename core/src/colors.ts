import type { Category } from './schemas/air'

/** Shared by the app's screens, the widgets and the server-rendered forecast images. */
export const CATEGORY_COLORS: Record<Category, `#${string}`> = {
  good: '#5cc46f',
  fair: '#f0d23c',
  poor: '#f28a2e',
  veryPoor: '#f4606a',
  extremelyPoor: '#c48bf0',
}
