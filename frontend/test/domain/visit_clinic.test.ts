import { getClinicName } from '@/domain/visit_clinic'

import { buildClinic, buildVisit } from '../support/row_builders'

const clinic = buildClinic()

it("names a visit's clinic", () => {
  expect(getClinicName(buildVisit({ clinic_id: clinic.id }), [clinic])).toBe(clinic.name)
})

it('names a clinic that was deleted', () => {
  const visit = buildVisit({ clinic_id: clinic.id, deleted_clinic_name: 'El Parque' })

  expect(getClinicName(visit, [])).toBe('El Parque')
})
