import { toClockTime } from '@/domain/calendar_date'
import { getDoseStatus, getDueDate, isEarly, listTodayDoses } from '@/domain/dose_status'
import type { Dose } from '@/domain/records'
import { getCourse } from '@/domain/treatment_course'

import { buildDose, buildTreatment } from '../support/row_builders'
import { setTimeZone } from '../support/time_zone'

const inBogota = (dayAndTime: string) => `2027-01-${dayAndTime}:00-05:00`
const dose = buildDose({ due_at: inBogota('14T08:00') })

test.each([
  ['14T07:00', 'pending'],
  ['14T09:59', 'pending'],
  ['14T10:00', 'missed']
])('at %s an 08:00 dose is %s', (now, expected) => {
  expect(getDoseStatus(dose, new Date(inBogota(now)))).toBe(expected)
})

test.each([
  ['given_at', 'given'],
  ['skipped_at', 'skipped']
])('a dose with %s never becomes missed', (field, expected) => {
  const recordedDose = { ...dose, [field]: dose.due_at }

  expect(getDoseStatus(recordedDose, new Date(inBogota('20T08:00')))).toBe(expected)
})

test.each([
  ['14T05:59', true],
  ['14T06:00', false]
])('giving an 08:00 dose at %s is early: %s', (givenAt, expected) => {
  expect(isEarly(dose, new Date(inBogota(givenAt)))).toBe(expected)
})

test('a 20:00 Bogotá dose is at 02:00 on the next day in Madrid', () => {
  setTimeZone('Europe/Madrid')
  const eveningDose = buildDose({ due_at: inBogota('14T20:00') })

  expect([getDueDate(eveningDose), toClockTime(new Date(eveningDose.due_at))]).toEqual([
    '2027-01-15',
    '02:00'
  ])
})

test.each<[string, Partial<Dose>, boolean]>([
  ['due at 23:59 today', { due_at: inBogota('14T23:59') }, true],
  ['due tomorrow', { due_at: inBogota('15T00:00') }, false],
  ['ungiven from last night', { due_at: inBogota('13T20:00') }, true],
  ['ungiven from yesterday morning', { due_at: inBogota('13T08:00') }, false],
  ['given last night', { due_at: inBogota('13T20:00'), given_at: inBogota('13T20:05') }, false],
  ['given after midnight', { due_at: inBogota('13T23:00'), given_at: inBogota('14T00:10') }, true]
])('a dose %s is in Today: %j', (_, fields, expected) => {
  const entry = { dose: buildDose(fields), treatment: buildTreatment() }

  expect(listTodayDoses([entry], '2027-01-14').includes(entry)).toBe(expected)
})

test("Today drops a stopped treatment's missed dose", () => {
  const treatment = buildTreatment({ stopped_at: inBogota('14T12:00') })

  expect(listTodayDoses([{ dose, treatment }], '2027-01-14')).toEqual([])
})

test.each([
  ['13T23:59', 'upcoming', 0],
  ['14T00:00', 'running', 1],
  ['20T23:59', 'running', 7],
  ['21T00:00', 'finished', 8]
])("at %s in the treatment's zone a week's course is %s", (now, status, dayNumber) => {
  setTimeZone('Asia/Tokyo')
  const treatment = buildTreatment({ start: '2027-01-14', end: '2027-01-20' })

  expect(getCourse(treatment, new Date(inBogota(now)))).toEqual({ status, dayNumber, dayCount: 7 })
})
