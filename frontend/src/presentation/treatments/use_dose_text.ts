import { useTranslation } from 'react-i18next'

import { toCalendarDate, type CalendarDate } from '@/domain/calendar_date'
import { getDoseContent, getDueDate, type DoseEntry, type DoseStatus } from '@/domain/dose_status'
import type { Dose } from '@/domain/records'
import { useFormatters } from '@/i18n/use_formatters'

import { useToday } from '../components/use_now'
import { useMemberName } from '../records/use_member_name'

interface DoseText {
  /** "a las 8:04 a. m.", with the date when it is not `impliedDate` (by default today). */
  describeMoment(instant: string, impliedDate?: CalendarDate): string
  /** "1 tableta, oral" */
  describeAmount(entry: DoseEntry): string
  /** "Dada por Andrés a las 8:04 a. m." */
  describeStatus(dose: Dose, status: DoseStatus): string
}

export function useDoseText(): DoseText {
  const { t } = useTranslation('treatments')
  const { formatDate, formatTime } = useFormatters()
  const getMemberName = useMemberName()
  const today = useToday()

  function describeMoment(instantText: string, impliedDate = today): string {
    const instant = new Date(instantText)
    const date = toCalendarDate(instant)
    // Spanish says "a la 1:00" but "a las 2:00".
    const time = t('moment.time', { time: formatTime(instant), count: instant.getHours() % 12 })
    if (date === impliedDate) return time
    return t('moment.dateAndTime', { date: formatDate(date, 'shortDayMonth'), time })
  }

  function describeAmount(entry: DoseEntry): string {
    const { route } = entry.treatment
    // A line must not break between a number and its unit.
    const dose = getDoseContent(entry).dose.replace(/(\d) /g, '$1\u00a0')
    return route === 'other' ? dose : `${dose}, ${t(`routes.${route}`).toLowerCase()}`
  }

  function describeStatus(dose: Dose, status: DoseStatus): string {
    if (dose.given_at) {
      const moment = describeMoment(dose.given_at, getDueDate(dose))
      return t('dose.givenBy', { name: getMemberName(dose.given_by), moment })
    }
    if (status !== 'skipped') return t(`status.${status}`)
    const skipText = t('dose.skippedBy', { name: getMemberName(dose.skipped_by) })
    return dose.skip_reason ? `${skipText}: ${dose.skip_reason}` : skipText
  }

  return { describeMoment, describeAmount, describeStatus }
}
