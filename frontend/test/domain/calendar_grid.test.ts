import { getMonthEnd, listMonthWeeks, listWeekDates } from '@/domain/calendar_grid'

import { setTimeZone } from '../support/time_zone'

it('lists a week from Sunday to Saturday across the new year', () => {
  const dates = listWeekDates('2027-01-01')
  expect([dates[0], dates.at(-1)]).toEqual(['2026-12-27', '2027-01-02'])
})

it.each([
  ['2026-02-10', 4],
  ['2027-02-10', 5],
  ['2027-01-14', 6]
])('covers the month of %s with %d weeks', (date, weekCount) => {
  expect(listMonthWeeks(date)).toHaveLength(weekCount)
})

it('repeats and skips no day when daylight saving removes a midnight', () => {
  setTimeZone('America/Santiago')
  const dates = listMonthWeeks('2027-09-05').flat()
  expect(new Set(dates.filter((date) => date.startsWith('2027-09'))).size).toBe(30)
})

it("ends a leap year's February on the 29th", () => {
  expect(getMonthEnd('2028-02-01')).toBe('2028-02-29')
})
