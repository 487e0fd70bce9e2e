import fc from 'fast-check'

import { addToDate, toCalendarDate, toClockTime, toLocalInstant } from '@/domain/calendar_date'
import type { DueItem } from '@/domain/due_items'
import {
  planReminders,
  type PlannedDose,
  type ReminderPlanInput,
  type ReminderSlot
} from '@/domain/reminder_plan'

import { buildDose, buildVaccine, SAMPLE_HOUSEHOLD_ID } from '../support/row_builders'
import { setTimeZone } from '../support/time_zone'

const HOUR_MS = 3_600_000
const NOW = new Date('2027-01-14T10:00:00-05:00')
const NO_OPTIONS = {
  remindsInAdvance: false,
  remindsWhileOverdue: false,
  remindsAfterUngivenDose: false
}

const getTime = (hourCount: number) => NOW.getTime() + hourCount * HOUR_MS
const createDose = (dueAt: number): PlannedDose =>
  buildDose({ due_at: new Date(dueAt).toISOString() })
const createDueItem = (dueOn: string): DueItem => ({
  recordType: 'vaccines',
  record: buildVaccine(),
  dueOn
})
const createHourlyDoses = (count: number) =>
  Array.from({ length: count }, (_, index) => createDose(getTime(index + 1)))

function createInput(fields: Partial<ReminderPlanInput>): ReminderPlanInput {
  const defaults = { dueItems: [], openDoses: [], accessEndsAt: {}, pendingInstants: [] }
  return { now: NOW, options: NO_OPTIONS, ...defaults, ...fields }
}

function describeSlots(fields: Partial<ReminderPlanInput>): string[] {
  return planReminders(createInput(fields)).map(({ fireAt, reminders }) => {
    const instant = new Date(fireAt)
    const kinds = reminders.map((reminder) => reminder.kind).join('+') || 'notice'
    return `${toCalendarDate(instant)} ${toClockTime(instant)} ${kinds}`
  })
}

test('a dose fires at its own time and a due date at 09:00', () => {
  expect(
    describeSlots({
      openDoses: [createDose(getTime(1.5))],
      dueItems: [createDueItem('2027-03-01')]
    })
  ).toEqual(['2027-01-14 11:30 dose', '2027-03-01 09:00 due'])
})

test('items at the same instant merge', () => {
  const openDoses = [createDose(getTime(23)), createDose(getTime(23))]

  expect(describeSlots({ openDoses, dueItems: [createDueItem('2027-01-15')] })).toEqual([
    '2027-01-15 09:00 due+dose+dose'
  ])
})

test('90 doses do not displace a vaccine due in 11 months', () => {
  const slots = describeSlots({
    openDoses: createHourlyDoses(90),
    dueItems: [createDueItem('2027-12-14')]
  })

  expect([slots.length, slots.at(-1)]).toEqual([49, '2027-12-14 09:00 due'])
})

test('the notice to open the app takes the time of the first omitted dose', () => {
  expect(describeSlots({ openDoses: createHourlyDoses(90) }).slice(-2)).toEqual([
    '2027-01-16 10:00 dose',
    '2027-01-16 11:00 notice'
  ])
})

test('due dates reserve at most 15 slots', () => {
  const dueItems = Array.from({ length: 30 }, (_, index) =>
    createDueItem(addToDate('2027-06-01', index, 'day'))
  )

  const slots = describeSlots({ openDoses: createHourlyDoses(90), dueItems })

  expect(slots.filter((slot) => slot.endsWith('due'))).toHaveLength(15)
})

test('nothing fires after the membership ends', () => {
  const accessEndsAt = { [SAMPLE_HOUSEHOLD_ID]: getTime(1.5) }

  expect(describeSlots({ openDoses: createHourlyDoses(3), accessEndsAt })).toEqual([
    '2027-01-14 11:00 dose'
  ])
})

test('the advance reminder fires 7 days before the due date', () => {
  const options = { ...NO_OPTIONS, remindsInAdvance: true }

  expect(describeSlots({ dueItems: [createDueItem('2027-03-01')], options })).toEqual([
    '2027-02-22 09:00 advance',
    '2027-03-01 09:00 due'
  ])
})

