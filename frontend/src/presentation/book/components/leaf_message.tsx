import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import type { BookTheme } from '@/theme/book_themes'
import { spacing } from '@/theme/tokens'

import { AppText } from '../../components/app_text'
import { Illustration, type IllustrationName } from '../../components/illustrations/illustration'

interface LeafMessageProps {
  theme: BookTheme
  illustration: IllustrationName
  message: string
}

export function LeafMessage({ theme, illustration, message }: LeafMessageProps): ReactNode {
  return (
    <View style={styles.content}>
      <Illustration name={illustration} />
      <AppText color={theme.secondaryInk} align="center">
        {message}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg }
})
