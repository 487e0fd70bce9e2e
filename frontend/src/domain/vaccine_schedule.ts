import { addToDate, type CalendarDate } from './calendar_date'
import type { Catalog, Pet, Species, Vaccine } from './records'
import { normalizeText } from './search_text'

export type VaccineCatalog = Pick<Catalog, 'vaccine_groups' | 'vaccine_schedule'>
export type VaccineGroup = Catalog['vaccine_groups'][number]
export type ScheduleEntry = Catalog['vaccine_schedule'][number]

/** `series` is a dose that needs another in a few weeks; `booster` lasts a year. */
export type DoseKind = 'series' | 'booster'

export function listVaccineGroups(catalog: VaccineCatalog, species: Species): VaccineGroup[] {
  return catalog.vaccine_groups.filter((group) => group.species.includes(species))
}

export function findScheduleEntry(
  catalog: VaccineCatalog,
  scheduleCode: string | null
): ScheduleEntry | undefined {
  return catalog.vaccine_schedule.find((entry) => entry.code === scheduleCode)
}

export function findVaccineGroup(
  catalog: VaccineCatalog,
  scheduleCode: string | null
): VaccineGroup | undefined {
  const groupCode = findScheduleEntry(catalog, scheduleCode)?.vaccine_group
  return catalog.vaccine_groups.find((group) => group.code === groupCode)
}

/** Returns the group that a typed `name` means, by its name in either language or a synonym. */
export function findGroupByName(groups: VaccineGroup[], name: string): VaccineGroup | undefined {
  return groups.find((group) =>
    [group.name.es, group.name.en, ...group.synonyms]
      .map(normalizeText)
      .includes(normalizeText(name))
  )
}

/** Returns the group's entry for `doseKind`, or its yearly entry when it has no series. */
export function selectScheduleEntry(
  catalog: VaccineCatalog,
  groupCode: string,
  doseKind: DoseKind | null
): ScheduleEntry | undefined {
  const entries = catalog.vaccine_schedule.filter((entry) => entry.vaccine_group === groupCode)
  const seriesEntries = entries.filter((entry) => entry.is_series)
  const generalSeriesEntry =
    seriesEntries.find((entry) => entry.code === `${groupCode}_series`) ?? seriesEntries[0]
  const yearlyEntry = entries.find((entry) => !entry.is_series)
  if (!generalSeriesEntry || doseKind === 'booster') return yearlyEntry
  return doseKind === 'series' ? generalSeriesEntry : undefined
}

export function hasSeries(catalog: VaccineCatalog, groupCode: string): boolean {
  return catalog.vaccine_schedule.some(
    (entry) => entry.vaccine_group === groupCode && entry.is_series
  )
}

export function getSuggestedDate(entry: ScheduleEntry, givenOn: CalendarDate): CalendarDate {
  return addToDate(givenOn, entry.interval.amount, entry.interval.unit)
}

/** Returns the dose kind that the pet's age and history imply, or null when the user must say. */
export function inferDoseKind(
  catalog: VaccineCatalog,
  groupCode: string,
  dose: { birthDate: CalendarDate | null; givenOn: CalendarDate; history: Vaccine[] }
): DoseKind | null {
  const yearlyEntry = selectScheduleEntry(catalog, groupCode, 'booster')
  if (!dose.birthDate || !yearlyEntry) return null
  if (!hasReachedAge(yearlyEntry, dose.birthDate, dose.givenOn)) return 'series'
  const hasEarlierDose = dose.history.some(
    (vaccine) =>
      vaccine.given_on < dose.givenOn &&
      findVaccineGroup(catalog, vaccine.schedule_code)?.code === groupCode
  )
  return hasEarlierDose ? 'booster' : null
}

export function listUnrecordedGroups(
  catalog: VaccineCatalog,
  pet: Pet,
  vaccines: Vaccine[]
): VaccineGroup[] {
  const recordedGroups = vaccines.map((vaccine) => findVaccineGroup(catalog, vaccine.schedule_code))
  return listVaccineGroups(catalog, pet.species).filter((group) => !recordedGroups.includes(group))
}

/** Returns an unrecorded, non-optional group that the pet is old enough for, or of unknown age. */
export function findGroupToAskAbout(
  catalog: VaccineCatalog,
  pet: Pet,
  vaccines: Vaccine[],
  today: CalendarDate
): VaccineGroup | undefined {
  return listUnrecordedGroups(catalog, pet, vaccines).find(
    (group) =>
      !group.is_optional &&
      catalog.vaccine_schedule.some(
        (entry) =>
          entry.vaccine_group === group.code &&
          (!pet.birth_date || hasReachedAge(entry, pet.birth_date, today))
      )
  )
}

function hasReachedAge(entry: ScheduleEntry, birthDate: CalendarDate, on: CalendarDate): boolean {
  return addToDate(birthDate, entry.minimum_age.amount, entry.minimum_age.unit) <= on
}
