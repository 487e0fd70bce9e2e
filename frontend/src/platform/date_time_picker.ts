import type { ComponentType } from 'react'

export interface DateTimePickerProps {
  mode: 'date' | 'time'
  /** `YYYY-MM-DD` for a date and `HH:mm` for a time, as are `minimum` and `maximum`. */
  value: string
  minimum?: string
  maximum?: string
  title: string
  confirmLabel: string
  cancelLabel: string
  /** A BCP 47 tag such as `es-CO`. */
  locale: string
  onConfirm: (value: string) => void
  onCancel: () => void
}

/** A modal picker that is open while it is mounted. */
export type DateTimePicker = ComponentType<DateTimePickerProps>
