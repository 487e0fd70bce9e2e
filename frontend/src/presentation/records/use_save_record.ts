import type { Pet, RecordFields, Row } from '@/domain/records'
import type { FileReference } from '@/sync/cache/file_cache'
import { useRecordWriter } from '@/sync/hooks/use_account'

import type { LoggedType } from './record_kinds'

type SaveRecord<Type extends LoggedType> = (
  fields: Omit<RecordFields<Type>, 'pet_id'>,
  uploads?: FileReference[]
) => Promise<void>

/** Returns a function that queues `record`'s changes, or a new record when it is undefined. */
export function useSaveRecord<Type extends LoggedType>(
  recordType: Type,
  pet: Pet,
  record: Row<Type> | undefined
): SaveRecord<Type> {
  const writer = useRecordWriter()
  return async (ownFields, uploads) => {
    const fields = { ...ownFields, pet_id: pet.id } as RecordFields<Type>
    if (record) await writer.updateRecord(recordType, record, fields, uploads)
    else await writer.createRecord(recordType, pet.household_id, fields, uploads)
  }
}
