import type { CalendarDate } from './calendar_date'
import { getDueDate, type DoseEntry } from './dose_status'
import { isOverdue, type DueItem, type DueRecords } from './due_items'
import { listTimelineEntries, type TimelineEntry } from './timeline'

export const AGENDA_CATEGORIES = ['treatments', 'vaccines', 'dewormings', 'visits'] as const

export type AgendaCategory = (typeof AGENDA_CATEGORIES)[number]

export type AgendaEvent = {
  key: string
  date: CalendarDate
  category: AgendaCategory
  petId: string
} & (
  | { kind: 'due'; item: DueItem }
  | { kind: 'dose'; entry: DoseEntry }
  | { kind: 'logged'; entry: TimelineEntry }
)

export interface AgendaSources {
  dueItems: DueItem[]
  doses: DoseEntry[]
  records: DueRecords
}

export interface DaySummary {
  /** In the order of `AGENDA_CATEGORIES`. */
  categories: AgendaCategory[]
  hasOverdue: boolean
}

/** Returns the due dates, then the doses, then what was logged. Each keeps its source's order. */
export function listAgendaEvents({ dueItems, doses, records }: AgendaSources): AgendaEvent[] {
  return [
    ...dueItems.map((item): AgendaEvent => ({
      kind: 'due',
      key: `due/${item.record.id}`,
      date: item.dueOn,
      category: item.recordType,
      petId: item.record.pet_id,
      item
    })),
    ...doses.map((entry): AgendaEvent => ({
      kind: 'dose',
      key: entry.dose.id,
      date: getDueDate(entry.dose),
      category: 'treatments',
      petId: entry.dose.pet_id,
      entry
    })),
    ...listTimelineEntries(records).map((entry): AgendaEvent => ({
      kind: 'logged',
      key: entry.record.id,
      date: entry.date,
      category: entry.recordType as keyof DueRecords,
      petId: entry.record.pet_id,
      entry
    }))
  ]
}

function isOverdueEvent(event: AgendaEvent, today: CalendarDate): boolean {
  return event.kind === 'due' && isOverdue(event.date, today)
}

export function summarizeDay(
  events: AgendaEvent[],
  date: CalendarDate,
  today: CalendarDate
): DaySummary {
  const dayEvents = events.filter((event) => event.date === date)
  return {
    categories: AGENDA_CATEGORIES.filter((category) =>
      dayEvents.some((event) => event.category === category)
    ),
    hasOverdue: dayEvents.some((event) => isOverdueEvent(event, today))
  }
}

export type AgendaItem =
  | AgendaEvent
  | { key: string; kind: 'heading'; section: 'overdue' | 'day' | 'upcoming' }
  | { key: string; kind: 'overdue_notice'; count: number }
  | { key: string; kind: 'empty_day' }

/**
 * Lists what is overdue, the events of `date`, then the later due dates. On a day other than today
 * the overdue items shrink to a notice, so that the chosen day stays in view.
 */
export function listAgendaItems(
  events: AgendaEvent[],
  date: CalendarDate,
  today: CalendarDate
): AgendaItem[] {
  const overdue = events.filter((event) => isOverdueEvent(event, today))
  const dayEvents = events.filter((event) => event.date === date)
  const upcoming = events.filter((event) => event.kind === 'due' && event.date > date)
  const items: AgendaItem[] = []

  if (overdue.length > 0 && date === today) {
    items.push({ key: 'overdue', kind: 'heading', section: 'overdue' }, ...overdue)
  } else if (overdue.length > 0) {
    items.push({ key: 'overdue_notice', kind: 'overdue_notice', count: overdue.length })
  }
  items.push({ key: 'day', kind: 'heading', section: 'day' }, ...dayEvents)
  if (dayEvents.length === 0) items.push({ key: 'empty_day', kind: 'empty_day' })
  if (upcoming.length > 0 && date >= today) {
    items.push({ key: 'upcoming', kind: 'heading', section: 'upcoming' }, ...upcoming)
  }
  return items
}
