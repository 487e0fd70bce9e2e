import { object, type AnyObjectSchema } from 'yup'

import type { CalendarDate } from '@/domain/calendar_date'
import { getSuggestedDewormingDate } from '@/domain/deworming'
import type { Deworming, Pet } from '@/domain/records'

import {
  createChoiceRule,
  createLaterDateRule,
  createNameRule,
  createOptionalNameRule,
  createPastDateRule
} from '../components/form/form_rules'
import type { RecordFormProps } from '../records/record_views'

export type DewormingFormValues = Pick<
  Deworming,
  'deworming_type' | 'product' | 'given_on' | 'batch' | 'next_on'
>

export const DEWORMING_SCHEMA: AnyObjectSchema = object({
  deworming_type: createChoiceRule(),
  product: createNameRule(),
  given_on: createPastDateRule(),
  batch: createOptionalNameRule(),
  next_on: createLaterDateRule('given_on')
})

export function getInitialValues(
  { pet, record, renewedRecord }: RecordFormProps<'dewormings'>,
  today: CalendarDate
): DewormingFormValues {
  const source = record ?? renewedRecord
  const dewormingType = source?.deworming_type ?? 'internal'
  return {
    deworming_type: dewormingType,
    product: source?.product ?? '',
    given_on: record?.given_on ?? today,
    batch: record?.batch ?? '',
    next_on: record ? record.next_on : getSuggestedDewormingDate(pet, dewormingType, today)
  }
}

/** True while `next_on` is what the app would fill in, which can be no date at all. */
export function followsSuggestion(pet: Pet, values: DewormingFormValues): boolean {
  return values.next_on === getSuggestedDewormingDate(pet, values.deworming_type, values.given_on)
}

/** Applies `changes`. The next date moves with them unless the user chose or cleared it. */
export function applyChanges(
  pet: Pet,
  values: DewormingFormValues,
  changes: Partial<DewormingFormValues>
): DewormingFormValues {
  const changedValues = { ...values, ...changes }
  if (!followsSuggestion(pet, values)) return changedValues
  const { deworming_type, given_on } = changedValues
  return { ...changedValues, next_on: getSuggestedDewormingDate(pet, deworming_type, given_on) }
}
