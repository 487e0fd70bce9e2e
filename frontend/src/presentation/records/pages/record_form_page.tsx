import { useState, type ReactNode } from 'react'

import { useHousehold, usePet } from '@/sync/hooks/use_household'
import { useRecords } from '@/sync/hooks/use_records'

import type { PageProps } from '../../navigation/screen_definition'
import { MissingRecordPage } from './missing_record_page'
import type { LoggedType } from '../record_kinds'
import type { RecordFormProps, RecordViews } from '../record_views'
import { VIEWS_BY_TYPE } from '../views_by_type'

export function RecordFormPage({ route }: PageProps<'RecordForm'>): ReactNode {
  const { recordType, petId, recordId, renewedRecordId, vaccineGroup } = route.params
  const { canRecord } = useHousehold()
  const pet = usePet(petId)
  const records = useRecords(recordType, { petId })
  const record = records.rows.find(({ id }) => id === recordId)

  // The form keeps the rows that it opened with, so another member's change never resets it.
  const [formProps, setFormProps] = useState<RecordFormProps<LoggedType> | null>(null)
  if (!formProps && pet && canRecord && !records.isLoading && (record || !recordId)) {
    setFormProps({
      pet,
      record,
      vaccineGroup,
      renewedRecord: records.rows.find(({ id }) => id === renewedRecordId),
      history: records.rows.filter(({ id }) => id !== recordId)
    })
  }

  if (!formProps) return <MissingRecordPage state={records} />
  const { Form } = VIEWS_BY_TYPE[recordType] as RecordViews<LoggedType>
  return <Form {...formProps} />
}
