import type { ReactElement } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { colors, spacing } from '@/theme/tokens'

import { AppText } from './app_text'
import { Button } from './button'
import { Illustration, type IllustrationName } from './illustrations/illustration'
import type { LabelledAction } from './option'

const MAXIMUM_ILLUSTRATION_WIDTH = 216
/** Shrinks the illustration on a short phone, so that the title shows without scrolling. */
const ILLUSTRATION_WIDTH_PER_WINDOW_HEIGHT = 0.25

interface EmptyStateProps {
  illustration: IllustrationName
  title: string
  message?: string
  action?: LabelledAction
}

export function EmptyState({
  illustration,
  title,
  message,
  action
}: EmptyStateProps): ReactElement {
  const { height } = useWindowDimensions()
  const width = Math.min(MAXIMUM_ILLUSTRATION_WIDTH, height * ILLUSTRATION_WIDTH_PER_WINDOW_HEIGHT)

  return (
    <View style={styles.state}>
      <Illustration name={illustration} width={width} />
      <AppText variant="section" role="heading" align="center">
        {title}
      </AppText>
      {!!message && (
        <AppText color={colors.textSecondary} align="center" style={styles.message}>
          {message}
        </AppText>
      )}
      {action && <Button {...action} style={styles.action} />}
    </View>
  )
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.lg,
    paddingHorizontal: spacing.xs
  },
  message: { maxWidth: 320 },
  action: { minWidth: 180, marginTop: spacing.md, marginHorizontal: -spacing.xs }
})
