import { useContext, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useFormatters } from '@/i18n/use_formatters'
import { colors, spacing } from '@/theme/tokens'

import { EmergencyButton } from '../../clinics/components/emergency_button'
import { AppText } from '../../components/app_text'
import { PageNoticeContext } from '../../components/page_notice_context'
import { useToday } from '../../components/use_now'
import { HouseholdSwitcher } from '../../household/components/household_switcher'

export function HomeHeading(): ReactNode {
  const { formatDate } = useFormatters()
  const today = useToday()
  const insets = useSafeAreaInsets()
  const notice = useContext(PageNoticeContext)

  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      {notice}
      <View style={styles.row}>
        <View style={styles.titles}>
          <AppText variant="caption" color={colors.onPrimary}>
            {formatDate(today, 'weekday')}
          </AppText>
          <HouseholdSwitcher />
        </View>
        <EmergencyButton variant="header" />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  header: { backgroundColor: colors.primary },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm
  },
  titles: { flex: 1 }
})
