import type { Treatment } from '@/domain/records'
import {
  listDoseMonths,
  listTimelineEntries,
  listTimelineItems,
  sortEntries
} from '@/domain/timeline'

import {
  buildDocument,
  buildStamp,
  buildTreatment,
  buildVisit,
  buildWeight
} from '../support/row_builders'

const TODAY = '2027-01-14'

it('groups records by month, newest first, with the doses after the heading', () => {
  const visit = buildVisit({ on: '2027-01-03' })
  const weights = [buildWeight({ on: '2026-11-30' }), buildWeight({ on: '2027-01-10' })] as const
  const entries = sortEntries(listTimelineEntries({ visits: [visit], weights: [...weights] }))

  const items = listTimelineItems(entries, [{ monthStart: '2027-01-01', medicines: ['Meloxicam'] }])

  expect(items.map((item) => item.key)).toEqual([
    '2027-01-01',
    'doses/2027-01-01',
    weights[1].id,
    visit.id,
    '2026-11-01',
    weights[0].id
  ])
})

it("dates a document by the device's day, not by UTC", () => {
  const documents = [buildDocument({ created_at: '2027-01-01T02:00:00Z' })]
  expect(listTimelineEntries({ documents })).toMatchObject([{ date: '2026-12-31' }])
})

it('lists claimed milestones but not automatic stamps', () => {
  const stamps = [buildStamp({ source: 'auto' }), buildStamp({ source: 'claimed' })]
  expect(listTimelineEntries({ stamps })).toMatchObject([{ record: stamps[1] }])
})

it.each<[string, Partial<Treatment>, string[]]>([
  ['an open-ended treatment up to today', {}, ['2026-11-01', '2026-12-01', '2027-01-01']],
  ['a finished treatment up to its end', { end: '2026-12-01' }, ['2026-11-01', '2026-12-01']],
  ['a stopped treatment up to the stop', { stopped_at: '2026-11-30T15:00:00Z' }, ['2026-11-01']],
  [
    'a backdated treatment since it was saved',
    { created_at: `${TODAY}T15:00:00Z` },
    ['2027-01-01']
  ],
  ['a treatment that has not started', { start: '2027-01-20' }, []]
])('lists the dose months of %s', (_description, fields, expected) => {
  const treatment = buildTreatment({ start: '2026-11-28', ...fields })
  expect(listDoseMonths([treatment], TODAY).map((month) => month.monthStart)).toEqual(expected)
})
