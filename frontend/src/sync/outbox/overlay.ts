import type { Row } from '@/domain/records'

import { applyPatchBody } from './edit_body'
import type { OutboxEdit } from './outbox_edit'

/** Returns the server's `rows` as they will be once `edits`, all of their type, are accepted. */
export function applyEdits(rows: Row[], edits: OutboxEdit[], userId: string): Row[] {
  if (edits.length === 0) return rows
  const rowsById = new Map(rows.map((row) => [row.id, row]))
  for (const edit of edits) {
    const row = applyEdit(rowsById.get(edit.recordId), edit, userId)
    if (row) rowsById.set(row.id, row)
  }
  return [...rowsById.values()]
}

function applyEdit(row: Row | undefined, edit: OutboxEdit, userId: string): Row | undefined {
  // A created row is already cached when its response was lost and a pull delivered it.
  if (!row) return edit.operation === 'create' ? createLocalRow(edit, userId) : undefined
  switch (edit.operation) {
    case 'create':
      return row
    case 'update':
      return applyPatchBody(row, edit.body)
    case 'delete':
      return edit.rejection ? row : { ...row, deleted_at: edit.createdAt }
    case 'restore':
      return { ...row, deleted_at: null }
  }
}

function createLocalRow(edit: OutboxEdit, userId: string): Row {
  return {
    ...edit.body,
    id: edit.recordId,
    household_id: edit.householdId,
    version: 0,
    created_at: edit.createdAt,
    created_by: userId,
    deleted_at: null
  } as Row
}
