import { useTranslation } from 'react-i18next'

import type { Pet } from '@/domain/records'
import { useFormatters } from '@/i18n/use_formatters'

import { useToday } from '../components/use_now'

const SPECIES_WITH_FEMALE_NAME = ['dog', 'cat', 'rabbit', 'horse'] as const

/** Returns the species in the pet's grammatical gender, and its age when it is known and active. */
export function usePetLabels(pet: Pet): { species: string; age: string | null } {
  const { t } = useTranslation(['records', 'common'])
  const { formatAge } = useFormatters()
  const today = useToday()

  const femaleSpecies = SPECIES_WITH_FEMALE_NAME.find((name) => name === pet.species)
  const species =
    femaleSpecies && pet.sex === 'female'
      ? t(`pet.femaleSpecies.${femaleSpecies}`)
      : t(`common:species.${pet.species}`)
  if (!pet.birth_date || !pet.active) return { species, age: null }
  const age = formatAge(pet.birth_date, today)
  return { species, age: pet.is_birth_date_estimated ? t('pet.estimatedAge', { age }) : age }
}
