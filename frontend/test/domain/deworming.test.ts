import { getSuggestedDewormingDate } from '@/domain/deworming'

const PUPPY = { species: 'dog', birth_date: '2026-01-01' } as const

it.each([
  ['the day before 12 weeks', '2026-03-25', '2026-04-08'],
  ['12 weeks', '2026-03-26', '2026-04-26'],
  ['the day before 6 months', '2026-06-30', '2026-07-30'],
  ['6 months', '2026-07-01', '2026-10-01'],
  ["a month's end", '2026-11-30', '2027-02-28']
])('suggests the next internal deworming at %s', (_age, givenOn, expected) => {
  expect(getSuggestedDewormingDate(PUPPY, 'internal', givenOn)).toBe(expected)
})

it("uses an adult's interval for a cat of unknown age", () => {
  const cat = { species: 'cat', birth_date: null } as const
  expect(getSuggestedDewormingDate(cat, 'internal', '2027-01-14')).toBe('2027-04-14')
})

it.each(['external', 'both'] as const)('suggests nothing for the type %s', (dewormingType) => {
  expect(getSuggestedDewormingDate(PUPPY, dewormingType, '2027-01-14')).toBeNull()
})

it('suggests nothing for other species', () => {
  const rabbit = { ...PUPPY, species: 'rabbit' } as const
  expect(getSuggestedDewormingDate(rabbit, 'internal', '2027-01-14')).toBeNull()
})
