import { useTranslation } from 'react-i18next'

import { toCalendarDate } from '@/domain/calendar_date'
import { useFormatters } from '@/i18n/use_formatters'

import { useToday } from '../components/use_now'
import type { VetLink } from './use_vet_links'

interface VetLinkText {
  describeExpiry(link: VetLink): string
  describeLastOpening(link: VetLink): string
}

export function useVetLinkText(): VetLinkText {
  const { t } = useTranslation('vet_links')
  const { formatDate, formatRelativeDays, formatTime } = useFormatters()
  const today = useToday()

  return {
    describeExpiry({ expires_at }) {
      const date = toCalendarDate(new Date(expires_at))
      return t('link.expiry', {
        relative: formatRelativeDays(date, today),
        date: formatDate(date, 'shortDayMonth')
      })
    },
    describeLastOpening({ last_opened_at }) {
      if (!last_opened_at) return t('link.neverOpened')
      const openedAt = new Date(last_opened_at)
      return t('link.opened', {
        relative: formatRelativeDays(toCalendarDate(openedAt), today),
        time: formatTime(openedAt)
      })
    }
  }
}
