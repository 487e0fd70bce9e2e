import { useTranslation } from 'react-i18next'

import { toCalendarDate } from '@/domain/calendar_date'
import type { Treatment } from '@/domain/records'
import { getCourse } from '@/domain/treatment_course'
import { getDeviceTimeZone } from '@/domain/zoned_time'
import { useFormatters } from '@/i18n/use_formatters'

interface TreatmentText {
  /** "8:00 a. m. y 8:00 p. m., cada 2 días" */
  describeSchedule(treatment: Treatment): string
  /** "Día 3 de 7" */
  describeCourse(treatment: Treatment, now: Date): string
  /** "hora de Madrid", or undefined when the treatment's time zone is the device's. */
  describeTimeZone(treatment: Treatment): string | undefined
}

export function useTreatmentText(): TreatmentText {
  const { t } = useTranslation('treatments')
  const { formatDate, formatList, formatTime } = useFormatters()

  function describeTimeZone({ time_zone }: Treatment): string | undefined {
    if (time_zone === getDeviceTimeZone()) return undefined
    return t('schedule.timeZone', { city: time_zone.split('/').at(-1)?.replaceAll('_', ' ') })
  }

  function describeSchedule(treatment: Treatment): string {
    const count = treatment.interval_days
    const times = formatList(treatment.times.map((time) => formatTime(time)))
    const interval = count > 1 && t('schedule.everyDays', { count })
    return [times, describeTimeZone(treatment), interval].filter(Boolean).join(', ')
  }

  function describeCourse(treatment: Treatment, now: Date): string {
    const { start, end, stopped_at } = treatment
    const { status, dayNumber, dayCount } = getCourse(treatment, now)
    if (stopped_at) {
      return t('course.stopped', { date: formatDate(toCalendarDate(new Date(stopped_at))) })
    }
    if (status === 'upcoming') return t('course.upcoming', { date: formatDate(start) })
    if (end === null) return t('course.openEnded', { dayNumber })
    if (status === 'finished') return t('course.finished', { date: formatDate(end) })
    return t('course.running', { dayNumber, dayCount })
  }

  return { describeSchedule, describeCourse, describeTimeZone }
}
