import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { useFormatters } from '@/i18n/use_formatters'

import { useToday } from '../use_now'
import { DateTimeField, type DateTimeFieldOptions } from './date_time_field'

/** Edits a `YYYY-MM-DD` value; null means no date. */
export function DateField({ placeholder, ...fieldProps }: DateTimeFieldOptions): ReactElement {
  const { t } = useTranslation()
  const { formatDateNearToday } = useFormatters()
  const today = useToday()

  return (
    <DateTimeField
      {...fieldProps}
      mode="date"
      placeholder={placeholder ?? t('form.chooseDate')}
      defaultValue={today}
      formatValue={(date) => formatDateNearToday(date, today)}
    />
  )
}
