import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { colors, spacing } from '@/theme/tokens'

import { AppText } from './app_text'
import { Button } from './button'
import { Illustration, type IllustrationName } from './illustrations/illustration'
import type { LabelledAction } from './option'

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
  return (
    <View style={styles.state}>
      <Illustration name={illustration} />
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
    padding: spacing.lg
  },
  message: { maxWidth: 320 },
  action: { marginTop: spacing.md }
})
