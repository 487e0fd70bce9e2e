import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { FieldRow } from '../../components/form/field_row'
import { FormCard } from '../../components/form/form_card'
import { TextField } from '../../components/form/text_field'
import { TimeField } from '../../components/form/time_field'
import { Note } from '../../components/note'
import { RecordForm } from '../../records/components/record_form'
import type { RecordFormProps } from '../../records/record_views'
import { useSaveRecord } from '../../records/use_save_record'
import { createFeedingSchema } from '../feeding_form_schema'

export function FeedingFormPage({
  pet,
  record,
  history
}: RecordFormProps<'feeding_slots'>): ReactNode {
  const { t } = useTranslation('feeding')
  const saveRecord = useSaveRecord('feeding_slots', pet, record)
  const { time = '', food = '', amount = '' } = record ?? {}

  return (
    <RecordForm
      recordType="feeding_slots"
      pet={pet}
      record={record}
      initialValues={{ time, food, amount }}
      validationSchema={createFeedingSchema(history)}
      onSubmit={(values) => saveRecord(values)}
    >
      <FormCard>
        <TextField
          name="food"
          label={t('fields.food')}
          isRequired
          placeholder={t('fields.foodPlaceholder')}
          suggestions={history.map((slot) => slot.food)}
        />
        <FieldRow>
          <TimeField name="time" label={t('fields.time')} isRequired />
          <TextField
            name="amount"
            label={t('fields.amount')}
            placeholder={t('fields.amountPlaceholder')}
          />
        </FieldRow>
      </FormCard>
      <Note text={t('noReminders')} />
    </RecordForm>
  )
}
