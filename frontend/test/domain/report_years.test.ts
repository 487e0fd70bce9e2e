import { getDefaultReportYear, listReportYears } from '@/domain/report_years'

import { buildPet } from '../support/row_builders'

describe('listReportYears', () => {
  it('goes back to the birth of the oldest pet', () => {
    const pets = [buildPet({ birth_date: '2026-05-01' }), buildPet({ birth_date: '2025-12-31' })]

    expect(listReportYears(pets, '2027-01-14')).toEqual([2027, 2026, 2025])
  })

  it('goes back five years from when a pet of unknown age was added', () => {
    const pet = buildPet({ birth_date: null, created_at: '2026-06-01T12:00:00Z' })

    expect(listReportYears([pet], '2027-01-14').at(-1)).toBe(2021)
  })

  it('lists at most 20 years', () => {
    expect(listReportYears([buildPet({ birth_date: '1950-01-01' })], '2027-01-14')).toHaveLength(20)
  })
})

describe('getDefaultReportYear', () => {
  it.each([
    ['2027-01-31', [2027, 2026], 2026],
    ['2027-02-01', [2027, 2026], 2027],
    ['2027-01-31', [2027], 2027]
  ])('on %s chooses among %j the year %d', (today, years, expected) => {
    expect(getDefaultReportYear(years, today)).toBe(expected)
  })
})
