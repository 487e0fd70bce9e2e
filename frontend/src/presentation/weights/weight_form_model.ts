import { number, object, string, type AnyObjectSchema } from 'yup'

import type { CalendarDate } from '@/domain/calendar_date'
import {
  convertWeight,
  getDefaultUnit,
  getDisplayUnit,
  parseQuantityKg,
  parseWeightKg,
  type WeightUnit
} from '@/domain/weight'
import { i18n } from '@/i18n/i18n'
import type { Language } from '@/i18n/language'

import { createPastDateRule } from '../components/form/form_rules'
import type { RecordFormProps } from '../records/record_views'

export interface WeightFormValues {
  /** The typed text, in `unit` unless it names its own. */
  kg: string
  unit: WeightUnit
  on: CalendarDate
  bcs: number | null
}

export const WEIGHT_SCHEMA: AnyObjectSchema = object({
  kg: string()
    .trim()
    .required(() => i18n.t('weights:errors.required'))
    .test('is-weight', (text, { parent, createError }) => {
      if (!text || parseWeightKg(text, parent.unit) !== null) return true
      const isQuantity = parseQuantityKg(text, parent.unit) !== null
      return createError({ message: i18n.t(`weights:errors.${isQuantity ? 'range' : 'format'}`) })
    }),
  unit: string(),
  on: createPastDateRule(),
  bcs: number().nullable()
})

export function getInitialValues(
  { pet, record }: RecordFormProps<'weights'>,
  today: CalendarDate,
  language: Language
): WeightFormValues {
  if (!record) return { kg: '', unit: getDefaultUnit(pet.species), on: today, bcs: null }
  const unit = getDisplayUnit(pet.species, Number(record.kg))
  // No thousands separator: "1.200" kg would be read back as 1.2 kg.
  const text = String(convertWeight(Number(record.kg), unit))
  const kg = language === 'es' ? text.replace('.', ',') : text
  return { kg, unit, on: record.on, bcs: record.bcs }
}
