import { array, string, type ArraySchema, type StringSchema, type TestConfig } from 'yup'

import { toCalendarDate } from '@/domain/calendar_date'
import { createFormatters } from '@/i18n/formatters'
import { getLanguage, i18n } from '@/i18n/i18n'

export const MAXIMUM_NAME_LENGTH = 120
export const MAXIMUM_NOTE_LENGTH = 5000

type OptionalDateRule = StringSchema<string | null | undefined>

// Each message is a function, so that it uses the language that is current at validation time.
const NOT_IN_FUTURE_TEST: TestConfig<string | null | undefined> = {
  name: 'not-in-future',
  message: () => i18n.t('validation.futureDate'),
  test: (date) => !date || date <= toCalendarDate(new Date())
}

function createTextRule(maximumLength: number): StringSchema {
  return string()
    .trim()
    .max(maximumLength, () =>
      i18n.t('validation.tooLong', {
        maximum: createFormatters(getLanguage()).formatDecimal(maximumLength)
      })
    )
}

export function createOptionalNameRule(): StringSchema {
  return createTextRule(MAXIMUM_NAME_LENGTH)
}

export function createNameRule(): StringSchema<string> {
  return createOptionalNameRule().required(() => i18n.t('validation.required'))
}

export function createNoteRule(): StringSchema {
  return createTextRule(MAXIMUM_NOTE_LENGTH)
}

export function createTagListRule(): ArraySchema<string[] | undefined, object> {
  return array(createNameRule())
}

export function createChoiceRule(): StringSchema<string> {
  return string().required(() => i18n.t('validation.choiceRequired'))
}

export function createDateRule(): StringSchema<string> {
  return string().required(() => i18n.t('validation.dateRequired'))
}

export function createPastDateRule(): StringSchema<string> {
  return createDateRule().test(NOT_IN_FUTURE_TEST)
}

export function createOptionalPastDateRule(): OptionalDateRule {
  return string().nullable().test(NOT_IN_FUTURE_TEST)
}

/** An optional date that must be after the date in the sibling field `otherFieldName`. */
export function createLaterDateRule(
  otherFieldName: string,
  { allowsSameDay = false } = {}
): OptionalDateRule {
  return string()
    .nullable()
    .test('later-date', (date, context) => {
      const otherDate: string | null | undefined = context.parent[otherFieldName]
      if (!date || !otherDate || date > otherDate) return true
      if (allowsSameDay && date === otherDate) return true
      return context.createError({
        message: i18n.t(allowsSameDay ? 'validation.dateBefore' : 'validation.dateNotAfter', {
          date: createFormatters(getLanguage()).formatDate(otherDate)
        })
      })
    })
}
