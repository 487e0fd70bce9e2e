import type { Row, Visit } from './records'

/** A visit keeps the name of a clinic that was deleted. Returns '' when it names no clinic. */
export function getClinicName(visit: Visit, clinics: Row<'clinics'>[]): string {
  return clinics.find(({ id }) => id === visit.clinic_id)?.name ?? visit.deleted_clinic_name
}
