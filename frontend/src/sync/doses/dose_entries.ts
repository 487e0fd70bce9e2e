import { projectFirstDoses, projectScheduleEdit } from '@/domain/dose_projection'
import { hasScheduleField } from '@/domain/dose_schedule'
import { isCancelled, type DoseEntry } from '@/domain/dose_status'
import type { Dose, Treatment } from '@/domain/records'

import type { OutboxEdit } from '../outbox/outbox_edit'

/** `dueTime` is `due_at` in epoch milliseconds. */
type TimedEntry = DoseEntry & { dueTime: number }

interface DoseSource {
  /** With the outbox applied. */
  treatments: Treatment[]
  doses: Dose[]
  edits: OutboxEdit[]
}

/** Returns the uncancelled doses as they will be once the outbox is sent, earliest first. */
export function listDoseEntries({ treatments, doses, edits }: DoseSource, now: Date): TimedEntry[] {
  const dosesByTreatmentId = new Map<string, Dose[]>(treatments.map(({ id }) => [id, []]))
  for (const dose of doses) dosesByTreatmentId.get(dose.treatment_id)?.push(dose)

  return treatments
    .flatMap((treatment) => {
      const ownEdits = edits.filter((edit) => edit.recordId === treatment.id)
      return applyEdits(treatment, dosesByTreatmentId.get(treatment.id) ?? [], ownEdits, now)
        .filter((dose) => !isCancelled(dose, treatment))
        .map((dose) => ({ dose, treatment, dueTime: Date.parse(dose.due_at) }))
    })
    .sort(compareEntries)
}

function applyEdits(treatment: Treatment, rows: Dose[], edits: OutboxEdit[], now: Date): Dose[] {
  const creation = edits.find((edit) => edit.operation === 'create')
  const doses =
    creation && rows.length === 0
      ? projectFirstDoses({ ...treatment, ...creation.body }, now)
      : rows
  const update = edits.find((edit) => edit.operation === 'update' && hasScheduleField(edit.body))
  return update ? projectScheduleEdit(treatment, doses, Date.parse(update.createdAt), now) : doses
}

/** The order never depends on the status, so no row moves under a finger when a dose is given. */
function compareEntries(first: TimedEntry, second: TimedEntry): number {
  return first.dueTime - second.dueTime || (first.treatment.id < second.treatment.id ? -1 : 1)
}
