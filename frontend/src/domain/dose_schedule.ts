// The server has the same rules. Both are tested from test_vectors/dose_schedule.json.
import { v5 } from 'uuid'

import { addToDate, countDaysBetween, type CalendarDate } from './calendar_date'
import { isCancelled, isRecorded, MISSED_AFTER_MS } from './dose_status'
import type { Dose, Treatment } from './records'
import { toZonedDate, toZonedInstant } from './zoned_time'

const HORIZON_DAY_COUNT = 53
const DAY_MS = 24 * 60 * 60 * 1000
const MAX_MOVE_ACROSS_MIDNIGHT_MS = DAY_MS / 4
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
  const missing = new Set(scheduled)
  doses.forEach((dose) => missing.delete(getDueTime(dose)))
  const isObsolete = (dueAt: number): boolean =>
    (dueAt >= since && !scheduled.has(dueAt)) || !isWithinCourse(schedule, dueAt)
  const cancelled = doses.filter((dose) => !isRecorded(dose) && isObsolete(getDueTime(dose)))

  function takeNearest(dueAt: number, before = Infinity): number | undefined {
    const [nearest] = (instantsByDay.get(getScheduleDay(schedule, dueAt)) ?? [])
      .filter((instant) => missing.has(instant) && instant < before)
      .sort((first, second) => Math.abs(first - dueAt) - Math.abs(second - dueAt) || first - second)
    if (nearest !== undefined) missing.delete(nearest)
    return nearest
  }

  // Each dose of earlier times stands for the nearest new one of its day. A recorded dose is not
  // created again, and a future dose moves even if its new time has just passed.
  // Older doses stand for none, and converting a long history to days would be slow.
  const movedDoses = doses
    .filter((dose) => getDueTime(dose) > since - 2 * DAY_MS && !scheduled.has(getDueTime(dose)))
    .sort((first, second) => getDueTime(first) - getDueTime(second))
  movedDoses.filter(isRecorded).forEach((dose) => takeNearest(getDueTime(dose)))
  const added: number[] = []
  for (const dueAt of movedDoses.filter((dose) => !isRecorded(dose)).map(getDueTime)) {
    const nearest = takeNearest(dueAt, dueAt < since ? since : Infinity)
    if (dueAt >= since && nearest !== undefined) added.push(nearest)
  }

  // A day that has just entered the course also gets the doses that are not missed yet.
  const firstDay = toZonedDate(since, schedule.time_zone)
  const dayStart = toZonedInstant(firstDay, '00:00', schedule.time_zone)
  const dayEnd = toZonedInstant(addToDate(firstDay, 1, 'day'), '00:00', schedule.time_zone)
  const isNewDay = !doses.map(getDueTime).some((dueAt) => dueAt >= dayStart && dueAt < dayEnd)
  const earliest = isNewDay ? since - MISSED_AFTER_MS : since
  added.push(...[...missing].filter((instant) => instant >= earliest))
  return { added: added.sort(compareNumbers), cancelled }
}

/** Returns the day whose doses include `dueAt`: 00:00 is yesterday's once it moves to 23:00. */
function getScheduleDay(schedule: Schedule, dueAt: number): CalendarDate {
  const day = toZonedDate(dueAt, schedule.time_zone)
  if (schedule.interval_days > 1) return day
  const marginMs = Math.min(getShortestDailyGapMs(schedule.times) / 2, MAX_MOVE_ACROSS_MIDNIGHT_MS)
  const times = [...schedule.times].sort()
  const neighbours = [
    { otherDay: addToDate(day, -1, 'day'), time: times.at(-1) },
    { otherDay: addToDate(day, 1, 'day'), time: times[0] }
  ]
  const neighbour = neighbours.find(
    ({ otherDay, time }) =>
      time && Math.abs(toZonedInstant(otherDay, time, schedule.time_zone) - dueAt) < marginMs
  )
  return neighbour?.otherDay ?? day
}

function getShortestDailyGapMs(times: string[]): number {
  const offsets = times.map((time) => Date.parse(`1970-01-01T${time}Z`)).sort(compareNumbers)
  const nextOffsets = [...offsets.slice(1), (offsets[0] ?? 0) + DAY_MS]
  return Math.min(...nextOffsets.map((nextOffset, index) => nextOffset - (offsets[index] ?? 0)))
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
