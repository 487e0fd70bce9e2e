import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { i18n } from '@/i18n/i18n'
import { ErrorState } from '@/presentation/components/error_state'
import { colors, spacing } from '@/theme/tokens'

interface CrashPageProps {
  onRetry(): void
}

export function CrashPage({ onRetry }: CrashPageProps): ReactNode {
  return (
    <View style={styles.page}>
      <ErrorState
        title={i18n.t('sync:errors.crashTitle')}
        message={i18n.t('sync:errors.crash')}
        onRetry={onRetry}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  page: { flex: 1, justifyContent: 'center', padding: spacing.lg, backgroundColor: colors.page }
})
