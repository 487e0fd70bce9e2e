import { useMemo } from 'react'

import type { Pet } from '@/domain/records'
import { sortWeights } from '@/domain/weight'
import { useFormatters } from '@/i18n/use_formatters'
import { useRecords } from '@/sync/hooks/use_records'

import { formatWeight } from './weight_text'

export function useLatestWeightText(pet: Pet): string | null {
  const formatters = useFormatters()
  const { rows } = useRecords('weights', { petId: pet.id })
  const latest = useMemo(() => sortWeights(rows).at(-1), [rows])
  return latest ? formatWeight(formatters, pet.species, latest.kg) : null
}
