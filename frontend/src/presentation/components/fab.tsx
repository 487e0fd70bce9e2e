import { useFocusEffect } from '@react-navigation/native'
import Plus from 'lucide-react-native/icons/plus'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'

import { colors, radius, shadows, spacing } from '@/theme/tokens'

import type { LabelledAction } from './option'
import { Touchable } from './touchable'
import { registerFocusedFab } from './use_focused_fab_count'

const FAB_SIZE = 56

/** The bottom padding that lets scrolling content end above the button. */
export const FAB_CLEARANCE = FAB_SIZE + 2 * spacing.lg

export function Fab({ label, onPress, icon: Icon = Plus }: LabelledAction): ReactElement {
  useFocusEffect(registerFocusedFab)

  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.fab}>
      <Icon color={colors.onPrimary} size={28} />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  fab: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    width: FAB_SIZE,
    height: FAB_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.primaryDark,
    ...shadows.floating
  }
})
