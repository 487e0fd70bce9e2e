import { useFormikContext } from 'formik'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { useFormatters } from '@/i18n/use_formatters'

import { ChipGroup } from '../../components/chip_group'
import { Field } from '../../components/form/field'
import { FormCard } from '../../components/form/form_card'
import { useFormField } from '../../components/form/use_form_field'
import { useNow } from '../../components/use_now'
import {
  listEarlierDoses,
  type EarlierDoseAnswer,
  type TreatmentFormValues
} from '../treatment_form_model'

const ANSWERS: EarlierDoseAnswer[] = ['given', 'open', 'skipped']

/** Asks about each of today's doses that was due before the treatment is saved. */
export function EarlierDosesField(): ReactNode {
  const { t } = useTranslation('treatments')
  const { formatTime } = useFormatters()
  const { values } = useFormikContext<TreatmentFormValues>()
  const { value, setValue, error, anchorRef } =
    useFormField<TreatmentFormValues['earlier_doses']>('earlier_doses')
  const doses = listEarlierDoses(values, useNow())
  if (doses.length === 0) return null
  const firstUnanswered = doses.find(({ time }) => !value[time])

  return (
    <FormCard title={t('earlier.title', { count: doses.length })}>
      {doses.map(({ time, dueAt }) => {
        const label = t('earlier.question', {
          time: formatTime(time),
          count: dueAt.getHours() % 12
        })
        const answer = value[time]
        return (
          <Field
            key={time}
            ref={time === firstUnanswered?.time ? anchorRef : undefined}
            label={label}
            isRequired
            error={answer ? undefined : error}
          >
            <ChipGroup
              label={label}
              options={ANSWERS.map((option) => ({ value: option, label: t(`earlier.${option}`) }))}
              selectedValues={answer ? [answer] : []}
              onSelect={(selected) => setValue({ ...value, [time]: selected })}
            />
          </Field>
        )
      })}
    </FormCard>
  )
}
