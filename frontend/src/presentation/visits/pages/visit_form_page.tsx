import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { listCompletableCheckups } from '@/domain/checkups'
import { useRecordWriter } from '@/sync/hooks/use_account'

import { DateField } from '../../components/form/date_field'
import { FormCard } from '../../components/form/form_card'
import { NextDateField, type DateInterval } from '../../components/form/next_date_field'
import { TextField } from '../../components/form/text_field'
import { useToday } from '../../components/use_now'
import { RecordForm } from '../../records/components/record_form'
import type { RecordFormProps } from '../../records/record_views'
import { useSaveRecord } from '../../records/use_save_record'
import { CheckupChoices } from '../components/checkup_choices'
import { ClinicField } from '../components/clinic_field'
import { getInitialValues, VISIT_SCHEMA, type VisitFormValues } from '../visit_form_model'

const COMMON_REASONS = ['general', 'vaccination', 'emergency', 'tests'] as const
const CHECKUP_INTERVALS: DateInterval[] = [
  { count: 1, unit: 'week' },
  { count: 2, unit: 'week' },
  { count: 1, unit: 'month' },
  { count: 6, unit: 'month' },
  { count: 12, unit: 'month' }
]

export function VisitFormPage(props: RecordFormProps<'visits'>): ReactNode {
  const { pet, record, history } = props
  const { t } = useTranslation(['visits', 'records'])
  const today = useToday()
  const writer = useRecordWriter()
  const saveRecord = useSaveRecord('visits', pet, record)
  const reasons = [
    ...COMMON_REASONS.map((reason) => t(`reasons.${reason}`)),
    ...history.map((visit) => visit.reason)
  ]

  async function saveVisit({ completed_visit_ids, ...fields }: VisitFormValues): Promise<void> {
    // Completing comes first because it is safe to repeat when the save fails and is retried.
    for (const visit of listCompletableCheckups(history, fields.on)) {
      if (completed_visit_ids.includes(visit.id)) {
        await writer.updateRecord('visits', visit, { is_checkup_completed: true })
      }
    }
    const isSameCheckup = record?.next_on === fields.next_on
    const isSameClinic = record?.clinic_id === fields.clinic_id
    await saveRecord({
      ...fields,
      deleted_clinic_name: isSameClinic ? record.deleted_clinic_name : '',
      is_dismissed: isSameCheckup && record.is_dismissed,
      is_checkup_completed: isSameCheckup && record.is_checkup_completed
    })
  }

  return (
    <RecordForm
      recordType="visits"
      pet={pet}
      record={record}
      initialValues={getInitialValues(props, today, t('records:due.checkup'))}
      validationSchema={VISIT_SCHEMA}
      onSubmit={saveVisit}
    >
      {({ values }) => (
        <>
          <CheckupChoices checkups={listCompletableCheckups(history, values.on)} />
          <FormCard>
            <TextField name="reason" label={t('fields.reason')} isRequired suggestions={reasons} />
            <DateField name="on" label={t('fields.date')} isRequired maximum={today} />
            <ClinicField />
            <TextField
              name="notes"
              label={t('fields.notes')}
              placeholder={t('fields.notesPlaceholder')}
              multiline
            />
          </FormCard>
          <FormCard>
            <NextDateField
              name="next_on"
              label={t('fields.nextDate')}
              hint={values.next_on ? undefined : t('fields.nextDateHint')}
              startDate={values.on}
              intervals={CHECKUP_INTERVALS}
            />
          </FormCard>
        </>
      )}
    </RecordForm>
  )
}
