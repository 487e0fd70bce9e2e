import type { CalendarDate } from '@/domain/calendar_date'
import type { RecordFields, Vaccine } from '@/domain/records'
import {
  findGroupByName,
  findScheduleEntry,
  getSuggestedDate,
  hasSeries,
  inferDoseKind,
  listVaccineGroups,
  selectScheduleEntry,
  type DoseKind,
  type ScheduleEntry,
  type VaccineCatalog,
  type VaccineGroup
} from '@/domain/vaccine_schedule'
import { getVaccineName } from '@/i18n/record_names'

import type { RecordFormProps } from '../records/record_views'

/** The chip for a vaccine that is not in the schedule. */
export const OTHER_GROUP = 'other'

/** The form value that holds the vet's date for one chip. */
export type VetDateField = `vet_next_${string}`

export interface VaccineFormValues {
  [field: VetDateField]: CalendarDate | null | undefined
  groups: string[]
  name: string
  given_on: CalendarDate | null
  /** The user's own choice. While it is null, the kind follows from the pet's age and history. */
  dose_kind: DoseKind | null
  product: string
  batch: string
  sticker_key: string | null
  /** A scanned photo, which replaces `sticker_key` when the form is saved. */
  newStickerUri: string | null
}

export interface VaccineFormContext extends RecordFormProps<'vaccines'> {
  catalog: VaccineCatalog
}

type VaccineSelection = Pick<VaccineFormValues, 'groups' | 'name'>

/** One vaccine that the form would save. `group` is absent for free text. */
export interface VaccineChoice {
  group?: VaccineGroup
  entry?: ScheduleEntry
  suggestedNext: CalendarDate | null
  vetDateField: VetDateField
  vetNext: CalendarDate | null
}

/** Without `group`, returns the field that the form shows until a vaccine is selected. */
export function getVetDateField(group = 'unselected'): VetDateField {
  return `vet_next_${group}`
}

export function listVetDateFields({ catalog }: VaccineFormContext): VetDateField[] {
  const groups = [...catalog.vaccine_groups.map(({ code }) => code), OTHER_GROUP]
  return [getVetDateField(), ...groups.map((group) => getVetDateField(group))]
}

/** Returns undefined for free text, and for a code that the pet's corrected species lacks. */
export function findSpeciesEntry(
  { catalog, pet }: VaccineFormContext,
  vaccine: Vaccine
): ScheduleEntry | undefined {
  const entry = findScheduleEntry(catalog, vaccine.schedule_code)
  const speciesGroups = listVaccineGroups(catalog, pet.species)
  return speciesGroups.some(({ code }) => code === entry?.vaccine_group) ? entry : undefined
}

export function getInitialValues(
  context: VaccineFormContext,
  today: CalendarDate
): VaccineFormValues {
  const { catalog, pet, record, renewedRecord, vaccineGroup } = context
  const source = record ?? renewedRecord
  const entry = source && findSpeciesEntry(context, source)
  const isFreeText = source ? !entry : listVaccineGroups(catalog, pet.species).length === 0
  const group = isFreeText ? OTHER_GROUP : (entry?.vaccine_group ?? vaccineGroup)
  const isKindStored = record && entry && hasSeries(catalog, entry.vaccine_group)
  const storedKind = entry?.is_series ? 'series' : 'booster'
  return {
    groups: group ? [group] : [],
    name: source && isFreeText ? getVaccineName(catalog, source) : '',
    given_on: record?.given_on ?? today,
    dose_kind: isKindStored ? storedKind : null,
    product: record?.product ?? '',
    batch: record?.batch ?? '',
    ...Object.fromEntries(listVetDateFields(context).map((field) => [field, null])),
    [getVetDateField(group)]: record?.vet_next ?? null,
    sticker_key: record?.sticker_key ?? null,
    newStickerUri: null
  }
}

/** Returns the changes that select `groups`. A vaccine that replaces the only one takes its date. */
export function selectGroups(
  values: VaccineFormValues,
  groups: string[]
): Partial<VaccineFormValues> {
  if (values.groups.length > 1 || groups.length > 1) return { groups }
  const previousField = getVetDateField(values.groups[0])
  const changes: Partial<VaccineFormValues> = { groups }
  changes[previousField] = null
  changes[getVetDateField(groups[0])] = values[previousField]
  return changes
}

