// The server has the same rules. Both are tested from test_vectors/dose_schedule.json.
import { v5 } from 'uuid'

import { addToDate, countDaysBetween, type CalendarDate } from './calendar_date'
import { isCancelled, isRecorded } from './dose_status'
import type { Dose, Treatment } from './records'
import { toZonedDate, toZonedInstant } from './zoned_time'

const HORIZON_DAY_COUNT = 53
const SCHEDULE_FIELDS = [
  'times',
  'time_zone',
  'interval_days',
  'start',
  'end',
  'stopped_at'
] as const

export type Schedule = Pick<Treatment, (typeof SCHEDULE_FIELDS)[number]>

/** Instants are epoch milliseconds. */
export interface DoseChanges {
  added: number[]
  cancelled: Dose[]
}

export function hasScheduleField(changes: object): boolean {
  return SCHEDULE_FIELDS.some((field) => field in changes)
}

export function buildDoseId(treatmentId: string, dueAt: number): string {
  return v5(String(dueAt / 1000), treatmentId)
}

/** Returns the times of one day that are `hourCount` hours apart and include `anchorTime`. */
export function spreadTimes(anchorTime: string, hourCount: number): string[] {
  const anchorHour = Number(anchorTime.slice(0, 2))
  return Array.from({ length: 24 / hourCount }, (_, index) => {
    const hour = (anchorHour + index * hourCount) % 24
    return String(hour).padStart(2, '0') + anchorTime.slice(2)
  })
}

/** Lists the days with doses, from the day of `since` to the first one beyond the horizon. */
export function listDoseDays(schedule: Schedule, since: number, now: number): CalendarDate[] {
  const { start, end, interval_days, time_zone } = schedule
  const horizonDay = addToDate(toZonedDate(now, time_zone), HORIZON_DAY_COUNT, 'day')
  const elapsedDayCount = Math.max(0, countDaysBetween(start, toZonedDate(since, time_zone)))
  const days: CalendarDate[] = []
  let day = addToDate(start, Math.ceil(elapsedDayCount / interval_days) * interval_days, 'day')
  while (end === null || day <= end) {
    days.push(day)
    if (day > horizonDay) break
    day = addToDate(day, interval_days, 'day')
  }
  return days
}

/** Returns what makes `doses` follow `schedule` from `since` on. */
export function planDoseChanges(
  schedule: Schedule,
  doses: Dose[],
  since: number,
  now: number
): DoseChanges {
  if (schedule.stopped_at) {
    return { added: [], cancelled: doses.filter((dose) => isCancelled(dose, schedule)) }
  }
  const instantsByDay = new Map(
    listDoseDays(schedule, since, now).map((day) => [
      day,
      schedule.times.map((time) => toZonedInstant(day, time, schedule.time_zone))
    ])
  )
  const scheduled = new Set([...instantsByDay.values()].flat())
  const added = new Set(scheduled)
  doses.forEach((dose) => added.delete(getDueTime(dose)))

  // A dose recorded under earlier times takes the place of that day's nearest new dose.
  const movedInstants = doses
    .filter((dose) => isRecorded(dose) && !scheduled.has(getDueTime(dose)))
    .map(getDueTime)
  for (const moved of movedInstants.sort(compareNumbers)) {
    const [nearest] = (instantsByDay.get(toZonedDate(moved, schedule.time_zone)) ?? [])
      .filter((instant) => added.has(instant))
      .sort((first, second) => Math.abs(first - moved) - Math.abs(second - moved) || first - second)
    if (nearest !== undefined) added.delete(nearest)
  }

  const isObsolete = (dueAt: number): boolean =>
    (dueAt >= since && !scheduled.has(dueAt)) || !isWithinCourse(schedule, dueAt)
  return {
    added: [...added].filter((instant) => instant >= since).sort(compareNumbers),
    cancelled: doses.filter((dose) => !isRecorded(dose) && isObsolete(getDueTime(dose)))
  }
}

function isWithinCourse({ start, end, time_zone }: Schedule, dueAt: number): boolean {
  const day = toZonedDate(dueAt, time_zone)
  return start <= day && day <= (end ?? day)
}

function getDueTime(dose: Dose): number {
  return Date.parse(dose.due_at)
}

function compareNumbers(first: number, second: number): number {
  return first - second
}
