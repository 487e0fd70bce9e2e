import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import type { BookTheme } from '@/theme/book_themes'
import { spacing } from '@/theme/tokens'

import { AppText } from '../../components/app_text'
import { Illustration, type IllustrationName } from '../../components/illustrations/illustration'

interface LeafEmptyStateProps {
  theme: BookTheme
  illustration: IllustrationName
  message: string
}

export function LeafEmptyState({ theme, illustration, message }: LeafEmptyStateProps): ReactNode {
  return (
    <View style={styles.emptyState}>
      <Illustration name={illustration} />
      <AppText color={theme.secondaryInk} align="center">
        {message}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  emptyState: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg }
})
