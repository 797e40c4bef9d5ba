import { tz } from '@date-fns/tz'
import { WARNING_LEVEL_LABELS } from '@southerly/core'
import { format } from 'date-fns/format'
import { html } from 'hono/html'
import type { ScenarioFire } from '../scenario'

const ISO_WITH_OFFSET = "yyyy-MM-dd'T'HH:mm:ssxxx"

export function formatInZone(
  instant: Date,
  timeZone: string,
  pattern: string = ISO_WITH_OFFSET,
): string {
  return format(instant, pattern, { in: tz(timeZone) })
}

/** Escapes text for HTML or XML. */
export function escapeMarkup(text: string): string {
  return String(html`${text}`)
}

/** Returns the level's national name, or the feed's `noLevelLabel` for a fire that has none. */
export function formatLevel({ warningLevel }: ScenarioFire, noLevelLabel: string): string {
  return warningLevel === 'none' ? noLevelLabel : WARNING_LEVEL_LABELS[warningLevel]
}

/** Returns the scripted call to action, or one that is usual for the kind and level. */
export function getAction({ action, kind, warningLevel }: ScenarioFire): string {
  if (action !== undefined) return action
  if (kind === 'smokeNotice') return 'Avoid Smoke'
  if (warningLevel === 'emergency') return 'Leave Immediately'
  return warningLevel === 'watchAndAct' ? 'Prepare to Leave' : 'Stay Informed'
}

/** Formats plain text as HTML paragraphs with line breaks. */
export function formatHtmlParagraphs(text: string = ''): string {
  return escapeMarkup(text)
    .split('\n\n')
    .map((paragraph) => `<p>${paragraph.replaceAll('\n', '<br>')}</p>`)
    .join('')
}
