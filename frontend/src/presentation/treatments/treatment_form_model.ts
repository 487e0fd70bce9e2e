import { array, mixed, object, string, type AnyObjectSchema } from 'yup'

import { addToDate, countDaysBetween, type CalendarDate } from '@/domain/calendar_date'
import type { EarlierDoses } from '@/domain/dose_projection'
import { listDoseDays, type Schedule } from '@/domain/dose_schedule'
import type { RecordFields, Treatment } from '@/domain/records'
import { getDeviceTimeZone, toZonedDate, toZonedInstant } from '@/domain/zoned_time'
import { i18n } from '@/i18n/i18n'

import {
  createChoiceRule,
  createDateRule,
  createLaterDateRule,
  createNameRule,
  createNoteRule
} from '../components/form/form_rules'

export const MAXIMUM_TIME_COUNT = 24
const MAXIMUM_INTERVAL_DAY_COUNT = 365

export type EarlierDoseAnswer = 'given' | 'open' | 'skipped'

export interface TreatmentFormValues {
  medicine: string
  dose: string
  route: Treatment['route'] | ''
  instructions: string
  times: string[]
  is_daily: boolean
  interval_days: string
  start: CalendarDate
  end: CalendarDate | null
  /** By `HH:mm`. */
  earlier_doses: Record<string, EarlierDoseAnswer>
}

type TreatmentFields = Omit<RecordFields<'treatments'>, 'pet_id'>

/** A repeated treatment starts today and lasts as long as `template` did. */
export function getInitialValues(
  record: Treatment | undefined,
  template: Treatment | undefined,
  today: CalendarDate
): TreatmentFormValues {
  const source = record ?? template
  const start = record?.start ?? today
  const isDaily = (source?.interval_days ?? 1) === 1
  return {
    medicine: source?.medicine ?? '',
    dose: source?.dose ?? '',
    route: source?.route ?? '',
    instructions: source?.instructions ?? '',
    times: source?.times ?? [],
    is_daily: isDaily,
    interval_days: isDaily ? '' : String(source?.interval_days),
    start,
    end: source?.end ? addToDate(start, countDaysBetween(source.start, source.end), 'day') : null,
    earlier_doses: {}
  }
}

function parseIntervalDays(text = ''): number | null {
  const dayCount = /^\d+$/.test(text.trim()) ? Number(text) : 0
  return dayCount >= 1 && dayCount <= MAXIMUM_INTERVAL_DAY_COUNT ? dayCount : null
}

function getSchedule(values: TreatmentFormValues, record?: Treatment): Schedule {
  return {
    times: [...values.times].sort(),
    time_zone: record?.time_zone ?? getDeviceTimeZone(),
    interval_days: values.is_daily ? 1 : (parseIntervalDays(values.interval_days) ?? 1),
    start: values.start,
    end: values.end,
    stopped_at: record?.stopped_at ?? null
  }
}

export function getTreatmentFields(
  values: TreatmentFormValues,
  record?: Treatment
): TreatmentFields {
  const { medicine, dose, instructions } = values
  return {
    medicine,
    dose,
    instructions,
    route: values.route || 'other',
    ...getSchedule(values, record)
  }
}

/** Lists the dose days from today on, or none while the interval is invalid. */
export function listUpcomingDays(
  values: TreatmentFormValues,
  now: Date,
  record?: Treatment
): CalendarDate[] {
  if (!values.is_daily && parseIntervalDays(values.interval_days) === null) return []
  return listDoseDays(getSchedule(values, record), now.getTime(), now.getTime())
}

/** Lists today's doses of a new treatment that are already due. */
export function listEarlierDoses(
  values: TreatmentFormValues,
  now: Date
): { time: string; dueAt: Date }[] {
  const schedule = getSchedule(values)
  const today = toZonedDate(now.getTime(), schedule.time_zone)
  if (listDoseDays(schedule, now.getTime(), now.getTime())[0] !== today) return []
  return [...new Set(schedule.times)]
    .map((time) => ({ time, dueAt: new Date(toZonedInstant(today, time, schedule.time_zone)) }))
    .filter(({ dueAt }) => dueAt <= now)
}

export function getEarlierDoseFields(values: TreatmentFormValues, now: Date): EarlierDoses {
  const listDueAts = (answer: EarlierDoseAnswer): string[] =>
    listEarlierDoses(values, now)
      .filter(({ time }) => values.earlier_doses[time] === answer)
      .map(({ dueAt }) => dueAt.toISOString())
  return { given_due_ats: listDueAts('given'), skipped_due_ats: listDueAts('skipped') }
}

export function createTreatmentSchema(isNew: boolean): AnyObjectSchema {
  return object({
    medicine: createNameRule(),
    dose: createNameRule(),
    route: createChoiceRule(),
    instructions: createNoteRule(),
    times: array(string())
      .min(1, () => i18n.t('treatments:errors.timeRequired'))
      .test(
        'unique',
        () => i18n.t('treatments:errors.repeatedTime'),
        (times = []) => new Set(times).size === times.length
      ),
    interval_days: string().test(
      'day-count',
      () => i18n.t('treatments:errors.intervalDays', { maximum: MAXIMUM_INTERVAL_DAY_COUNT }),
      (text, { parent }) => parent.is_daily || parseIntervalDays(text) !== null
    ),
    start: createDateRule(),
    end: createLaterDateRule('start', { allowsSameDay: true }),
    earlier_doses: mixed().test(
      'answered',
      () => i18n.t('treatments:errors.earlierDoseRequired'),
      (_, { parent }) =>
        !isNew ||
        listEarlierDoses(parent, new Date()).every(({ time }) => parent.earlier_doses[time])
    )
  })
}
