import { addToDate, countDaysBetween, toCalendarDate, toLocalInstant } from './calendar_date'
import { MISSED_AFTER_MS } from './dose_status'
import type { DueItem } from './due_items'
import type { Dose } from './records'

/** Android holds 50 pending notifications; one stays free for the test notification. */
const MAXIMUM_SLOT_COUNT = 49
const RESERVED_DUE_SLOT_COUNT = 15
const DUE_TIME = '09:00'
const ADVANCE_DAY_COUNT = 7
const OVERDUE_REPEAT_COUNT = 4
const DOSE_FOLLOW_UP_MS = 30 * 60_000

/** The extra reminders that Settings offers. */
export interface ReminderOptions {
  remindsInAdvance: boolean
  remindsWhileOverdue: boolean
  remindsAfterUngivenDose: boolean
}

export type PlannedDose = Pick<Dose, 'id' | 'household_id' | 'pet_id' | 'treatment_id' | 'due_at'>

export type Reminder = { fireAt: number; householdId: string } & (
  | { kind: 'due' | 'advance' | 'overdue'; item: DueItem }
  | { kind: 'dose' | 'dose_follow_up'; dose: PlannedDose }
)

/** One notification: the reminders of one instant, or none for the "open the app" notice. */
export interface ReminderSlot {
  fireAt: number
  reminders: Reminder[]
}

export interface ReminderPlanInput {
  now: Date
  dueItems: DueItem[]
  /** Doses that are neither given, skipped nor cancelled. */
  openDoses: PlannedDose[]
  /** When the user's membership ends, in epoch milliseconds, by household id. */
  accessEndsAt: Record<string, number>
  options: ReminderOptions
  /** When the notifications that the system still holds were to fire, in epoch milliseconds. */
  pendingInstants: number[]
}

/** Returns the notifications to have pending, earliest first, in the device's time zone. */
export function planReminders(input: ReminderPlanInput): ReminderSlot[] {
  const reminders = [
    ...input.dueItems.flatMap((item) => listDueReminders(item, input)),
    ...input.openDoses.flatMap((dose) => listDoseReminders(dose, input.options))
  ].filter(
    ({ fireAt, householdId }) =>
      isUndelivered(fireAt, input) && fireAt < (input.accessEndsAt[householdId] ?? Infinity)
  )
  return limitSlots(groupByInstant(reminders))
}

/** Android delivers an inexact alarm late, so one that has just become due keeps its slot. */
function isUndelivered(fireAt: number, { now, pendingInstants }: ReminderPlanInput): boolean {
  const delayMs = now.getTime() - fireAt
  return delayMs < 0 || (delayMs < MISSED_AFTER_MS && pendingInstants.includes(fireAt))
}

function listDueReminders(item: DueItem, { now, options }: ReminderPlanInput): Reminder[] {
  const createReminder = (kind: 'due' | 'advance' | 'overdue', dayOffset: number): Reminder => ({
    kind,
    item,
    householdId: item.record.household_id,
    fireAt: toLocalInstant(addToDate(item.dueOn, dayOffset, 'day'), DUE_TIME).getTime()
  })
  const reminders = [createReminder('due', 0)]
  if (options.remindsInAdvance) reminders.push(createReminder('advance', -ADVANCE_DAY_COUNT))
  if (options.remindsWhileOverdue) {
    const overdueDayCount = countDaysBetween(item.dueOn, toCalendarDate(now))
    const firstWeek = Math.max(1, Math.ceil(overdueDayCount / 7))
    for (let week = firstWeek; week < firstWeek + OVERDUE_REPEAT_COUNT; week++) {
      reminders.push(createReminder('overdue', week * 7))
    }
  }
  return reminders
}

function listDoseReminders(dose: PlannedDose, options: ReminderOptions): Reminder[] {
  const fireAt = Date.parse(dose.due_at)
  const reminder: Reminder = { kind: 'dose', dose, householdId: dose.household_id, fireAt }
  if (!options.remindsAfterUngivenDose) return [reminder]
  return [reminder, { ...reminder, kind: 'dose_follow_up', fireAt: fireAt + DOSE_FOLLOW_UP_MS }]
}

function groupByInstant(reminders: Reminder[]): ReminderSlot[] {
  const slots = new Map<number, ReminderSlot>()
  for (const reminder of reminders) {
    const slot = slots.get(reminder.fireAt) ?? { fireAt: reminder.fireAt, reminders: [] }
    slot.reminders.push(reminder)
    slots.set(slot.fireAt, slot)
  }
  return [...slots.values()].sort(compareSlots)
}

/** Keeps the next due dates and the earliest other slots, and marks the first omitted instant. */
function limitSlots(slots: ReminderSlot[]): ReminderSlot[] {
  if (slots.length <= MAXIMUM_SLOT_COUNT) return slots
  const reservedSlots = slots
    .filter((slot) => slot.reminders.some((reminder) => reminder.kind === 'due'))
    .slice(0, RESERVED_DUE_SLOT_COUNT)
  const otherSlots = slots
    .filter((slot) => !reservedSlots.includes(slot))
    .slice(0, MAXIMUM_SLOT_COUNT - reservedSlots.length)
    .map((slot, index, kept) => (index === kept.length - 1 ? { ...slot, reminders: [] } : slot))
  return [...reservedSlots, ...otherSlots].sort(compareSlots)
}

function compareSlots(first: ReminderSlot, second: ReminderSlot): number {
  return first.fireAt - second.fireAt
}
