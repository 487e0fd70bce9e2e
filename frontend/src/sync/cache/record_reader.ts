import { createStore } from 'zustand/vanilla'

import { getPetId, type RecordType, type Row } from '@/domain/records'

import type { Outbox } from '../outbox/outbox'
import { applyEdits } from '../outbox/overlay'
import type { RecordFilter } from './partition'
import type { RecordCache } from './record_cache'

const HOUSEHOLD_TYPES: RecordType[] = ['households', 'memberships', 'pets', 'clinics']

/** Reads what the user sees: cached rows with the outbox applied, without deleted ones. */
export class RecordReader {
  /** Counters that increase whenever rows of a type, or of every type, may have changed. */
  readonly revisions = createStore<Partial<Record<RecordType | 'all', number>>>(() => ({}))

  constructor(
    private readonly cache: RecordCache,
    private readonly outbox: Outbox,
    private readonly userId: string
  ) {}

  /** Loads the few rows that every screen needs, after which `peekRecords` always has them. */
  async loadHouseholdTypes(): Promise<void> {
    await Promise.all(HOUSEHOLD_TYPES.map((recordType) => this.cache.loadRows(recordType, {})))
  }

  async readRecords<Type extends RecordType>(
    recordType: Type,
    filter: RecordFilter = {}
  ): Promise<Row<Type>[]> {
    await Promise.all([
      this.cache.loadRows(recordType, filter),
      recordType === 'doses' && this.cache.loadRows('treatments', omitMonths(filter))
    ])
    return this.peekRecords(recordType, filter) ?? []
  }

  /** Like `readRecords`, but returns undefined instead of reading the storage. */
  peekRecords<Type extends RecordType>(
    recordType: Type,
    filter: RecordFilter = {}
  ): Row<Type>[] | undefined {
    const cachedRows = this.cache.peekRows(recordType, filter)
    const hasVisibleParent = this.createParentCheck(recordType, filter)
    if (!cachedRows || !hasVisibleParent) return undefined
    const edits = this.outbox
      .listEdits()
      .filter(
        (edit) =>
          edit.recordType === recordType &&
          (!filter.householdId || edit.householdId === filter.householdId) &&
          (!filter.petId || edit.petId === filter.petId)
      )
    return applyEdits(cachedRows, edits, this.userId).filter(
      (row) => row.deleted_at === null && hasVisibleParent(row)
    ) as Row<Type>[]
  }

  /** Returns a number that changes whenever the visible rows of `recordType` may have changed. */
  getRevision(recordType: RecordType): number {
    const revisions = this.revisions.getState()
    const parentType = getParentType(recordType)
    const parentRevision = parentType ? this.getRevision(parentType) : (revisions.all ?? 0)
    return (revisions[recordType] ?? 0) + parentRevision
  }

  markChanged(recordTypes: (RecordType | 'all')[]): void {
    if (recordTypes.length === 0) return
    this.revisions.setState((revisions) =>
      Object.fromEntries(recordTypes.map((type) => [type, (revisions[type] ?? 0) + 1]))
    )
  }

  private createParentCheck(
    recordType: RecordType,
    filter: RecordFilter
  ): ((row: Row) => boolean) | undefined {
    const parentType = getParentType(recordType)
    if (!parentType) return () => true
    const parentFilter = parentType === 'treatments' ? omitMonths(filter) : {}
    const parents = this.peekRecords(parentType, parentFilter)
    if (!parents) return undefined
    const parentIds = new Set(parents.map((parent) => parent.id))
    return (row) => parentIds.has(getParentId(row))
  }
}

function getParentType(recordType: RecordType): RecordType | null {
  if (recordType === 'households') return null
  if (recordType === 'doses') return 'treatments'
  return HOUSEHOLD_TYPES.includes(recordType) ? 'households' : 'pets'
}

function getParentId(row: Row): string {
  return 'treatment_id' in row ? row.treatment_id : (getPetId(row) ?? row.household_id)
}

function omitMonths({ householdId, petId }: RecordFilter): RecordFilter {
  return { householdId, petId }
}
