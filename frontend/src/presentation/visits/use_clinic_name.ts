import type { Visit } from '@/domain/records'
import { getClinicName } from '@/domain/visit_clinic'
import { useRecords } from '@/sync/hooks/use_records'

export function useClinicName(visit: Visit): string {
  const { rows } = useRecords('clinics', { householdId: visit.household_id })
  return getClinicName(visit, rows)
}
