import { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { useEffect, useEffectEvent } from 'react'

import type { DateTimePickerProps } from '../date_time_picker'
import { formatPickedDate, toPickerDates } from './picker_values'

/** Opens the dialog once. The library's component resets it on every render of its parent. */
export function AndroidDateTimePicker(props: DateTimePickerProps): null {
  const { mode } = props
  const confirmDate = useEffectEvent((date: Date) => props.onConfirm(formatPickedDate(date, props)))
  const cancelDialog = useEffectEvent(props.onCancel)
  const getDialogOptions = useEffectEvent(() => ({
    ...toPickerDates(props),
    positiveButton: { label: props.confirmLabel },
    negativeButton: { label: props.cancelLabel }
  }))

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...getDialogOptions(),
      mode,
      onValueChange: (_event, date) => confirmDate(date),
      onDismiss: () => cancelDialog()
    })
    return () => void DateTimePickerAndroid.dismiss(mode)
  }, [mode])

  return null
}
