import { countDaysBetween, type CalendarDate } from './calendar_date'
import { findUndatedVaccine, type DueItem } from './due_items'
import type { Pet, Vaccine } from './records'
import { findGroupToAskAbout, type VaccineCatalog, type VaccineGroup } from './vaccine_schedule'

/** A due date this close outranks a vaccine that is missing or has no date. */
const IMMINENT_DAY_COUNT = 30

/** The one fact that a pet's card shows. */
export type PetStatus =
  | { kind: 'due'; item: DueItem }
  | { kind: 'ask_vet'; group: VaccineGroup }
  | { kind: 'needs_date'; vaccine: Vaccine }
  | { kind: 'no_vaccines' | 'nothing_due' }

/** `vaccines` and `dueItems` are the pet's own, and `dueItems` is sorted by date. */
export function getPetStatus(
  catalog: VaccineCatalog,
  { pet, vaccines, dueItems }: { pet: Pet; vaccines: Vaccine[]; dueItems: DueItem[] },
  today: CalendarDate
): PetStatus {
  const [item] = dueItems
  if (item && countDaysBetween(today, item.dueOn) <= IMMINENT_DAY_COUNT)
    return { kind: 'due', item }

  const group = findGroupToAskAbout(catalog, pet, vaccines, today)
  if (group) return { kind: 'ask_vet', group }

  const vaccine = findUndatedVaccine(catalog, vaccines)
  if (vaccine) return { kind: 'needs_date', vaccine }

  if (item) return { kind: 'due', item }
  return { kind: vaccines.length === 0 ? 'no_vaccines' : 'nothing_due' }
}
