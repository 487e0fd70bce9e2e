import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { useActivePets, useMembers } from '@/sync/hooks/use_household'
import { usePlan } from '@/sync/hooks/use_plan'
import { BAR_MAXIMUM_FONT_SCALE, colors, spacing } from '@/theme/tokens'

import { AppText } from '../../components/app_text'
import { ProgressBar } from '../../components/progress_bar'

/** The people and pets against the plan's limits, for the coloured header. */
export function HouseholdUsage(): ReactNode {
  const { t } = useTranslation('household')
  const { limits } = usePlan()
  const meters = [
    { key: 'usage.people', used: useMembers().length, limit: limits.members },
    { key: 'usage.pets', used: useActivePets().length, limit: limits.active_pets }
  ] as const

  return (
    <View style={styles.meters}>
      {meters.map(({ key, used, limit }) => (
        <View key={key} style={styles.meter}>
          <AppText
            variant="captionMedium"
            color={colors.onPrimary}
            maxFontSizeMultiplier={BAR_MAXIMUM_FONT_SCALE}
          >
            {t(key, { used, limit })}
          </AppText>
          <ProgressBar
            fraction={used / limit}
            label={t(key, { used, limit })}
            color={colors.highlight}
            trackColor={colors.onPrimaryOverlay}
          />
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  meters: { flexDirection: 'row', gap: spacing.lg },
  meter: { flex: 1, justifyContent: 'space-between', gap: 6 }
})
