import dayjs from 'dayjs'

import type { DateTimePickerProps } from '../date_time_picker'

type PickerMode = DateTimePickerProps['mode']

export interface PickerDates {
  value: Date
  minimumDate?: Date
  maximumDate?: Date
}

/** A date without a daylight-saving change, so that every wall-clock time exists on it. */
const TIME_MODE_DATE = '2001-01-15'

/** Converts a picker's string props to the local-time `Date` values of the native pickers. */
export function toPickerDates({ mode, value, minimum, maximum }: DateTimePickerProps): PickerDates {
  const parseValue = (text: string, timeOfDay: string): Date =>
    dayjs(mode === 'date' ? `${text}T${timeOfDay}` : `${TIME_MODE_DATE}T${text}`).toDate()
  return {
    value: parseValue(value, '12:00'),
    minimumDate: minimum ? parseValue(minimum, '00:00') : undefined,
    maximumDate: maximum ? parseValue(maximum, '23:59') : undefined
  }
}

/** Clamps to the limits too, because Android's time dialog has none. */
export function formatPickedDate(date: Date, props: DateTimePickerProps): string {
  const formats: Record<PickerMode, string> = { date: 'YYYY-MM-DD', time: 'HH:mm' }
  const text = dayjs(date).format(formats[props.mode])
  if (props.minimum && text < props.minimum) return props.minimum
  if (props.maximum && text > props.maximum) return props.maximum
  return text
}
