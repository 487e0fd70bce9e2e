import { useStore } from 'zustand'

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
