import { addToDate, toLocalInstant, type CalendarDate } from './calendar_date'

const WEEKDAY_INDEXES = [0, 1, 2, 3, 4, 5, 6]

export function getMonthStart(date: CalendarDate): CalendarDate {
  return `${date.slice(0, 7)}-01`
}

export function getMonthEnd(date: CalendarDate): CalendarDate {
  return addToDate(addToDate(getMonthStart(date), 1, 'month'), -1, 'day')
}

/** Returns the week that contains `date`. It starts on Sunday, as calendars in Colombia do. */
export function listWeekDates(date: CalendarDate): CalendarDate[] {
  const weekdayIndex = toLocalInstant(date, '12:00').getDay()
  return WEEKDAY_INDEXES.map((index) => addToDate(date, index - weekdayIndex, 'day'))
}

/** Returns the whole weeks that cover the month of `date`. */
export function listMonthWeeks(date: CalendarDate): CalendarDate[][] {
  const monthEnd = getMonthEnd(date)
  const weeks = [listWeekDates(getMonthStart(date))]
  while (!weeks.at(-1)?.includes(monthEnd)) {
    weeks.push(listWeekDates(addToDate(getMonthStart(date), weeks.length, 'week')))
  }
  return weeks
}
