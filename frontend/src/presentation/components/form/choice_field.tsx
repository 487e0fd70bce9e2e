import type { ReactElement } from 'react'

import { ChipGroup } from '../chip_group'
import type { Option } from '../option'
import { Field, type FormFieldProps } from './field'
import { useFormField } from './use_form_field'

interface ChoiceFieldProps<Value> extends FormFieldProps {
  options: readonly Option<Value>[]
  /** The form value is then an array. */
  isMultiple?: boolean
  /** Receives the pressed option's value, after the form value has been set. */
  onChange?: (value: Value) => void
}

export function ChoiceField<Value>({
  name,
  options,
  isMultiple = false,
  onChange,
  ...fieldProps
}: ChoiceFieldProps<Value>): ReactElement {
  const { value, setValue, error, anchorRef } = useFormField<Value | Value[]>(name)
  const selectedValues = Array.isArray(value) ? value : [value]

  function toggleValue(pressedValue: Value): Value[] {
    return selectedValues.includes(pressedValue)
      ? selectedValues.filter((selectedValue) => selectedValue !== pressedValue)
      : [...selectedValues, pressedValue]
  }

  return (
    <Field {...fieldProps} ref={anchorRef} error={error}>
      <ChipGroup
        label={fieldProps.label}
        options={options}
        selectedValues={selectedValues}
        isMultiple={isMultiple}
        onSelect={(pressedValue) => {
          setValue(isMultiple ? toggleValue(pressedValue) : pressedValue)
          onChange?.(pressedValue)
        }}
      />
    </Field>
  )
}
