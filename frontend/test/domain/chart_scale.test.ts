import fc from 'fast-check'

import { addToDate } from '@/domain/calendar_date'
import {
  findNearestIndex,
  getTimeFraction,
  listTimeTicks,
  listValueTicks
} from '@/domain/chart_scale'

describe('listValueTicks', () => {
  it.each([
    [11.3, 12.6, [11, 11.5, 12, 12.5, 13]],
    [12.4, 12.4, [11.5, 12, 12.5, 13, 13.5]],
    [0, 240_000, [0, 100_000, 200_000, 300_000]],
    [0, 0, [0, 0.5]]
  ])('encloses %d to %d with round values', (minimum, maximum, expected) => {
    expect(listValueTicks(minimum, maximum)).toEqual(expected)
  })

  it('encloses any two weights with 2 to 5 ticks', () => {
    const kg = fc.integer({ min: 1, max: 14_999_999 }).map((stepCount) => stepCount / 10_000)
    fc.assert(
      fc.property(fc.tuple(kg, kg), (values) => {
        const ticks = listValueTicks(Math.min(...values), Math.max(...values))
        expect([2, 3, 4, 5]).toContain(ticks.length)
        expect(ticks[0]).toBeLessThanOrEqual(Math.min(...values))
        expect(ticks.at(-1)).toBeGreaterThanOrEqual(Math.max(...values))
      }),
      { seed: 1, numRuns: 500 }
    )
  })
})

describe('listTimeTicks', () => {
  it.each([
    ['2027-01-14', 'day', ['2027-01-14']],
    ['2026-12-28', 'day', ['2026-12-28', '2027-01-04', '2027-01-11']],
    ['2026-02-10', 'month', ['2026-04-01', '2026-07-01', '2026-10-01', '2027-01-01']],
    ['2017-06-01', 'month', ['2019-01-01', '2022-01-01', '2025-01-01']]
  ])('labels %s to 2027-01-14 by %s', (from, unit, dates) => {
    expect(listTimeTicks(from, '2027-01-14', 4)).toEqual({ unit, dates })
  })

  it('keeps 1 to `maximumCount` ticks inside any span', () => {
    const dayCount = fc.integer({ min: 0, max: 8000 })
    fc.assert(
      fc.property(dayCount, fc.integer({ min: 3, max: 8 }), (spanDays, maximumCount) => {
        const from = addToDate('2027-01-14', -spanDays, 'day')
        const { dates } = listTimeTicks(from, '2027-01-14', maximumCount)
        expect(dates.length).toBeGreaterThan(0)
        expect(dates.length).toBeLessThanOrEqual(maximumCount)
        expect(dates.filter((date) => date < from || date > '2027-01-14')).toEqual([])
      }),
      { seed: 1, numRuns: 500 }
    )
  })
})

test('a date is positioned by elapsed time', () => {
  expect(getTimeFraction('2027-01-02', '2027-01-01', '2027-01-11')).toBe(0.1)
})

test('a single date is centred', () => {
  expect(getTimeFraction('2027-01-02', '2027-01-02', '2027-01-02')).toBe(0.5)
})

test('a touch selects the nearest position', () => {
  expect(findNearestIndex([10, 20, 200], 105)).toBe(1)
})
