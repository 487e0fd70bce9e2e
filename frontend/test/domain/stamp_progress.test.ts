import { measureProgress, type CountedRecords } from '@/domain/stamp_progress'

import vectors from '../../../test_vectors/stamp_progress.json'
import { RECORD_DEFAULTS } from '../../dev/memory_server/record_defaults'
import { buildCountedRecords } from '../support/counted_records'
import { buildPet, loadCatalog } from '../support/row_builders'

const rules = loadCatalog().stamp_rules

test.each(vectors.cases)('stamp progress: $title', ({ rule: code, pet, records, expected }) => {
  const rule = rules.find((entry) => entry.code === code)!
  const recordType = rule.record_type ?? 'weights'
  const rows = records.map((fields) => ({ ...RECORD_DEFAULTS[recordType], ...fields }))

  const progress = measureProgress(rule, {
    pet: buildPet(pet),
    records: buildCountedRecords({ [recordType]: rows } as Partial<CountedRecords>),
    earnedCount: 0,
    today: vectors.today
  })

  expect(progress).toBe(expected)
})
