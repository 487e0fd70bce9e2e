import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import type { CalendarDate } from '@/domain/calendar_date'
import { useFormatters } from '@/i18n/use_formatters'
import { colors, spacing } from '@/theme/tokens'

import { AppText } from '../../components/app_text'
import { Card } from '../../components/card'
import { useToday } from '../../components/use_now'

interface DueDateCardProps {
  label: string
  date: CalendarDate
  /** Says where the date comes from. The reminder's time follows it while the date is ahead. */
  message: string
  isOverdue?: boolean
}

export function DueDateCard({ label, date, message, isOverdue }: DueDateCardProps): ReactNode {
  const { t } = useTranslation('records')
  const { formatDate } = useFormatters()
  const isUpcoming = date > useToday()
  const color = isOverdue ? colors.danger : undefined
  return (
    <Card variant="tinted" style={[styles.card, isOverdue && styles.overdue]}>
      <AppText variant="caption" color={color}>
        {label}
      </AppText>
      <AppText variant="title" color={color}>
        {formatDate(date, 'long')}
      </AppText>
      <AppText variant="caption">
        {isUpcoming ? `${message} ${t('due.reminderNotice')}` : message}
      </AppText>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  overdue: { backgroundColor: colors.dangerTint }
})
