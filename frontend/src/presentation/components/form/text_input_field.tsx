import { useState, type ReactElement, type ReactNode, type Ref } from 'react'
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native'

import { colors, MAXIMUM_FONT_SCALE, spacing } from '@/theme/tokens'

import { AppText } from '../app_text'
import { useHasLargeText } from '../use_scaled_width'
import { Field } from './field'
import { inputStyles } from './input_styles'

export interface TextInputFieldProps extends TextInputProps {
  label: string
  isRequired?: boolean
  hint?: string
  error?: string
  /** A unit such as "kg", or a control, at the end of the input. */
  suffix?: ReactNode
  /** Shown between the input and its error or hint. */
  accessory?: ReactNode
  anchorRef?: Ref<View>
  ref?: Ref<TextInput>
}

/** A labelled text input that needs no FormPage. */
export function TextInputField({
  label,
  isRequired,
  hint,
  placeholder,
  error,
  suffix,
  accessory,
  anchorRef,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextInputFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false)
  // An input clips its placeholder, so with large text it joins the hint, which wraps.
  const hasLargeText = useHasLargeText()
  const shownHint = hasLargeText ? [placeholder, hint].filter(Boolean).join('\n') : hint

  return (
    <Field ref={anchorRef} label={label} isRequired={isRequired} hint={shownHint} error={error}>
      <View
        style={[
          inputStyles.frame,
          isFocused && inputStyles.focused,
          !!error && inputStyles.invalid
        ]}
      >
        <TextInput
          aria-label={label}
          placeholder={hasLargeText ? undefined : placeholder}
          placeholderTextColor={colors.textSecondary}
          selectionColor={colors.accent}
          maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true)
            onFocus?.(event)
          }}
          onBlur={(event) => {
            setIsFocused(false)
            onBlur?.(event)
          }}
          style={[inputStyles.input, inputProps.multiline && styles.multiline, style]}
        />
        {typeof suffix === 'string' ? (
          <AppText color={colors.textSecondary} style={styles.suffix}>
            {suffix}
          </AppText>
        ) : (
          suffix
        )}
      </View>
      {accessory}
    </Field>
  )
}

const styles = StyleSheet.create({
  multiline: { minHeight: 96, paddingTop: spacing.md, textAlignVertical: 'top' },
  suffix: { paddingRight: spacing.md }
})
