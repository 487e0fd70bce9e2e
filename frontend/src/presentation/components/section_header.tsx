import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { colors, MINIMUM_TOUCH_SIZE, spacing } from '@/theme/tokens'

import { AppText } from './app_text'
import type { LabelledAction } from './option'
import { Touchable } from './touchable'

interface SectionHeaderProps {
  title: string
  detail?: string
  action?: LabelledAction
}

export function SectionHeader({ title, detail, action }: SectionHeaderProps): ReactElement {
  return (
    <View style={[styles.header, action && styles.headerWithAction]}>
      <AppText variant="section" role="heading" style={styles.title}>
        {title}
      </AppText>
      {!!detail && <AppText variant="caption">{detail}</AppText>}
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <AppText variant="label" color={colors.link}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    marginTop: spacing.sm
  },
  // Offsets the action's touch area, so that headers with and without one have the same spacing.
  headerWithAction: { marginTop: 0, marginBottom: -spacing.sm },
  title: { flexShrink: 1 },
  action: {
    minHeight: MINIMUM_TOUCH_SIZE,
    minWidth: MINIMUM_TOUCH_SIZE,
    alignItems: 'flex-end',
    justifyContent: 'center'
  }
})
