import { useFormikContext } from 'formik'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import type { DewormingType } from '@/domain/deworming'
import { sortByDate } from '@/domain/record_order'
import type { Deworming, Pet } from '@/domain/records'

import { ChoiceField } from '../../components/form/choice_field'
import { DateField } from '../../components/form/date_field'
import { FieldRow } from '../../components/form/field_row'
import { FormCard } from '../../components/form/form_card'
import { NextDateField, type DateInterval } from '../../components/form/next_date_field'
import { TextField } from '../../components/form/text_field'
import { useToday } from '../../components/use_now'
import { applyChanges, followsSuggestion, type DewormingFormValues } from '../deworming_form_model'

const DEWORMING_TYPES: DewormingType[] = ['internal', 'external', 'both']
const INTERNAL_INTERVALS: DateInterval[] = [
  { count: 2, unit: 'week' },
  { count: 1, unit: 'month' },
  { count: 3, unit: 'month' }
]
const EXTERNAL_INTERVALS: DateInterval[] = [
  { count: 1, unit: 'month' },
  { count: 5, unit: 'week' },
  { count: 12, unit: 'week' }
]

interface DewormingFieldsProps {
  pet: Pet
  history: Deworming[]
}

export function DewormingFields({ pet, history }: DewormingFieldsProps): ReactNode {
  const { t } = useTranslation('dewormings')
  const today = useToday()
  const { values, setValues } = useFormikContext<DewormingFormValues>()
  const sameTypeHistory = history.filter((row) => row.deworming_type === values.deworming_type)
  const products = sortByDate(sameTypeHistory, (row) => row.given_on).map((row) => row.product)

  function changeValues(changes: Partial<DewormingFormValues>): void {
    void setValues(applyChanges(pet, values, changes))
  }

  function getNextDateHint(): string | undefined {
    if (!values.next_on) return t('next.missing')
    if (!followsSuggestion(pet, values)) return undefined
    return t(pet.birth_date ? 'next.suggested' : 'next.suggestedForAdult')
  }

  return (
    <>
      <FormCard>
        <ChoiceField
          name="deworming_type"
          label={t('fields.type')}
          isRequired
          hint={t(`types.${values.deworming_type}.description`)}
          options={DEWORMING_TYPES.map((value) => ({ value, label: t(`types.${value}.choice`) }))}
          onChange={(dewormingType) => changeValues({ deworming_type: dewormingType })}
        />
        <TextField
          name="product"
          label={t('fields.product')}
          isRequired
          placeholder={t('fields.productPlaceholder')}
          suggestions={products.reverse()}
        />
        <FieldRow>
          <DateField
            name="given_on"
            label={t('fields.date')}
            isRequired
            maximum={today}
            onChange={(date) => changeValues({ given_on: date ?? today })}
          />
          <TextField
            name="batch"
            label={t('fields.batch')}
            autoCapitalize="characters"
            autoCorrect={false}
          />
        </FieldRow>
      </FormCard>
      <FormCard>
        <NextDateField
          name="next_on"
          label={t('fields.nextDate')}
          hint={getNextDateHint()}
          startDate={values.given_on}
          intervals={values.deworming_type === 'internal' ? INTERNAL_INTERVALS : EXTERNAL_INTERVALS}
        />
      </FormCard>
    </>
  )
}
