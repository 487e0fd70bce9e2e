import { object, type AnyObjectSchema } from 'yup'

import { MAXIMUM_AMOUNT_COP, parseAmountCop, parsePesos } from '@/domain/amount'
import type { CalendarDate } from '@/domain/calendar_date'
import { createFormatters } from '@/i18n/formatters'
import { getLanguage, i18n } from '@/i18n/i18n'

import {
  createChoiceRule,
  createNoteRule,
  createOptionalNameRule,
  createPastDateRule
} from '../components/form/form_rules'
import type { ExpenseCategory } from './expense_categories'

export interface ExpenseFormValues {
  /** The typed text. */
  amount_cop: string
  category: ExpenseCategory | null
  on: CalendarDate
  note: string
}

export const EXPENSE_SCHEMA: AnyObjectSchema = object({
  amount_cop: createOptionalNameRule()
    .required(() => i18n.t('expenses:errors.required'))
    .test('is-amount', (text, { createError }) => {
      if (!text || parseAmountCop(text) !== null) return true
      const maximum = createFormatters(getLanguage()).formatCop(MAXIMUM_AMOUNT_COP)
      const message =
        parsePesos(text) === null
          ? i18n.t('expenses:errors.format')
          : i18n.t('expenses:errors.range', { maximum })
      return createError({ message })
    }),
  category: createChoiceRule(),
  on: createPastDateRule(),
  note: createNoteRule()
})
