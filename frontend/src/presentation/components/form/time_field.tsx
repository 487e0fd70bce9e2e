import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { useFormatters } from '@/i18n/use_formatters'

import { DateTimeField, type DateTimeFieldOptions } from './date_time_field'

/** Edits an `HH:mm` value; null means no time. */
export function TimeField({ placeholder, ...fieldProps }: DateTimeFieldOptions): ReactElement {
  const { t } = useTranslation()
  const { formatTime } = useFormatters()

  return (
    <DateTimeField
      {...fieldProps}
      mode="time"
      placeholder={placeholder ?? t('form.chooseTime')}
      defaultValue="08:00"
      formatValue={formatTime}
    />
  )
}
