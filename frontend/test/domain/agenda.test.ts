import { listAgendaEvents, listAgendaItems, summarizeDay, type AgendaItem } from '@/domain/agenda'
import { listDueItems } from '@/domain/due_items'

import {
  buildDeworming,
  buildDose,
  buildTreatment,
  buildVisit,
  loadCatalog
} from '../support/row_builders'

const TODAY = '2027-01-14'

const records = {
  vaccines: [],
  dewormings: [buildDeworming({ given_on: '2026-10-11', next_on: '2027-01-11' })],
  visits: [buildVisit({ on: TODAY, next_on: '2027-01-26' })]
}
const events = listAgendaEvents({
  records,
  dueItems: listDueItems(loadCatalog(), records),
  // 20:00 in Bogotá, which is the next day in UTC.
  doses: [{ dose: buildDose({ due_at: '2027-01-15T01:00:00Z' }), treatment: buildTreatment() }]
})

const listKinds = (items: AgendaItem[]) =>
  items.map((item) => (item.kind === 'heading' ? `# ${item.section}` : item.kind))

it("lists what is overdue, then today's events, then later due dates", () => {
  expect(listKinds(listAgendaItems(events, TODAY, TODAY))).toEqual([
    '# overdue',
    'due',
    '# day',
    'dose',
    'logged',
    '# upcoming',
    'due'
  ])
})

it('reduces what is overdue to a notice on another day', () => {
  const items = listAgendaItems(events, '2027-01-26', TODAY)
  expect(listKinds(items)).toEqual(['overdue_notice', '# day', 'due'])
})

it('lists no later due dates under a past day', () => {
  const items = listAgendaItems(events, '2027-01-05', TODAY)
  expect(listKinds(items)).toEqual(['overdue_notice', '# day', 'empty_day'])
})

it('marks a day with each of its categories', () => {
  expect(summarizeDay(events, TODAY, TODAY).categories).toEqual(['treatments', 'visits'])
})

it.each([
  ['2027-01-11', false],
  ['2027-01-12', true]
])('on %s, reports a due date of 2027-01-11 as overdue: %s', (today, expected) => {
  expect(summarizeDay(events, '2027-01-11', today).hasOverdue).toBe(expected)
})
