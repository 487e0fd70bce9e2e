import { addToDate, type CalendarDate } from './calendar_date'
import type { Deworming, Pet } from './records'

export type DewormingType = Deworming['deworming_type']

/**
 * Returns the usual date of a dog's or cat's next internal deworming; without a birth date, an
 * adult's. Returns null for a product that also acts externally, whose interval varies by brand.
 */
export function getSuggestedDewormingDate(
  pet: Pick<Pet, 'species' | 'birth_date'>,
  dewormingType: DewormingType,
  givenOn: CalendarDate
): CalendarDate | null {
  if (dewormingType !== 'internal' || (pet.species !== 'dog' && pet.species !== 'cat')) return null
  if (pet.birth_date && givenOn < addToDate(pet.birth_date, 12, 'week')) {
    return addToDate(givenOn, 14, 'day')
  }
  if (pet.birth_date && givenOn < addToDate(pet.birth_date, 6, 'month')) {
    return addToDate(givenOn, 1, 'month')
  }
  return addToDate(givenOn, 3, 'month')
}
