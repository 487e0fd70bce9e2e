import { useField, useFormikContext } from 'formik'
import { useEffect, useRef, type RefObject } from 'react'
import type { TextInput, View } from 'react-native'

import { registerField, useFieldRegistry } from './field_registry'

interface FormField<Value> {
  value: Value
  setValue: (value: Value) => void
  /** Undefined until the user has tried to save. */
  error: string | undefined
  /** Pass it as Field's `ref`, so that the form can scroll to this field's error. */
  anchorRef: RefObject<View | null>
}

export function useFormField<Value>(
  name: string,
  inputRef?: RefObject<TextInput | null>
): FormField<Value> {
  const [{ value }, { error }, { setValue }] = useField<Value>(name)
  const { submitCount } = useFormikContext()
  const registry = useFieldRegistry()
  const anchorRef = useRef<View>(null)

  useEffect(
    () => registerField(registry, { name, anchorRef, inputRef }),
    [registry, name, inputRef]
  )

  // Formik stores an array of messages for a list whose items are invalid.
  const firstError = [error].flat().find(Boolean)

  return {
    value,
    setValue: (nextValue) => void setValue(nextValue),
    error: submitCount > 0 ? firstError : undefined,
    anchorRef
  }
}
