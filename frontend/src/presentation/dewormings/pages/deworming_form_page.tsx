import type { ReactNode } from 'react'

import { useToday } from '../../components/use_now'
import { RecordForm } from '../../records/components/record_form'
import type { RecordFormProps } from '../../records/record_views'
import { useSaveRecord } from '../../records/use_save_record'
import { DewormingFields } from '../components/deworming_fields'
import {
  DEWORMING_SCHEMA,
  getInitialValues,
  type DewormingFormValues
} from '../deworming_form_model'

export function DewormingFormPage(props: RecordFormProps<'dewormings'>): ReactNode {
  const { pet, record, history } = props
  const today = useToday()
  const saveRecord = useSaveRecord('dewormings', pet, record)

  function saveDeworming(values: DewormingFormValues): Promise<void> {
    // A different next date is a new reminder, so it does not inherit the dismissal.
    const isDismissed = record?.next_on === values.next_on && record.is_dismissed
    return saveRecord({ ...values, is_dismissed: isDismissed })
  }

  return (
    <RecordForm
      recordType="dewormings"
      pet={pet}
      record={record}
      initialValues={getInitialValues(props, today)}
      validationSchema={DEWORMING_SCHEMA}
      onSubmit={saveDeworming}
    >
      <DewormingFields pet={pet} history={history} />
    </RecordForm>
  )
}
