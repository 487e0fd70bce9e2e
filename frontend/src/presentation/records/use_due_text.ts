import { useTranslation } from 'react-i18next'

import type { CalendarDate } from '@/domain/calendar_date'
import { isOverdue } from '@/domain/due_items'
import { capitalizeText } from '@/i18n/formatters'
import { useFormatters } from '@/i18n/use_formatters'

import { useToday } from '../components/use_now'

interface DueText {
  isOverdue: boolean
  /** "Venció el 7 ene 2027", "Vence hoy" or "Próxima: 2 mar 2027". */
  absolute: string
  /** "Venció hace 3 días", "Vence hoy" or "En 4 días". */
  relative: string
}

export function useDueText(): (dueOn: CalendarDate) => DueText {
  const { t } = useTranslation('records')
  const { formatDate, formatRelativeDays } = useFormatters()
  const today = useToday()

  return (dueOn) => {
    const values = { date: formatDate(dueOn), when: formatRelativeDays(dueOn, today) }
    if (isOverdue(dueOn, today)) {
      return {
        isOverdue: true,
        absolute: t('due.overdueOn', values),
        relative: t('due.overdueSince', values)
      }
    }
    const isToday = dueOn === today
    return {
      isOverdue: false,
      absolute: isToday ? t('due.today') : t('due.nextOn', values),
      relative: isToday ? t('due.today') : capitalizeText(values.when)
    }
  }
}
