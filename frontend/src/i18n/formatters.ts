import dayjs from 'dayjs'
import 'dayjs/locale/es'

import {
  countDaysBetween,
  countMonthsBetween,
  toCalendarDate,
  toClockTime,
  toLocalInstant,
  type CalendarDate
} from '@/domain/calendar_date'

import { i18n } from './i18n'
import type { Language } from './language'

const NO_BREAK_SPACE = '\u00a0'
const MAXIMUM_RELATIVE_DAY_COUNT = 59
const MAXIMUM_AGE_IN_WEEKS = 16

const DATE_PATTERNS = {
  short: { es: 'D MMM YYYY', en: 'MMM D, YYYY' },
  long: { es: 'D [de] MMMM [de] YYYY', en: 'MMMM D, YYYY' },
  dayMonth: { es: 'D [de] MMMM', en: 'MMMM D' },
  shortDayMonth: { es: 'D MMM', en: 'MMM D' },
  weekday: { es: 'dddd D [de] MMMM', en: 'dddd, MMMM D' },
  monthYear: { es: 'MMMM [de] YYYY', en: 'MMMM YYYY' },
  shortMonthYear: { es: 'MMM YY', en: 'MMM YY' },
  shortMonth: { es: 'MMM', en: 'MMM' },
  shortWeekday: { es: 'dd', en: 'dd' }
}

const SYMBOLS = {
  es: { decimal: ',', group: '.', am: 'a. m.', pm: 'p. m.', currency: '$' },
  en: { decimal: '.', group: ',', am: 'AM', pm: 'PM', currency: 'COP' }
}

export type DateStyle = keyof typeof DATE_PATTERNS

/** The examples are Spanish. No formatter uses `Intl`, whose support differs between phones. */
export interface Formatters {
  /** `short` (the default): "7 ene 2026". `long`: "10 de enero de 2028". */
  formatDate(date: CalendarDate, style?: DateStyle): string
  /** "Hoy, 10 ene", "Ayer, 9 ene", "Mañana, 11 ene", or the short date. */
  formatDateNearToday(date: CalendarDate, today: CalendarDate): string
  /** "8:04 a. m." for an instant or an `HH:mm[:ss]` wall-clock time. */
  formatTime(time: Date | string): string
  /** "7 ene 2026, 8:04 a. m." */
  formatDateTime(instant: Date): string
  /** "hoy", "mañana", "ayer", "en 4 días", "hace 3 meses". */
  formatRelativeDays(date: CalendarDate, today: CalendarDate): string
  /** "5 días", "9 semanas", "8 meses", "3 años". */
  formatAge(birthDate: CalendarDate, today: CalendarDate): string
  /** "1.234,5", without trailing zeros. */
  formatDecimal(value: number, maximumFractionDigits?: number): string
  /** "$ 45.000" */
  formatCop(amount: number): string
  /** "820 KB", "1,5 MB" */
  formatFileSize(byteCount: number): string
  /** "Toby, Luna y Copo" */
  formatList(items: readonly string[]): string
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1)
}

export function uncapitalizeText(text: string): string {
  return text.charAt(0).toLowerCase() + text.slice(1)
}

export function createFormatters(language: Language): Formatters {
  const t = i18n.getFixedT(language, 'common')
  const symbols = SYMBOLS[language]

  function formatDate(date: CalendarDate, style: DateStyle = 'short'): string {
    return dayjs(toLocalInstant(date, '12:00'))
      .locale(language)
      .format(DATE_PATTERNS[style][language])
  }

  function formatDateNearToday(date: CalendarDate, today: CalendarDate): string {
    if (Math.abs(countDaysBetween(today, date)) > 1) return formatDate(date)
    const relativeDay = capitalizeText(formatRelativeDays(date, today))
    return `${relativeDay}, ${formatDate(date, 'shortDayMonth')}`
  }

  function formatTime(time: Date | string): string {
    const clockTime = typeof time === 'string' ? time : toClockTime(time)
    const hour = Number(clockTime.slice(0, 2))
    const text = `${hour % 12 || 12}:${clockTime.slice(3, 5)} ${hour < 12 ? symbols.am : symbols.pm}`
    return text.replaceAll(' ', NO_BREAK_SPACE)
  }

  function formatDateTime(instant: Date): string {
    return `${formatDate(toCalendarDate(instant))}, ${formatTime(instant)}`
  }

  function formatMonthsOrYears(monthCount: number): string {
    return monthCount < 12
      ? t('duration.months', { count: monthCount })
      : t('duration.years', { count: Math.floor(monthCount / 12) })
  }

  function formatDuration(from: CalendarDate, to: CalendarDate): string {
    const dayCount = countDaysBetween(from, to)
    return dayCount <= MAXIMUM_RELATIVE_DAY_COUNT
      ? t('duration.days', { count: dayCount })
      : formatMonthsOrYears(countMonthsBetween(from, to))
  }

  function formatRelativeDays(date: CalendarDate, today: CalendarDate): string {
    const dayCount = countDaysBetween(today, date)
    if (dayCount === 0) return t('relative.today')
    if (dayCount === 1) return t('relative.tomorrow')
    if (dayCount === -1) return t('relative.yesterday')
    return dayCount > 0
      ? t('relative.future', { duration: formatDuration(today, date) })
      : t('relative.past', { duration: formatDuration(date, today) })
  }

  function formatAge(birthDate: CalendarDate, today: CalendarDate): string {
    const dayCount = Math.max(0, countDaysBetween(birthDate, today))
    const weekCount = Math.floor(dayCount / 7)
    if (weekCount < 2) return t('duration.days', { count: dayCount })
    if (weekCount <= MAXIMUM_AGE_IN_WEEKS) return t('duration.weeks', { count: weekCount })
    return formatMonthsOrYears(countMonthsBetween(birthDate, today))
  }

  function formatDecimal(value: number, maximumFractionDigits = 2): string {
    const roundedValue = Number(value.toFixed(maximumFractionDigits))
    const [integer = '', fraction] = String(roundedValue).split('.')
    const groupedInteger = integer.replace(/\B(?=(\d{3})+$)/g, symbols.group)
    return fraction ? groupedInteger + symbols.decimal + fraction : groupedInteger
  }

  function formatCop(amount: number): string {
    return symbols.currency + NO_BREAK_SPACE + formatDecimal(amount, 0)
  }

  function formatFileSize(byteCount: number): string {
    const kilobyteCount = Math.ceil(byteCount / 1024)
    return kilobyteCount < 1000
      ? `${kilobyteCount}${NO_BREAK_SPACE}KB`
      : `${formatDecimal(byteCount / 1024 ** 2, 1)}${NO_BREAK_SPACE}MB`
  }

  function formatList(items: readonly string[]): string {
    const last = items.at(-1) ?? ''
    if (items.length < 2) return last
    // Spanish replaces "y" with "e" before the sound /i/: "Toby e Iris", but "agua y hielo".
    const key = /^h?[ií](?![aeo])/i.test(last) ? 'list.beforeI' : 'list.default'
    return t(key, { items: items.slice(0, -1).join(', '), last })
  }

  return {
    formatDate,
    formatDateNearToday,
    formatTime,
    formatDateTime,
    formatRelativeDays,
    formatAge,
    formatDecimal,
    formatCop,
    formatFileSize,
    formatList
  }
}
