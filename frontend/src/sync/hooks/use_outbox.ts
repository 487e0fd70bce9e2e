import { useStore } from 'zustand'

import type { RecordType } from '@/domain/records'

import type { OutboxEdit } from '../outbox/outbox_edit'
import { useAccount } from './use_account'

export function useOutboxEdits(): OutboxEdit[] {
  return useStore(useAccount().engine.replica.outbox.edits)
}

/** Returns the record's rejected edit, else its first queued edit, else undefined. */
export function useRecordEdit(recordId: string | undefined): OutboxEdit | undefined {
  return useStore(useAccount().engine.replica.outbox.edits, (edits) => {
    const recordEdits = edits.filter((edit) => edit.recordId === recordId)
    return recordEdits.find((edit) => edit.rejection) ?? recordEdits[0]
  })
}

/** Counts the records of `recordTypes` that have a queued edit, in a household or of one pet. */
export function usePendingRecordCount(
  recordTypes: RecordType[],
  { householdId, petId }: { householdId: string; petId?: string }
): number {
  const edits = useOutboxEdits().filter(
    (edit) =>
      recordTypes.includes(edit.recordType) &&
      edit.householdId === householdId &&
      (!petId || edit.petId === petId)
  )
  return new Set(edits.map((edit) => edit.recordId)).size
}
