import {
  findGroupByName,
  findScheduleEntry,
  getSuggestedDate,
  inferDoseKind,
  listVaccineGroups,
  selectScheduleEntry
} from '@/domain/vaccine_schedule'

import vectors from '../../../test_vectors/suggested_date.json'
import { buildVaccine, loadCatalog } from '../support/row_builders'

const catalog = loadCatalog()

test.each(vectors)('$schedule_code given on $given_on suggests $expected', (vector) => {
  const entry = findScheduleEntry(catalog, vector.schedule_code)!

  expect(getSuggestedDate(entry, vector.given_on)).toBe(vector.expected)
})

test('a rabbit has no schedule', () => {
  expect(listVaccineGroups(catalog, 'rabbit')).toEqual([])
})

test.each([
  ['ANTIRRABICA', 'rabies'],
  ['Hexavalente', 'dog_polyvalent'],
  ['Giardia', undefined]
])('the typed name %s means the group %s', (name, expected) => {
  expect(findGroupByName(listVaccineGroups(catalog, 'dog'), name)?.code).toBe(expected)
})

test.each([
  ['dog_polyvalent', 'series', 'dog_polyvalent_series'],
  ['dog_polyvalent', 'booster', 'dog_polyvalent'],
  ['dog_polyvalent', null, undefined],
  ['rabies', 'series', 'rabies']
] as const)('%s with dose kind %s selects %s', (group, doseKind, expected) => {
  expect(selectScheduleEntry(catalog, group, doseKind)?.code).toBe(expected)
})

describe('inferDoseKind', () => {
  const givenOn = '2027-01-10'
  const history = [buildVaccine({ schedule_code: 'dog_polyvalent', given_on: '2026-01-10' })]

  test('a puppy younger than the yearly age needs another dose', () => {
    const dose = { birthDate: '2026-11-01', givenOn, history: [] }

    expect(inferDoseKind(catalog, 'dog_polyvalent', dose)).toBe('series')
  })

  test('an adult with an earlier dose gets a booster', () => {
    const dose = { birthDate: '2020-01-01', givenOn, history }

    expect(inferDoseKind(catalog, 'dog_polyvalent', dose)).toBe('booster')
  })

  test("an adult's first dose is left to the user", () => {
    const dose = { birthDate: '2020-01-01', givenOn, history: [] }

    expect(inferDoseKind(catalog, 'dog_polyvalent', dose)).toBeNull()
  })

  test('an unknown birth date is left to the user', () => {
    const dose = { birthDate: null, givenOn, history }

    expect(inferDoseKind(catalog, 'dog_polyvalent', dose)).toBeNull()
  })
})
