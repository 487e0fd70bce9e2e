import type { Row } from '@/domain/records'

import type { EditBody } from './outbox_edit'

/** Lists that travel as additions and removals, so that concurrent additions are all kept. */
const MERGED_LIST_FIELDS = ['allergies', 'conditions']

/** Returns the PATCH body that turns `original` into `changes`, without unchanged fields. */
export function createPatchBody(original: object, changes: object): EditBody {
  const body: EditBody = {}
  for (const [field, value] of Object.entries(changes) as [string, unknown][]) {
    const originalValue = (original as EditBody)[field]
    if (value === undefined || JSON.stringify(value) === JSON.stringify(originalValue)) continue
    if (MERGED_LIST_FIELDS.includes(field)) {
      body[`${field}_added`] = subtractList(value, originalValue)
      body[`${field}_removed`] = subtractList(originalValue, value)
    } else {
      body[field] = value
    }
  }
  return body
}

export function applyPatchBody(row: Row, body: EditBody): Row {
  const result: EditBody = { ...row, ...body }
  for (const field of MERGED_LIST_FIELDS) {
    const added = body[`${field}_added`] as string[] | undefined
    if (!added) continue
    const kept = subtractList(result[field], body[`${field}_removed`])
    result[field] = [...new Set([...kept, ...added])]
    delete result[`${field}_added`]
    delete result[`${field}_removed`]
  }
  return result as Row
}

function subtractList(list: unknown, excluded: unknown): string[] {
  return (list as string[]).filter((item) => !(excluded as string[]).includes(item))
}
