import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { colors, MINIMUM_TOUCH_SIZE, radius, spacing } from '@/theme/tokens'

import { AppText } from './app_text'
import type { Option } from './option'
import { Touchable } from './touchable'

interface SegmentedControlProps<Value> {
  label: string
  options: readonly Option<Value>[]
  value: Value
  onChange: (value: Value) => void
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <AppText
              variant={isSelected ? 'captionMedium' : 'caption'}
              color={isSelected ? colors.onPrimary : colors.textSecondary}
              align="center"
            >
              {option.label}
            </AppText>
          </Touchable>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radius.sheet, backgroundColor: colors.neutralTint },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    minHeight: MINIMUM_TOUCH_SIZE,
    minWidth: MINIMUM_TOUCH_SIZE,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.sheet,
    borderWidth: 3,
    borderColor: colors.neutralTint
  },
  selected: { backgroundColor: colors.primary }
})
