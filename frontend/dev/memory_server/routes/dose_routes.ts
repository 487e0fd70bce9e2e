import { HttpError } from '../http_error'
import { defineRoute, type Route } from '../route'

const UNSKIPPED_FIELDS = { skipped_at: null, skipped_by: null, skip_reason: '' }

export const doseRoutes: Route[] = [
  defineRoute('post', '/doses/{id}/give', ({ params, body, getUser }, { records }) => {
    const dose = records.getRow('doses', params.id)
    if (dose.given_at) {
      const giver = records.listRows('memberships').find((row) => row.user_id === dose.given_by)
      const giverName = giver?.display_name ?? ''
      throw new HttpError(409, {
        code: 'dose_already_given',
        message: `Already given by ${giverName}.`,
        details: { given_by_name: giverName, given_at: dose.given_at }
      })
    }
    const treatment = records.getRow('treatments', dose.treatment_id)
    return records.updateRow('doses', dose.id, {
      ...UNSKIPPED_FIELDS,
      given_at: body?.given_at ?? new Date().toISOString(),
      given_by: getUser().id,
      given_medicine: treatment.medicine,
      given_dose: treatment.dose
    })
  }),

  defineRoute('post', '/doses/{id}/skip', ({ params, body, getUser }, { records }) =>
    records.updateRow('doses', params.id, {
      skipped_at: new Date().toISOString(),
      skipped_by: getUser().id,
      skip_reason: body.reason
    })
  ),

  defineRoute('post', '/doses/{id}/undo', ({ params }, { records }) =>
    records.updateRow('doses', params.id, {
      ...UNSKIPPED_FIELDS,
      given_at: null,
      given_by: null,
      given_medicine: '',
      given_dose: ''
    })
  )
]
