import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { Pet } from '@/domain/records'
import { colors, spacing } from '@/theme/tokens'

import { AppText } from '../../components/app_text'

interface HealthAlertBannerProps {
  pet: Pet
}

export function HealthAlertBanner({ pet }: HealthAlertBannerProps): ReactNode {
  const { t } = useTranslation('records')
  const fields = (['allergies', 'conditions'] as const).filter((field) => pet[field].length > 0)

  if (fields.length === 0) {
    return (
      <View style={styles.emptyBanner}>
        <AppText variant="caption">{t('pet.noAlerts')}</AppText>
      </View>
    )
  }
  return (
    <View style={styles.banner} accessible accessibilityRole="alert">
      <TriangleAlert color={colors.onPrimary} size={22} />
      <View style={styles.text}>
        {fields.map((field) => (
          <AppText key={field} variant="body" color={colors.onPrimary}>
            <AppText variant="bodyBold" color={colors.onPrimary}>
              {t(`pet.${field}`, { count: pet[field].length })}
            </AppText>{' '}
            {pet[field].join(', ')}
          </AppText>
        ))}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: colors.danger
  },
  emptyBanner: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: colors.primaryTint
  },
  text: { flex: 1 }
})
