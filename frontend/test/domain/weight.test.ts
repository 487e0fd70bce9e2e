import fc from 'fast-check'

import {
  convertWeight,
  findWeightWarning,
  getDefaultUnit,
  getDisplayUnit,
  listWeightsInRange,
  parseWeightKg,
  sortWeights,
  type WeightUnit
} from '@/domain/weight'

import { buildPet, buildWeight } from '../support/row_builders'

const STORED_KG = fc.integer({ min: 1, max: 14_999_999 }).map((stepCount) => stepCount / 10_000)
const UNIT = fc.constantFrom<WeightUnit>('kg', 'g')

describe('parseWeightKg', () => {
  it.each<[string, WeightUnit, number]>([
    ['4,5', 'kg', 4.5],
    ['4.5', 'kg', 4.5],
    ['4.500', 'kg', 4.5],
    [' 12 Kg ', 'kg', 12],
    ['38,5', 'g', 0.0385],
    ['1.250', 'g', 1.25],
    ['850 g', 'kg', 0.85],
    ['1,250', 'g', 1.25],
    ['1 250', 'g', 1.25],
    ['0,500', 'g', 0.0005],
    ['1.250,5', 'g', 1.2505],
    ['1,200.5', 'kg', 1200.5],
    ['1,2 kilos', 'g', 1.2],
    ['90gr.', 'kg', 0.09],
    [',5', 'kg', 0.5],
    ['4,', 'kg', 4],
    ['4, 5', 'kg', 4.5],
    ['4,56789', 'kg', 4.5679],
    ['1499,9999', 'kg', 1499.9999]
  ])('reads "%s" in %s as %d kg', (text, unit, expected) => {
    expect(parseWeightKg(text, unit)).toBe(expected)
  })

  it.each<[string, WeightUnit]>([
    ['0', 'kg'],
    ['1500', 'kg'],
    ['4,5,2', 'kg'],
    ['', 'kg'],
    ['-4', 'kg'],
    ['4 5', 'kg'],
    ['4 500', 'kg'],
    ['1e3', 'kg'],
    ['10 lb', 'kg'],
    ['4 kg 500 g', 'kg'],
    ['0,04', 'g'],
    ['1.500.000', 'g'],
    ['1499,99999', 'kg']
  ])('refuses "%s" in %s', (text, unit) => {
    expect(parseWeightKg(text, unit)).toBeNull()
  })

  it('reads back any stored weight, in either unit and with either decimal mark', () => {
    fc.assert(
      fc.property(STORED_KG, UNIT, fc.constantFrom('.', ','), (kg, unit, decimalMark) => {
        const text = String(convertWeight(kg, unit)).replace('.', decimalMark)
        expect(parseWeightKg(text, unit)).toBe(kg)
      }),
      { seed: 1, numRuns: 1000 }
    )
  })

  it('returns null or a weight that the server accepts for any text', () => {
    const typedText = fc.string({ unit: fc.constantFrom(...'0123456789.,- kg'), maxLength: 9 })
    fc.assert(
      fc.property(typedText, UNIT, (text, unit) => {
        const kg = parseWeightKg(text, unit)
        return kg === null || (kg > 0 && kg < 1500 && Number(kg.toFixed(4)) === kg)
      }),
      { seed: 1, numRuns: 1000 }
    )
  })
})

describe('units', () => {
  it.each(['hamster', 'bird', 'fish', 'guinea_pig', 'squirrel'] as const)(
    'defaults to grams for a %s',
    (species) => expect(getDefaultUnit(species)).toBe('g')
  )

  it.each([
    ['cat', 0.85, 'g'],
    ['cat', 1, 'kg'],
    ['guinea_pig', 1.05, 'g']
  ] as const)('shows a %s of %d kg in %s', (species, kg, expected) => {
    expect(getDisplayUnit(species, kg)).toBe(expected)
  })
})

describe('findWeightWarning', () => {
  const adultDog = buildPet({ birth_date: '2020-01-01' })
  const previous = buildWeight({ on: '2026-12-01', kg: '10.0000' })
  const on = '2027-01-14'

  it.each([
    ['hamster', 38, 'above_range'],
    ['horse', 1.2, 'below_range']
  ] as const)('asks about a %s of %d kg', (species, kg, kind) => {
    expect(findWeightWarning(buildPet({ species }), { kg, on }, [])).toEqual({ kind })
  })

  it.each([7, 13])("asks when an adult's 10 kg become %d kg", (kg) => {
    const warning = findWeightWarning(adultDog, { kg, on }, [previous])
    expect(warning).toEqual({ kind: 'large_change', previous })
  })

  it('accepts a change under 30%', () => {
    expect(findWeightWarning(adultDog, { kg: 12.9, on }, [previous])).toBeNull()
  })

  it("accepts a puppy's growth", () => {
    const puppy = buildPet({ birth_date: '2026-08-01' })
    expect(findWeightWarning(puppy, { kg: 15, on }, [previous])).toBeNull()
  })

  it('treats a pet of unknown age as an adult', () => {
    expect(findWeightWarning(buildPet(), { kg: 15, on }, [previous])?.kind).toBe('large_change')
  })

  it('compares a backdated weight with the one before it, not with the latest', () => {
    const history = [previous, buildWeight({ on: '2024-01-01', kg: '6.0000' })]
    expect(findWeightWarning(adultDog, { kg: 6.2, on: '2024-06-01' }, history)).toBeNull()
  })
})

test('weights of the same day sort by creation time', () => {
  const [morning, evening] = [buildWeight(), buildWeight()]
  expect(sortWeights([evening, morning])).toEqual([morning, evening])
})

test('the 3-month range includes its first day', () => {
  const weights = [buildWeight({ on: '2026-10-13' }), buildWeight({ on: '2026-10-14' })]
  expect(listWeightsInRange(weights, 'quarter', '2027-01-14')).toEqual([weights[1]])
})
