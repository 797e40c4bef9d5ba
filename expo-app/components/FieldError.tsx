import type { ReactNode } from 'react'
import { View, type ViewProps } from 'react-native'
import { useAnnouncement } from '@/lib/hooks/useAnnouncement'
import { NoticeText } from './Notice'

interface FieldErrorProps extends Pick<ViewProps, 'style'> {
  message: string
}

export function FieldError({ message, style }: FieldErrorProps): ReactNode {
  useAnnouncement(message)
  return (
    <View accessible role="alert" style={style}>
      <NoticeText>{message}</NoticeText>
    </View>
  )
}
