import { countDaysBetween } from './calendar_date'
import type { Treatment } from './records'
import { toZonedDate } from './zoned_time'

export interface Course {
  status: 'upcoming' | 'running' | 'finished' | 'stopped'
  /** Today's position in the course, starting at 1. */
  dayNumber: number
  /** Null for an open-ended treatment. */
  dayCount: number | null
}

export function getCourse(treatment: Treatment, now: Date): Course {
  const { start, end, stopped_at, time_zone } = treatment
  const today = toZonedDate(now.getTime(), time_zone)
  const position = {
    dayNumber: countDaysBetween(start, today) + 1,
    dayCount: end === null ? null : countDaysBetween(start, end) + 1
  }
  if (stopped_at) return { ...position, status: 'stopped' }
  if (end !== null && today > end) return { ...position, status: 'finished' }
  return { ...position, status: today < start ? 'upcoming' : 'running' }
}

/** Returns whether the treatment is running or has yet to start. */
export function isCurrent(treatment: Treatment, now: Date): boolean {
  const { status } = getCourse(treatment, now)
  return status === 'running' || status === 'upcoming'
}
