import { useFormikContext } from 'formik'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { countDaysBetween } from '@/domain/calendar_date'
import type { Treatment } from '@/domain/records'
import { useFormatters } from '@/i18n/use_formatters'

import { ChoiceField } from '../../components/form/choice_field'
import { DateField } from '../../components/form/date_field'
import { FieldRow } from '../../components/form/field_row'
import { FormCard } from '../../components/form/form_card'
import { TextField } from '../../components/form/text_field'
import { Note } from '../../components/note'
import { useNow } from '../../components/use_now'
import { listUpcomingDays, type TreatmentFormValues } from '../treatment_form_model'
import { useTreatmentText } from '../use_treatment_text'
import { DoseTimesField } from './dose_times_field'

const PREVIEW_DAY_COUNT = 3

interface ScheduleFieldsProps {
  record: Treatment | undefined
}

export function ScheduleFields({ record }: ScheduleFieldsProps): ReactNode {
  const { t } = useTranslation('treatments')
  const { describeTimeZone } = useTreatmentText()
  const { formatDate, formatList } = useFormatters()
  const now = useNow()
  const { values } = useFormikContext<TreatmentFormValues>()
  const { start, end, is_daily } = values
  const timeZone = record && describeTimeZone(record)
  const dayCount = end === null ? 0 : countDaysBetween(start, end) + 1

  function describeUpcomingDays(): string | undefined {
    const days = listUpcomingDays(values, now, record).slice(0, PREVIEW_DAY_COUNT)
    const dates = formatList(days.map((day) => formatDate(day, 'shortDayMonth')))
    return days.length > 0 ? t('form.upcomingDays', { dates }) : undefined
  }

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
          hint={describeUpcomingDays()}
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
