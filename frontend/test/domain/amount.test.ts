import fc from 'fast-check'

import { MAXIMUM_AMOUNT_COP, parseAmountCop } from '@/domain/amount'
import { createFormatters } from '@/i18n/formatters'
import { LANGUAGES } from '@/i18n/language'

const PROPERTY_OPTIONS = { seed: 7 }
const amounts = fc.integer({ min: 1, max: MAXIMUM_AMOUNT_COP })

test.each([
  ['45000', 45_000],
  ['45.000', 45_000],
  ['$ 45.000', 45_000],
  ['45,000', 45_000],
  ['45.000,00', 45_000],
  ['45,000.00', 45_000],
  ['45000.0', 45_000],
  [' 45\u00a0000 ', 45_000],
  ['45.000 pesos', 45_000],
  ['45 mil', 45_000],
  ['$45K', 45_000],
  ['45,5 mil', 45_500],
  ["1'200.000", 1_200_000],
  ['1’200’000', 1_200_000],
  ['1,2 millones de pesos', 1_200_000],
  ['1 Millón', 1_000_000],
  ['COP 8.500', 8500],
  ['COL$8.500', 8500],
  ['2.000.000.000', MAXIMUM_AMOUNT_COP]
])('reads %j as %d pesos', (text, expected) => {
  expect(parseAmountCop(text)).toBe(expected)
})

test.each([
  ['', 'nothing'],
  ['mil', 'no digits'],
  ['45,5', 'cents'],
  ['45.000,50', 'cents'],
  ['45.00', 'a missing zero'],
  ['1.200.00', 'a missing zero'],
  ['45.0000', 'an extra zero'],
  ['1.200,000', 'mixed separators'],
  ['0.500', 'a leading zero'],
  ['-3000', 'a sign'],
  ['0', 'zero'],
  ['2.000.000.001', 'more than the maximum'],
  ['USD 45', 'another currency'],
  ['45000 + 3000', 'two amounts'],
  ['1e5', 'an exponent']
])('refuses %j, which has %s', (text) => {
  expect(parseAmountCop(text)).toBeNull()
})

test.each(LANGUAGES)('reads back every amount that the app prints in %s', (language) => {
  const { formatCop } = createFormatters(language)

  fc.assert(
    fc.property(amounts, (amount) => parseAmountCop(formatCop(amount)) === amount),
    PROPERTY_OPTIONS
  )
})

test('returns null or whole pesos within the range for any text', () => {
  const fragments = fc.constantFrom(..."0019.,' $-".split(''), '000', 'mil', 'millones')
  const texts = fc.oneof(fc.string(), fc.string({ unit: fragments }))

  fc.assert(
    fc.property(texts, (text) => {
      const amount = parseAmountCop(text) ?? 1
      return Number.isInteger(amount) && amount >= 1 && amount <= MAXIMUM_AMOUNT_COP
    }),
    { ...PROPERTY_OPTIONS, numRuns: 2000 }
  )
})
