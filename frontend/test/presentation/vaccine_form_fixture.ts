import {
  getInitialValues,
  selectGroups,
  type VaccineFormContext,
  type VaccineFormValues
} from '@/presentation/vaccines/vaccine_form_model'

import { buildPet, loadCatalog, SAMPLE_PET_ID } from '../support/row_builders'

export const TODAY = '2026-06-14'

/** Opens the form of a three-month-old puppy, unless `props` has another pet. */
export function openForm(props: Partial<VaccineFormContext> = {}) {
  const pet = buildPet({ id: SAMPLE_PET_ID, birth_date: '2026-03-10' })
  const context = { catalog: loadCatalog(), pet, history: [], ...props }
  return { context, values: getInitialValues(context, TODAY) }
}

export function changeGroups(values: VaccineFormValues, groups: string[]): VaccineFormValues {
  return { ...values, ...selectGroups(values, groups) }
}
