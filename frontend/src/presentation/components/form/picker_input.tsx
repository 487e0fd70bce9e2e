import type { LucideIcon } from 'lucide-react-native'
import X from 'lucide-react-native/icons/x'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, StyleSheet, View } from 'react-native'

import { colors, spacing } from '@/theme/tokens'

import { AppText } from '../app_text'
import { IconButton } from '../icon_button'
import { Touchable } from '../touchable'
import { inputStyles } from './input_styles'

interface PickerInputProps {
  label: string
  /** The chosen value as text; undefined when there is none. */
  text: string | undefined
  placeholder: string
  icon: LucideIcon
  isInvalid: boolean
  onPress: () => void
  onClear?: () => void
}

/** A control that looks like an input and opens a picker. Its label is "<label>: <value>". */
export function PickerInput({
  label,
  text,
  placeholder,
  icon: Icon,
  isInvalid,
  onPress,
  onClear
}: PickerInputProps): ReactElement {
  const { t } = useTranslation()
  const canClear = onClear !== undefined && text !== undefined

  return (
    <View style={[inputStyles.frame, isInvalid && inputStyles.invalid]}>
      <Touchable
        aria-label={`${label}: ${text ?? placeholder}`}
        onPress={() => {
          Keyboard.dismiss()
          onPress()
        }}
        style={[styles.button, !canClear && styles.buttonWithIcon]}
      >
        <AppText
          variant="input"
          color={text ? colors.text : colors.textSecondary}
          style={styles.text}
        >
          {text ?? placeholder}
        </AppText>
        {!canClear && <Icon color={colors.textSecondary} size={18} />}
      </Touchable>
      {canClear && (
        <IconButton
          icon={X}
          size={18}
          label={t('actions.clearField', { label })}
          color={colors.textSecondary}
          onPress={onClear}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 46,
    paddingLeft: spacing.md,
    paddingVertical: spacing.xs
  },
  buttonWithIcon: { paddingRight: spacing.md },
  text: { flex: 1 }
})
