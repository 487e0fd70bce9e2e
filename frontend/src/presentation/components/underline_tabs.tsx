import { useEffect, useRef, useState, type ReactElement } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'

import { colors, fonts, spacing } from '@/theme/tokens'

import { AppText } from './app_text'
import type { Option } from './option'
import { Touchable } from './touchable'

/** How much of the previous tab stays visible, which shows that the row scrolls. */
const LEADING_SCROLL_MARGIN = 96

interface UnderlineTabsProps<Value extends string> {
  options: readonly Option<Value>[]
  value: Value
  onChange: (value: Value) => void
}

export function UnderlineTabs<Value extends string>({
  options,
  value,
  onChange
}: UnderlineTabsProps<Value>): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null)
  const [offsetByValue, setOffsetByValue] = useState<Record<string, number>>({})
  const selectedOffset = offsetByValue[value] ?? 0

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ x: Math.max(0, selectedOffset - LEADING_SCROLL_MARGIN) })
  }, [selectedOffset])

  return (
    <View style={styles.container}>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        role="tablist"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.tabs}
      >
        {options.map((option) => {
          const isSelected = option.value === value
          return (
            <Touchable
              key={option.value}
              role="tab"
              aria-selected={isSelected}
              onPress={() => onChange(option.value)}
              onLayout={({ nativeEvent: { layout } }) =>
                setOffsetByValue((offsets) => ({ ...offsets, [option.value]: layout.x }))
              }
              style={styles.tab}
            >
              <AppText
                variant="input"
                color={isSelected ? colors.text : colors.textSecondary}
                style={isSelected && styles.selectedLabel}
              >
                {option.label}
              </AppText>
              {isSelected && <View style={styles.underline} />}
            </Touchable>
          )
        })}
      </ScrollView>
    </View>
  )
}

const TAB_PADDING = spacing.md

const styles = StyleSheet.create({
  container: { borderBottomWidth: 1, borderColor: colors.divider, backgroundColor: colors.page },
  tabs: { paddingHorizontal: spacing.lg - TAB_PADDING },
  tab: { minHeight: 48, justifyContent: 'center', paddingHorizontal: TAB_PADDING },
  selectedLabel: { fontFamily: fonts.bold },
  underline: {
    position: 'absolute',
    left: TAB_PADDING,
    right: TAB_PADDING,
    bottom: 0,
    height: 3,
    borderTopLeftRadius: 3,
    borderTopRightRadius: 3,
    backgroundColor: colors.primaryDark
  }
})
