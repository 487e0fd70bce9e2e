import { useContext, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useFormatters } from '@/i18n/use_formatters'
import { colors, spacing } from '@/theme/tokens'

import { EmergencyButton } from '../../clinics/components/emergency_button'
import { AppText } from '../../components/app_text'
import { PageNoticeContext } from '../../components/page_notice_context'
import { useToday } from '../../components/use_now'
import { useHasLargeText, useScaledWidth } from '../../components/use_scaled_width'
import { HouseholdSwitcher } from '../../household/components/household_switcher'

/** Below this scaled width, the household's name has a line of its own. */
const MINIMUM_INLINE_HEADING_WIDTH = 360

export function HomeHeading(): ReactNode {
  const { formatDate } = useFormatters()
  const today = useToday()
  const insets = useSafeAreaInsets()
  const notice = useContext(PageNoticeContext)
  const isStacked = useScaledWidth() < MINIMUM_INLINE_HEADING_WIDTH
  const hasLargeText = useHasLargeText()

  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      {notice}
      <View style={styles.content}>
        {isStacked && <HouseholdSwitcher />}
        <View style={styles.row}>
          {!hasLargeText && (
            <View style={styles.titles}>
              <AppText variant="caption" color={colors.onPrimary}>
                {formatDate(today, 'weekday')}
              </AppText>
              {!isStacked && <HouseholdSwitcher />}
            </View>
          )}
          <EmergencyButton variant="header" />
        </View>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  header: { backgroundColor: colors.primary },
  content: { gap: 6, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: spacing.md },
  titles: { flex: 1 }
})
