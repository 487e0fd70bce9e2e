import { listDueItems } from '@/domain/due_items'
import type { PlannedNotification } from '@/domain/notification'
import { planReminders, type ReminderOptions } from '@/domain/reminder_plan'
import type { VaccineCatalog } from '@/domain/vaccine_schedule'

import type { RecordReader } from '../cache/record_reader'
import { createNotification } from './notification_text'

const DAY_MS = 86_400_000

interface NotificationSource {
  reader: RecordReader
  catalog: VaccineCatalog
  userId: string
  options: ReminderOptions
}

/** Returns the notifications that the active pets of all the user's households need. */
export async function readNotifications(
  { reader, catalog, userId, options }: NotificationSource,
  now: Date
): Promise<PlannedNotification[]> {
  const fromMonth = new Date(now.getTime() - DAY_MS).toISOString().slice(0, 7)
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
  const slots = planReminders({
    now,
    options,
    dueItems: listDueItems(catalog, { vaccines, dewormings, visits }).filter((item) =>
      petsById.has(item.record.pet_id)
    ),
    openDoses: doses.filter(
      (dose) => treatmentsById.has(dose.treatment_id) && !dose.given_at && !dose.skipped_at
    ),
    accessEndsAt: Object.fromEntries(
      memberships.flatMap(({ user_id, household_id, ends_at }) =>
        user_id === userId && ends_at ? [[household_id, Date.parse(ends_at)]] : []
      )
    )
  })
  return slots.map((slot) => createNotification(slot, { catalog, petsById, treatmentsById }))
}
