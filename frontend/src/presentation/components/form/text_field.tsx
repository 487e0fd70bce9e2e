import { useRef, type ReactElement } from 'react'
import type { TextInput } from 'react-native'
import { useStore } from 'zustand'

import { findNextInput, useFieldRegistry } from './field_registry'
import { SuggestionChips } from './suggestion_chips'
import { TextInputField, type TextInputFieldProps } from './text_input_field'
import { useFormField } from './use_form_field'

interface TextFieldProps extends Omit<
  TextInputFieldProps,
  'value' | 'error' | 'ref' | 'anchorRef'
> {
  name: string
  suggestions?: readonly string[]
}

export function TextField({
  name,
  suggestions,
  onChangeText,
  ...inputProps
}: TextFieldProps): ReactElement {
  const inputRef = useRef<TextInput>(null)
  const { value, setValue, error, anchorRef } = useFormField<string>(name, inputRef)
  const nextInput = useStore(useFieldRegistry(), ({ fields }) => findNextInput(fields, name))

  function changeText(text: string): void {
    setValue(text)
    onChangeText?.(text)
  }

  const returnKeyProps: Partial<TextInputFieldProps> = {
    returnKeyType: nextInput ? 'next' : 'done',
    submitBehavior: nextInput ? 'submit' : 'blurAndSubmit',
    onSubmitEditing: () => nextInput?.inputRef?.current?.focus()
  }

  return (
    <TextInputField
      {...(inputProps.multiline ? {} : returnKeyProps)}
      accessory={
        suggestions && (
          <SuggestionChips suggestions={suggestions} query={value} onSelect={changeText} />
        )
      }
      {...inputProps}
      ref={inputRef}
      anchorRef={anchorRef}
      value={value}
      error={error}
      onChangeText={changeText}
    />
  )
}
