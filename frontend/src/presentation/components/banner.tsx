import type { LucideIcon } from 'lucide-react-native'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import Info from 'lucide-react-native/icons/info'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import X from 'lucide-react-native/icons/x'
import { useEffect, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native'

import { MINIMUM_TOUCH_SIZE, radius, spacing, tones } from '@/theme/tokens'

import { AppText } from './app_text'
import { IconButton } from './icon_button'
import type { LabelledAction } from './option'
import { Touchable } from './touchable'

const APPEARANCES = {
  info: { ...tones.primary, defaultIcon: Info },
  warning: { ...tones.warning, defaultIcon: TriangleAlert },
  danger: { ...tones.danger, defaultIcon: CircleAlert },
  success: { ...tones.success, defaultIcon: CircleCheck }
}

interface BannerProps {
  tone?: keyof typeof APPEARANCES
  title?: string
  message: string
  icon?: LucideIcon
  action?: LabelledAction
  onDismiss?: () => void
}

export function Banner({
  tone = 'info',
  title,
  message,
  icon,
  action,
  onDismiss
}: BannerProps): ReactElement {
  const { t } = useTranslation()
  const { color, tint, defaultIcon } = APPEARANCES[tone]
  const Icon = icon ?? defaultIcon

  // iOS ignores aria-live, and a failed save must not go unnoticed.
  useEffect(() => {
    if (tone !== 'danger' || Platform.OS !== 'ios') return
    const announcement = title ? `${title}. ${message}` : message
    AccessibilityInfo.announceForAccessibilityWithOptions(announcement, { queue: true })
  }, [tone, title, message])

  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.banner, { backgroundColor: tint }]}
    >
      <Icon color={color} size={20} />
      <View style={styles.texts}>
        {!!title && (
          <AppText variant="bodyMedium" color={color}>
            {title}
          </AppText>
        )}
        <AppText variant="caption" color={color}>
          {message}
        </AppText>
        {action && (
          <Touchable onPress={() => action.onPress()} style={styles.action}>
            <AppText variant="label" color={color} style={styles.actionLabel}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
      {onDismiss && (
        <View style={styles.dismiss}>
          <IconButton
            icon={X}
            size={18}
            label={t('actions.close')}
            color={color}
            onPress={onDismiss}
          />
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', gap: 10, padding: spacing.md, borderRadius: radius.row },
  texts: { flex: 1, justifyContent: 'center' },
  action: {
    alignSelf: 'flex-start',
    justifyContent: 'center',
    minHeight: MINIMUM_TOUCH_SIZE,
    minWidth: MINIMUM_TOUCH_SIZE,
    paddingVertical: spacing.md,
    marginTop: -spacing.xs,
    marginBottom: -spacing.md
  },
  actionLabel: { textDecorationLine: 'underline' },
  dismiss: { margin: -spacing.md, marginLeft: -spacing.sm }
})
