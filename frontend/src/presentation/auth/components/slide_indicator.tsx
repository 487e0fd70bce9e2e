import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { colors, radius, spacing } from '@/theme/tokens'

interface SlideIndicatorProps {
  index: number
  count: number
}

export function SlideIndicator({ index, count }: SlideIndicatorProps): ReactElement {
  const { t } = useTranslation('auth')
  return (
    <View
      accessible
      role="img"
      aria-label={t('onboarding.position', { position: index + 1, total: count })}
      style={styles.row}
    >
      {Array.from({ length: count }, (_, dotIndex) => (
        <View key={dotIndex} style={[styles.dot, dotIndex === index && styles.currentDot]} />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center', gap: 6, paddingVertical: spacing.lg },
  dot: { width: 8, height: 8, borderRadius: radius.pill, backgroundColor: colors.dashedBorder },
  currentDot: { width: 24, backgroundColor: colors.primary }
})
