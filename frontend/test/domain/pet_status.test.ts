import { listDueItems } from '@/domain/due_items'
import { getPetStatus } from '@/domain/pet_status'
import type { Pet, Vaccine } from '@/domain/records'

import { buildPet, buildVaccine, loadCatalog } from '../support/row_builders'

const catalog = loadCatalog()

function getStatusKind(petFields: Partial<Pet>, vaccines: Vaccine[] = []) {
  const dueItems = listDueItems(catalog, { vaccines, dewormings: [], visits: [] })
  return getPetStatus(catalog, { pet: buildPet(petFields), vaccines, dueItems }, '2027-01-10').kind
}

test('a dog that is old enough for an unrecorded vaccine is told to ask the vet', () => {
  expect(getStatusKind({ birth_date: '2026-01-01' })).toBe('ask_vet')
})

test('a newborn without vaccines reads as having none recorded', () => {
  expect(getStatusKind({ birth_date: '2027-01-01' })).toBe('no_vaccines')
})

test('an overdue vaccine outranks an unrecorded one', () => {
  const rabies = buildVaccine({ schedule_code: 'rabies', suggested_next: '2027-01-07' })

  expect(getStatusKind({ birth_date: '2020-01-01' }, [rabies])).toBe('due')
})

test("a rabbit's vaccine without a vet date asks for one", () => {
  expect(getStatusKind({ species: 'rabbit' }, [buildVaccine()])).toBe('needs_date')
})
