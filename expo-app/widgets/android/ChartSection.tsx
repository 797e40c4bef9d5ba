import type { ReactElement } from 'react'
import { FlexWidget, type FlexWidgetStyle } from 'react-native-android-widget'
import type { WidgetChart } from '../snapshot/schema'
import { WidgetText } from './WidgetText'

const REMAINING_HEIGHT: FlexWidgetStyle = { flex: 1, width: 'match_parent', height: 0 }

const LABEL_ROW: FlexWidgetStyle = {
  width: 'match_parent',
  flexDirection: 'row',
  justifyContent: 'space-between',
}

function Bar({ heightPercent, color }: WidgetChart['bars'][number]): ReactElement {
  return (
    <FlexWidget style={{ flex: 1, width: 0, height: 'match_parent' }}>
      <FlexWidget style={{ flex: 100 - heightPercent }} />
      <FlexWidget
        style={{
          flex: heightPercent,
          width: 'match_parent',
          borderRadius: 3,
          backgroundColor: color,
        }}
      />
    </FlexWidget>
  )
}

interface ChartSectionProps {
  chart: WidgetChart | null
  emptyLabel: string
}

export function ChartSection({ chart, emptyLabel }: ChartSectionProps): ReactElement {
  if (chart === null) {
    return (
      <FlexWidget style={{ ...REMAINING_HEIGHT, alignItems: 'center', justifyContent: 'center' }}>
        <WidgetText text={emptyLabel} />
      </FlexWidget>
    )
  }
  return (
    <FlexWidget style={{ ...REMAINING_HEIGHT, flexGap: 3 }}>
      <FlexWidget style={LABEL_ROW}>
        <WidgetText text={chart.title} />
        <WidgetText text={chart.peakLabel} />
      </FlexWidget>
      <FlexWidget style={{ ...REMAINING_HEIGHT, flexDirection: 'row', flexGap: 4 }}>
        {chart.bars.map((bar, index) => (
          <Bar key={index} {...bar} />
        ))}
      </FlexWidget>
      <FlexWidget style={LABEL_ROW}>
        <WidgetText text={chart.startLabel} variant="footnote" />
        <WidgetText text={chart.endLabel} variant="footnote" />
      </FlexWidget>
    </FlexWidget>
  )
}
