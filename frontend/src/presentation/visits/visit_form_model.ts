import { array, object, string, type AnyObjectSchema } from 'yup'

import type { CalendarDate } from '@/domain/calendar_date'
import type { Visit } from '@/domain/records'

import {
  createLaterDateRule,
  createNameRule,
  createNoteRule,
  createPastDateRule
} from '../components/form/form_rules'
import type { RecordFormProps } from '../records/record_views'

export interface VisitFormValues extends Pick<
  Visit,
  'reason' | 'on' | 'clinic_id' | 'notes' | 'next_on'
> {
  /** The earlier visits whose check-up this visit completes. */
  completed_visit_ids: string[]
}

export const VISIT_SCHEMA: AnyObjectSchema = object({
  reason: createNameRule(),
  on: createPastDateRule(),
  clinic_id: string().nullable(),
  notes: createNoteRule(),
  next_on: createLaterDateRule('on'),
  completed_visit_ids: array(string())
})

export function getInitialValues(
  { record, renewedRecord }: RecordFormProps<'visits'>,
  today: CalendarDate,
  checkupReason: string
): VisitFormValues {
  return {
    reason: record?.reason ?? (renewedRecord ? checkupReason : ''),
    on: record?.on ?? today,
    clinic_id: (record ?? renewedRecord)?.clinic_id ?? null,
    notes: record?.notes ?? '',
    next_on: record?.next_on ?? null,
    completed_visit_ids: renewedRecord ? [renewedRecord.id] : []
  }
}
