import type { ReactElement } from 'react'
import { FlexWidget } from 'react-native-android-widget'
import type { PeakEntry } from '../snapshot/schema'
import { WidgetText } from './WidgetText'

function PeakRow({ entry }: { entry: PeakEntry }): ReactElement {
  return (
    <FlexWidget style={{ flex: 1, flexDirection: 'row', alignItems: 'flex-end', flexGap: 6 }}>
      <FlexWidget
        style={{ width: 3, height: 27, borderRadius: 2, backgroundColor: entry.peak.color }}
      />
      <FlexWidget>
        <WidgetText text={entry.modelLabel} variant="footnote" />
        <WidgetText {...entry.peak} variant="label" />
      </FlexWidget>
    </FlexWidget>
  )
}

export function PeakSection({ title, peaks }: { title: string; peaks: PeakEntry[] }): ReactElement {
  return (
    <FlexWidget style={{ flex: 1, width: 0, height: 'match_parent' }}>
      <WidgetText text={title} style={{ marginTop: 2 }} />
      {peaks.map((entry) => (
        <PeakRow key={entry.modelLabel} entry={entry} />
      ))}
    </FlexWidget>
  )
}
