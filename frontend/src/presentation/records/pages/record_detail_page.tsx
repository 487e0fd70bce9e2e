import type { ReactNode } from 'react'

import { usePet } from '@/sync/hooks/use_household'
import { useRecords } from '@/sync/hooks/use_records'

import type { PageProps } from '../../navigation/screen_definition'
import type { LoggedType } from '../record_kinds'
import type { RecordViews } from '../record_views'
import { VIEWS_BY_TYPE } from '../views_by_type'
import { MissingRecordPage } from './missing_record_page'

export function RecordDetailPage({ route }: PageProps<'RecordDetail'>): ReactNode {
  const { recordType, petId, recordId } = route.params
  const pet = usePet(petId)
  const records = useRecords(recordType, { petId })
  const record = records.rows.find(({ id }) => id === recordId)

  if (!pet || !record) return <MissingRecordPage state={records} />
  const { Detail } = VIEWS_BY_TYPE[recordType] as RecordViews<LoggedType>
  return <Detail pet={pet} record={record} records={records.rows} />
}
