import { useEffect, useState, type ReactElement, type ReactNode } from 'react'
import { AccessibilityInfo, StyleSheet, View } from 'react-native'
import Animated, { FadeInDown } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { colors, MINIMUM_TOUCH_SIZE, radius, shadows, spacing } from '@/theme/tokens'

import { AppText } from './app_text'
import { Touchable } from './touchable'
import { useFocusedFabCount } from './use_focused_fab_count'
import { useHasLargeText } from './use_scaled_width'
import { SnackbarContext, type SnackbarOptions } from './use_snackbar'

const DURATION_MS = 4000
const DURATION_WITH_ACTION_MS = 8000
/** Clears the tab bar and a page's footer button. */
const BOTTOM_OFFSET = 84
/** Also clears a Fab, or a footer button with two lines of large text. */
const RAISED_BOTTOM_OFFSET = 148

interface SnackbarProviderProps {
  children: ReactNode
}

export function SnackbarProvider({ children }: SnackbarProviderProps): ReactElement {
  const [snackbar, setSnackbar] = useState<SnackbarOptions | null>(null)
  const insets = useSafeAreaInsets()
  const hasFab = useFocusedFabCount() > 0
  const hasLargeText = useHasLargeText()
  const bottomOffset = hasFab || hasLargeText ? RAISED_BOTTOM_OFFSET : BOTTOM_OFFSET
  const action = snackbar?.action

  useEffect(() => {
    if (!snackbar) return
    AccessibilityInfo.announceForAccessibility(snackbar.message)
    const duration = snackbar.action ? DURATION_WITH_ACTION_MS : DURATION_MS
    const timeout = setTimeout(() => setSnackbar(null), duration)
    return () => clearTimeout(timeout)
  }, [snackbar])

  return (
    <SnackbarContext value={setSnackbar}>
      {children}
      {snackbar && (
        <View role="status" style={[styles.layer, { bottom: insets.bottom + bottomOffset }]}>
          <Animated.View entering={FadeInDown.duration(180)}>
            <View style={[styles.snackbar, !hasLargeText && styles.inline]}>
              <AppText
                variant="label"
                color={colors.onPrimary}
                style={[styles.message, !hasLargeText && styles.inlineMessage]}
              >
                {snackbar.message}
              </AppText>
              {action && (
                <Touchable
                  style={[styles.action, hasLargeText && styles.stackedAction]}
                  onPress={() => {
                    setSnackbar(null)
                    action.onPress()
                  }}
                >
                  <AppText variant="bodyBold" color={colors.highlight}>
                    {action.label}
                  </AppText>
                </Touchable>
              )}
            </View>
          </Animated.View>
        </View>
      )}
    </SnackbarContext>
  )
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', left: spacing.lg, right: spacing.lg },
  snackbar: {
    paddingHorizontal: spacing.lg,
    borderRadius: radius.row,
    backgroundColor: colors.inverseSurface,
    ...shadows.floating
  },
  inline: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  message: { paddingVertical: 14 },
  inlineMessage: { flex: 1 },
  action: { minHeight: MINIMUM_TOUCH_SIZE, minWidth: MINIMUM_TOUCH_SIZE, justifyContent: 'center' },
  stackedAction: { alignSelf: 'flex-end', marginBottom: spacing.sm }
})
