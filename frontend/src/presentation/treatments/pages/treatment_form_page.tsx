import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { hasScheduleField } from '@/domain/dose_schedule'
import { normalizeText } from '@/domain/search_text'
import { isCurrent } from '@/domain/treatment_course'
import { createPatchBody } from '@/sync/outbox/edit_body'

import { Banner } from '../../components/banner'
import { ChoiceField } from '../../components/form/choice_field'
import { FormCard } from '../../components/form/form_card'
import { TextField } from '../../components/form/text_field'
import { Note } from '../../components/note'
import { useToday } from '../../components/use_now'
import { RecordForm } from '../../records/components/record_form'
import type { RecordFormProps } from '../../records/record_views'
import { useSaveRecord } from '../../records/use_save_record'
import { EarlierDosesField } from '../components/earlier_doses_field'
import { ScheduleFields } from '../components/schedule_fields'
import {
  createTreatmentSchema,
  getEarlierDoseFields,
  getInitialValues,
  getTreatmentFields,
  type TreatmentFormValues
} from '../treatment_form_model'

const ROUTES = ['oral', 'topical', 'injection', 'other'] as const

export function TreatmentFormPage(props: RecordFormProps<'treatments'>): ReactNode {
  const { pet, record, renewedRecord, history } = props
  const { t } = useTranslation('treatments')
  const today = useToday()
  const saveRecord = useSaveRecord('treatments', pet, record)

  function saveTreatment(values: TreatmentFormValues): Promise<void> {
    const now = new Date()
    const fields = getTreatmentFields(values, record)
    if (record && !hasScheduleField(createPatchBody(record, fields))) return saveRecord(fields)
    // The schedule applies from now, however long the edit waits in the outbox.
    const requestFields = {
      saved_at: now.toISOString(),
      ...(!record && getEarlierDoseFields(values, now))
    }
    return saveRecord({ ...fields, ...requestFields })
  }

  function isAlreadyPrescribed(medicine: string): boolean {
    return history.some(
      (other) =>
        normalizeText(other.medicine) === normalizeText(medicine) && isCurrent(other, new Date())
    )
  }

  return (
    <RecordForm
      recordType="treatments"
      pet={pet}
      record={record}
      initialValues={getInitialValues(record, renewedRecord, today)}
      validationSchema={createTreatmentSchema(!record)}
      onSubmit={saveTreatment}
    >
      {({ values }) => (
        <>
          <FormCard>
            <TextField
              name="medicine"
              label={t('fields.medicine')}
              isRequired
              autoCorrect={false}
              suggestions={history.map((treatment) => treatment.medicine)}
            />
            {!record && isAlreadyPrescribed(values.medicine) && (
              <Banner tone="warning" message={t('form.duplicate', { name: pet.name })} />
            )}
            <TextField
              name="dose"
              label={t('fields.dose')}
              isRequired
              autoCapitalize="none"
              autoCorrect={false}
              placeholder={t('form.dosePlaceholder')}
            />
            <ChoiceField
              name="route"
              label={t('fields.route')}
              isRequired
              options={ROUTES.map((value) => ({ value, label: t(`routes.${value}`) }))}
            />
          </FormCard>
          {!record?.stopped_at && <ScheduleFields record={record} />}
          {!record && <EarlierDosesField />}
          <FormCard>
            <TextField
              name="instructions"
              label={t('fields.instructions')}
              multiline
              hint={t('form.instructionsHint')}
            />
          </FormCard>
          <Note text={t('disclaimer')} />
        </>
      )}
    </RecordForm>
  )
}
