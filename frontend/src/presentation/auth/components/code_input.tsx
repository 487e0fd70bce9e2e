import { useState, type ReactElement } from 'react'
import { StyleSheet, TextInput, View } from 'react-native'

import { CODE_LENGTH, parseCodeInput } from '@/domain/sign_in_input'
import { BAR_MAXIMUM_FONT_SCALE, colors, radius, spacing } from '@/theme/tokens'

import { AppText } from '../../components/app_text'
import { inputStyles } from '../../components/form/input_styles'

interface CodeInputProps {
  label: string
  code: string
  isInvalid: boolean
  onChange: (code: string) => void
}

/** One transparent input over six cells, so that paste, autofill and screen readers all work. */
export function CodeInput({ label, code, isInvalid, onChange }: CodeInputProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false)
  const currentIndex = Math.min(code.length, CODE_LENGTH - 1)

  return (
    <View>
      <View aria-hidden style={styles.cells}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              inputStyles.frame,
              styles.cell,
              isFocused && index === currentIndex && inputStyles.focused,
              isInvalid && inputStyles.invalid
            ]}
          >
            <AppText variant="title" maxFontSizeMultiplier={BAR_MAXIMUM_FONT_SCALE}>
              {code[index]}
            </AppText>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={label}
        value={code}
        onChangeText={(text) => onChange(parseCodeInput(text, code))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoFocus
        caretHidden
        keyboardType="number-pad"
        autoComplete="one-time-code"
        selectionColor={colors.transparent}
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  cells: { flexDirection: 'row', gap: spacing.sm },
  cell: { flex: 1, justifyContent: 'center', minHeight: 56, borderRadius: radius.row },
  // iOS ignores touches on a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: colors.transparent }
})
