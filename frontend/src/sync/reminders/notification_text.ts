import type { NotificationTarget, PlannedNotification } from '@/domain/notification'
import type { Pet, Treatment } from '@/domain/records'
import type { Reminder, ReminderSlot } from '@/domain/reminder_plan'
import type { VaccineCatalog } from '@/domain/vaccine_schedule'
import { i18n } from '@/i18n/i18n'
import { getDueItemName } from '@/i18n/record_names'

export const REMINDER_ID_PREFIX = 'reminder/'

export interface NotificationContext {
  catalog: VaccineCatalog
  petsById: Map<string, Pet>
  treatmentsById: Map<string, Treatment>
}

export function createNotification(
  slot: ReminderSlot,
  context: NotificationContext
): PlannedNotification {
  const hasDose = slot.reminders.some((reminder) => 'dose' in reminder)
  const channel = hasDose || slot.reminders.length === 0 ? 'doses' : 'due_dates'
  return {
    id: `${REMINDER_ID_PREFIX}${slot.fireAt}`,
    fireAt: slot.fireAt,
    channel,
    channelName: i18n.t(`reminders:channels.${channel}`),
    target: getTarget(slot.reminders),
    ...createText(slot.reminders, hasDose, context)
  }
}

function createText(
  reminders: Reminder[],
  hasDose: boolean,
  context: NotificationContext
): { title: string; body: string } {
  const [firstLine, ...otherLines] = reminders.map((reminder) => describe(reminder, context))
  if (!firstLine) {
    return { title: i18n.t('reminders:limit.title'), body: i18n.t('reminders:limit.body') }
  }
  const advice = i18n.t(hasDose ? 'reminders:advice.dose' : 'reminders:advice.due')
  if (otherLines.length === 0) return { title: firstLine, body: advice }
  return {
    title: i18n.t('reminders:mergedTitle', { count: reminders.length }),
    body: [firstLine, ...otherLines, advice].join('\n')
  }
}

function describe(reminder: Reminder, context: NotificationContext): string {
  if ('dose' in reminder) {
    const treatment = context.treatmentsById.get(reminder.dose.treatment_id)
    return i18n.t(`reminders:lines.${reminder.kind}`, {
      pet: context.petsById.get(reminder.dose.pet_id)?.name,
      medicine: treatment?.medicine,
      dose: treatment?.dose
    })
  }
  const name = getDueItemName(context.catalog, reminder.item)
  return i18n.t(`reminders:lines.${reminder.kind}`, {
    pet: context.petsById.get(reminder.item.record.pet_id)?.name,
    item: reminder.item.recordType === 'vaccines' ? i18n.t('reminders:vaccine', { name }) : name
  })
}

function getTarget([reminder, ...otherReminders]: Reminder[]): NotificationTarget {
  if (!reminder) return { kind: 'home' }
  const { householdId } = reminder
  if (otherReminders.length > 0) return { kind: 'home', householdId }
  if ('dose' in reminder) {
    return { kind: 'dose', householdId, petId: reminder.dose.pet_id, doseId: reminder.dose.id }
  }
  const { recordType, record } = reminder.item
  return { kind: 'due_item', householdId, petId: record.pet_id, recordType, recordId: record.id }
}
