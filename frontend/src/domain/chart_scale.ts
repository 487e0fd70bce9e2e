import { addToDate, type CalendarDate } from './calendar_date'

export interface TimeTicks {
  /** Month ticks fall on a month's first day, and include each 1 January in steps under a year. */
  unit: 'day' | 'month'
  dates: CalendarDate[]
}

const MAXIMUM_VALUE_INTERVAL_COUNT = 3
/** An axis spans at least this share of its highest value, so that a tiny change looks tiny. */
const MINIMUM_SPAN_RATIO = 0.1
const DAY_STEPS = [1, 2, 3, 7, 14, 21]
const MONTH_STEPS = [1, 2, 3, 4, 6]
const MILLISECONDS_PER_DAY = 86_400_000

/** Returns 2 to 5 ascending round values that enclose the non-negative `minimum` and `maximum`. */
export function listValueTicks(minimum: number, maximum: number): number[] {
  const span = Math.max(maximum - minimum, maximum * MINIMUM_SPAN_RATIO) || 1
  const padding = (span - (maximum - minimum)) / 2
  const minimumStep = span / MAXIMUM_VALUE_INTERVAL_COUNT
  const magnitude = 10 ** Math.floor(Math.log10(minimumStep))
  const step = magnitude * ([1, 2, 5].find((factor) => factor * magnitude >= minimumStep) ?? 10)
  const firstIndex = Math.max(0, Math.floor((minimum - padding) / step))
  const lastIndex = Math.ceil((maximum + padding) / step)
  return listIntegers(firstIndex, lastIndex).map((index) => Number((index * step).toPrecision(12)))
}

/** Returns at most `maximumCount` evenly spaced dates from `from` to `to`, for axis labels. */
export function listTimeTicks(
  from: CalendarDate,
  to: CalendarDate,
  maximumCount: number
): TimeTicks {
  const dayCount = getEpochDay(to) - getEpochDay(from)
  const dayStep = DAY_STEPS.find((step) => dayCount / step < maximumCount)
  if (dayStep) {
    const indexes = listIntegers(0, Math.floor(dayCount / dayStep))
    return { unit: 'day', dates: indexes.map((index) => addToDate(from, index * dayStep, 'day')) }
  }

  const firstMonth = getMonthIndex(addToDate(from, -1, 'day')) + 1
  const lastMonth = getMonthIndex(to)
  const monthCount = lastMonth - firstMonth + 1
  const monthStep =
    MONTH_STEPS.find((step) => monthCount / step <= maximumCount) ??
    12 * Math.ceil(monthCount / 12 / maximumCount)
  const dates = listIntegers(Math.ceil(firstMonth / monthStep), Math.floor(lastMonth / monthStep))
    .map((index) => index * monthStep)
    .map(toMonthStartDate)
  return { unit: 'month', dates }
}

/** Returns where `date` lies from `from` (0) to `to` (1). A span of one day is centred. */
export function getTimeFraction(date: CalendarDate, from: CalendarDate, to: CalendarDate): number {
  if (from === to) return 0.5
  return (getEpochDay(date) - getEpochDay(from)) / (getEpochDay(to) - getEpochDay(from))
}

/** Returns the index of the position closest to `target`; the last one on a tie. */
export function findNearestIndex(positions: readonly number[], target: number): number {
  const distances = positions.map((position) => Math.abs(position - target))
  return distances.lastIndexOf(Math.min(...distances))
}

function getEpochDay(date: CalendarDate): number {
  return Date.parse(date) / MILLISECONDS_PER_DAY
}

function getMonthIndex(date: CalendarDate): number {
  return Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7)) - 1
}

function toMonthStartDate(monthIndex: number): CalendarDate {
  return `${Math.floor(monthIndex / 12)}-${String((monthIndex % 12) + 1).padStart(2, '0')}-01`
}

function listIntegers(first: number, last: number): number[] {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index)
}
