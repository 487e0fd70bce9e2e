import type { CountedRecords } from '@/domain/stamp_progress'

export function buildCountedRecords(records: Partial<CountedRecords> = {}): CountedRecords {
  return {
    vaccines: [],
    dewormings: [],
    weights: [],
    visits: [],
    feeding_slots: [],
    documents: [],
    ...records
  }
}
