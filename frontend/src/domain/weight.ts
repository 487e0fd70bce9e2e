import { addToDate, countMonthsBetween, type CalendarDate } from './calendar_date'
import { sortByDate } from './record_order'
import type { Pet, Species, Weight } from './records'

export type WeightUnit = 'kg' | 'g'
export type WeightRange = 'quarter' | 'year' | 'all'

/** The reason to ask "is this right?" before saving a weight. */
export type WeightWarning =
  { kind: 'below_range' | 'above_range' } | { kind: 'large_change'; previous: Weight }

interface SpeciesWeights {
  unit: WeightUnit
  minimumKg: number
  maximumKg: number
  adultAgeMonths: number
}

const WEIGHT_LIMIT_KG = 1500
/** Weights are stored to 0.1 g. */
const STEPS_PER_KG = 10_000
const LARGE_CHANGE_PERCENT = 30
const MONTH_COUNT_BY_RANGE = { quarter: 3, year: 12 }

/** The ranges are wide on purpose: they catch typing and unit mistakes, and judge no pet's health. */
const WEIGHTS_BY_SPECIES: Record<Species, SpeciesWeights> = {
  dog: { unit: 'kg', minimumKg: 0.5, maximumKg: 90, adultAgeMonths: 12 },
  cat: { unit: 'kg', minimumKg: 0.3, maximumKg: 12, adultAgeMonths: 12 },
  rabbit: { unit: 'kg', minimumKg: 0.2, maximumKg: 10, adultAgeMonths: 8 },
  guinea_pig: { unit: 'g', minimumKg: 0.06, maximumKg: 1.8, adultAgeMonths: 6 },
  hamster: { unit: 'g', minimumKg: 0.01, maximumKg: 0.25, adultAgeMonths: 3 },
  bird: { unit: 'g', minimumKg: 0.005, maximumKg: 5, adultAgeMonths: 12 },
  turtle: { unit: 'kg', minimumKg: 0.005, maximumKg: 50, adultAgeMonths: 60 },
  fish: { unit: 'g', minimumKg: 0.0001, maximumKg: 5, adultAgeMonths: 12 },
  horse: { unit: 'kg', minimumKg: 30, maximumKg: 1100, adultAgeMonths: 48 },
  ferret: { unit: 'kg', minimumKg: 0.1, maximumKg: 2.7, adultAgeMonths: 6 },
  squirrel: { unit: 'g', minimumKg: 0.03, maximumKg: 1.2, adultAgeMonths: 12 },
  reptile: { unit: 'kg', minimumKg: 0.002, maximumKg: 50, adultAgeMonths: 36 },
  other: { unit: 'kg', minimumKg: 0, maximumKg: WEIGHT_LIMIT_KG, adultAgeMonths: 12 }
}

const QUANTITY_PATTERN =
  /^(-?)([\d., ]*\d)[.,]? ?(?:(kgs?|k|kilos?|kilogramo?s?)|(g|grs?|gramo?s?))?\.?$/
const DECIMAL_PATTERN = /^\d*[.,]?\d+$/
const GROUPED_PATTERN = /^([1-9]\d{0,2}([., ])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/

/**
 * Reads either mark as the decimal separator. "1.250" is ambiguous: it is a fraction in kilograms
 * and a thousands group in grams, which have one decimal at most.
 */
function parseNumber(digits: string, unit: WeightUnit): number | null {
  const [, groupedInteger, , fraction = '0'] = GROUPED_PATTERN.exec(digits) ?? []
  const isDecimal = DECIMAL_PATTERN.test(digits)
  if (groupedInteger && (unit === 'g' || !isDecimal)) {
    return Number(`${groupedInteger.replace(/\D/g, '')}.${fraction}`)
  }
  return isDecimal ? Number(digits.replace(',', '.')) : null
}

/** Returns the kilograms in `text`, whatever their range. A typed unit overrides `defaultUnit`. */
export function parseQuantityKg(text: string, defaultUnit: WeightUnit): number | null {
  const compactText = text
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .replace(/ ?([.,]) ?/g, '$1')
    .trim()
  const [, sign, digits, kilogramSuffix, gramSuffix] = QUANTITY_PATTERN.exec(compactText) ?? []
  if (!digits) return null
  const unit = kilogramSuffix ? 'kg' : gramSuffix ? 'g' : defaultUnit
  const quantity = parseNumber(digits, unit)
  if (quantity === null) return null
  const kg = unit === 'g' ? quantity / 1000 : quantity
  return countSteps(sign ? -kg : kg) / STEPS_PER_KG
}

/** Returns the kilograms in `text`, or null unless it is a weight over 0 and under 1,500 kg. */
export function parseWeightKg(text: string, unit: WeightUnit): number | null {
  const kg = parseQuantityKg(text, unit)
  return kg !== null && kg > 0 && kg < WEIGHT_LIMIT_KG ? kg : null
}

function countSteps(kg: number): number {
  return Math.round(kg * STEPS_PER_KG)
}

/** Converts `kg` to `unit`, rounded to 0.1 g. */
export function convertWeight(kg: number, unit: WeightUnit): number {
  return countSteps(kg) / (unit === 'g' ? STEPS_PER_KG / 1000 : STEPS_PER_KG)
}

export function getDefaultUnit(species: Species): WeightUnit {
  return WEIGHTS_BY_SPECIES[species].unit
}

/** Grams under 1 kg, and under 10 kg for a species that is weighed in grams. */
export function getDisplayUnit(species: Species, kg: number): WeightUnit {
  return kg < (getDefaultUnit(species) === 'g' ? 10 : 1) ? 'g' : 'kg'
}

/** Returns a copy of `weights`, oldest first. Ties break by creation time. */
export function sortWeights(weights: readonly Weight[]): Weight[] {
  return sortByDate(weights, (weight) => weight.on)
}

export function listWeightsInRange(
  weights: readonly Weight[],
  range: WeightRange,
  today: CalendarDate
): Weight[] {
  const firstDate = range === 'all' ? '' : addToDate(today, -MONTH_COUNT_BY_RANGE[range], 'month')
  return weights.filter((weight) => weight.on >= firstDate)
}

/** A pet without a birth date counts as an adult. `history` excludes the weight being checked. */
export function findWeightWarning(
  pet: Pick<Pet, 'species' | 'birth_date'>,
  { kg, on }: { kg: number; on: CalendarDate },
  history: readonly Weight[]
): WeightWarning | null {
  const { minimumKg, maximumKg, adultAgeMonths } = WEIGHTS_BY_SPECIES[pet.species]
  if (kg < minimumKg) return { kind: 'below_range' }
  if (kg > maximumKg) return { kind: 'above_range' }

  const previous = sortWeights(history).findLast((weight) => weight.on <= on)
  if (!previous) return null
  if (pet.birth_date && countMonthsBetween(pet.birth_date, previous.on) < adultAgeMonths) {
    return null
  }
  const previousSteps = countSteps(Number(previous.kg))
  const changePercent = (Math.abs(countSteps(kg) - previousSteps) * 100) / previousSteps
  return changePercent >= LARGE_CHANGE_PERCENT ? { kind: 'large_change', previous } : null
}
