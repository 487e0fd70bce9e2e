import type { Clinic } from '@/domain/records'
import { useHousehold } from '@/sync/hooks/use_household'
import { useOutboxEdits } from '@/sync/hooks/use_outbox'
import { useRecords, type LoadState } from '@/sync/hooks/use_records'
import type { OutboxEdit } from '@/sync/outbox/outbox_edit'

interface Clinics extends LoadState {
  /** The emergency clinic first, then by name. At most one has `emergency` set. */
  clinics: Clinic[]
  emergencyClinic: Clinic | undefined
}

/**
 * The server clears the previous clinic's flag, so two rows have it until the next pull. The one
 * chosen last wins: that of the latest queued edit, else that with the highest version.
 */
function findEmergencyClinicId(clinics: Clinic[], edits: OutboxEdit[]): string | undefined {
  const flaggedIds = clinics
    .filter((clinic) => clinic.emergency)
    .sort((first, second) => second.version - first.version)
    .map((clinic) => clinic.id)
  const latestEdit = edits.findLast(
    (edit) => edit.body.emergency === true && flaggedIds.includes(edit.recordId)
  )
  return latestEdit?.recordId ?? flaggedIds[0]
}

export function useClinics(): Clinics {
  const { rows, ...loadState } = useRecords('clinics', { householdId: useHousehold().household.id })
  const emergencyClinicId = findEmergencyClinicId(rows, useOutboxEdits())
  const clinics = rows
    .map((clinic) => ({ ...clinic, emergency: clinic.id === emergencyClinicId }))
    .sort(
      (first, second) =>
        Number(second.emergency) - Number(first.emergency) || first.name.localeCompare(second.name)
    )
  return { ...loadState, clinics, emergencyClinic: clinics.find((clinic) => clinic.emergency) }
}
