import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet'
import X from 'lucide-react-native/icons/x'
import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Portal } from 'react-native-paper'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { colors, radius, spacing } from '@/theme/tokens'

import { AppText } from './app_text'
import { IconButton } from './icon_button'
import { SheetBackdrop } from './sheet_backdrop'
import { useBackHandler } from './use_back_handler'

const FULL_HEIGHT_SNAP_POINTS = ['100%']

interface SheetProps {
  isOpen: boolean
  onClose: () => void
  title: string
  /** Rendered in UiProvider's portal, outside the navigation and form contexts. */
  children: ReactNode
  /** For content whose height changes while the user types, such as search results. */
  isFullHeight?: boolean
}

export function Sheet({
  isOpen,
  onClose,
  title,
  children,
  isFullHeight = false
}: SheetProps): ReactElement | null {
  const { t } = useTranslation()
  const insets = useSafeAreaInsets()
  useBackHandler(isOpen, onClose)

  if (!isOpen) return null

  return (
    <Portal>
      <View role="dialog" aria-modal aria-label={title} style={StyleSheet.absoluteFill}>
        <BottomSheet
          accessible={false}
          enablePanDownToClose
          enableDynamicSizing={!isFullHeight}
          snapPoints={isFullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
          topInset={insets.top + spacing.xl}
          keyboardBlurBehavior="restore"
          backdropComponent={SheetBackdrop}
          backgroundStyle={styles.background}
          handleIndicatorStyle={styles.handle}
          onClose={onClose}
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
    </Portal>
  )
}

const styles = StyleSheet.create({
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
