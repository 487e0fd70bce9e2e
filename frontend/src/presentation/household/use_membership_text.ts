import { useTranslation } from 'react-i18next'

import { toCalendarDate } from '@/domain/calendar_date'
import { isPrimaryOwner } from '@/domain/memberships'
import type { Household, Membership } from '@/domain/records'
import { useFormatters } from '@/i18n/use_formatters'

import { useToday } from '../components/use_now'

interface MembershipText {
  /** Formats the day of an ISO 8601 instant, with its year unless that is the current one. */
  formatDay(instant: string): string
  describeRole(household: Household, membership: Membership): string
}

export function useMembershipText(): MembershipText {
  const { t } = useTranslation('household')
  const { formatDate } = useFormatters()
  const currentYear = useToday().slice(0, 4)

  return {
    formatDay(instant) {
      const date = toCalendarDate(new Date(instant))
      return formatDate(date, date.startsWith(currentYear) ? 'dayMonth' : 'long')
    },
    describeRole: (household, membership) =>
      isPrimaryOwner(household, membership)
        ? t('members.primaryOwner')
        : t(`roles.${membership.role}.name`)
  }
}
