import type { CalendarDate } from './calendar_date'
import type { Visit } from './records'

export type VisitWithCheckup = Visit & { next_on: CalendarDate }

/** Returns the visits whose check-up is neither completed nor dismissed, earliest due first. */
export function listOpenCheckups(visits: Visit[]): VisitWithCheckup[] {
  return visits
    .filter((visit): visit is VisitWithCheckup => visit.next_on !== null)
    .filter((visit) => !visit.is_checkup_completed && !visit.is_dismissed)
    .sort((first, second) => first.next_on.localeCompare(second.next_on))
}

/** Returns the open check-ups that had already been set when a visit on `date` took place. */
export function listCompletableCheckups(visits: Visit[], date: CalendarDate): VisitWithCheckup[] {
  return listOpenCheckups(visits).filter((visit) => visit.on <= date)
}
