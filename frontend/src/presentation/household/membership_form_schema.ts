import { object, string } from 'yup'

import { toCalendarDate, type CalendarDate } from '@/domain/calendar_date'
import type { Role } from '@/domain/records'
import { i18n } from '@/i18n/i18n'

import { createChoiceRule } from '../components/form/form_rules'

export interface MembershipFormValues {
  role: Role
  end_date: CalendarDate | null
}

export const MEMBERSHIP_FORM_SCHEMA = object({
  role: createChoiceRule(),
  end_date: string()
    .nullable()
    .test({
      name: 'not-in-past',
      message: () => i18n.t('household:membership.pastEndDate'),
      test: (date) => !date || date >= toCalendarDate(new Date())
    })
})
