import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { object, string } from 'yup'

import { addToDate, toCalendarDate, toClockTime, toLocalInstant } from '@/domain/calendar_date'
import { i18n } from '@/i18n/i18n'

import { DateField } from '../../components/form/date_field'
import { FieldRow } from '../../components/form/field_row'
import { FormCard } from '../../components/form/form_card'
import { FormPage } from '../../components/form/form_page'
import { createPastDateRule } from '../../components/form/form_rules'
import { TimeField } from '../../components/form/time_field'
import { useToday } from '../../components/use_now'
import type { PageProps } from '../../navigation/screen_definition'
import { PetHeading } from '../../records/components/pet_heading'
import { DoseCard } from '../components/dose_card'
import { useDose } from '../use_dose'
import { useGiveDose } from '../use_give_dose'
import { CancelledDosePage } from './cancelled_dose_page'

const LATE_DOSE_SCHEMA = object({
  date: createPastDateRule(),
  // Named after the API field, so that the server's refusal shows here.
  given_at: string().test(
    'not-in-future',
    () => i18n.t('treatments:errors.futureTime'),
    (time = '', { parent }) => toLocalInstant(parent.date, time) <= new Date()
  )
})

export function LateDosePage({ route }: PageProps<'LateDose'>): ReactNode {
  const { t } = useTranslation('treatments')
  const { pet, entry, ...loadState } = useDose(route.params)
  const giveDose = useGiveDose()
  const today = useToday()
  if (!pet || !entry) return <CancelledDosePage pet={pet} state={loadState} />

  const dueAt = new Date(entry.dose.due_at)
  const dueDate = toCalendarDate(dueAt)

  return (
    <FormPage
      title={t('late.title')}
      submitLabel={t('late.save')}
      initialValues={{ date: dueDate, given_at: toClockTime(dueAt) }}
      validationSchema={LATE_DOSE_SCHEMA}
      onSubmit={async ({ date, given_at }) =>
        (await giveDose(entry.dose, toLocalInstant(date, given_at))) && undefined
      }
    >
      <PetHeading pet={pet} />
      <DoseCard entry={entry} />
      <FormCard title={t('late.question')}>
        <FieldRow>
          <DateField
            name="date"
            label={t('late.date')}
            minimum={addToDate(dueDate, -1, 'day')}
            maximum={today}
          />
          <TimeField name="given_at" label={t('late.time')} />
        </FieldRow>
      </FormCard>
    </FormPage>
  )
}
