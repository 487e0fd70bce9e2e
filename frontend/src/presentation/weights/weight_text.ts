import type { Species, Weight } from '@/domain/records'
import { convertWeight, getDisplayUnit, type WeightUnit } from '@/domain/weight'
import type { Formatters } from '@/i18n/formatters'

function formatQuantity({ formatDecimal }: Formatters, kg: number, unit: WeightUnit): string {
  return `${formatDecimal(convertWeight(kg, unit), 4)}\u00a0${unit}`
}

/** "12,4 kg" or "38,5 g". `kg` is a number or the API's decimal string. */
export function formatWeight(
  formatters: Formatters,
  species: Species,
  kg: number | string
): string {
  return formatQuantity(formatters, Number(kg), getDisplayUnit(species, Number(kg)))
}

/** "+0,2 kg" or "−15 g", in the unit of `weight`. Returns null when the two are equal. */
export function formatWeightChange(
  formatters: Formatters,
  species: Species,
  weight: Weight,
  previous: Weight
): string | null {
  const changeKg = Number(weight.kg) - Number(previous.kg)
  if (changeKg === 0) return null
  const unit = getDisplayUnit(species, Number(weight.kg))
  return (changeKg > 0 ? '+' : '−') + formatQuantity(formatters, Math.abs(changeKg), unit)
}
