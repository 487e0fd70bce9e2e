import type { Visit } from '@/domain/records'
import { useRecords } from '@/sync/hooks/use_records'

/** Returns '' when the visit has no clinic or the clinic was deleted. */
export function useClinicName(visit: Visit): string {
  const { rows } = useRecords('clinics', { householdId: visit.household_id })
  return rows.find(({ id }) => id === visit.clinic_id)?.name ?? ''
}
