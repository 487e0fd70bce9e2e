// The doses that the server will generate from an edit that is still in the outbox.
import { buildDoseId, planDoseChanges } from './dose_schedule'
import type { Dose, Schemas, Treatment } from './records'
import { toZonedDate, toZonedInstant } from './zoned_time'

/** The form's answers about the doses that were due before the treatment was saved. */
export type EarlierDoses = Pick<Schemas['TreatmentRequest'], 'given_due_ats' | 'skipped_due_ats'>

export function projectFirstDoses(treatment: Treatment & EarlierDoses, now: Date): Dose[] {
  const { time_zone, created_at, created_by } = treatment
  const savedOn = toZonedDate(Date.parse(created_at), time_zone)
  const since = toZonedInstant(savedOn, '00:00', time_zone)
  return projectScheduleEdit(treatment, [], since, now).map((dose) => {
    if (treatment.given_due_ats?.includes(dose.due_at)) {
      const givenText = { given_medicine: treatment.medicine, given_dose: treatment.dose }
      return { ...dose, ...givenText, given_at: dose.due_at, given_by: created_by }
    }
    const isSkipped = treatment.skipped_due_ats?.includes(dose.due_at)
    return isSkipped ? { ...dose, skipped_at: created_at, skipped_by: created_by } : dose
  })
}

/** Returns the treatment's `doses` after its schedule has applied from `since` (epoch ms). */
export function projectScheduleEdit(
  treatment: Treatment,
  doses: Dose[],
  since: number,
  now: Date
): Dose[] {
  const { added, cancelled } = planDoseChanges(treatment, doses, since, now.getTime())
  const cancelledDoses = new Set(cancelled)
  return [
    ...doses.filter((dose) => !cancelledDoses.has(dose)),
    ...added.map((dueAt) => buildDose(treatment, dueAt))
  ]
}

function buildDose(treatment: Treatment, dueAt: number): Dose {
  return {
    id: buildDoseId(treatment.id, dueAt),
    household_id: treatment.household_id,
    pet_id: treatment.pet_id,
    treatment_id: treatment.id,
    version: 0,
    created_at: treatment.created_at,
    created_by: treatment.created_by,
    deleted_at: null,
    due_at: new Date(dueAt).toISOString(),
    given_at: null,
    given_by: null,
    given_medicine: '',
    given_dose: '',
    skipped_at: null,
    skipped_by: null,
    skip_reason: ''
  }
}
