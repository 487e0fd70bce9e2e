import CloudOff from 'lucide-react-native/icons/cloud-off'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { useIsOffline } from '@/sync/hooks/use_runtime'
import { BAR_MAXIMUM_FONT_SCALE, colors, spacing } from '@/theme/tokens'

import { AppText } from '../../components/app_text'

export function ConnectionNotice(): ReactNode {
  const { t } = useTranslation('sync')
  if (!useIsOffline()) return null
  return (
    <View style={styles.bar} accessibilityLiveRegion="polite">
      <CloudOff color={colors.onPrimary} size={16} />
      <AppText
        variant="captionMedium"
        color={colors.onPrimary}
        maxFontSizeMultiplier={BAR_MAXIMUM_FONT_SCALE}
        style={styles.text}
      >
        {t('offline')}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    backgroundColor: colors.inverseSurface
  },
  text: { flexShrink: 1 }
})
