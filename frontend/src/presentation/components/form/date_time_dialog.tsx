import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { LOCALE_BY_LANGUAGE } from '@/i18n/language'
import { useLanguage } from '@/i18n/use_formatters'
import type { DateTimePickerProps } from '@/platform/date_time_picker'
import { useDevice } from '@/platform/device_context'

type DateTimeDialogProps = Omit<DateTimePickerProps, 'confirmLabel' | 'cancelLabel' | 'locale'>

/** The device's date or time picker in the app's language. It is open while it is mounted. */
export function DateTimeDialog(pickerProps: DateTimeDialogProps): ReactElement {
  const { t } = useTranslation()
  const { DateTimePicker } = useDevice()
  const locale = LOCALE_BY_LANGUAGE[useLanguage()]

  return (
    <DateTimePicker
      {...pickerProps}
      locale={locale}
      confirmLabel={t('actions.done')}
      cancelLabel={t('actions.cancel')}
    />
  )
}
