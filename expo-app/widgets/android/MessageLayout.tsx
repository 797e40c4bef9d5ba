import type { ReactElement } from 'react'
import { FlexWidget, type FlexWidgetStyle } from 'react-native-android-widget'
import { COLORS, SPACING } from '@/constants/theme'
import type { WidgetMessage } from '../snapshot/schema'
import { WidgetText } from './WidgetText'

const CENTERED: FlexWidgetStyle = { alignItems: 'center', justifyContent: 'center' }

function NoValueMark(): ReactElement {
  return (
    <FlexWidget
      style={{
        ...CENTERED,
        width: 32,
        height: 32,
        marginBottom: SPACING.xs,
        borderRadius: 16,
        backgroundColor: COLORS.raised,
      }}
    >
      <FlexWidget style={{ width: 12, height: 2, backgroundColor: COLORS.muted }} />
    </FlexWidget>
  )
}

export function MessageLayout({
  title,
  message,
}: {
  title: string
  message: WidgetMessage
}): ReactElement {
  return (
    <FlexWidget style={{ width: 'match_parent', height: 'match_parent' }}>
      <WidgetText text={title} variant="heading" />
      <FlexWidget style={{ ...CENTERED, flex: 1, width: 'match_parent', flexGap: 2 }}>
        <NoValueMark />
        <WidgetText
          text={message.title}
          variant="title"
          color={COLORS.text}
          maxLines={2}
          style={{ textAlign: 'center' }}
        />
        <WidgetText text={message.detail} maxLines={3} style={{ textAlign: 'center' }} />
      </FlexWidget>
    </FlexWidget>
  )
}