test('the overdue reminder repeats weekly', () => {
  const options = { ...NO_OPTIONS, remindsWhileOverdue: true }

  expect(describeSlots({ dueItems: [createDueItem('2026-12-01')], options }).slice(0, 2)).toEqual([
    '2027-01-19 09:00 overdue',
    '2027-01-26 09:00 overdue'
  ])
})

test('the follow-up fires 30 minutes after an ungiven dose', () => {
  const options = { ...NO_OPTIONS, remindsAfterUngivenDose: true }

  expect(describeSlots({ openDoses: [createDose(getTime(-0.25))], options })).toEqual([
    '2027-01-14 10:15 dose_follow_up'
  ])
})

test('an undelivered alarm keeps its slot until its dose is missed', () => {
  const pendingInstants = [getTime(-2), getTime(-1)]

  expect(describeSlots({ openDoses: pendingInstants.map(createDose), pendingInstants })).toEqual([
    '2027-01-14 09:00 dose'
  ])
})

const inputArbitrary = fc
  .record({
    minuteOffset: fc.nat(366 * 24 * 60),
    doseQuarterHours: fc.array(fc.integer({ min: -100, max: 2000 }), {
      maxLength: 150,
      size: 'max'
    }),
    dueDayOffsets: fc.array(fc.integer({ min: -60, max: 400 }), { maxLength: 40, size: 'max' }),
    options: fc.record({
      remindsInAdvance: fc.boolean(),
      remindsWhileOverdue: fc.boolean(),
      remindsAfterUngivenDose: fc.boolean()
    })
  })
  .map(({ minuteOffset, doseQuarterHours, dueDayOffsets, options }) => {
    const now = new Date(getTime(0) + minuteOffset * 60_000)
    const startHour = Math.floor(minuteOffset / 60)
    return createInput({
      now,
      options,
      openDoses: doseQuarterHours.map((count) => createDose(getTime(startHour + count / 4))),
      dueItems: dueDayOffsets.map((count) =>
        createDueItem(addToDate(toCalendarDate(now), count, 'day'))
      )
    })
  })

describe.each(['America/Bogota', 'Europe/Madrid', 'America/Santiago', 'Pacific/Chatham'])(
  'any plan in %s',
  (timeZone) => {
    function assertPlans(check: (slots: ReminderSlot[], input: ReminderPlanInput) => void): void {
      setTimeZone(timeZone)
      fc.assert(
        fc.property(inputArbitrary, (input) => check(planReminders(input), input)),
        { seed: 20270114, numRuns: 60 }
      )
    }

    test('leaves one of the 50 notifications free', () => {
      assertPlans((slots) => expect(slots.length).toBeLessThan(50))
    })

    test('holds no past notification', () => {
      assertPlans((slots, { now }) =>
        expect(slots.filter(({ fireAt }) => fireAt <= now.getTime())).toEqual([])
      )
    })

    test('holds no instant twice', () => {
      assertPlans((slots) =>
        expect(new Set(slots.map(({ fireAt }) => fireAt)).size).toBe(slots.length)
      )
    })

    test('keeps the next due date', () => {
      assertPlans((slots, { dueItems, now }) => {
        const dueTimes = dueItems
          .map(({ dueOn }) => toLocalInstant(dueOn, '09:00').getTime())
          .filter((time) => time > now.getTime())
        const dueSlot = slots.find(({ reminders }) => reminders.some(({ kind }) => kind === 'due'))
        expect(dueSlot?.fireAt ?? Infinity).toBe(Math.min(...dueTimes))
      })
    })

    test('omits no dose before the notice to open the app', () => {
      assertPlans((slots, { openDoses, now }) => {
        const noticeTime = slots.find(({ reminders }) => reminders.length === 0)?.fireAt ?? Infinity
        const plannedTimes = new Set(slots.map(({ fireAt }) => fireAt))
        const omittedTimes = openDoses
          .map(({ due_at }) => Date.parse(due_at))
          .filter((time) => time > now.getTime() && time < noticeTime && !plannedTimes.has(time))
        expect(omittedTimes).toEqual([])
      })
    })
  }
)
