import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet'
import X from 'lucide-react-native/icons/x'
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { colors, radius, spacing } from '@/theme/tokens'

import { AppText } from './app_text'
import { IconButton } from './icon_button'
import { SheetBackdrop } from './sheet_backdrop'

const FULL_HEIGHT_SNAP_POINTS = ['100%']
const EXIT_ANIMATION = { duration: 200 }

export interface SheetPanelProps {
  isOpen: boolean
  onClose: () => void
  /** Called when the panel has left the screen, after a drag or after `isOpen` became false. */
  onHidden: () => void
  title: string
  /** Rendered in UiProvider's portal, outside the navigation and form contexts. */
  children: ReactNode
  /** For content whose height changes while the user types, such as search results. */
  isFullHeight?: boolean
}

/** One opening of a Sheet. While it slides out, it takes no touches and screen readers skip it. */
export function SheetPanel({
  isOpen,
  onClose,
  onHidden,
  title,
  children,
  isFullHeight = false
}: SheetPanelProps): ReactElement {
  const { t } = useTranslation()
  const insets = useSafeAreaInsets()
  const sheetRef = useRef<BottomSheet>(null)

  useEffect(() => {
    if (!isOpen) sheetRef.current?.forceClose(EXIT_ANIMATION)
  }, [isOpen])

  return (
    <View
      role="dialog"
      aria-modal={isOpen}
      aria-hidden={!isOpen}
      aria-label={title}
      style={[StyleSheet.absoluteFill, !isOpen && styles.closing]}
    >
      <BottomSheet
        ref={sheetRef}
        // `forceClose` does nothing before the first layout, which then applies this index.
        index={isOpen ? 0 : -1}
        accessible={false}
        enablePanDownToClose
        enableDynamicSizing={!isFullHeight}
        snapPoints={isFullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
        topInset={insets.top + spacing.xl}
        keyboardBlurBehavior="restore"
        backdropComponent={SheetBackdrop}
        backgroundStyle={styles.background}
        handleIndicatorStyle={styles.handle}
        onClose={onHidden}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}>
            <View style={styles.header}>
              <AppText variant="section" role="heading" style={styles.title}>
                {title}
              </AppText>
              <IconButton
                icon={X}
                label={t('actions.close')}
                color={colors.textSecondary}
                onPress={onClose}
              />
            </View>
            {children}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </View>
  )
}

const styles = StyleSheet.create({
  closing: { pointerEvents: 'none' },
  background: {
    borderRadius: 0,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card
  },
  handle: { width: 40, backgroundColor: colors.dashedBorder },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -spacing.sm,
    marginBottom: -spacing.sm
  },
  title: { flex: 1 }
})
