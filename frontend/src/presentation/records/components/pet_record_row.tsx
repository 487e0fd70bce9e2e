import type { ComponentProps, ReactNode } from 'react'

import type { Row } from '@/domain/records'
import { useRecordEdit } from '@/sync/hooks/use_outbox'

import { RecordRow } from '../../components/record_row'
import { useAppNavigation } from '../../navigation/use_app_navigation'
import { SyncBadge } from '../../sync/components/sync_badge'
import { RECORD_KINDS, type LoggedType } from '../record_kinds'

type PetRecordRowProps = Omit<ComponentProps<typeof RecordRow>, 'icon' | 'tone' | 'onPress'> & {
  recordType: LoggedType
  record: Row<LoggedType>
}

/** A list row in its type's colours that shows the record's sync state and opens its detail. */
export function PetRecordRow({
  recordType,
  record,
  badge,
  ...rowProps
}: PetRecordRowProps): ReactNode {
  const navigation = useAppNavigation()
  const hasEdit = useRecordEdit(record.id) !== undefined
  return (
    <RecordRow
      {...RECORD_KINDS[recordType]}
      {...rowProps}
      badge={hasEdit ? <SyncBadge recordId={record.id} /> : badge}
      onPress={() =>
        navigation.navigate('RecordDetail', {
          recordType,
          petId: record.pet_id,
          recordId: record.id
        })
      }
    />
  )
}
