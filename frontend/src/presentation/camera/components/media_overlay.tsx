import X from 'lucide-react-native/icons/x'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Portal } from 'react-native-paper'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { BAR_MAXIMUM_FONT_SCALE, colors, MINIMUM_TOUCH_SIZE, spacing } from '@/theme/tokens'

import { AppText } from '../../components/app_text'
import { IconButton } from '../../components/icon_button'
import type { HeaderAction } from '../../components/page_header'
import { useModalLayer } from '../../components/use_modal_layer'

interface MediaOverlayProps {
  title: string
  action?: HeaderAction
  onClose: () => void
  /** Rendered in UiProvider's portal, outside the navigation and form contexts. */
  children: ReactNode
}

/** A dark full-screen layer for the camera or a photo. The form below it keeps its state. */
export function MediaOverlay({ title, action, onClose, children }: MediaOverlayProps): ReactNode {
  const { t } = useTranslation()
  const insets = useSafeAreaInsets()
  useModalLayer(true, onClose)

  return (
    <Portal>
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        style={[styles.overlay, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
      >
        <View style={styles.header}>
          <IconButton
            icon={X}
            size={26}
            label={t('actions.close')}
            color={colors.onPrimary}
            onPress={onClose}
          />
          <AppText
            role="heading"
            aria-live="polite"
            variant="section"
            align="center"
            color={colors.onPrimary}
            maxFontSizeMultiplier={BAR_MAXIMUM_FONT_SCALE}
            style={styles.title}
          >
            {title}
          </AppText>
          <View style={styles.action}>
            {action && <IconButton {...action} color={colors.onPrimary} />}
          </View>
        </View>
        {children}
      </View>
    </Portal>
  )
}

const styles = StyleSheet.create({
  overlay: { ...StyleSheet.absoluteFill, backgroundColor: colors.inverseSurface },
  header: { flexDirection: 'row', alignItems: 'center', minHeight: 52, padding: spacing.xs },
  title: { flex: 1 },
  action: { width: MINIMUM_TOUCH_SIZE }
})
