import { HOUR_MS } from '@southerly/core'
import { Fragment, useState, type ReactNode } from 'react'
import { AppText } from '@/components/AppText'
import { COLORS } from '@/constants/theme'
import { PlaceWidget } from '@/widgets/android/PlaceWidget'
import { widgetSizeSchema } from '@/widgets/android/sizes'
import type { Snapshot } from '@/widgets/snapshot/schema'
import { selectContent } from '@/widgets/snapshot/select-content'
import { WIDGET_DIMENSIONS, WIDGET_ROW_STYLE } from './layout'
import { WidgetElement } from './WidgetElement'

const MAX_ELAPSED_HOURS = 73

/** Shows every place and message state in each size, from `now` until its last timeline entry. */
export function WidgetGallery({
  snapshot,
  now,
}: {
  snapshot: Snapshot | null
  now: Date
}): ReactNode {
  const [elapsedHours, setElapsedHours] = useState(0)
  const displayTime = new Date(now.getTime() + elapsedHours * HOUR_MS)
  const rows = [
    ...(snapshot?.places ?? []).map(({ id, name }) => ({
      label: name,
      content: selectContent(snapshot, id, displayTime),
    })),
    { label: 'No place chosen', content: selectContent(snapshot, undefined, displayTime) },
    { label: 'Deleted place', content: selectContent(snapshot, 'deleted-place', displayTime) },
    { label: 'Unreadable snapshot', content: selectContent(null, undefined, displayTime) },
  ]

  return (
    <>
      <AppText color={COLORS.muted}>With the app closed for another {elapsedHours} h</AppText>
      <input
        type="range"
        aria-label="Hours with the app closed"
        max={MAX_ELAPSED_HOURS}
        value={elapsedHours}
        onChange={(event) => setElapsedHours(event.target.valueAsNumber)}
        style={{ maxWidth: WIDGET_DIMENSIONS.Medium.width, accentColor: COLORS.accent }}
      />
      {rows.map(({ label, content }, index) => (
        <Fragment key={index}>
          <AppText variant="overline" color={COLORS.muted}>
            {label}
          </AppText>
          <div style={WIDGET_ROW_STYLE}>
            {widgetSizeSchema.options.map((size) => (
              <div key={size} style={WIDGET_DIMENSIONS[size]}>
                <WidgetElement element={<PlaceWidget size={size} content={content} />} />
              </div>
            ))}
          </div>
        </Fragment>
      ))}
    </>
  )
}
