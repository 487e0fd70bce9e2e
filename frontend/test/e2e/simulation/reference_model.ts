import type { EditBody } from '@/sync/outbox/outbox_edit'

import type { Exchange } from './lossy_proxy'

/** The free-text fields that the simulation edits. Every value that it writes is unique. */
export const TEXT_FIELDS = {
  pets: ['breed', 'color'],
  treatments: ['dose', 'instructions'],
  vaccines: ['product', 'batch'],
  visits: ['reason', 'notes'],
  expenses: ['note']
} as const

export type EditedType = keyof typeof TEXT_FIELDS

export const EDITED_TYPES = Object.keys(TEXT_FIELDS) as EditedType[]

/** Returns the fields of `row` that the model predicts. */
export function summarizeRow(recordType: EditedType, row: EditBody): EditBody {
  const fields = [...TEXT_FIELDS[recordType], 'allergies', 'active', 'sticker_key']
  return Object.fromEntries(fields.filter((name) => name in row).map((name) => [name, row[name]]))
}

/** What the server must hold if it applied each accepted request exactly once, in order. */
export class ReferenceModel {
  readonly acceptedKeys = new Set<string>()
  /** The user who gave each dose that is given now, by dose id. */
  readonly giverIds = new Map<string, string>()
  /** The number of accepted requests of each kind, such as `give` or `PATCH`. */
  readonly acceptedCounts: Record<string, number> = {}
  readonly violations: string[] = []
  private readonly acceptedValues = new Set<unknown>()
  private readonly records = new Map<
    string,
    { recordType: EditedType; fields: EditBody; isDeleted: boolean }
  >()

  addRecord(recordType: EditedType, fields: EditBody): void {
    this.records.set(String(fields.id), { recordType, fields, isDeleted: false })
  }

  applyExchange(userId: string, exchange: Exchange): void {
    const { method, path, idempotencyKey, status } = exchange
    if (status >= 500) this.violations.push(`${method} ${path} answered ${status}`)
    if (status >= 300 || !idempotencyKey || this.acceptedKeys.has(idempotencyKey)) return
    this.acceptedKeys.add(idempotencyKey)

    const [, collection, id = '', action = method] = path.split('/')
    const body: EditBody = JSON.parse(exchange.requestBody.toString() || '{}')
    this.acceptedCounts[action] = (this.acceptedCounts[action] ?? 0) + 1
    if (action === 'give') this.giveDose(id, userId)
    else if (action === 'undo') this.giverIds.delete(id)
    else this.applyEdit(collection as EditedType, id, action, body)
  }

  /** Returns the summaries of the records that are not deleted, by id. */
  getExpectedRecords(recordType: EditedType): Record<string, EditBody> {
    const entries = [...this.records]
      .filter(([, record]) => record.recordType === recordType && !record.isDeleted)
      .map(([id, record]) => [id, summarizeRow(recordType, record.fields)])
    return Object.fromEntries(entries)
  }

  private giveDose(doseId: string, userId: string): void {
    if (this.giverIds.has(doseId)) this.violations.push(`Dose ${doseId} was given twice`)
    this.giverIds.set(doseId, userId)
  }

  private applyEdit(recordType: EditedType, id: string, action: string, body: EditBody): void {
    if (action === 'POST') return this.addRecord(recordType, body)
    const record = this.records.get(id)!
    if (action !== 'PATCH') {
      record.isDeleted = action === 'DELETE'
      return
    }
    for (const name of TEXT_FIELDS[recordType].filter((field) => field in body)) {
      if (this.acceptedValues.has(body[name])) this.violations.push(`"${body[name]}" came twice`)
      this.acceptedValues.add(body[name])
    }
    Object.assign(record.fields, body)
    if (Array.isArray(body.allergies_added)) {
      record.fields.allergies = [...(record.fields.allergies as string[]), ...body.allergies_added]
    }
  }
}
