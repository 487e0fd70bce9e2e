import type { CalendarDate } from './calendar_date'

const DAY_MS = 86_400_000

const formatsByTimeZone = new Map<string, Intl.DateTimeFormat>()

function getFormat(timeZone: string): Intl.DateTimeFormat {
  const format =
    formatsByTimeZone.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric'
    })
  formatsByTimeZone.set(timeZone, format)
  return format
}

/** Returns the minute that clocks in `timeZone` show at `instant`, encoded as if it were UTC. */
function toWallClock(instant: number, timeZone: string): number {
  const text = getFormat(timeZone).format(instant)
  const numbers = text.match(/\d+/g) ?? []
  const [month = 1, day = 1, year = 0, hour = 0, minute = 0] = numbers.map(Number)
  return Date.UTC(year, month - 1, day, toHourOfDay(hour, text), minute)
}

/** Some engines write midnight as 24, and an iPhone's 12-hour setting can override `hour12`. */
function toHourOfDay(hour: number, formattedTime: string): number {
  if (/p/i.test(formattedTime)) return (hour % 12) + 12
  return /a\W*m/i.test(formattedTime) ? hour % 12 : hour % 24
}

export function getDeviceTimeZone(): string {
  return Intl.DateTimeFormat().resolvedOptions().timeZone
}

/** Returns the day on which `instant`, in epoch milliseconds, falls in `timeZone`. */
export function toZonedDate(instant: number, timeZone: string): CalendarDate {
  return new Date(toWallClock(instant, timeZone)).toISOString().slice(0, 10)
}

/**
 * Returns the epoch milliseconds at which clocks in `timeZone` show `time` (`HH:mm`) on `date`.
 * A time that daylight saving repeats is its first occurrence, and one that it skips moves forward.
 */
export function toZonedInstant(date: CalendarDate, time: string, timeZone: string): number {
  const wallClock = Date.parse(`${date}T${time}:00Z`)
  const applyOffsetOf = (instant: number): number =>
    wallClock - (toWallClock(instant, timeZone) - instant)
  const earlierGuess = applyOffsetOf(wallClock - DAY_MS)
  if (toWallClock(earlierGuess, timeZone) === wallClock) return earlierGuess
  const laterGuess = applyOffsetOf(wallClock + DAY_MS)
  return toWallClock(laterGuess, timeZone) === wallClock ? laterGuess : earlierGuess
}
