import dayjs from 'dayjs'

/** A day as `YYYY-MM-DD`. It has no time zone, and two values compare as strings. */
export type CalendarDate = string

const CALENDAR_DATE_FORMAT = 'YYYY-MM-DD'
const MILLISECONDS_PER_DAY = 86_400_000

/** Returns the day on which `instant` falls in the device's time zone. */
export function toCalendarDate(instant: Date): CalendarDate {
  return dayjs(instant).format(CALENDAR_DATE_FORMAT)
}

/** Returns the `HH:mm` wall-clock time of `instant` in the device's time zone. */
export function toClockTime(instant: Date): string {
  return dayjs(instant).format('HH:mm')
}

/** Returns the instant at which the device's clock shows `time` (`HH:mm`) on `date`. */
export function toLocalInstant(date: CalendarDate, time: string): Date {
  return dayjs(`${date}T${time}`).toDate()
}

/** Noon exists on every day, whereas some time zones skip midnight for daylight saving. */
function toLocalNoon(date: CalendarDate): dayjs.Dayjs {
  return dayjs(toLocalInstant(date, '12:00'))
}

/** Adds `amount` units to `date`. A day beyond the resulting month's end clamps to its last day. */
export function addToDate(
  date: CalendarDate,
  amount: number,
  unit: 'day' | 'week' | 'month'
): CalendarDate {
  return toLocalNoon(date).add(amount, unit).format(CALENDAR_DATE_FORMAT)
}

/** Returns a negative count when `to` is before `from`. */
export function countDaysBetween(from: CalendarDate, to: CalendarDate): number {
  return Math.round(toLocalNoon(to).diff(toLocalNoon(from)) / MILLISECONDS_PER_DAY)
}

/** Counts completed months, with the same clamping as `addToDate`. */
export function countMonthsBetween(from: CalendarDate, to: CalendarDate): number {
  const start = toLocalNoon(from)
  const end = toLocalNoon(to)
  const monthCount = (end.year() - start.year()) * 12 + end.month() - start.month()
  return addToDate(from, monthCount, 'month') > to ? monthCount - 1 : monthCount
}