/** Returns the selected groups. A typed name that is a group's synonym selects that group. */
function listSelectedGroups(
  { catalog, pet }: VaccineFormContext,
  values: VaccineSelection
): { groups: VaccineGroup[]; hasFreeText: boolean } {
  const speciesGroups = listVaccineGroups(catalog, pet.species)
  const hasOther = values.groups.includes(OTHER_GROUP)
  const typedGroup = hasOther ? findGroupByName(speciesGroups, values.name) : undefined
  return {
    groups: speciesGroups.filter(
      (group) => group === typedGroup || values.groups.includes(group.code)
    ),
    hasFreeText: hasOther && !typedGroup
  }
}

/** Free text, and a group that a typed synonym selects, use the field of `OTHER_GROUP`. */
function getSelectedVetDateField(values: VaccineSelection, group?: VaccineGroup): VetDateField {
  return getVetDateField(group && values.groups.includes(group.code) ? group.code : OTHER_GROUP)
}

export function listSelectedVetDateFields(
  context: VaccineFormContext,
  values: VaccineSelection
): VetDateField[] {
  const { groups, hasFreeText } = listSelectedGroups(context, values)
  const fields = groups.map((group) => getSelectedVetDateField(values, group))
  return hasFreeText ? [...fields, getSelectedVetDateField(values)] : fields
}

/** Returns the chosen or implied dose kind; null when it must be asked; undefined when unneeded. */
export function getDoseKind(
  context: VaccineFormContext,
  values: VaccineFormValues
): DoseKind | null | undefined {
  const { catalog, pet, history } = context
  const seriesGroups = listSelectedGroups(context, values).groups.filter((group) =>
    hasSeries(catalog, group.code)
  )
  if (seriesGroups.length === 0) return undefined
  if (values.dose_kind || !values.given_on) return values.dose_kind
  const dose = { birthDate: pet.birth_date, givenOn: values.given_on, history }
  const [kind = null, ...otherKinds] = seriesGroups.map((group) =>
    inferDoseKind(catalog, group.code, dose)
  )
  return otherKinds.every((otherKind) => otherKind === kind) ? kind : null
}

export function listChoices(
  context: VaccineFormContext,
  values: VaccineFormValues
): VaccineChoice[] {
  const { catalog, record } = context
  const { groups, hasFreeText } = listSelectedGroups(context, values)
  const doseKind = getDoseKind(context, values) ?? null
  const storedEntry = findScheduleEntry(catalog, record?.schedule_code ?? null)

  function getVetDate(group?: VaccineGroup): Pick<VaccineChoice, 'vetDateField' | 'vetNext'> {
    const vetDateField = getSelectedVetDateField(values, group)
    return { vetDateField, vetNext: values[vetDateField] ?? null }
  }

  const choices = groups.map((group): VaccineChoice => {
    const selectedEntry = selectScheduleEntry(catalog, group.code, doseKind)
    // A group can have two series entries, and an edit keeps the one that was stored.
    const keepsEntry =
      storedEntry?.vaccine_group === group.code &&
      storedEntry.is_series === selectedEntry?.is_series
    const entry = keepsEntry ? storedEntry : selectedEntry
    const suggestedNext = entry && values.given_on ? getSuggestedDate(entry, values.given_on) : null
    return { group, entry, suggestedNext, ...getVetDate(group) }
  })
  return hasFreeText ? [...choices, { suggestedNext: null, ...getVetDate() }] : choices
}

/** Returns one record per choice, since one injection can cover several groups. */
export function listVaccineFields(
  context: VaccineFormContext,
  values: VaccineFormValues & { given_on: CalendarDate },
  language: keyof VaccineGroup['name']
): RecordFields<'vaccines'>[] {
  return listChoices(context, values).map(({ group, entry, suggestedNext, vetNext }) => ({
    pet_id: context.pet.id,
    name: group?.name[language] ?? values.name,
    schedule_code: entry?.code ?? null,
    given_on: values.given_on,
    product: values.product,
    batch: values.batch,
    suggested_next: suggestedNext,
    vet_next: vetNext,
    sticker_key: values.sticker_key,
    is_dismissed: false
  }))
}
