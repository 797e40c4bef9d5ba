import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet'
import { useFocusEffect } from 'expo-router'
import { useCallback, useRef, useState, type PropsWithChildren, type ReactNode } from 'react'
import { BackHandler, Platform, StyleSheet, View, useWindowDimensions } from 'react-native'
import { COLORS, CORNER_RADII, SPACING } from '@/constants/theme'
import { useServices } from '@/lib/contexts/ServicesContext'
import { AppText } from '../../AppText'
import { CardErrorBoundary } from '../../Card'
import { IconButton } from '../../IconButton'

/** Leaves part of the map in view. Taller content scrolls. */
const MAX_HEIGHT_FRACTION = 0.62

interface MapSheetProps extends PropsWithChildren {
  title: string
  onClose(): void
}

function SheetHandle(): ReactNode {
  return <View style={styles.handle} />
}

/** A sheet that leaves the map usable. A swipe down, its button and Android's back button close it. */
export function MapSheet({ title, onClose, children }: MapSheetProps): ReactNode {
  const { focusView } = useServices()
  const { height } = useWindowDimensions()
  const titleRef = useRef<View>(null)
  const [hasOpened, setHasOpened] = useState(false)

  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') return
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onClose()
        return true
      })
      return () => subscription.remove()
    }, [onClose]),
  )

  function focusTitleOnce(): void {
    if (!hasOpened && titleRef.current) focusView(titleRef.current)
    setHasOpened(true)
  }

  return (
    <BottomSheet
      // By default the sheet is one accessibility element, which hides its content.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      enablePanDownToClose
      maxDynamicContentSize={height * MAX_HEIGHT_FRACTION}
      backgroundComponent={null}
      handleComponent={SheetHandle}
      onChange={focusTitleOnce}
      onClose={onClose}
      style={styles.sheet}
    >
      <BottomSheetScrollView>
        <View
          role="dialog"
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={styles.content}
        >
          <View style={styles.header}>
            <View ref={titleRef} accessible role="heading" tabIndex={0} style={styles.title}>
              <AppText variant="title">{title}</AppText>
            </View>
            <IconButton icon="close" accessibilityLabel="Close" onPress={onClose} />
          </View>
          <CardErrorBoundary>{children}</CardErrorBoundary>
        </View>
      </BottomSheetScrollView>
    </BottomSheet>
  )
}

const styles = StyleSheet.create({
  sheet: {
    borderTopLeftRadius: 20,
    borderTopRightRadius: 20,
    backgroundColor: COLORS.card,
    boxShadow: `0 0 0 1px ${COLORS.separator}, 0 0 24px ${COLORS.scrim}`,
  },
  handle: {
    width: 36,
    height: 4,
    alignSelf: 'center',
    marginTop: SPACING.sm,
    marginBottom: SPACING.xs,
    borderRadius: CORNER_RADII.pill,
    backgroundColor: COLORS.outline,
  },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  header: { flexDirection: 'row', marginRight: -SPACING.sm, marginBottom: -SPACING.xs },
  title: { flex: 1, justifyContent: 'center', paddingVertical: SPACING.sm },
})
