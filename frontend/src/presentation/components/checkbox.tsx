import Check from 'lucide-react-native/icons/check'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { colors, MINIMUM_TOUCH_SIZE, spacing } from '@/theme/tokens'

import { AppText } from './app_text'
import { Touchable } from './touchable'

interface CheckboxProps {
  label: string
  isChecked: boolean
  onChange: (isChecked: boolean) => void
}

export function Checkbox({ label, isChecked, onChange }: CheckboxProps): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={styles.row}
    >
      <View style={[styles.box, isChecked && styles.checkedBox]}>
        {isChecked && <Check color={colors.onPrimary} size={16} strokeWidth={3} />}
      </View>
      <AppText style={styles.label}>{label}</AppText>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: MINIMUM_TOUCH_SIZE
  },
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 7,
    borderWidth: 2,
    borderColor: colors.inputBorder,
    backgroundColor: colors.card
  },
  checkedBox: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { flex: 1 }
})
