import { addToDate, toCalendarDate, toLocalInstant, type CalendarDate } from './calendar_date'
import type { Dose, Treatment } from './records'

export const MISSED_AFTER_MS = 2 * 3_600_000
const EARLY_BEFORE_MS = 2 * 3_600_000
const NIGHT_START_TIME = '18:00'

export type DoseStatus = 'pending' | 'given' | 'skipped' | 'missed'

export interface DoseEntry {
  dose: Dose
  treatment: Treatment
}

export function isRecorded(dose: Dose): boolean {
  return dose.given_at !== null || dose.skipped_at !== null
}

/** A stop cancels the unrecorded doses that had not been missed by then. */
export function isCancelled(dose: Dose, { stopped_at }: Pick<Treatment, 'stopped_at'>): boolean {
  if (stopped_at === null || isRecorded(dose)) return false
  return Date.parse(dose.due_at) + MISSED_AFTER_MS > Date.parse(stopped_at)
}

export function getDoseStatus(dose: Dose, now: Date): DoseStatus {
  if (dose.given_at) return 'given'
  if (dose.skipped_at) return 'skipped'
  return now.getTime() >= Date.parse(dose.due_at) + MISSED_AFTER_MS ? 'missed' : 'pending'
}

export function isEarly(dose: Dose, givenAt: Date): boolean {
  return Date.parse(dose.due_at) - givenAt.getTime() > EARLY_BEFORE_MS
}

/** Returns the device's day on which `dose` is due. */
export function getDueDate(dose: Dose): CalendarDate {
  return toCalendarDate(new Date(dose.due_at))
}

/** A given dose keeps the text that it was given with; any other follows the treatment. */
export function getDoseContent({ dose, treatment }: DoseEntry): { medicine: string; dose: string } {
  return {
    medicine: dose.given_medicine || treatment.medicine,
    dose: dose.given_dose || treatment.dose
  }
}

export function countByStatus(entries: DoseEntry[], now: Date): Record<DoseStatus, number> {
  const counts = { pending: 0, given: 0, skipped: 0, missed: 0 }
  for (const { dose } of entries) counts[getDoseStatus(dose, now)] += 1
  return counts
}

/** Today's doses, and last night's that were still unrecorded at midnight. */
export function listTodayDoses(entries: DoseEntry[], today: CalendarDate): DoseEntry[] {
  const nightStart = toLocalInstant(addToDate(today, -1, 'day'), NIGHT_START_TIME).getTime()
  return entries.filter(({ dose, treatment }) => {
    const recordedAt = dose.given_at ?? dose.skipped_at
    if (treatment.stopped_at && !recordedAt) return false
    const dueDate = getDueDate(dose)
    if (dueDate >= today) return dueDate === today
    const wasOpenAtMidnight = !recordedAt || toCalendarDate(new Date(recordedAt)) >= today
    return wasOpenAtMidnight && Date.parse(dose.due_at) >= nightStart
  })
}
