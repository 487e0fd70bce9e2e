import type { CalendarDate } from './calendar_date'
import { listOpenCheckups } from './checkups'
import type { Deworming, Vaccine, Visit } from './records'
import { normalizeText } from './search_text'
import { findScheduleEntry, type VaccineCatalog } from './vaccine_schedule'

/** A record whose next date is still open. */
export type DueItem = { dueOn: CalendarDate } & (
  | { recordType: 'vaccines'; record: Vaccine }
  | { recordType: 'dewormings'; record: Deworming }
  | { recordType: 'visits'; record: Visit }
)

export interface DueRecords {
  vaccines: Vaccine[]
  dewormings: Deworming[]
  visits: Visit[]
}

export function getVaccineDueDate(vaccine: Vaccine): CalendarDate | null {
  return vaccine.vet_next ?? vaccine.suggested_next
}

export function isOverdue(dueOn: CalendarDate, today: CalendarDate): boolean {
  return dueOn < today
}

/** Returns the latest record of each pet's vaccine groups. The others are history. */
export function listCurrentVaccines(catalog: VaccineCatalog, vaccines: Vaccine[]): Vaccine[] {
  return listLatestPerGroup(vaccines, (vaccine) => [
    findScheduleEntry(catalog, vaccine.schedule_code)?.vaccine_group ??
      `name/${normalizeText(vaccine.name)}`
  ])
}

/** Returns a current vaccine that cannot have a reminder until the vet's date is entered. */
export function findUndatedVaccine(
  catalog: VaccineCatalog,
  vaccines: Vaccine[]
): Vaccine | undefined {
  return listCurrentVaccines(catalog, vaccines).find(
    (vaccine) => !vaccine.is_dismissed && !getVaccineDueDate(vaccine)
  )
}

/** Returns each pet's latest internal and latest external deworming. */
export function listCurrentDewormings(dewormings: Deworming[]): Deworming[] {
  return listLatestPerGroup(dewormings, ({ deworming_type }) =>
    deworming_type === 'both' ? ['internal', 'external'] : [deworming_type]
  )
}

/** Returns the open due dates of `records`, earliest first. */
export function listDueItems(catalog: VaccineCatalog, records: DueRecords): DueItem[] {
  const items: DueItem[] = []
  for (const record of listCurrentVaccines(catalog, records.vaccines)) {
    const dueOn = getVaccineDueDate(record)
    if (dueOn) items.push({ recordType: 'vaccines', record, dueOn })
  }
  for (const record of listCurrentDewormings(records.dewormings)) {
    if (record.next_on) items.push({ recordType: 'dewormings', record, dueOn: record.next_on })
  }
  for (const record of listOpenCheckups(records.visits)) {
    items.push({ recordType: 'visits', record, dueOn: record.next_on })
  }
  return items
    .filter((item) => !item.record.is_dismissed)
    .sort((first, second) => first.dueOn.localeCompare(second.dueOn))
}

function listLatestPerGroup<Entry extends Vaccine | Deworming>(
  entries: Entry[],
  getGroups: (entry: Entry) => string[]
): Entry[] {
  const latestByGroup = new Map<string, Entry>()
  for (const entry of entries) {
    for (const group of getGroups(entry)) {
      const key = `${entry.pet_id}/${group}`
      const latest = latestByGroup.get(key)
      if (!latest || isLater(entry, latest)) latestByGroup.set(key, entry)
    }
  }
  return [...new Set(latestByGroup.values())]
}

function isLater(entry: Vaccine | Deworming, other: Vaccine | Deworming): boolean {
  if (entry.given_on !== other.given_on) return entry.given_on > other.given_on
  return Date.parse(entry.created_at) >= Date.parse(other.created_at)
}
