import { useRef, useState, type ReactNode } from 'react'
import { Pressable, ScrollView, StyleSheet, View } from 'react-native'
import Modal from 'react-native-modal'
import { COLORS, SPACING } from '@/constants/theme'
import { useServices } from '@/lib/contexts/ServicesContext'
import { AppText } from './AppText'
import { Button } from './Button'
import { Card } from './Card'
import type { IconName } from './Icon'

interface ConfirmDialogProps {
  title: string
  message: string
  confirmLabel: string
  confirmIcon?: IconName
  cancelLabel?: string
  onClose(isConfirmed: boolean): void
}

const FADE_DURATION_MS = 150

/**
 * Opens when it mounts. `onClose` runs after the dialog has been dismissed, so the caller can
 * unmount it or navigate without leaving a native modal on screen.
 */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  confirmIcon,
  cancelLabel = 'Cancel',
  onClose,
}: ConfirmDialogProps): ReactNode {
  const { focusView } = useServices()
  const questionRef = useRef<View>(null)
  const [answer, setAnswer] = useState<'confirmed' | 'cancelled' | null>(null)
  const confirmAction = (): void => setAnswer(answer ?? 'confirmed')
  const cancelAction = (): void => setAnswer(answer ?? 'cancelled')

  return (
    <Modal
      role="alertdialog"
      accessibilityLabel={title}
      isVisible={answer === null}
      animationIn="fadeIn"
      animationOut="fadeOut"
      animationInTiming={FADE_DURATION_MS}
      animationOutTiming={FADE_DURATION_MS}
      backdropTransitionInTiming={FADE_DURATION_MS}
      backdropTransitionOutTiming={FADE_DURATION_MS}
      customBackdrop={
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={cancelAction}
          style={styles.backdrop}
        />
      }
      onBackButtonPress={cancelAction}
      onModalShow={() => questionRef.current && focusView(questionRef.current)}
      onModalHide={() => onClose(answer === 'confirmed')}
    >
      <Card onAccessibilityEscape={cancelAction} style={styles.dialog}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          <View ref={questionRef} accessible tabIndex={-1} style={styles.question}>
            <AppText variant="title" role="heading">
              {title}
            </AppText>
            <AppText color={COLORS.muted}>{message}</AppText>
          </View>
          <Button label={confirmLabel} icon={confirmIcon} onPress={confirmAction} />
          <Button label={cancelLabel} variant="secondary" onPress={cancelAction} />
        </ScrollView>
      </Card>
    </Modal>
  )
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: COLORS.scrim },
  dialog: {
    width: '100%',
    maxWidth: 360,
    maxHeight: '85%',
    alignSelf: 'center',
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: COLORS.separator,
  },
  content: { gap: SPACING.sm, padding: SPACING.xl },
  question: { gap: SPACING.sm, marginBottom: SPACING.md, outlineStyle: 'solid', outlineWidth: 0 },
})
