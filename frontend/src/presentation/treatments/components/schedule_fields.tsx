import { useFormikContext } from 'formik'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { countDaysBetween } from '@/domain/calendar_date'
import type { Treatment } from '@/domain/records'

import { ChoiceField } from '../../components/form/choice_field'
import { DateField } from '../../components/form/date_field'
import { FieldRow } from '../../components/form/field_row'
import { FormCard } from '../../components/form/form_card'
import { TextField } from '../../components/form/text_field'
import { Note } from '../../components/note'
import type { TreatmentFormValues } from '../treatment_form_model'
import { useTreatmentText } from '../use_treatment_text'
import { DoseTimesField } from './dose_times_field'

interface ScheduleFieldsProps {
  record: Treatment | undefined
}

export function ScheduleFields({ record }: ScheduleFieldsProps): ReactNode {
  const { t } = useTranslation('treatments')
  const { describeTimeZone } = useTreatmentText()
  const { start, end, is_daily } = useFormikContext<TreatmentFormValues>().values
  const timeZone = record && describeTimeZone(record)
  const dayCount = end === null ? 0 : countDaysBetween(start, end) + 1

  return (
    <FormCard>
      <DoseTimesField label={t('fields.times') + (timeZone ? ` (${timeZone})` : '')} />
      <ChoiceField
        name="is_daily"
        label={t('fields.days')}
        options={[
          { value: true, label: t('form.daily') },
          { value: false, label: t('form.everyFewDays') }
        ]}
      />
      {!is_daily && (
        <TextField
          name="interval_days"
          label={t('fields.intervalDays')}
          isRequired
          keyboardType="number-pad"
          suffix={t('form.daySuffix')}
        />
      )}
      <FieldRow>
        <DateField name="start" label={t('fields.start')} isRequired />
        <DateField
          name="end"
          label={t('fields.end')}
          isClearable
          minimum={start}
          placeholder={t('form.noEnd')}
          hint={dayCount > 0 ? t('form.dayCount', { count: dayCount }) : undefined}
        />
      </FieldRow>
      {record && <Note text={t('form.editNote')} />}
    </FormCard>
  )
}
