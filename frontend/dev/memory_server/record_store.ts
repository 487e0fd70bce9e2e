import { randomUUID } from 'node:crypto'
import { EventEmitter } from 'node:events'

import type { RecordType, Row } from '@/domain/records'

import { createNotFoundError } from './http_error'
import { RECORD_DEFAULTS, RECORD_TYPES, SAMPLE_HOUSEHOLD_ID } from './record_defaults'

export type RowsByType = { [Type in RecordType]?: Row<Type>[] }

/** Returns a complete row: `fields` over the defaults of `recordType`. */
export function buildRow<Type extends RecordType>(
  recordType: Type,
  fields: Partial<Row<Type>> = {}
): Row<Type> {
  const id = (fields as Partial<Row>).id ?? randomUUID()
  const sharedFields = {
    id,
    household_id: recordType === 'households' ? id : SAMPLE_HOUSEHOLD_ID,
    version: 1,
    created_at: new Date().toISOString(),
    created_by: null,
    deleted_at: null
  }
  return { ...sharedFields, ...RECORD_DEFAULTS[recordType], ...fields } as Row<Type>
}

/** The rows of every record type. Each write takes the next version and emits `change`. */
export class RecordStore extends EventEmitter<{ change: [RecordType, Row] }> {
  version = 0
  private readonly tables = Object.fromEntries(
    RECORD_TYPES.map((recordType) => [recordType, new Map()])
  ) as Record<RecordType, Map<string, Row>>

  /** Includes deleted rows. */
  listRows<Type extends RecordType>(recordType: Type): Row<Type>[] {
    return [...this.tables[recordType].values()] as Row<Type>[]
  }

  findRow<Type extends RecordType>(recordType: Type, id?: string): Row<Type> | undefined {
    return this.tables[recordType].get(id ?? '') as Row<Type> | undefined
  }

  getRow<Type extends RecordType>(recordType: Type, id?: string): Row<Type> {
    const row = this.findRow(recordType, id)
    if (!row) throw createNotFoundError()
    return row
  }

  putRow<Type extends RecordType>(recordType: Type, fields: Partial<Row<Type>>): Row<Type> {
    this.version += 1
    const row = buildRow(recordType, { ...fields, version: this.version })
    this.tables[recordType].set(row.id, row)
    this.emit('change', recordType, row)
    return row
  }

  putRows(rows: RowsByType): void {
    for (const recordType of RECORD_TYPES) {
      rows[recordType]?.forEach((row) => this.putRow(recordType, row))
    }
  }

  updateRow<Type extends RecordType>(
    recordType: Type,
    id: string | undefined,
    changes: Partial<Row<Type>>
  ): Row<Type> {
    return this.putRow(recordType, { ...this.getRow(recordType, id), ...changes })
  }

  listChanges(householdId: string, sinceVersion: number): RowsByType {
    const entries = RECORD_TYPES.map((recordType) => {
      const rows = this.listRows(recordType).filter(
        (row) => row.household_id === householdId && row.version > sinceVersion
      )
      return [recordType, rows] as const
    })
    return Object.fromEntries(entries.filter(([, rows]) => rows.length > 0))
  }

  listHouseholdIds(userId: string): string[] {
    return this.listRows('memberships')
      .filter((membership) => membership.user_id === userId && !membership.deleted_at)
      .map((membership) => membership.household_id)
  }
}
