import { toCalendarDate } from '@/domain/calendar_date'
import { isOverdue, listDueItems } from '@/domain/due_items'
import type { Deworming } from '@/domain/records'

import vectors from '../../../test_vectors/due_items.json'
import { buildDeworming, buildVaccine, buildVisit, loadCatalog } from '../support/row_builders'

const catalog = loadCatalog()

test.each(vectors)('$description', ({ vaccines, dewormings, visits, expected }) => {
  const items = listDueItems(catalog, {
    vaccines: vaccines.map((fields) => buildVaccine(fields)),
    dewormings: dewormings.map((fields) => buildDeworming(fields as Partial<Deworming>)),
    visits: visits.map((fields) => buildVisit(fields))
  })

  expect(items.map((item) => ({ id: item.record.id, due_on: item.dueOn }))).toEqual(expected)
})

test("one pet's vaccine does not replace another pet's", () => {
  const rabies = { schedule_code: 'rabies', suggested_next: '2026-01-10' }
  const vaccines = ['toby', 'luna'].map((pet_id) => buildVaccine({ ...rabies, pet_id }))

  expect(listDueItems(catalog, { vaccines, dewormings: [], visits: [] })).toHaveLength(2)
})

test('an item due today is not overdue at 19:30 in Bogotá, when UTC is on the next day', () => {
  const today = toCalendarDate(new Date('2027-03-01T19:30:00-05:00'))

  expect(isOverdue('2027-03-01', today)).toBe(false)
})

test('an item is overdue on the day after its date', () => {
  expect(isOverdue('2027-03-01', '2027-03-02')).toBe(true)
})
