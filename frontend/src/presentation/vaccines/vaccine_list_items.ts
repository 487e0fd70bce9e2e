import { getVaccineDueDate, listCurrentVaccines } from '@/domain/due_items'
import type { Pet, Vaccine } from '@/domain/records'
import {
  listUnrecordedGroups,
  type VaccineCatalog,
  type VaccineGroup
} from '@/domain/vaccine_schedule'

export type VaccineListItem = { key: string } & (
  | { kind: 'current' | 'history'; vaccine: Vaccine }
  | { kind: 'unrecorded'; group: VaccineGroup }
  | { kind: 'history_header' }
)

/** Lists the current vaccines by due date, the unrecorded groups, then history, newest first. */
export function listVaccineItems(
  catalog: VaccineCatalog,
  pet: Pet,
  vaccines: Vaccine[]
): VaccineListItem[] {
  const current = listCurrentVaccines(catalog, vaccines).sort(
    (first, second) =>
      Number(first.is_dismissed) - Number(second.is_dismissed) ||
      (getVaccineDueDate(first) ?? '').localeCompare(getVaccineDueDate(second) ?? '')
  )
  const history = vaccines
    .filter((vaccine) => !current.includes(vaccine))
    .sort((first, second) => second.given_on.localeCompare(first.given_on))
  const unrecordedGroups = pet.active ? listUnrecordedGroups(catalog, pet, vaccines) : []

  return [
    ...current.map((vaccine) => ({ key: vaccine.id, kind: 'current' as const, vaccine })),
    ...unrecordedGroups.map((group) => ({ key: group.code, kind: 'unrecorded' as const, group })),
    ...(history.length > 0 ? [{ key: 'history', kind: 'history_header' as const }] : []),
    ...history.map((vaccine) => ({ key: vaccine.id, kind: 'history' as const, vaccine }))
  ]
}
