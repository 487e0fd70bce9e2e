import type { BottomTabBarProps } from '@react-navigation/bottom-tabs'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { BAR_MAXIMUM_FONT_SCALE, colors, fonts, radius, spacing } from '@/theme/tokens'

import { AppText } from './app_text'
import { Touchable } from './touchable'

export function TabBar({
  state,
  descriptors,
  navigation,
  insets
}: BottomTabBarProps): ReactElement {
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const options = descriptors[route.key]?.options
        const label = options?.title ?? route.name
        const isFocused = state.index === index

        function selectTab(): void {
          const event = navigation.emit({
            type: 'tabPress',
            target: route.key,
            canPreventDefault: true
          })
          if (!isFocused && !event.defaultPrevented) navigation.navigate(route.name, route.params)
        }

        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={label}
            aria-selected={isFocused}
            onPress={selectTab}
            style={styles.tab}
          >
            <View style={[styles.indicator, isFocused && styles.focusedIndicator]}>
              {options?.tabBarIcon?.({
                focused: isFocused,
                color: isFocused ? colors.primary : colors.onPrimary,
                size: 22
              })}
            </View>
            <AppText
              variant="small"
              color={colors.onPrimary}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={BAR_MAXIMUM_FONT_SCALE}
              style={isFocused && styles.focusedLabel}
            >
              {label}
            </AppText>
          </Touchable>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', backgroundColor: colors.primary },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: spacing.sm },
  indicator: {
    width: 56,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    overflow: 'hidden'
  },
  focusedIndicator: { backgroundColor: colors.card },
  focusedLabel: { fontFamily: fonts.bold }
})
