import type { CalendarDate } from './calendar_date'
import type { Pet } from './records'

const MAXIMUM_YEAR_COUNT = 20
/** How far back a pet with no birth date can have records from before it was added. */
const UNKNOWN_AGE_YEAR_COUNT = 5

const getYear = (date: string): number => Number(date.slice(0, 4))

/** Returns the years in which any of `pets` can have records, latest first. */
export function listReportYears(pets: readonly Pet[], today: CalendarDate): number[] {
  const currentYear = getYear(today)
  const firstYears = pets.map(({ birth_date, created_at }) =>
    birth_date ? getYear(birth_date) : getYear(created_at) - UNKNOWN_AGE_YEAR_COUNT
  )
  const yearCount = currentYear - Math.min(currentYear, ...firstYears) + 1
  return Array.from(
    { length: Math.min(yearCount, MAXIMUM_YEAR_COUNT) },
    (_, index) => currentYear - index
  )
}

/** In January the current year has almost nothing to report, so the previous one is offered. */
export function getDefaultReportYear(years: readonly number[], today: CalendarDate): number {
  const currentYear = getYear(today)
  const isJanuary = today.slice(5, 7) === '01'
  return isJanuary && years.includes(currentYear - 1) ? currentYear - 1 : currentYear
}
