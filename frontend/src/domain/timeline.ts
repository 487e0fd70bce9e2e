import { addToDate, toCalendarDate, type CalendarDate } from './calendar_date'
import { getMonthStart } from './calendar_grid'
import { sortByDate } from './record_order'
import type { PetRecordType, Row, Treatment } from './records'

/** Doses are listed month by month instead, since one treatment can have thousands. */
export type TimelineType = Exclude<PetRecordType, 'doses'>

export type TimelineRecords = { [Type in TimelineType]?: Row<Type>[] }

/** A record and the day that it is about. */
export type TimelineEntry = {
  [Type in TimelineType]: { recordType: Type; record: Row<Type>; date: CalendarDate }
}[TimelineType]

export interface DoseMonth {
  monthStart: CalendarDate
  medicines: string[]
}

export type TimelineItem = { key: string } & (
  | { kind: 'month'; monthStart: CalendarDate }
  | { kind: 'doses'; doseMonth: DoseMonth }
  | { kind: 'record'; entry: TimelineEntry }
)

const toDeviceDate = (instant: string): CalendarDate => toCalendarDate(new Date(instant))

function listEntries<Type extends TimelineType>(
  records: TimelineRecords,
  recordType: Type,
  getDate: (record: Row<Type>) => CalendarDate
): TimelineEntry[] {
  const rows: Row<Type>[] = records[recordType] ?? []
  return rows.map((record) => ({ recordType, record, date: getDate(record) }) as TimelineEntry)
}

/** Returns an entry for each of `records`, in no particular order. */
export function listTimelineEntries(records: TimelineRecords): TimelineEntry[] {
  // Automatic stamps are awarded, not logged.
  const stamps = records.stamps?.filter((stamp) => stamp.source === 'claimed')
  return [
    ...listEntries(records, 'vaccines', (row) => row.given_on),
    ...listEntries(records, 'dewormings', (row) => row.given_on),
    ...listEntries(records, 'treatments', (row) => row.start),
    ...listEntries(records, 'weights', (row) => row.on),
    ...listEntries(records, 'visits', (row) => row.on),
    ...listEntries(records, 'expenses', (row) => row.on),
    ...listEntries(records, 'feeding_slots', (row) => toDeviceDate(row.created_at)),
    ...listEntries(records, 'documents', (row) => toDeviceDate(row.created_at)),
    ...listEntries({ stamps }, 'stamps', (row) => toDeviceDate(row.awarded_at))
  ]
}

/** Returns a copy of `entries`, newest first. */
export function sortEntries(entries: TimelineEntry[]): TimelineEntry[] {
  const rows = entries.map((entry) => ({ entry, created_at: entry.record.created_at }))
  return sortByDate(rows, ({ entry }) => entry.date)
    .map(({ entry }) => entry)
    .reverse()
}

/** Returns the months up to `today` in which `treatments` ran, without reading any dose. */
export function listDoseMonths(treatments: Treatment[], today: CalendarDate): DoseMonth[] {
  const medicinesByMonth = new Map<CalendarDate, string[]>()
  for (const { medicine, start, end, created_at, stopped_at } of treatments) {
    // No dose exists before the day on which the treatment was saved.
    const savedOn = toDeviceDate(created_at)
    const firstDate = start > savedOn ? start : savedOn
    const stoppedOn = stopped_at && toDeviceDate(stopped_at)
    const [lastDate = today] = [today, end ?? today, stoppedOn ?? today].sort()
    for (
      let date = firstDate;
      date <= lastDate;
      date = addToDate(getMonthStart(date), 1, 'month')
    ) {
      const medicines = medicinesByMonth.get(getMonthStart(date)) ?? []
      medicinesByMonth.set(getMonthStart(date), [...new Set([...medicines, medicine])])
    }
  }
  return [...medicinesByMonth].map(([monthStart, medicines]) => ({ monthStart, medicines }))
}

/** Lists months newest first: a heading, the month's doses, then its `entries` in their order. */
export function listTimelineItems(
  entries: TimelineEntry[],
  doseMonths: DoseMonth[]
): TimelineItem[] {
  const itemsByMonth = new Map<CalendarDate, TimelineItem[]>()

  function addItem(monthStart: CalendarDate, item: TimelineItem): void {
    const items = itemsByMonth.get(monthStart) ?? [{ key: monthStart, kind: 'month', monthStart }]
    items.push(item)
    itemsByMonth.set(monthStart, items)
  }

  for (const doseMonth of doseMonths) {
    const { monthStart } = doseMonth
    addItem(monthStart, { key: `doses/${monthStart}`, kind: 'doses', doseMonth })
  }
  for (const entry of entries) {
    addItem(getMonthStart(entry.date), { key: entry.record.id, kind: 'record', entry })
  }
  return [...itemsByMonth.keys()]
    .sort()
    .reverse()
    .flatMap((monthStart) => itemsByMonth.get(monthStart) ?? [])
}
