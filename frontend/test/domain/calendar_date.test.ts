import fc from 'fast-check'

import {
  addToDate,
  countDaysBetween,
  countMonthsBetween,
  toCalendarDate,
  toLocalInstant
} from '@/domain/calendar_date'

import { setTimeZone } from '../support/time_zone'

describe('calendar dates', () => {
  it('keeps the local day when UTC is already on the next one', () => {
    expect(toCalendarDate(new Date('2027-01-11T00:30:00Z'))).toBe('2027-01-10')
  })

  it('reads a time as the local wall clock', () => {
    expect(toLocalInstant('2027-03-01', '09:00').toISOString()).toBe('2027-03-01T14:00:00.000Z')
  })

  it.each([
    ['2028-02-29', 12, 'month', '2029-02-28'],
    ['2027-01-31', 1, 'month', '2027-02-28'],
    ['2026-12-25', 3, 'week', '2027-01-15'],
    ['2027-03-01', -1, 'day', '2027-02-28']
  ] as const)('adds to %s %i %s', (date, amount, unit, expected) => {
    expect(addToDate(date, amount, unit)).toBe(expected)
  })

  it.each([
    ['2026-01-10', '2027-01-09', 11],
    ['2026-01-10', '2027-01-10', 12],
    ['2027-01-31', '2027-02-28', 1]
  ])('counts completed months from %s to %s', (from, to, expected) => {
    expect(countMonthsBetween(from, to)).toBe(expected)
  })

  it.each(['America/Bogota', 'America/Santiago', 'Europe/Madrid', 'Pacific/Auckland'])(
    'counts the days that were added in %s',
    (timeZone) => {
      setTimeZone(timeZone)
      fc.assert(
        fc.property(fc.integer({ min: -4000, max: 4000 }), (dayCount) => {
          const date = addToDate('2027-09-05', dayCount, 'day')
          expect(countDaysBetween('2027-09-05', date)).toBe(dayCount)
        }),
        { seed: 1 }
      )
    }
  )
})
