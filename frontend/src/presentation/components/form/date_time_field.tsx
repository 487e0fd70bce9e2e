import Calendar from 'lucide-react-native/icons/calendar'
import Clock from 'lucide-react-native/icons/clock'
import { useState, type ReactElement } from 'react'

import { DateTimeDialog } from './date_time_dialog'
import { Field, type FormFieldProps } from './field'
import { PickerInput } from './picker_input'
import { useFormField } from './use_form_field'

export interface DateTimeFieldOptions extends FormFieldProps {
  minimum?: string
  maximum?: string
  isClearable?: boolean
  placeholder?: string
  onChange?: (value: string | null) => void
}

interface DateTimeFieldProps extends DateTimeFieldOptions {
  mode: 'date' | 'time'
  placeholder: string
  /** What the picker shows when the field is empty. */
  defaultValue: string
  formatValue: (value: string) => string
}

function clampValue(value: string, minimum = value, maximum = value): string {
  if (value < minimum) return minimum
  return value > maximum ? maximum : value
}

/** The shared implementation of DateField and TimeField. */
export function DateTimeField({
  name,
  mode,
  minimum,
  maximum,
  isClearable,
  placeholder,
  defaultValue,
  formatValue,
  onChange,
  ...fieldProps
}: DateTimeFieldProps): ReactElement {
  const { value, setValue, error, anchorRef } = useFormField<string | null>(name)
  const [isPickerOpen, setIsPickerOpen] = useState(false)

  function changeValue(nextValue: string | null): void {
    setIsPickerOpen(false)
    setValue(nextValue)
    onChange?.(nextValue)
  }

  return (
    <Field {...fieldProps} ref={anchorRef} error={error}>
      <PickerInput
        label={fieldProps.label}
        text={value ? formatValue(value) : undefined}
        placeholder={placeholder}
        icon={mode === 'date' ? Calendar : Clock}
        isInvalid={!!error}
        onPress={() => setIsPickerOpen(true)}
        onClear={isClearable ? () => changeValue(null) : undefined}
      />
      {isPickerOpen && (
        <DateTimeDialog
          mode={mode}
          title={fieldProps.label}
          value={clampValue(value || defaultValue, minimum, maximum)}
          minimum={minimum}
          maximum={maximum}
          onConfirm={changeValue}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </Field>
  )
}
