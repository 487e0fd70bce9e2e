import { isRecorded } from '@/domain/dose_status'
import { listDueItems } from '@/domain/due_items'
import type { PlannedNotification } from '@/domain/notification'
import { planReminders, type ReminderOptions } from '@/domain/reminder_plan'
import type { VaccineCatalog } from '@/domain/vaccine_schedule'

import type { Replica } from '../cache/replica'
import { listDoseEntries } from '../doses/dose_entries'
import { createNotification } from './notification_text'

/** Covers the whole current day of a treatment in any time zone. */
const LOOKBACK_MS = 2 * 86_400_000

interface NotificationSource {
  replica: Replica
  catalog: VaccineCatalog
  userId: string
  options: ReminderOptions
  pendingInstants: number[]
}

/** Returns the notifications that the active pets of all the user's households need. */
export async function readNotifications(
  { replica: { reader, outbox }, catalog, userId, options, pendingInstants }: NotificationSource,
  now: Date
): Promise<PlannedNotification[]> {
  const fromMonth = new Date(now.getTime() - LOOKBACK_MS).toISOString().slice(0, 7)
  const [pets, memberships, vaccines, dewormings, visits, treatments, doses] = await Promise.all([
    reader.readRecords('pets'),
    reader.readRecords('memberships'),
    reader.readRecords('vaccines'),
    reader.readRecords('dewormings'),
    reader.readRecords('visits'),
    reader.readRecords('treatments'),
    reader.readRecords('doses', { fromMonth })
  ])
  const petsById = new Map(pets.filter((pet) => pet.active).map((pet) => [pet.id, pet]))
  const treatmentsById = new Map(
    treatments
      .filter((treatment) => petsById.has(treatment.pet_id) && !treatment.stopped_at)
      .map((treatment) => [treatment.id, treatment])
  )
  const doseEntries = listDoseEntries(
    { treatments: [...treatmentsById.values()], doses, edits: outbox.listEdits() },
    now
  )
  const slots = planReminders({
    now,
    options,
    pendingInstants,
    dueItems: listDueItems(catalog, { vaccines, dewormings, visits }).filter((item) =>
      petsById.has(item.record.pet_id)
    ),
    openDoses: doseEntries.map(({ dose }) => dose).filter((dose) => !isRecorded(dose)),
    accessEndsAt: Object.fromEntries(
      memberships.flatMap(({ user_id, household_id, ends_at }) =>
        user_id === userId && ends_at ? [[household_id, Date.parse(ends_at)]] : []
      )
    )
  })
  return slots.map((slot) => createNotification(slot, { catalog, petsById, treatmentsById }))
}
