import { HttpError } from '../http_error'
import type { Route } from '../route'

export const doseRoutes: Route[] = [
  {
    method: 'post',
    path: '/doses/{id}/give',
    handle({ params, getUser }, { records }) {
      const dose = records.getRow('doses', params.id)
      if (dose.given_at) {
        const giver = records.listRows('memberships').find((row) => row.user_id === dose.given_by)
        const giverName = giver?.display_name ?? ''
        throw new HttpError(409, {
          code: 'dose_already_given',
          message: `Already given by ${giverName}`,
          details: { given_by_name: giverName, given_at: dose.given_at }
        })
      }
      const treatment = records.getRow('treatments', dose.treatment_id)
      return records.updateRow('doses', dose.id, {
        given_at: new Date().toISOString(),
        given_by: getUser().id,
        given_medicine: treatment.medicine,
        given_dose: treatment.dose
      })
    }
  }
]
