import { countMonthsBetween, type CalendarDate } from './calendar_date'
import type { Catalog, Pet, Row } from './records'

export type StampRule = Catalog['stamp_rules'][number]
export type CountedType = NonNullable<StampRule['record_type']>
export type CountedRecords = { [Type in CountedType]: Row<Type>[] }

export interface ProgressInput {
  pet: Pet
  records: CountedRecords
  /** How many of the species' slots are filled. */
  earnedCount: number
  today: CalendarDate
}

const DATE_PREFIX_LENGTHS = { day: 10, month: 7, year: 4 }

function matchesRule(row: object, { field, values }: StampRule): boolean {
  if (!field) return true
  const value = (row as Record<string, unknown>)[field]
  return values.length > 0 ? values.includes(String(value)) : Boolean(value)
}

function getRecordDate(row: Row<CountedType>): CalendarDate {
  if ('given_on' in row) return row.given_on
  return 'on' in row ? row.on : row.created_at
}

function countRecords(rule: StampRule, records: CountedRecords): number {
  const { record_type: recordType, unit } = rule
  const rows = recordType ? records[recordType].filter((row) => matchesRule(row, rule)) : []
  if (unit === 'record') return rows.length
  return new Set(rows.map((row) => getRecordDate(row).slice(0, DATE_PREFIX_LENGTHS[unit]))).size
}

function countSteps(rule: StampRule, { pet, records, earnedCount, today }: ProgressInput): number {
  switch (rule.type) {
    case 'records':
      return countRecords(rule, records)
    case 'profile':
      return Number(matchesRule(pet, rule))
    case 'age':
      return pet.birth_date ? Math.trunc(countMonthsBetween(pet.birth_date, today) / 12) : 0
    case 'collection':
      return earnedCount
    case 'early_user':
      return 0
  }
}

/**
 * Returns the progress from 0 to `rule.threshold`. The server awards the stamp with the same
 * counts, and test_vectors/stamp_progress.json tests both.
 */
export function measureProgress(rule: StampRule, input: ProgressInput): number {
  return Math.max(0, Math.min(rule.threshold, countSteps(rule, input)))
}
