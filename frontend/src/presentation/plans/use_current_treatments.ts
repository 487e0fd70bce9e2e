import type { Treatment } from '@/domain/records'
import { isCurrent } from '@/domain/treatment_course'
import { useHousehold } from '@/sync/hooks/use_household'
import { useRecords } from '@/sync/hooks/use_records'

import { useNow } from '../components/use_now'

/** Returns the household's treatments that still have doses to give. */
export function useCurrentTreatments(): Treatment[] {
  const now = useNow()
  const { rows } = useRecords('treatments', { householdId: useHousehold().household.id })
  return rows.filter((treatment) => isCurrent(treatment, now))
}
