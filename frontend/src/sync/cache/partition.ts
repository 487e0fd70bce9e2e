import { getPetId, type RecordType, type Row } from '@/domain/records'

/** Selects rows by the immutable fields that the cache is partitioned on. */
export interface RecordFilter {
  householdId?: string
  petId?: string
  /** Doses only: the first and last UTC month of `due_at` to load, as `YYYY-MM`. */
  fromMonth?: string
  toMonth?: string
}

/** Identifies the rows that are stored under one key. */
export interface Partition {
  householdId: string
  recordType: RecordType
  /** Empty for a type that belongs to the household. */
  petId: string
  /** The month of a dose, the year of creation for a type that is split by year, or empty. */
  period: string
}

/** Types with many or long rows. Each other type takes one key per pet, which is quicker to read. */
const TYPES_SPLIT_BY_YEAR: RecordType[] = ['weights', 'visits', 'documents', 'expenses']

export function getPartition(recordType: RecordType, row: Row): Partition {
  const period = getPeriod(recordType, row)
  return { householdId: row.household_id, recordType, petId: getPetId(row) ?? '', period }
}

function getPeriod(recordType: RecordType, row: Row): string {
  if ('due_at' in row) return row.due_at.slice(0, 7)
  return TYPES_SPLIT_BY_YEAR.includes(recordType) ? row.created_at.slice(0, 4) : ''
}

export function formatPartition({ householdId, recordType, petId, period }: Partition): string {
  return [householdId, recordType, petId, period].join('/')
}

export function parsePartition(name: string): Partition {
  const [householdId = '', recordType, petId = '', period = ''] = name.split('/')
  return { householdId, recordType: recordType as RecordType, petId, period }
}

export function matchesFilter(partition: Partition, filter: RecordFilter): boolean {
  return (
    (!filter.householdId || partition.householdId === filter.householdId) &&
    (!filter.petId || partition.petId === filter.petId) &&
    (!filter.fromMonth || partition.period >= filter.fromMonth) &&
    (!filter.toMonth || partition.period <= filter.toMonth)
  )
}
