import type { ReactElement } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'

import { spacing } from '@/theme/tokens'

import { Chip } from './chip'
import type { Option } from './option'

interface ChipGroupProps<Value> {
  label: string
  options: readonly Option<Value>[]
  selectedValues: readonly Value[]
  onSelect: (value: Value) => void
  isMultiple?: boolean
  /** One line of filter chips that extends over the page's side padding, instead of wrapping. */
  isScrollable?: boolean
}

export function ChipGroup<Value>({
  label,
  options,
  selectedValues,
  onSelect,
  isMultiple = false,
  isScrollable = false
}: ChipGroupProps<Value>): ReactElement {
  const chips = (
    <View
      role={isMultiple ? 'group' : 'radiogroup'}
      aria-label={label}
      style={[styles.chips, isScrollable ? styles.singleLine : styles.wrapping]}
    >
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          label={option.label}
          icon={option.icon}
          role={isMultiple ? 'checkbox' : 'radio'}
          isRaised={isScrollable}
          isSelected={selectedValues.includes(option.value)}
          onPress={() => onSelect(option.value)}
        />
      ))}
    </View>
  )
  if (!isScrollable) return chips

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
    >
      {chips}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', gap: spacing.sm },
  wrapping: { flexWrap: 'wrap' },
  singleLine: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg }
})
