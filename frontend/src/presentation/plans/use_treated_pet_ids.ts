import type { Pet } from '@/domain/records'
import { isCurrent } from '@/domain/treatment_course'
import { useHousehold } from '@/sync/hooks/use_household'
import { useRecords } from '@/sync/hooks/use_records'

import { useNow } from '../components/use_now'

/** Returns the ids of those `pets` that have a treatment with doses still to give. */
export function useTreatedPetIds(pets: Pet[]): Set<string> {
  const now = useNow()
  const { rows } = useRecords('treatments', { householdId: useHousehold().household.id })
  const petIds = new Set(pets.map(({ id }) => id))
  return new Set(
    rows
      .filter((treatment) => petIds.has(treatment.pet_id) && isCurrent(treatment, now))
      .map(({ pet_id }) => pet_id)
  )
}
