import type { ErrorBody } from '@/api/api_error'
import type { RecordType, Row } from '@/domain/records'

import { getFileReference, type FileReference } from '../cache/file_cache'

export type EditBody = Record<string, unknown>

/** One queued change to one record. This is the outbox's stored format. */
export interface OutboxEdit {
  /** The position in the send order. */
  sequence: number
  idempotencyKey: string
  createdAt: string
  operation: 'create' | 'update' | 'delete' | 'restore'
  recordType: RecordType
  recordId: string
  householdId: string
  petId: string | null
  /** The record's name when the edit was made, for listing an edit whose record is gone. */
  label: string
  body: EditBody
  /** Files that the server must have before `body` can refer to them. */
  uploads: FileReference[]
  /** The server's refusal. A rejected edit is not sent again until the user acts on it. */
  rejection: ErrorBody | null
}

/** Returns the file that `edit` gives its record. Unlike `uploads`, it outlasts the upload. */
export function getEditFile(edit: OutboxEdit): FileReference | null {
  return getFileReference({ ...edit.body, household_id: edit.householdId } as Row)
}

/** Returns whether `edit` must wait until `earlierEdit` has been accepted. */
export function dependsOn(edit: OutboxEdit, earlierEdit: OutboxEdit): boolean {
  if (edit.recordId === earlierEdit.recordId) return true
  if (refersTo(edit, earlierEdit.recordId)) return makesRecordWritable(earlierEdit)
  // Once a pet is archived, the server would refuse its records that are still uploading.
  const isUsedEarlier = refersTo(earlierEdit, edit.recordId) && earlierEdit.rejection === null
  return isUsedEarlier && makesRecordReadOnly(edit)
}

function refersTo(edit: OutboxEdit, recordId: string): boolean {
  return edit.petId === recordId || edit.body.clinic_id === recordId
}

function makesRecordWritable({ operation, body }: OutboxEdit): boolean {
  return operation === 'create' || operation === 'restore' || body.active === true
}

function makesRecordReadOnly({ operation, body }: OutboxEdit): boolean {
  return operation === 'delete' || body.active === false
}
