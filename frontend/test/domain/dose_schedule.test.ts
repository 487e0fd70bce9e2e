import { buildDoseId, planDoseChanges, spreadTimes } from '@/domain/dose_schedule'

import vectors from '../../../test_vectors/dose_schedule.json'
import { buildDose } from '../support/row_builders'
import { setTimeZone } from '../support/time_zone'

describe.each(['America/Bogota', 'Europe/Madrid', 'Pacific/Auckland'])(
  'on a phone in %s',
  (zone) => {
    test.each(vectors.changes)('$name', (vector) => {
      setTimeZone(zone)
      const since = Date.parse(vector.since)
      const doses = vector.doses.map(({ due_at, status }) =>
        buildDose({
          due_at,
          given_at: status === 'given' ? due_at : null,
          skipped_at: status === 'skipped' ? due_at : null
        })
      )

      const { added, cancelled } = planDoseChanges(vector.treatment, doses, since, since)

      expect(added).toEqual(vector.expected_added.map((instant) => Date.parse(instant)))
      expect(cancelled.map((dose) => dose.due_at)).toEqual(vector.expected_cancelled)
    })
  }
)

test("a dose's id is the one that the server derives", () => {
  const { treatment_id, due_at, expected } = vectors.dose_id

  expect(buildDoseId(treatment_id, Date.parse(due_at))).toBe(expected)
})

test.each([
  ['08:00', 8, ['08:00', '16:00', '00:00']],
  ['19:30', 12, ['19:30', '07:30']],
  ['06:15', 24, ['06:15']]
])('%s every %d hours is %j', (anchorTime, hourCount, expected) => {
  expect(spreadTimes(anchorTime, hourCount)).toEqual(expected)
})
